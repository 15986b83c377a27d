import { ProblemError } from '@/core/problem';

import { firstValue, type Connection } from './connection';
import { SCHEMA_STEPS } from './migrations';
import { DatabaseQueue } from './queue';
import { storageError } from './storageError';

// FULL, because the app promises that a tap is kept. Large pages quarter an import's file calls.
// The cache is a ceiling of 32 MB, which holds 100,000 movements.
const PRAGMAS = `
  PRAGMA page_size = 16384;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32000;
  PRAGMA journal_size_limit = 4194304;
`;

async function upgradeSchema(queue: DatabaseQueue): Promise<void> {
  const version = await queue.run(async (sql) => {
    const found = (await firstValue<number>(sql, 'PRAGMA user_version')) ?? 0;
    // Before the pragmas, which may write: a newer database stays untouched.
    if (found > SCHEMA_STEPS.length) throw new ProblemError({ code: 'storageNewer' });
    await sql.script(PRAGMAS);
    return found;
  });
  for (const [index, migration] of SCHEMA_STEPS.entries()) {
    if (index < version) continue;
    await queue.write((sql) => sql.script(`${migration}; PRAGMA user_version = ${index + 1}`));
  }
}

/**
 * Opens and migrates the database, then hands it to `start`. On any failure the connection is
 * closed and the file is left as it is.
 */
export async function openDatabase<T>(
  connect: () => Promise<Connection>,
  start: (queue: DatabaseQueue) => Promise<T>,
): Promise<T> {
  let connection: Connection | undefined;
  try {
    connection = await connect();
    const queue = new DatabaseQueue(connection);
    await upgradeSchema(queue);
    return await start(queue);
  } catch (error) {
    await connection?.close().catch(() => undefined);
    throw storageError(error);
  }
}
