export type Bindable = string | number | null;

/** What a job may do with the database. */
export interface Sql {
  /** Runs statements that take no parameters and give no rows. */
  script(source: string): Promise<void>;
  /** Runs one statement that gives no rows. */
  change(source: string, params?: Bindable[]): Promise<void>;
  rows<Row>(source: string, params?: Bindable[]): Promise<Row[]>;
}

/** One SQLite connection: expo-sqlite in the app, better-sqlite3 in tests. */
export interface Connection extends Sql {
  inTransaction(): Promise<boolean>;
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
