// Work on all of the data at once: counting, export, import and deletion.
import { NO_FILTER } from '@/core/filter';
import {
  SCHEMA_VERSION,
  type Backup,
  type Movement,
  type RecordCounts,
  type Settings,
} from '@/core/types';
import { firstValue, type Sql } from '@/db/connection';

import { listOptions } from './options';
import { listParts } from './partQueries';
import { FIRST_SORT, getSettings, saveSettings } from './settings';
import { insertMovements, insertOptions, insertParts, MOVEMENT_COLUMNS } from './tables';

export async function countRows(sql: Sql, table: keyof RecordCounts): Promise<number> {
  return (await firstValue<number>(sql, `SELECT count(*) FROM ${table}`)) ?? 0;
}

export async function countRecords(sql: Sql): Promise<RecordCounts> {
  return {
    parts: await countRows(sql, 'parts'),
    options: await countRows(sql, 'options'),
    movements: await countRows(sql, 'movements'),
  };
}

export async function exportAll(sql: Sql): Promise<Backup> {
  return {
    schemaVersion: SCHEMA_VERSION,
    parts: await listParts(sql, NO_FILTER, 'custom'),
    options: await listOptions(sql),
    movements: await sql.rows<Movement>(`SELECT ${MOVEMENT_COLUMNS} FROM movements ORDER BY seq`),
    settings: await getSettings(sql),
  };
}

export async function deleteAll(sql: Sql): Promise<Settings> {
  await sql.script('DELETE FROM movements; DELETE FROM parts; DELETE FROM options');
  return saveSettings(sql, { defaultSort: FIRST_SORT });
}

export async function importAll(sql: Sql, backup: Backup): Promise<void> {
  await deleteAll(sql);
  await insertOptions(sql, backup.options);
  await insertParts(sql, backup.parts);
  await insertMovements(sql, backup.movements);
  await saveSettings(sql, backup.settings);
}
