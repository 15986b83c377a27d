import {
  openDatabaseAsync,
  type SQLiteExecuteAsyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';
import { Platform } from 'react-native';

import type { Connection, Bindable } from './connection';

const DATABASE_FILE = 'parts.db';
const KEPT_FOR_GOOD = 10;
const MOST_KEPT = 120;

export async function connect(): Promise<Connection> {
  // A cached connection would hand Retry the one that has just failed.
  const database = await openDatabaseAsync(DATABASE_FILE, { useNewConnection: true });
  // The browser's file layer has no shared memory, and WAL does without it only in this mode.
  if (Platform.OS === 'web') await database.execAsync('PRAGMA locking_mode = EXCLUSIVE');

  // Every call crosses to native code, and keeping statements saves two crossings of three.
  // Closing the database finalizes them.
  const statements = new Map<string, SQLiteStatement>();
  async function keep(source: string): Promise<SQLiteStatement> {
    const statement = await database.prepareAsync(source);
    statements.set(source, statement);
    // Each shape of search is a statement. The first ones stay for good, a tap's among them.
    const [oldSource, old] = [...statements][KEPT_FOR_GOOD] ?? [];
    if (oldSource && statements.size > MOST_KEPT) {
      statements.delete(oldSource);
      await old?.finalizeAsync();
    }
    return statement;
  }
  // A kept statement is sent before any await, so its caller can work while it runs.
  const execute = async <Row>(
    source: string,
    params: Bindable[] = [],
  ): Promise<SQLiteExecuteAsyncResult<Row>> =>
    (statements.get(source) ?? (await keep(source))).executeAsync<Row>(params);

  return {
    script: (source) => database.execAsync(source),
    prepare: async (source) => void (statements.get(source) ?? (await keep(source))),
    change: async (source, params) => void (await execute(source, params)),
    rows: async <Row>(source: string, params?: Bindable[]) =>
      (await execute<Row>(source, params)).getAllAsync(),
    close: () => database.closeAsync(),
  };
}
