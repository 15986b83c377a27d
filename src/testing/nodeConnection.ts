import type { Database } from 'better-sqlite3';

import type { Connection, Bindable } from '@/db/connection';

/** The app's SQL on better-sqlite3. `beforeStatement` may throw, or hold the statement back. */
export function nodeConnection(
  database: Database,
  beforeStatement: (source: string, params: Bindable[]) => void | Promise<void> = () => undefined,
): Connection {
  return {
    async script(source) {
      await beforeStatement(source, []);
      database.exec(source);
    },
    async change(source, params = []) {
      await beforeStatement(source, params);
      database.prepare(source).run(params);
    },
    async rows<Row>(source: string, params: Bindable[] = []) {
      await beforeStatement(source, params);
      // Copied, because Jest's matchers don't take the addon's arrays for its own.
      return Array.from(database.prepare(source).all(params), (row) => ({ ...(row as Row) }));
    },
    inTransaction: async () => database.inTransaction,
    close: async () => void database.close(),
  };
}
