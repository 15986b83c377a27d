import { KEYS_OF_OPTION, KEYS_OF_PART, type StoredKeys } from '@/core/storedKeys';

import { changeInBatches, type Sql } from '../connection';

async function rebuild<T>(
  sql: Sql,
  table: string,
  texts: string,
  keys: StoredKeys<T>,
): Promise<void> {
  const changes = Object.keys(keys).map((column, place) => `${column} = value ->> ${place + 1}`);
  await changeInBatches(
    sql,
    `UPDATE ${table} SET ${changes} FROM json_each(?) WHERE ${table}.id = value ->> 0`,
    await sql.rows<T & { id: string }>(`SELECT id, ${texts} FROM ${table}`),
    (record) => [record.id, ...Object.values(keys).map((keyOf) => keyOf(record))],
  );
}

/** Ends every upgrade, so that no schema step depends on today's keys. */
export async function rebuildKeys(sql: Sql): Promise<void> {
  await rebuild(sql, 'parts', 'name, note', KEYS_OF_PART);
  await rebuild(sql, 'options', 'label', KEYS_OF_OPTION);
}
