import type { Sql } from '../connection';

const TABLES = `
  CREATE TABLE options (
    id TEXT NOT NULL PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('category', 'color', 'size')),
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 30),
    hex TEXT CHECK (
      hex IS NULL OR
      (kind = 'color' AND lower(hex) GLOB '#[0-9a-f][0-9a-f][0-9a-f][0-9a-f][0-9a-f][0-9a-f]')
    ),
    sortIndex INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    labelKey TEXT NOT NULL,
    UNIQUE (kind, labelKey)
  ) STRICT;

  CREATE TABLE parts (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    categoryId TEXT REFERENCES options (id),
    colorId TEXT REFERENCES options (id),
    sizeId TEXT REFERENCES options (id),
    quantity INTEGER NOT NULL CHECK (quantity BETWEEN 0 AND 99999),
    note TEXT CHECK (length(note) BETWEEN 1 AND 500),
    customIndex REAL NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    searchKey TEXT NOT NULL,
    sortKey TEXT NOT NULL
  ) STRICT;

  -- Each ends in searchKey, so that a search reads the index alone.
  CREATE INDEX parts_by_custom ON parts (customIndex, sortKey, createdAt, id, searchKey);
  CREATE INDEX parts_by_name ON parts (sortKey, createdAt, id, searchKey);
  CREATE INDEX parts_by_quantity ON parts (quantity, sortKey, createdAt, id, searchKey);
  CREATE INDEX parts_by_updated ON parts (updatedAt DESC, sortKey, createdAt, id, searchKey);
  CREATE INDEX parts_by_name_key ON parts (nameKey);
  CREATE INDEX parts_by_category ON parts (categoryId);
  CREATE INDEX parts_by_color ON parts (colorId);
  CREATE INDEX parts_by_size ON parts (sizeId);

  -- seq is the order of the history: clocks get set back, so "at" can't be.
  CREATE TABLE movements (
    seq INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    partId TEXT NOT NULL REFERENCES parts (id) ON DELETE CASCADE,
    delta INTEGER NOT NULL CHECK (delta <> 0),
    reason TEXT NOT NULL CHECK (reason IN ('replenish', 'consume', 'correction', 'initial')),
    note TEXT CHECK (length(note) BETWEEN 1 AND 500),
    at TEXT NOT NULL,
    quantityAfter INTEGER NOT NULL CHECK (quantityAfter BETWEEN 0 AND 99999),
    CHECK (quantityAfter - delta BETWEEN 0 AND 99999)
  ) STRICT;

  CREATE INDEX movements_by_part ON movements (partId);

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    defaultSort TEXT NOT NULL
      CHECK (defaultSort IN ('custom', 'name', 'quantityAsc', 'updatedDesc')),
    language TEXT NOT NULL CHECK (language IN ('ja', 'en')),
    schemaVersion INTEGER NOT NULL
  ) STRICT;
`;

export function createVersion1(sql: Sql): Promise<void> {
  return sql.script(TABLES);
}
