import type { Sql } from '../connection';

const CHANGES = `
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

  CREATE INDEX parts_by_custom ON parts (customIndex, sortKey, createdAt, id);
  CREATE INDEX parts_by_name ON parts (sortKey, createdAt, id);
  CREATE INDEX parts_by_quantity ON parts (quantity, sortKey, createdAt, id);
  CREATE INDEX parts_by_updated ON parts (updatedAt DESC, sortKey, createdAt, id);
`;

/** A key for each label, and the date of the last export. */
export function upgradeToVersion2(sql: Sql): Promise<void> {
  return sql.script(CHANGES);
}
