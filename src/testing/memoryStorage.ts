import Database from 'better-sqlite3';

import type { Environment, Language } from '@/core/types';
import type { Connection, Bindable } from '@/db/connection';
import type { Repository } from '@/repositories/repository';
import { createRepository } from '@/repositories/sqlRepository';

import { nodeConnection } from './nodeConnection';

type Fault = (source: string) => boolean;

/**
 * The in-memory repository: the real one on an in-memory database, with clocks that a test sets
 * and switches that make the open or any statement throw. The data outlives a restart.
 */
export class MemoryStorage {
  readonly database = new Database(':memory:');
  readonly statements: { source: string; params: Bindable[] }[] = [];
  wallClock = Date.parse('2026-01-01T00:00:00Z');
  monotonicClock = 0;
  failsToOpen = false;
  /** A statement that fails takes effect all the same, as after a failed sync. */
  failsAfterRunning = false;
  /** Awaited before each statement. */
  delay: (() => Promise<unknown>) | undefined;
  connections = 0;
  failureMessage = 'Injected failure';
  private fault: Fault | null = null;
  private gate: Promise<void> | undefined;
  private idCount = 0;

  readonly environment: Environment = {
    makeUuid: () => `id-${String(++this.idCount).padStart(6, '0')}`,
    now: () => new Date(this.wallClock).toISOString(),
    elapsed: () => this.monotonicClock,
    pause: () => new Promise((resolve) => setImmediate(resolve)),
  };

  readonly connect = async (): Promise<Connection> => {
    if (this.failsToOpen) throw new Error('Injected failure to open');
    const connection = nodeConnection(this.database, async (source, params, run) => {
      await this.gate;
      await this.delay?.();
      this.statements.push({ source, params });
      if (!this.fault?.(source)) return run();
      if (this.failsAfterRunning) run();
      throw new Error(this.failureMessage);
    });
    const close = async (): Promise<void> => {
      if (this.database.inTransaction) this.database.exec('ROLLBACK');
    };
    this.connections++;
    return { ...connection, close };
  };

  open(language: Language = 'en'): Repository {
    return createRepository(this.connect, this.environment, language);
  }

  wait(milliseconds: number): void {
    this.wallClock += milliseconds;
    this.monotonicClock += milliseconds;
  }

  /** Every statement that matches fails, until `heal`. */
  failOn(pattern: RegExp): void {
    this.fault = (source) => pattern.test(source);
  }

  /** After `count` more statements, the next `times` fail. */
  failAfter(count: number, times = 1): void {
    let seen = 0;
    this.fault = () => ++seen > count && seen <= count + times;
  }

  /** From the next statement that matches, `times` in a row fail. */
  failFrom(pattern: RegExp, times = 1): void {
    let failed = 0;
    this.fault = (source) => (failed > 0 || pattern.test(source)) && ++failed <= times;
  }

  /** The next statement that commits fails, and so does all that follows, until `heal`. */
  failCommit(): void {
    let hasFailed = false;
    this.fault = (source) =>
      (hasFailed ||= source.startsWith(this.database.inTransaction ? 'COMMIT' : 'INSERT'));
  }

  heal(): void {
    this.fault = null;
  }

  /** Holds every statement back until the returned function is called. */
  stall(): () => void {
    let release = (): void => undefined;
    this.gate = new Promise((resolve) => (release = resolve));
    return release;
  }
}
