// Moves backups and spreadsheets between files and plain data. It writes nothing to the database.
import { format } from 'date-fns/format';

import type { CheckedBackup } from '@/core/backup/check';
import type { Encoding, CsvLayout } from '@/core/csv/columns';
import type { PlannedRow } from '@/core/csv/plan';
import type { Csv } from '@/core/csv/read';
import type { CsvWords } from '@/core/csv/write';
import { ProblemError } from '@/core/problem';
import type { PickedFile, RecordCounts } from '@/core/types';
import type { Lookups } from '@/repositories/repository';

import { environment } from './device';
import { pickFile, saveToFolder, shareFile } from './files';
import type { OutgoingFile, Sharing } from './outgoingFile';

const loadFormats = (): Promise<typeof import('@/core/fileFormats')> =>
  import('@/core/fileFormats');

/** Whatever goes wrong in the device's own work on a file. */
function fileFailure(error: unknown): never {
  throw new ProblemError({ code: 'fileFailed' }, error);
}

export async function pick(): Promise<PickedFile | null> {
  const file = await pickFile().catch(fileFailure);
  return file && { ...file, read: () => file.read().catch(fileFailure) };
}

export async function share(file: OutgoingFile): Promise<Sharing> {
  const { isKept } = await shareFile(file).catch(fileFailure);
  return { isKept: isKept.catch(fileFailure) };
}

export const save = (file: OutgoingFile): Promise<string | null> =>
  saveToFolder(file).catch(fileFailure);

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

export async function csvFile(lookups: Lookups, words: CsvWords): Promise<OutgoingFile> {
  const { writeCsv } = await loadFormats();
  return dated('parts', 'csv', [writeCsv(await lookups.listCsvParts(), words)]);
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

export interface CsvPreview extends Csv {
  fileName: string;
  plan(layout: CsvLayout): PlannedRow[];
}

export async function previewCsv(
  file: PickedFile,
  encoding: Encoding,
  lookups: Lookups,
): Promise<CsvPreview> {
  const { planCsv, readCsv } = await loadFormats();
  const csv = await readCsv(file, encoding);
  const owned = await lookups.listCsvParts();
  return { ...csv, fileName: file.name, plan: (layout) => planCsv(csv.rows, layout, owned) };
}
