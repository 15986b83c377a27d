import { ProblemError } from '@/core/problem';
import { SCHEMA_VERSION, type Language, type Preferences, type Settings } from '@/core/types';
import type { Sql } from '@/db/connection';

export const FIRST_SORT = 'custom';

/** Writes nothing when the row is there, so a full disk doesn't stop the app from starting. */
export function ensureSettings(sql: Sql, language: Language): Promise<void> {
  return sql.change('INSERT OR IGNORE INTO settings VALUES (1, ?, ?, ?)', [
    FIRST_SORT,
    language,
    SCHEMA_VERSION,
  ]);
}

export async function getSettings(sql: Sql): Promise<Settings> {
  const [row] = await sql.rows<Settings>(
    'SELECT defaultSort, language, schemaVersion FROM settings',
  );
  if (!row) throw new ProblemError({ code: 'storageDamaged' });
  return row;
}

export async function saveSettings(sql: Sql, changes: Partial<Preferences>): Promise<Settings> {
  await sql.change(
    'UPDATE settings SET defaultSort = ifnull(?, defaultSort), language = ifnull(?, language)',
    [changes.defaultSort ?? null, changes.language ?? null],
  );
  return getSettings(sql);
}
