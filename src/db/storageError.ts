import { ProblemError, type ProblemCode } from '@/core/problem';

// expo-sqlite passes on SQLite's wording, but no result code.
function codeOf(message: string): ProblemCode {
  if (/disk is full/i.test(message)) return 'storageFull';
  if (/disk image is malformed|not a database|malformed database/i.test(message)) {
    return 'storageDamaged';
  }
  return 'storageFailed';
}

export function storageError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  return new ProblemError({ code: codeOf(String(error)) }, error);
}
