// The columns of each table, and how records get into them.
import { labelKey, searchKey, sortKey } from '@/core/folding';
import type { Movement, Option, Part } from '@/core/types';
import type { Sql, Bindable } from '@/db/connection';

export const PART_COLUMNS =
  'id, name, categoryId, colorId, sizeId, quantity, note, customIndex, createdAt, updatedAt';
export const OPTION_COLUMNS = 'id, kind, label, hex, sortIndex, createdAt';
export const MOVEMENT_COLUMNS = 'id, partId, delta, reason, note, at, quantityAfter';

const BATCH_SIZE = 2000;

/** The values of nameKey, searchKey and sortKey. Folding is slow on a phone, so they are stored. */
export function nameKeys(name: string): string[] {
  const folded = searchKey(name);
  return [labelKey(name), folded, sortKey(folded)];
}

/** A batch travels as one JSON parameter, as each call and each parameter costs a crossing. */
function inserter<T>(
  table: string,
  columns: string,
  derived?: { columns: string; of: (record: T) => Bindable[] },
): (sql: Sql, records: readonly T[]) => Promise<void> {
  const fields = columns.split(', ') as (keyof T)[];
  const allColumns = derived ? `${columns}, ${derived.columns}` : columns;
  const values = allColumns.split(', ').map((_, index) => `value ->> ${index}`);
  const source = `INSERT INTO ${table} (${allColumns}) SELECT ${values} FROM json_each(?)`;
  const rowOf = (record: T): unknown[] => [
    ...fields.map((field) => record[field]),
    ...(derived?.of(record) ?? []),
  ];
  return async (sql, records) => {
    for (let start = 0; start < records.length; start += BATCH_SIZE) {
      const batch = records.slice(start, start + BATCH_SIZE).map(rowOf);
      await sql.change(source, [JSON.stringify(batch)]);
    }
  };
}

export const insertParts = inserter<Part>('parts', PART_COLUMNS, {
  columns: 'nameKey, searchKey, sortKey',
  of: (part) => nameKeys(part.name),
});

export const insertOptions = inserter<Option>('options', OPTION_COLUMNS, {
  columns: 'labelKey',
  of: (option) => [labelKey(option.label)],
});

export const insertMovements = inserter<Movement>('movements', MOVEMENT_COLUMNS);

/** Numbers the rows 1 to n in the given order. */
export function renumber(
  sql: Sql,
  table: 'parts' | 'options',
  ids: readonly string[],
): Promise<void> {
  const column = table === 'parts' ? 'customIndex' : 'sortIndex';
  return sql.change(
    `UPDATE ${table} SET ${column} = place.key + 1
     FROM json_each(?) AS place WHERE ${table}.id = place.value`,
    [JSON.stringify(ids)],
  );
}
