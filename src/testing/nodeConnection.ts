import type { Database } from 'better-sqlite3';

import type { Connection, Bindable } from '@/db/connection';

type Wrapper = <T>(source: string, params: Bindable[], run: () => T) => Promise<T>;

/** The app's SQL on better-sqlite3. `around` may throw, or hold a statement back. */
export function nodeConnection(
  database: Database,
  around: Wrapper = async (_, __, run) => run(),
): Connection {
  return {
    script: (source) => around(source, [], () => void database.exec(source)),
    prepare: async (source) => void database.prepare(source),
    change: (source, params = []) =>
      around(source, params, () => void database.prepare(source).run(params)),
    rows: <Row>(source: string, params: Bindable[] = []) =>
      // Copied, because Jest's matchers don't take the addon's arrays for its own.
      around(source, params, () =>
        Array.from(database.prepare(source).all(params), (row) => ({ ...(row as Row) })),
      ),
    close: async () => void database.close(),
  };
}
