// Everything that reads or writes a file's contents, as one piece that loads only when needed.
export { checkBackup, newestChange } from './backup/check';
export { BACKUP_SIZE_LIMIT, decodeBackupFile } from './backup/decode';
export { encodeBackup } from './backup/encode';
export { planSheet } from './sheet/plan';
export { readSheet } from './sheet/read';
export { writeSheet } from './sheet/write';
