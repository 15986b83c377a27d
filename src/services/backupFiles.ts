import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { BackupFile } from '@/core/backup/decode';

const EXPORTS = 'exports';
/** Where expo-document-picker puts its copy of a picked file. */
const PICKED = 'DocumentPicker';
const PICKER_CLOSE_MS = 500;

/** Resolves when the share sheet closes, whether or not the file went anywhere. */
export async function shareBackupFile(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, EXPORTS, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export async function pickBackupFile(): Promise<BackupFile | null> {
  // Asked for application/json, Android greys out many .json files.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (!assets?.[0]) return null;
  // iOS never shows a dialog that opens while the picker is still sliding away.
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, PICKER_CLOSE_MS));
  const file = new File(assets[0].uri);
  return { size: file.size, read: () => file.bytes() };
}

/** Not straight after sharing: the receiving app may read the file later. */
export async function removeCachedBackups(): Promise<void> {
  for (const name of [EXPORTS, PICKED]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
