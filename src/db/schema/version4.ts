import { mendedLabels } from '@/core/oldLabels';
import type { Option } from '@/core/types';

import type { Sql } from '../connection';

const CHANGES = `
  ALTER TABLE parts ADD COLUMN sameKey TEXT NOT NULL DEFAULT '';
  CREATE INDEX parts_by_same_key ON parts (sameKey);
  CREATE INDEX parts_with_note ON parts (sameKey) WHERE note NOT NULL;
  ALTER TABLE options ADD COLUMN nameKey TEXT NOT NULL DEFAULT '';

  ALTER TABLE movements ADD COLUMN unit TEXT
    CHECK (unit IN ('g', 'cm', 'm', 'pair', 'pack', 'strand'));
  ALTER TABLE movements ADD COLUMN convertedFrom TEXT
    CHECK (convertedFrom IN ('pieces', 'g', 'cm', 'm', 'pair', 'pack', 'strand'));
  UPDATE movements SET unit = parts.unit FROM parts WHERE parts.id = partId AND parts.unit NOT NULL;
  ALTER TABLE settings ADD COLUMN backedUpWriteId TEXT NOT NULL DEFAULT '';
  UPDATE settings SET schemaVersion = 3;
`;

/** The key by which two parts are the same, each movement's unit, and labels that can be seen. */
export async function upgradeToVersion4(sql: Sql): Promise<void> {
  await sql.script(CHANGES);
  for (const [id, label] of mendedLabels(await sql.rows<Option>('SELECT * FROM options'))) {
    await sql.change('UPDATE options SET label = ? WHERE id = ?', [label, id]);
  }
}
