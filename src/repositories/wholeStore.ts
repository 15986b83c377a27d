// Work on all of the data at once: counting, export, import and deletion.
import {
  SCHEMA_VERSION,
  type Backup,
  type Movement,
  type Part,
  type RecordCounts,
} from '@/core/types';
import { firstValue, type Sql } from '@/db/connection';

import { forgetBackups, recordBackup } from './backupDates';
import { ORDERS } from './partQueries';
import { FIRST_SORT, readCatalog, savePreferences } from './settings';
import { MOVEMENTS, OPTIONS, PARTS } from './tables';

const MOVEMENTS_PER_READ = 5000;
const DELETE_RECORDS = 'DELETE FROM movements; DELETE FROM parts; DELETE FROM options';

export async function countRecords(sql: Sql): Promise<RecordCounts> {
  const count = async (table: keyof RecordCounts): Promise<number> =>
    (await firstValue<number>(sql, `SELECT count(*) FROM ${table}`)) ?? 0;
  return {
    parts: await count('parts'),
    options: await count('options'),
    movements: await count('movements'),
  };
}

/** A page at a time: on Android, each result passes through a small Java heap. */
async function allMovements(sql: Sql): Promise<Movement[]> {
  const pages: Movement[][] = [];
  for (let after: number | null = 0; after !== null;) {
    const [page]: { records: string; last: number | null }[] = await sql.rows(
      `SELECT json_group_array(${MOVEMENTS.json}) AS records, max(seq) AS last
       FROM (SELECT * FROM movements WHERE seq > ? ORDER BY seq LIMIT ${MOVEMENTS_PER_READ})`,
      [after],
    );
    pages.push(JSON.parse(page?.records ?? '[]'));
    after = page?.last ?? null;
  }
  return pages.flat();
}

export async function exportAll(sql: Sql): Promise<Backup> {
  const { options, preferences } = await readCatalog(sql);
  return {
    schemaVersion: SCHEMA_VERSION,
    parts: await sql.rows<Part>(`SELECT ${PARTS.columns} FROM parts ORDER BY ${ORDERS.custom}`),
    options,
    movements: await allMovements(sql),
    settings: { ...preferences, schemaVersion: SCHEMA_VERSION },
  };
}

export async function importAll(
  sql: Sql,
  backup: Backup,
  at: string,
  writeId: string,
): Promise<void> {
  await sql.script(DELETE_RECORDS);
  await OPTIONS.insert(sql, backup.options);
  await PARTS.insert(sql, backup.parts);
  await MOVEMENTS.insert(sql, backup.movements);
  await savePreferences(sql, backup.settings);
  await recordBackup(sql, at, writeId);
}

export async function deleteAll(sql: Sql): Promise<void> {
  await sql.script(`${DELETE_RECORDS}; UPDATE settings SET needsWipe = 1`);
  await savePreferences(sql, { defaultSort: FIRST_SORT });
  await forgetBackups(sql);
}

/** Deleted text stays readable in free pages and in the log until both are rewritten. */
export function wipe(sql: Sql): Promise<void> {
  return sql.script('VACUUM; PRAGMA wal_checkpoint(TRUNCATE); UPDATE settings SET needsWipe = 0');
}
