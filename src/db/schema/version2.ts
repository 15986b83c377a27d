import { nameKey } from '@/core/folding';
import { searchKey } from '@/core/search';
import { sortKey } from '@/core/sortKey';

import { changeInBatches, type Sql } from '../connection';

const BEFORE_KEYS = `
  DROP INDEX parts_by_custom;
  DROP INDEX parts_by_name;
  DROP INDEX parts_by_quantity;
  DROP INDEX parts_by_updated;

  ALTER TABLE options ADD COLUMN searchKey TEXT NOT NULL DEFAULT '';
  ALTER TABLE settings ADD COLUMN lastExportAt TEXT;

  -- Version 1 could count past the largest whole number that JavaScript holds.
  UPDATE options SET sortIndex = ranked.place
  FROM (SELECT id, row_number() OVER (ORDER BY sortIndex, rowid) AS place FROM options) AS ranked
  WHERE options.id = ranked.id AND (SELECT max(sortIndex) FROM options) > 9007199254740991;
`;

const AFTER_KEYS = `
  CREATE INDEX parts_by_custom ON parts (customIndex, sortKey, createdAt, id);
  CREATE INDEX parts_by_name ON parts (sortKey, createdAt, id);
  CREATE INDEX parts_by_quantity ON parts (quantity, sortKey, createdAt, id);
  CREATE INDEX parts_by_updated ON parts (updatedAt DESC, sortKey, createdAt, id);
`;

/** Keys for search word by word and for dictionary order, and the date of the last export. */
export async function upgradeToVersion2(sql: Sql): Promise<void> {
  await sql.script(BEFORE_KEYS);
  await changeInBatches(
    sql,
    `UPDATE parts SET nameKey = value ->> 1, searchKey = value ->> 2, sortKey = value ->> 3
     FROM json_each(?) WHERE parts.id = value ->> 0`,
    await sql.rows<{ id: string; name: string }>('SELECT id, name FROM parts'),
    ({ id, name }) => [id, nameKey(name), searchKey(name), sortKey(name)],
  );
  await changeInBatches(
    sql,
    'UPDATE options SET searchKey = value ->> 1 FROM json_each(?) WHERE options.id = value ->> 0',
    await sql.rows<{ id: string; label: string }>('SELECT id, label FROM options'),
    ({ id, label }) => [id, searchKey(label)],
  );
  await sql.script(AFTER_KEYS);
}
