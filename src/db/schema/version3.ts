import { PART_KEYS, searchKey } from '@/core/search/keys';
import { sortKey } from '@/core/sortKey';

import { changeInBatches, type Sql } from '../connection';

const BEFORE_KEYS = `
  DROP INDEX parts_by_custom;
  DROP INDEX parts_by_name;
  DROP INDEX parts_by_quantity;
  DROP INDEX parts_by_updated;

  ALTER TABLE parts ADD COLUMN unit TEXT CHECK (unit IN ('g', 'cm', 'm', 'pair', 'pack', 'strand'));
  ALTER TABLE parts ADD COLUMN foldedName TEXT NOT NULL DEFAULT '';
  ALTER TABLE parts ADD COLUMN noteKey TEXT NOT NULL DEFAULT '';
  ALTER TABLE settings ADD COLUMN lastWriteId TEXT;
  ALTER TABLE settings ADD COLUMN needsWipe INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE settings ADD COLUMN backedUpAt TEXT;
  ALTER TABLE settings ADD COLUMN postponedAt TEXT;
  UPDATE settings SET schemaVersion = 2, backedUpAt = lastExportAt;
`;

const AFTER_KEYS = `
  CREATE INDEX parts_by_custom ON parts (customIndex, sortKey, createdAt, id);
  CREATE INDEX parts_by_name ON parts (sortKey, createdAt, customIndex, id);
  CREATE INDEX parts_by_quantity ON parts (quantity, sortKey, createdAt, customIndex, id);
  CREATE INDEX parts_by_updated ON parts (updatedAt DESC, sortKey, createdAt, customIndex, id);
`;

/** Units, keys for whole words and notes, ties in Custom order, and the state of writes and backups. */
export async function upgradeToVersion3(sql: Sql): Promise<void> {
  await sql.script(BEFORE_KEYS);
  await changeInBatches(
    sql,
    `UPDATE parts SET foldedName = value ->> 1, nameKey = value ->> 2, searchKey = value ->> 3,
       noteKey = value ->> 4, sortKey = value ->> 5
     FROM json_each(?) WHERE parts.id = value ->> 0`,
    await sql.rows<{ id: string; name: string; note: string | null }>(
      'SELECT id, name, note FROM parts',
    ),
    (part) => [
      part.id,
      PART_KEYS.foldedName(part),
      PART_KEYS.nameKey(part),
      PART_KEYS.searchKey(part),
      PART_KEYS.noteKey(part),
      sortKey(part.name),
    ],
  );
  await changeInBatches(
    sql,
    'UPDATE options SET searchKey = value ->> 1 FROM json_each(?) WHERE options.id = value ->> 0',
    await sql.rows<{ id: string; label: string }>('SELECT id, label FROM options'),
    ({ id, label }) => [id, searchKey(label)],
  );
  await sql.script(AFTER_KEYS);
}
