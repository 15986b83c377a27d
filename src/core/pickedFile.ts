import { ProblemError, type ProblemCode } from './problem';
import type { PickedFile } from './types';

/** Refuses a large file unread, unless it is streamed and its size is known only afterwards. */
export async function readUpTo(
  file: PickedFile,
  limit: number,
  code: ProblemCode,
): Promise<Uint8Array> {
  const bytes = file.size > limit ? undefined : await file.read();
  if (!bytes || bytes.length > limit) throw new ProblemError({ code });
  return bytes;
}
