import type { Sql } from '../connection';

const COLUMNS = `
  ALTER TABLE settings ADD COLUMN lastWriteId TEXT;
  ALTER TABLE settings ADD COLUMN needsWipe INTEGER NOT NULL DEFAULT 0;
`;

/** What tells whether a write landed, and whether deleted data is still to be wiped. */
export async function upgradeToVersion3(sql: Sql): Promise<void> {
  await sql.script(COLUMNS);
}
