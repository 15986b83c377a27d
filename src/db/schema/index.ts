import type { Sql } from '../connection';
import { createVersion1 } from './version1';
import { upgradeToVersion2 } from './version2';
import { upgradeToVersion3 } from './version3';
import { upgradeToVersion4 } from './version4';

/** Append only: entry n takes a database from `user_version` n to n + 1. */
export const SCHEMA_STEPS: readonly ((sql: Sql) => Promise<void>)[] = [
  createVersion1,
  upgradeToVersion2,
  upgradeToVersion3,
  upgradeToVersion4,
];
