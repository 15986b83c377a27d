import type { Connection, Sql } from './connection';
import { storageError } from './storageError';

type Job<T> = (sql: Sql) => Promise<T>;

/**
 * The only way to the database. Jobs run one at a time in the order of their calls, so no
 * transaction can undo another, and a read sees every write that was asked for before it.
 */
export class DatabaseQueue {
  private readonly connection: Connection;
  private tail: Promise<unknown> = Promise.resolve();
  private mayHoldTransaction = false;

  constructor(connection: Connection) {
    this.connection = connection;
  }

  /** For reads, and for a write of one statement, which is a transaction by itself. */
  run<T>(job: Job<T>): Promise<T> {
    const result = this.tail
      .then(async () => {
        await this.rollBackLeftovers();
        return job(this.connection);
      })
      .catch((error: unknown) => {
        throw storageError(error);
      });
    this.tail = result.catch(() => undefined);
    return result;
  }

  /** Runs the job in one transaction. `onCommitted` runs before any later job starts. */
  write<T>(job: Job<T>, onCommitted?: (result: T) => void): Promise<T> {
    return this.run(async (sql) => {
      this.mayHoldTransaction = true;
      try {
        await sql.script('BEGIN IMMEDIATE');
        const result = await job(sql);
        await sql.script('COMMIT');
        this.mayHoldTransaction = false;
        onCommitted?.(result);
        return result;
      } finally {
        // If this fails too, the next job tries again before it does anything else.
        await this.rollBackLeftovers().catch(() => undefined);
      }
    });
  }

  close(): Promise<void> {
    return this.run(() => this.connection.close());
  }

  private async rollBackLeftovers(): Promise<void> {
    if (!this.mayHoldTransaction) return;
    // After some errors, a full disk among them, SQLite has already rolled back.
    if (await this.connection.inTransaction()) await this.connection.script('ROLLBACK');
    this.mayHoldTransaction = false;
  }
}
