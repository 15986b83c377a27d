import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import { NO_FILTER } from '@/core/filter';
import { openFileRepository } from '@/testing/fileStorage';
import sample from '@/testing/fixtures/backup-v1.json';
import { partInput, sampleBackup } from '@/testing/sampleData';

import { SCHEMA_STEPS } from '../migrations';

const PAGE = 16_384;
let folder, path, raw;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'parts-file-'));
  path = join(folder, 'parts.db');
  copyFileSync('src/testing/fixtures/database-v1.db', path);
});
afterEach(() => rmSync(folder, { recursive: true }));

const open = () => openFileRepository(path, (database) => (raw = database));

test('a version 1 database opens whole, and its stored keys still work', async () => {
  const repository = await open();
  expect(await repository.exportAll()).toEqual(sample);
  expect(raw.pragma('user_version', { simple: true })).toBe(SCHEMA_STEPS.length);
  const found = await repository.listParts({ ...NO_FILTER, search: 'かにかん １２' }, 'name');
  expect(found).toEqual([sample.parts[1]]);
  expect((await repository.findNamesakes('SILK CORD')).count).toBe(1);
  await expect(repository.createOption('color', { label: 'ＲＥＤ' })).rejects.toThrow('labelTaken');
  await repository.close();
});

test('a new database has the schema of a migrated one, and durable settings', async () => {
  const schema = async () => {
    const repository = await open();
    const pragmas = ['journal_mode', 'synchronous', 'foreign_keys'];
    expect(pragmas.map((name) => raw.pragma(name, { simple: true }))).toEqual(['wal', 2, 1]);
    const statements = raw.prepare('SELECT sql FROM sqlite_schema ORDER BY name').pluck().all();
    await repository.close();
    return statements.join('\n');
  };
  const migrated = await schema();
  rmSync(path);
  expect(await schema()).toBe(migrated);
});

test('on a full disk, writes fail by name and nothing is lost', async () => {
  const repository = await open();
  raw.pragma('max_page_count = 1');
  const backup = sampleBackup({ parts: 500 });
  await expect(repository.importAll({ backup })).rejects.toThrow('storageFull');
  expect(await repository.exportAll()).toEqual(sample);

  const long = partInput('Pin', 1, { note: 'あ'.repeat(500) });
  const results = await Promise.allSettled(
    Array.from({ length: 50 }, () => repository.savePart(long)),
  );
  const saved = results.filter(({ status }) => status === 'fulfilled').length;
  expect(results.at(-1).reason.problem.code).toBe('storageFull');
  expect(await repository.countParts()).toBe(3 + saved);

  raw.pragma('max_page_count = 100000');
  await repository.savePart(long);
  expect(raw.pragma('integrity_check', { simple: true })).toBe('ok');
  await repository.close();
});

test.each([
  ['a broken header', (bytes) => bytes.fill('x', 0, 100)],
  ['broken tables', (bytes) => bytes.fill('x', PAGE)],
  ['a lost second half', (bytes) => bytes.subarray(0, bytes.length / 2)],
])('a file with %s is called damaged, and left as it is', async (_, damage) => {
  const damaged = damage(readFileSync(path));
  writeFileSync(path, damaged);
  await expect(open()).rejects.toThrow('storageDamaged');
  expect(raw.open).toBe(false);
  expect(readFileSync(path).equals(damaged)).toBe(true);
});

test('a database from a newer version is left untouched', async () => {
  new Database(path).exec('PRAGMA journal_mode = DELETE; PRAGMA user_version = 99').close();
  const before = readFileSync(path);
  await expect(open()).rejects.toThrow('storageNewer');
  expect(readFileSync(path).equals(before)).toBe(true);
});
