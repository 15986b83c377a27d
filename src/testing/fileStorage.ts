import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import Database from 'better-sqlite3';

import type { Environment } from '@/core/types';
import type { Repository } from '@/repositories/repository';
import { createRepository } from '@/repositories/sqlRepository';

import { nodeConnection } from './nodeConnection';

export const nodeEnvironment: Environment = {
  makeUuid: randomUUID,
  now: () => new Date().toISOString(),
  elapsed: () => performance.now(),
  pause: setTimeout,
};

/** The real repository on a file. `onConnect` is given the raw connection. */
export function openFileRepository(
  path: string,
  onConnect?: (database: Database.Database) => void,
): Repository {
  return createRepository(
    async () => {
      const database = new Database(path);
      onConnect?.(database);
      return nodeConnection(database);
    },
    nodeEnvironment,
    'en',
  );
}
