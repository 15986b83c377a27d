import { format } from 'date-fns/format';

import type { CheckedBackup } from '@/core/backup/check';
import { decodeBackupFile, type BackupFile } from '@/core/backup/decode';
import { ProblemError } from '@/core/problem';
import type { Repository } from '@/repositories/repository';

import { pickBackupFile, shareBackupFile } from './backupFiles';
import { environment } from './device';

function asFileProblem(error: unknown): never {
  throw error instanceof ProblemError ? error : new ProblemError({ code: 'fileFailed' }, error);
}

export async function exportBackup(repository: Repository): Promise<void> {
  const text = JSON.stringify(await repository.exportAll());
  const name = `parts-backup-${format(new Date(), 'yyyy-MM-dd-HHmm')}.json`;
  await shareBackupFile(name, text).catch(asFileProblem);
}

/** Null when the user cancels. */
export function chooseBackup(): Promise<BackupFile | null> {
  return pickBackupFile().catch(asFileProblem);
}

export async function readBackup(file: BackupFile): Promise<CheckedBackup> {
  const data = await decodeBackupFile(file).catch(asFileProblem);
  // Loaded here, so that start-up doesn't pay for zod.
  const { checkBackup } = await import('@/core/backup/check').catch(asFileProblem);
  return checkBackup(data, environment);
}
