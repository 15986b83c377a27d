import Database from 'better-sqlite3';

import type { Environment, Language } from '@/core/types';
import type { Connection, Bindable } from '@/db/connection';
import type { Repository } from '@/repositories/repository';
import { openRepository } from '@/repositories/sqlRepository';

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
  private fault: Fault | null = null;
  private gate: Promise<void> | undefined;
  private idCount = 0;

  readonly environment: Environment = {
    makeUuid: () => `id-${String(++this.idCount).padStart(6, '0')}`,
    now: () => new Date(this.wallClock).toISOString(),
    elapsed: () => this.monotonicClock,
  };

  readonly connect = async (): Promise<Connection> => {
    if (this.failsToOpen) throw new Error('Injected failure to open');
    const connection = nodeConnection(this.database, async (source, params) => {
      await this.gate;
      this.statements.push({ source, params });
      if (this.fault?.(source)) throw new Error('Injected failure');
    });
    return { ...connection, close: async () => undefined };
  };

  open(language: Language = 'en'): Promise<Repository> {
    return openRepository(this.connect, this.environment, language);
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
