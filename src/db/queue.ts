import { isStorageFailure } from '@/core/problem';
import type { Doubt, Environment } from '@/core/types';

import { firstValue, type Connection, type Sql } from './connection';

const ASK_AGAIN_MS = 500;

type Job<T> = (sql: Sql) => Promise<T>;
export type WriteJob<T> = (sql: Sql, writeId: string) => Promise<T>;

interface Commit<T> {
  result: T;
  /** Makes the write last. It can report a failure and yet have reached the file. */
  send: Job<void>;
}

/**
 * The only way to the database. Jobs run one at a time in the order of their calls, so no
 * transaction can undo another, and a read sees every write that was asked for before it.
 */
export class DatabaseQueue {
  onDoubt: (doubt: Doubt) => void = () => undefined;
  private readonly open: () => Promise<Connection>;
  private readonly environment: Environment;
  private connection: Connection | undefined;
  private tail: Promise<unknown> = Promise.resolve();

  constructor(open: () => Promise<Connection>, environment: Environment) {
    this.open = open;
    this.environment = environment;
  }

  /** For reads, and for upkeep that changes no data. */
  run<T>(job: Job<T>): Promise<T> {
    return this.inTurn(() => this.connected(job));
  }

  /** Runs the job in one transaction. */
  write<T>(job: WriteJob<T>): Promise<T> {
    return this.commit(async (sql, writeId) => {
      await sql.script('BEGIN IMMEDIATE');
      try {
        const result = await job(sql, writeId);
        await sql.change('UPDATE settings SET lastWriteId = ?', [writeId]);
        return { result, send: () => sql.script('COMMIT') };
      } catch (error) {
        // After a failure of the storage itself, closing the connection is what rolls back.
        if (!isStorageFailure(error)) await sql.script('ROLLBACK');
        throw error;
      }
    });
  }

  /**
   * Succeeds if the write is stored and fails if it isn't, however long that takes to find out.
   * The write must store `writeId` as `lastWriteId`, which is the proof.
   */
  commit<T>(prepare: WriteJob<Commit<T>>): Promise<T> {
    return this.inTurn(async () => {
      const writeId = this.environment.makeUuid();
      const { result, send } = await this.connected((sql) => prepare(sql, writeId));
      try {
        await this.connected(send);
      } catch (error) {
        if (!isStorageFailure(error) || !(await this.hasLanded(writeId))) throw error;
      }
      return result;
    });
  }

  close(): Promise<void> {
    return this.inTurn(() => this.disconnect());
  }

  private async hasLanded(writeId: string): Promise<boolean> {
    const ask = (): Promise<boolean | undefined> =>
      this.connected((sql) => firstValue(sql, 'SELECT lastWriteId FROM settings')).then(
        (lastId) => lastId === writeId,
        () => undefined,
      );
    let answer = await ask();
    if (answer !== undefined) return answer;
    this.onDoubt('unknown');
    while (answer === undefined) answer = await this.environment.pause(ASK_AGAIN_MS).then(ask);
    this.onDoubt(answer ? 'stored' : 'lost');
    return answer;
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
