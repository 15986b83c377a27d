export type Bindable = string | number | null;

/** What a job may do with the database. */
export interface Sql {
  /** Runs statements that take no parameters and give no rows. */
  script(source: string): Promise<void>;
  /** Readies a statement, so that its first run is one call and starts at once. */
  prepare(source: string): Promise<void>;
  /** Runs one statement that gives no rows. */
  change(source: string, params?: Bindable[]): Promise<void>;
  rows<Row>(source: string, params?: Bindable[]): Promise<Row[]>;
}

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 in tests. */
export interface Connection extends Sql {
  /** Rolls back a transaction that is still open. */
  close(): Promise<void>;
}

/** The first column of the first row, or null when there is no row. */
export async function firstValue<T extends Bindable>(
  sql: Sql,
  source: string,
  params?: Bindable[],
): Promise<T | null> {
  const [row] = await sql.rows<Record<string, T>>(source, params);
  return Object.values(row ?? {})[0] ?? null;
}

const RECORDS_PER_CALL = 500;

/** Each batch travels as the statement's one JSON parameter, as every call costs a crossing. */
export async function changeInBatches<T>(
  sql: Sql,
  source: string,
  records: readonly T[],
  rowOf: (record: T) => Bindable[],
): Promise<void> {
  const batchFrom = (start: number): string =>
    JSON.stringify(records.slice(start, start + RECORDS_PER_CALL).map(rowOf));
  let batch = batchFrom(0);
  for (let start = 0; start < records.length; start += RECORDS_PER_CALL) {
    // SQLite has a thread of its own, so the next batch's keys are worked out while it writes.
    const writing = sql.change(source, [batch]);
    try {
      batch = batchFrom(start + RECORDS_PER_CALL);
    } finally {
      // A rollback must not overtake it.
      await writing;
    }
  }
}
