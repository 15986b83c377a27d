import {
  openDatabaseAsync,
  type SQLiteExecuteAsyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';
import { Platform } from 'react-native';

import type { Connection, Bindable } from './connection';

const DATABASE_FILE = 'parts.db';

export async function connect(): Promise<Connection> {
  // A cached connection would hand Retry the one that has just failed.
  const database = await openDatabaseAsync(DATABASE_FILE, { useNewConnection: true });
  // The browser's file layer has no shared memory, and WAL does without it only in this mode.
  if (Platform.OS === 'web') await database.execAsync('PRAGMA locking_mode = EXCLUSIVE');

  // Every call crosses to native code, and keeping statements saves two crossings of three.
  // Users' text is never part of one, so there are few. Closing the database finalizes them.
  const statements = new Map<string, SQLiteStatement>();
  async function prepared(source: string): Promise<SQLiteStatement> {
    const statement = statements.get(source) ?? (await database.prepareAsync(source));
    statements.set(source, statement);
    return statement;
  }
  const execute = async <Row>(
    source: string,
    params: Bindable[] = [],
  ): Promise<SQLiteExecuteAsyncResult<Row>> => (await prepared(source)).executeAsync<Row>(params);

  return {
    script: (source) => database.execAsync(source),
    prepare: async (source) => void (await prepared(source)),
    change: async (source, params) => void (await execute(source, params)),
    rows: async <Row>(source: string, params?: Bindable[]) =>
      (await execute<Row>(source, params)).getAllAsync(),
    close: () => database.closeAsync(),
  };
}
