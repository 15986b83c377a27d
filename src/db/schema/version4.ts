import type { Sql } from '../connection';

const CHANGES = `
  ALTER TABLE parts ADD COLUMN sameKey TEXT NOT NULL DEFAULT '';
  CREATE INDEX parts_by_same_key ON parts (sameKey);
`;

/** The key by which two parts are the same. */
export function upgradeToVersion4(sql: Sql): Promise<void> {
  return sql.script(CHANGES);
}
