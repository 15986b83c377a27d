// Moves backups and spreadsheets between files and plain data. It writes nothing to the database.
import { format } from 'date-fns/format';

import type { CheckedBackup } from '@/core/backup/check';
import { ProblemError } from '@/core/problem';
import type { Encoding, SheetField, SheetLayout } from '@/core/sheet/columns';
import type { SheetPlan } from '@/core/sheet/plan';
import type { Sheet } from '@/core/sheet/read';
import type { Option, PickedFile, RecordCounts } from '@/core/types';
import type { Lookups } from '@/repositories/repository';

import { environment } from './device';
import type { OutgoingFile } from './outgoingFile';

const loadFormats = (): Promise<typeof import('@/core/fileFormats')> =>
  import('@/core/fileFormats');

export function asFileProblem(error: unknown): ProblemError {
  return error instanceof ProblemError ? error : new ProblemError({ code: 'fileFailed' }, error);
}

function dated(stem: string, type: OutgoingFile['type'], pieces: Uint8Array[]): OutgoingFile {
  return { name: `${stem}-${format(new Date(), 'yyyy-MM-dd-HHmm')}.${type}`, type, pieces };
}

export async function backupFile(
  lookups: Lookups,
): Promise<OutgoingFile & { keptPerPart?: number }> {
  const [{ encodeBackup, BACKUP_SIZE_LIMIT }, backup] = await Promise.all([
    loadFormats(),
    lookups.exportAll(),
  ]);
  const { pieces, keptPerPart } = encodeBackup(backup, BACKUP_SIZE_LIMIT);
  return { ...dated('parts-backup', 'json', pieces), keptPerPart };
}

export async function sheetFile(
  lookups: Lookups,
  headingOf: (field: SheetField) => string,
): Promise<OutgoingFile> {
  const { writeSheet } = await loadFormats();
  return dated('parts', 'csv', [writeSheet(await lookups.listSheetParts(), headingOf)]);
}

export interface BackupPreview extends CheckedBackup {
  fileName: string;
  newestChange?: string;
  current: RecordCounts;
}

export async function previewBackup(file: PickedFile, lookups: Lookups): Promise<BackupPreview> {
  const { checkBackup, decodeBackupFile, newestChange } = await loadFormats();
  const checked = checkBackup(await decodeBackupFile(file), environment);
  // Without the movements that the check has just added, which are dated today.
  const { movements } = checked.backup;
  const own = movements.slice(0, movements.length - checked.reconciledParts);
  return {
    ...checked,
    fileName: file.name,
    newestChange: newestChange({ ...checked.backup, movements: own }),
    current: await lookups.countRecords(),
  };
}

export interface SheetPreview extends Sheet {
  fileName: string;
  plan(layout: SheetLayout): SheetPlan;
}

export async function previewSheet(
  file: PickedFile,
  encoding: Encoding,
  lookups: Lookups,
  options: Option[],
): Promise<SheetPreview> {
  const { planSheet, readSheet } = await loadFormats();
  const sheet = await readSheet(file, encoding);
  const owned = { parts: await lookups.listSheetParts(), options };
  return { ...sheet, fileName: file.name, plan: (layout) => planSheet(sheet.rows, layout, owned) };
}
