import { TextDecoder } from '@exodus/bytes/encoding-browser.js';

import { fileKindOf, type FileKind } from '../fileKind';
import { readUpTo } from '../pickedFile';
import { ProblemError, type ProblemCode } from '../problem';
import type { PickedFile } from '../types';

export const BACKUP_SIZE_LIMIT = 100 * 1024 * 1024;

const WRONG_KINDS: Partial<Record<FileKind, ProblemCode>> = {
  table: 'fileIsCsv',
  workbook: 'csvIsWorkbook',
  text: 'fileNotBackup',
  other: 'fileNeither',
};

/** Whether the text opens an object that it never closes. */
function isCutShort(text: string): boolean {
  if (!/^\s*(\{|$)/.test(text)) return false;
  let depth = 0;
  let inString = false;
  for (let at = 0; at < text.length; at++) {
    const char = text[at];
    if (char === '\\') at++;
    else if (char === '"') inString = !inString;
    else if (inString && char === '\n') return false;
    else if (!inString && char === '{') depth++;
    else if (!inString && char === '}' && --depth === 0) return false;
  }
  return true;
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    // With `stream`, a file cut in the middle of a character reads as cut short.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch (cause) {
    throw new ProblemError({ code: 'fileNotUtf8' }, cause);
  }
}

export async function decodeBackupFile(file: PickedFile): Promise<unknown> {
  const bytes = await readUpTo(file, BACKUP_SIZE_LIMIT, 'fileTooLarge');
  const wrongKind = WRONG_KINDS[fileKindOf(bytes)];
  if (wrongKind) throw new ProblemError({ code: wrongKind });
  const text = decodeUtf8(bytes);
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new ProblemError({ code: isCutShort(text) ? 'fileCutShort' : 'fileNotJson' }, cause);
  }
}
