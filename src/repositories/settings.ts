import { ProblemError } from '@/core/problem';
import { SCHEMA_VERSION, type Language, type Preferences } from '@/core/types';
import type { Sql } from '@/db/connection';

import { listOptions } from './options';
import type { Catalog } from './repository';

export const FIRST_SORT = 'custom';

/** Writes nothing when the row is there, so a full disk doesn't stop the app from starting. */
export function ensureSettings(sql: Sql, language: Language): Promise<void> {
  return sql.script(
    `INSERT OR IGNORE INTO settings (id, defaultSort, language, schemaVersion)
     VALUES (1, '${FIRST_SORT}', '${language}', ${SCHEMA_VERSION})`,
  );
}

export async function readCatalog(sql: Sql): Promise<Catalog> {
  const [row] = await sql.rows<Preferences & Pick<Catalog, 'lastExportAt'> & { needsWipe: number }>(
    'SELECT defaultSort, language, lastExportAt, needsWipe FROM settings',
  );
  if (!row) throw new ProblemError({ code: 'storageDamaged' });
  const { lastExportAt, needsWipe, ...preferences } = row;
  return { options: await listOptions(sql), preferences, lastExportAt, needsWipe: needsWipe === 1 };
}

export function savePreferences(sql: Sql, changes: Partial<Preferences>): Promise<void> {
  return sql.change(
    'UPDATE settings SET defaultSort = ifnull(?, defaultSort), language = ifnull(?, language)',
    [changes.defaultSort ?? null, changes.language ?? null],
  );
}
