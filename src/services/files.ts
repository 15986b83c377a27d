import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { PickedFile } from '@/core/types';

import { environment } from './device';
import { MIME_TYPES, type OutgoingFile, type Sharing } from './outgoingFile';

const EXPORTS = 'exports';
/** Where expo-document-picker puts its copy of a picked file. */
const PICKED = 'DocumentPicker';
const MOST_COPIES = 20;
const PICKER_CLOSE_MS = 500;
/** On Android, whatever one call carries passes through a Java heap of about 200 MB. */
const PIECE_BYTES = 1024 * 1024;

/** Many Android phones have no way to save to the device in their share sheet. */
export const CAN_SAVE_TO_FOLDER = Platform.OS === 'android';

function writeToCache({ name, pieces }: OutgoingFile): File {
  const file = new File(Paths.cache, EXPORTS, name);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    for (const piece of pieces) handle.writeBytes(piece);
  } finally {
    handle.close();
  }
  return file;
}

function readInPieces(file: File): Uint8Array {
  const bytes = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
      bytes.set(handle.readBytes(PIECE_BYTES), at);
    }
  } finally {
    handle.close();
  }
  return bytes;
}

export async function shareFile(file: OutgoingFile): Promise<Sharing> {
  const { uri } = writeToCache(file);
  // expo-sharing reports no cancel. React Native's own sheet does, on iOS alone.
  if (Platform.OS === 'ios') {
    return {
      isKept: Share.share({ url: uri }).then(({ action }) => action === Share.sharedAction),
    };
  }
  await shareAsync(uri, { mimeType: MIME_TYPES[file.type] });
  return { isKept: Promise.resolve(false) };
}

/** Gives the name that the file got, or null when the user cancels. It never replaces a file. */
export async function saveToFolder(file: OutgoingFile): Promise<string | null> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  });
  if (!folder) return null;
  for (let copy = 1; ; copy++) {
    const name = copy === 1 ? file.name : file.name.replace(/(?=\.\w+$)/, `-${copy}`);
    try {
      await writeToCache({ ...file, name }).copy(folder);
      return name;
    } catch (error) {
      // A folder's listing gives addresses, from which a name can't be told.
      if (!/already exists/.test(String(error)) || copy === MOST_COPIES) throw error;
    }
  }
}

/** Through a copy: a handle on a content:// address can lose its descriptor to the collector. */
async function readFromProvider(picked: File): Promise<Uint8Array> {
  new Directory(Paths.cache, PICKED).create({ idempotent: true });
  const copy = new File(Paths.cache, PICKED, 'picked');
  await picked.copy(copy, { overwrite: true });
  // A provider that streams has no size, and its file is copied as empty.
  return copy.size > 0 ? readInPieces(copy) : picked.bytes();
}

export async function pickFile(): Promise<PickedFile | null> {
  const isAndroid = Platform.OS === 'android';
  // Asked for a type, Android greys out many files. Expo Go there can't read the picker's copy.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: !isAndroid });
  const asset = assets?.[0];
  if (!asset) return null;
  // iOS never shows a dialog that opens while the picker is still sliding away.
  if (!isAndroid) await environment.pause(PICKER_CLOSE_MS);
  const file = new File(asset.uri);
  return {
    name: asset.name,
    size: asset.size ?? file.size,
    read: async () => (isAndroid ? readFromProvider(file) : readInPieces(file)),
  };
}

/** Not straight after sharing: the receiving app may read the file later. It never rejects. */
export async function removeCachedFiles(): Promise<void> {
  for (const name of [EXPORTS, PICKED]) {
    try {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    } catch {
      // The next start tries again.
    }
  }
}
