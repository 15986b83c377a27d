// When the data was last in a backup, and when to remind the user of that.
import { firstValue, type Sql } from '@/db/connection';

const DAY_MS = 24 * 60 * 60_000;
const REMIND_AFTER_DAYS = 30;

/** The data is in a backup as this write leaves it. Any later write is a change. */
export function recordBackup(sql: Sql, at: string, writeId: string): Promise<void> {
  return sql.change('UPDATE settings SET backedUpAt = ?, backedUpWriteId = ?', [at, writeId]);
}

export async function recordExport(sql: Sql, at: string, writeId: string): Promise<string> {
  await recordBackup(sql, at, writeId);
  await sql.change('UPDATE settings SET lastExportAt = ?', [at]);
  return at;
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
  // A date well ahead comes from a clock that was wrong, and says nothing.
  const recently = [-REMIND_AFTER_DAYS, 1].map((days) =>
    new Date(Date.parse(now) + days * DAY_MS + 1).toISOString(),
  );
  const isDue = await firstValue<number>(
    sql,
    `SELECT backedUpWriteId IS NOT lastWriteId AND EXISTS (SELECT 1 FROM parts)
       AND ifnull(postponedAt, '') NOT BETWEEN ? AND ?
       AND ifnull(backedUpAt, (SELECT min(createdAt) FROM parts)) NOT BETWEEN ? AND ?
     FROM settings`,
    [...recently, ...recently],
  );
  return isDue === 1;
}
