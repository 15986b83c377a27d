import type { Sql } from '../connection';

const CHANGES = `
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

  CREATE INDEX parts_by_custom ON parts (customIndex, sortKey, createdAt, id);
  CREATE INDEX parts_by_name ON parts (sortKey, createdAt, customIndex, id);
  CREATE INDEX parts_by_quantity ON parts (quantity, sortKey, createdAt, customIndex, id);
  CREATE INDEX parts_by_updated ON parts (updatedAt DESC, sortKey, createdAt, customIndex, id);
`;

/** Units, keys for whole words and notes, ties in Custom order, and the state of writes and backups. */
export function upgradeToVersion3(sql: Sql): Promise<void> {
  return sql.script(CHANGES);
}
