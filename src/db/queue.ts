import { isStorageFailure } from '@/core/problem';

import type { Connection, Sql } from './connection';
import { storageError } from './storageError';

type Job<T> = (sql: Sql) => Promise<T>;

/** Runs the job in one transaction. */
export async function inTransaction<T>(sql: Sql, job: Job<T>): Promise<T> {
  await sql.script('BEGIN IMMEDIATE');
  try {
    const result = await job(sql);
    await sql.script('COMMIT');
    return result;
  } catch (error) {
    // After a failure of the storage itself, closing the connection is what rolls back.
    if (!isStorageFailure(error)) await sql.script('ROLLBACK');
    throw error;
  }
}

/**
 * The only way to the database. Jobs run one at a time in the order of their calls, so no
 * transaction can undo another, and a read sees every write that was asked for before it.
 */
export class DatabaseQueue {
  private readonly open: () => Promise<Connection>;
  private connection: Connection | undefined;
  private tail: Promise<unknown> = Promise.resolve();

  constructor(open: () => Promise<Connection>) {
    this.open = open;
  }

  /** For reads, and for a write of one statement, which is a transaction by itself. */
  run<T>(job: Job<T>): Promise<T> {
    return this.inTurn(async () => {
      try {
        return await job((this.connection ??= await this.open()));
      } catch (error) {
        // Its state is now unknown, and it may report writes that never reach the file.
        if (isStorageFailure(error)) await this.disconnect();
        throw storageError(error);
      }
    });
  }

  write<T>(job: Job<T>): Promise<T> {
    return this.run((sql) => inTransaction(sql, job));
  }

  close(): Promise<void> {
    return this.inTurn(() => this.disconnect());
  }

  private inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = this.tail.then(task);
    this.tail = result.catch(() => undefined);
    return result;
  }

  private async disconnect(): Promise<void> {
    const { connection } = this;
    this.connection = undefined;
    await connection?.close().catch(() => undefined);
  }
}
