import { isStorageFailure, ProblemError } from '@/core/problem';

import { firstValue, type Connection, type Sql } from './connection';

type Job<T> = (sql: Sql) => Promise<T>;

/** The statement that makes a write last. It can report a failure and yet have reached the file. */
export interface Commit<T> {
  result: T;
  send: Job<void>;
  hasLanded: Job<boolean>;
}

/**
 * The only way to the database. Jobs run one at a time in the order of their calls, so no
 * transaction can undo another, and a read sees every write that was asked for before it.
 */
export class DatabaseQueue {
  private readonly open: () => Promise<Connection>;
  private readonly makeUuid: () => string;
  private connection: Connection | undefined;
  private tail: Promise<unknown> = Promise.resolve();

  constructor(open: () => Promise<Connection>, makeUuid: () => string) {
    this.open = open;
    this.makeUuid = makeUuid;
  }

  /** For reads, and for upkeep that changes no data. */
  run<T>(job: Job<T>): Promise<T> {
    return this.inTurn(() => this.connected(job));
  }

  /** Runs the job in one transaction, which leaves its id behind as proof that it landed. */
  write<T>(job: Job<T>): Promise<T> {
    return this.commit(async (sql) => {
      const id = this.makeUuid();
      await sql.script('BEGIN IMMEDIATE');
      try {
        const result = await job(sql);
        await sql.change('UPDATE settings SET lastWriteId = ?', [id]);
        return {
          result,
          send: () => sql.script('COMMIT'),
          hasLanded: async (anew) =>
            (await firstValue(anew, 'SELECT lastWriteId FROM settings')) === id,
        };
      } catch (error) {
        // After a failure of the storage itself, closing the connection is what rolls back.
        if (!isStorageFailure(error)) await sql.script('ROLLBACK');
        throw error;
      }
    });
  }

  /** Succeeds if the write is stored. A storage failure means that it certainly isn't. */
  commit<T>(prepare: Job<Commit<T>>): Promise<T> {
    return this.inTurn(async () => {
      const { result, send, hasLanded } = await this.connected(prepare);
      try {
        await this.connected(send);
      } catch (error) {
        if (!isStorageFailure(error)) throw error;
        const isStored = await this.connected(hasLanded).catch(() => {
          throw new ProblemError({ code: 'writeUnconfirmed' }, error);
        });
        if (!isStored) throw error;
      }
      return result;
    });
  }

  close(): Promise<void> {
    return this.inTurn(() => this.disconnect());
  }

  private inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = this.tail.then(task);
    this.tail = result.catch(() => undefined);
    return result;
  }

  private async connected<T>(job: Job<T>): Promise<T> {
    try {
      return await job((this.connection ??= await this.open()));
    } catch (error) {
      // Its state is now unknown, and it may report writes that never reach the file.
      if (isStorageFailure(error)) await this.disconnect();
      throw error;
    }
  }

  private async disconnect(): Promise<void> {
    const { connection } = this;
    this.connection = undefined;
    await connection?.close();
  }
}
