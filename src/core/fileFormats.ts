// Everything that reads or writes a file's contents, as one piece that loads only when needed.
export { checkBackup, newestChange } from './backup/check';
export { BACKUP_SIZE_LIMIT, decodeBackupFile } from './backup/decode';
export { encodeBackup } from './backup/encode';
export { planCsv } from './csv/plan';
export { readCsv } from './csv/read';
export { writeCsv } from './csv/write';
