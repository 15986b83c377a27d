import { ProblemError } from '@/core/problem';

import { firstValue, type Connection, type Sql } from './connection';
import { SCHEMA_STEPS } from './schema';
import { rebuildKeys } from './schema/rebuildKeys';
import { namingFailures } from './storageError';

// FULL, because the app promises that a tap is kept; on an iPhone that takes fullfsync too.
// Large pages quarter an import's file calls. The cache is a ceiling of 32 MB.
const PRAGMAS = `
  PRAGMA page_size = 16384;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA foreign_keys = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32000;
  PRAGMA journal_size_limit = 4194304;
`;

async function upgradeSchema(sql: Sql): Promise<void> {
  const version = (await firstValue<number>(sql, 'PRAGMA user_version')) ?? 0;
  // Before the pragmas, which may write: a newer database stays untouched.
  if (version > SCHEMA_STEPS.length) throw new ProblemError({ code: 'storageNewer' });
  await sql.script(PRAGMAS);
  if (version === SCHEMA_STEPS.length) return;
  // On a failure, closing the connection rolls back.
  await sql.script('BEGIN IMMEDIATE');
  for (const step of SCHEMA_STEPS.slice(version)) await step(sql);
  await rebuildKeys(sql);
  await sql.script(`PRAGMA user_version = ${SCHEMA_STEPS.length}; COMMIT`);
}

/** A connection that is up to date and prepared. On a failure the file is left as it is. */
export async function openConnection(
  connect: () => Promise<Connection>,
  prepare: (sql: Sql) => Promise<void>,
): Promise<Connection> {
  const connection = await namingFailures(connect());
  try {
    await upgradeSchema(connection);
    await prepare(connection);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
