// When the data was last in a backup, and when to remind the user of that.
import { firstValue, type Sql } from '@/db/connection';

const REMIND_AFTER_MS = 30 * 24 * 60 * 60_000;

export async function recordExport(sql: Sql, at: string): Promise<string> {
  await sql.change('UPDATE settings SET lastExportAt = ?, backedUpAt = ?', [at, at]);
  return at;
}

/** Data that has just come out of a backup is in one. */
export function recordRestore(sql: Sql, at: string): Promise<void> {
  return sql.change('UPDATE settings SET backedUpAt = ?', [at]);
}

export function forgetBackups(sql: Sql): Promise<void> {
  return sql.change(
    'UPDATE settings SET lastExportAt = NULL, backedUpAt = NULL, postponedAt = NULL',
  );
}

export function postpone(sql: Sql, at: string): Promise<void> {
  return sql.change('UPDATE settings SET postponedAt = ?', [at]);
}

export async function isBackupDue(sql: Sql, now: string): Promise<boolean> {
  const monthAgo = new Date(Date.parse(now) - REMIND_AFTER_MS).toISOString();
  const isDue = await firstValue<number>(
    sql,
    `SELECT ifnull(postponedAt, '') <= ?
       AND ifnull(backedUpAt, (SELECT min(createdAt) FROM parts)) <= ?
       AND ifnull(backedUpAt, '') < max((SELECT max(updatedAt) FROM parts), (SELECT ifnull(max(createdAt), '') FROM options))
     FROM settings`,
    [monthAgo, monthAgo],
  );
  return isDue === 1;
}
