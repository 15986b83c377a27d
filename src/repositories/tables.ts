// The columns of each table, listed once, and how records get into them.
import { KEYS_OF_OPTION, KEYS_OF_PART, type StoredKeys } from '@/core/storedKeys';
import type { Movement, Option, Part } from '@/core/types';
import { changeInBatches, type Bindable, type Sql } from '@/db/connection';

interface Table<T> {
  /** The record's fields, for a SELECT. */
  columns: string;
  /** The record as one JSON value, for rows that cross from SQLite together. */
  json: string;
  insert(sql: Sql, records: readonly T[]): Promise<void>;
  /** Writes every column of the record with this id. */
  update(sql: Sql, record: T): Promise<void>;
}

/** The compiler wants every field in `stored`. */
function table<T extends { id: string }>(
  name: string,
  stored: Record<keyof T, true>,
  derived: StoredKeys<T> = {},
): Table<T> {
  const fields = Object.keys(stored) as (keyof T & string)[];
  const all = [...fields, ...Object.keys(derived)];
  const rowOf = (record: T): Bindable[] => [
    ...fields.map((field) => record[field] as Bindable),
    ...Object.values(derived).map((keyOf) => keyOf(record)),
  ];
  const values = all.map((_, index) => `value ->> ${index}`);
  const insert = `INSERT INTO ${name} (${all}) SELECT ${values} FROM json_each(?)`;
  const update = `UPDATE ${name} SET (${all}) = (${all.map(() => '?')}) WHERE id = ?`;
  return {
    columns: fields.join(', '),
    json: `json_object(${fields.map((field) => `'${field}', ${field}`)})`,
    insert: (sql, records) => changeInBatches(sql, insert, records, rowOf),
    update: (sql, record) => sql.change(update, [...rowOf(record), record.id]),
  };
}

export const PARTS = table<Part>(
  'parts',
  {
    id: true,
    name: true,
    categoryId: true,
    colorId: true,
    sizeId: true,
    quantity: true,
    unit: true,
    note: true,
    customIndex: true,
    createdAt: true,
    updatedAt: true,
  },
  KEYS_OF_PART,
);

export const OPTIONS = table<Option>(
  'options',
  { id: true, kind: true, label: true, hex: true, sortIndex: true, createdAt: true },
  KEYS_OF_OPTION,
);

export const MOVEMENTS = table<Movement>('movements', {
  id: true,
  partId: true,
  delta: true,
  reason: true,
  note: true,
  at: true,
  quantityAfter: true,
  unit: true,
  convertedFrom: true,
});

/** Numbers the rows 1 to n in the given order. */
export function renumber(
  sql: Sql,
  name: 'parts' | 'options',
  ids: readonly string[],
): Promise<void> {
  const column = name === 'parts' ? 'customIndex' : 'sortIndex';
  return sql.change(
    `UPDATE ${name} SET ${column} = place.key + 1
     FROM json_each(?) AS place WHERE ${name}.id = place.value`,
    [JSON.stringify(ids)],
  );
}
