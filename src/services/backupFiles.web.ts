import { getDocumentAsync } from 'expo-document-picker';

import type { BackupFile } from '@/core/backup/decode';

let lastDownload = '';

export async function shareBackupFile(name: string, text: string): Promise<void> {
  await removeCachedBackups();
  lastDownload = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: lastDownload, download: name }).click();
}

export async function pickBackupFile(): Promise<BackupFile | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const file = assets?.[0]?.file;
  return file ? { size: file.size, read: () => file.arrayBuffer() } : null;
}

export async function removeCachedBackups(): Promise<void> {
  URL.revokeObjectURL(lastDownload);
}
