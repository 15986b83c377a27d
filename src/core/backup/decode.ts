import { ProblemError } from '../problem';

const BACKUP_SIZE_LIMIT = 100 * 1024 * 1024;

/** A file that the user picked and that has not been read yet. */
export interface BackupFile {
  size: number;
  read(): Promise<ArrayBuffer | Uint8Array>;
}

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

function decodeUtf8(bytes: ArrayBuffer | Uint8Array): string {
  try {
    // With `stream`, a file cut in the middle of a character reads as cut short.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch (cause) {
    throw new ProblemError({ code: 'fileNotUtf8' }, cause);
  }
}

export async function decodeBackupFile(file: BackupFile): Promise<unknown> {
  if (file.size > BACKUP_SIZE_LIMIT) throw new ProblemError({ code: 'fileTooLarge' });
  const text = decodeUtf8(await file.read());
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new ProblemError({ code: isCutShort(text) ? 'fileCutShort' : 'fileNotJson' }, cause);
  }
}
