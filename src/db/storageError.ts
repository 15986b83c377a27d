// Tells a failure of the storage from a fault in the program, where both come out of the driver.
import { ProblemError, type ProblemCode } from '@/core/problem';

import type { Connection } from './connection';

// expo-sqlite passes on SQLite's wording, but no result code.
const PROGRAM_FAULT = /^(Type|Range|Reference)Error|constraint failed|syntax error/;

function failureOf(message: string): ProblemCode {
  if (/disk is full/i.test(message)) return 'storageFull';
  if (/disk image is malformed|not a database|malformed database/i.test(message)) {
    return 'storageDamaged';
  }
  return 'storageFailed';
}

function throwFailure(error: unknown): never {
  throw new ProblemError({ code: failureOf(String(error)) }, error);
}

function rethrow(error: unknown): never {
  if (PROGRAM_FAULT.test(String(error))) throw error;
  throwFailure(error);
}

/** A connection whose storage failures are Problems. */
export async function namingFailures(connecting: Promise<Connection>): Promise<Connection> {
  const driver = await connecting.catch(throwFailure);
  return {
    script: (source) => driver.script(source).catch(rethrow),
    prepare: (source) => driver.prepare(source).catch(rethrow),
    change: (source, params) => driver.change(source, params).catch(rethrow),
    rows: (source, params) => driver.rows<never>(source, params).catch(rethrow),
    close: () => driver.close().catch(() => undefined),
  };
}
