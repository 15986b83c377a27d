import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '@/core/types';

import { MIME_TYPES, type OutgoingFile, type Sharing } from './outgoingFile';

let lastDownload = '';

export const CAN_SAVE_TO_FOLDER = false;

export async function shareFile({ name, type, pieces }: OutgoingFile): Promise<Sharing> {
  await removeCachedFiles();
  const blob = new Blob(pieces as BlobPart[], { type: MIME_TYPES[type] });
  lastDownload = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href: lastDownload, download: name }).click();
  return { isKept: Promise.resolve(true) };
}

export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export async function removeCachedFiles(): Promise<void> {
  URL.revokeObjectURL(lastDownload);
}
