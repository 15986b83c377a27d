import {
  copyFileSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import { NO_FILTER } from '@/core/filter';
import { openFileRepository } from '@/testing/fileStorage';
import {
  version1Upgraded as sample,
  version2Upgraded,
  version3Stored,
} from '@/testing/releasedSamples';
import { partInput, sampleBackup } from '@/testing/sampleData';

import { SCHEMA_STEPS } from '../schema';

const PAGE = 16_384;
let folder, path, raw;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'parts-file-'));
  path = join(folder, 'parts.db');
  copyFileSync('src/testing/fixtures/database-v1.db', path);
});
afterEach(() => rmSync(folder, { recursive: true }));

async function open(onConnect = () => {}) {
  const repository = openFileRepository(path, (database) => onConnect((raw = database)));
  await repository.readCatalog();
  return repository;
}

test.each([
  [1, sample],
  [2, sample],
  [3, version2Upgraded],
  [4, version3Stored],
])('a version %d database opens whole, and its stored keys work', async (version, data) => {
  copyFileSync(`src/testing/fixtures/database-v${version}.db`, path);
  const repository = await open();
  expect(await repository.exportAll()).toEqual(data);
  expect(raw.pragma('user_version', { simple: true })).toBe(SCHEMA_STEPS.length);
  const found = await repository.listParts(
    { ...NO_FILTER, search: 'gold １２ｍｍ かにかん' },
    'name',
  );
  expect(found).toEqual([data.parts[1]]);
  const byNote = await repository.findMatches({ ...NO_FILTER, search: 'ニッケル' }, 'name');
  expect(byNote.partial).toEqual([sample.parts[1].id]);
  expect(await repository.findNamesakes('SILK-CORD')).toHaveLength(1);
  await expect(repository.createOption('color', { label: 'ＲＥＤ', hex: null })).rejects.toThrow(
    'labelTaken',
  );
  await repository.close();
});

test('labels that are invisible or read Unset are mended, and keep their parts', async () => {
  const database = new Database(path);
  const labels = ['Unset', '“unset”', '\u200b', '\u2060'];
  const rename = database.prepare(
    'UPDATE options SET label = @label, labelKey = lower(@label) WHERE id = @id',
  );
  const ids = sample.options
    .filter(({ kind }) => kind !== 'size')
    .sort((a, b) => a.kind.localeCompare(b.kind))
    .map(({ id }) => id);
  ids.forEach((id, place) => rename.run({ id, label: labels[place] }));
  database.close();
  const repository = await open();
  const { parts, options } = await repository.exportAll();
  expect(parts).toEqual(sample.parts);
  expect(ids.map((id) => options.find((one) => one.id === id).label)).toEqual([
    '“Unset” 2',
    '“unset”',
    '“ ”',
    '“ ” 3',
  ]);
  await repository.close();
});

test('an export made before the upgrade still holds the reminder back', async () => {
  copyFileSync('src/testing/fixtures/database-v2.db', path);
  new Database(path)
    .exec(
      "UPDATE settings SET lastExportAt = strftime('%FT%TZ'); UPDATE parts SET createdAt = '2001-01-01T00:00:00.000Z'",
    )
    .close();
  const repository = await open();
  expect(await repository.isBackupDue()).toBe(false);
  await repository.close();
});

test('an upgrade that fails half way leaves version 1 whole, and the next start finishes it', async () => {
  const dump = () => {
    const database = new Database(path);
    const tables = ['sqlite_schema', 'parts', 'options', 'pragma_user_version'];
    const rows = JSON.stringify(
      tables.map((table) => database.prepare(`SELECT * FROM ${table}`).all()),
    );
    database.close();
    return rows;
  };
  // The parts have their new keys by then.
  const trap =
    "CREATE TRIGGER trap AFTER UPDATE ON options BEGIN SELECT RAISE(FAIL, 'disk is full'); END";
  new Database(path).exec(trap).close();
  const before = dump();
  await expect(open()).rejects.toThrow('storageFull');
  expect(dump()).toBe(before);
  new Database(path).exec('DROP TRIGGER trap').close();
  const repository = await open();
  expect(await repository.exportAll()).toEqual(sample);
  await repository.close();
});

test('a version 1 database with a sortIndex past 2^53 keeps its order, and exports', async () => {
  new Database(path)
    .exec("UPDATE options SET sortIndex = 9007199254740992 WHERE label = 'Red'")
    .close();
  const repository = await open();
  expect((await repository.exportAll()).options.at(-1)).toMatchObject({
    label: 'Red',
    sortIndex: 6,
  });
  await repository.close();
});

test('deleting all data leaves no name in the files, and frees their space', async () => {
  const files = () =>
    Buffer.concat(readdirSync(folder).map((name) => readFileSync(join(folder, name))));
  const repository = await open();
  await repository.importAll(sampleBackup({ parts: 3000 }));
  await repository.savePart(partInput('A secret name', 1, { note: 'A secret note' }));
  const before = files();
  expect(before.includes('secret')).toBe(true);
  await repository.deleteAll();
  await repository.wipe();
  expect(
    ['secret', 'Jump ring', 'カニカン', 'Silk cord'].filter((text) => files().includes(text)),
  ).toEqual([]);
  expect(files().length).toBeLessThan(before.length / 5);
  await repository.close();
});

test('a new database has the schema of a migrated one, and durable settings', async () => {
  const schema = async () => {
    const repository = await open();
    const pragmas = ['journal_mode', 'synchronous', 'fullfsync', 'foreign_keys'];
    expect(pragmas.map((name) => raw.pragma(name, { simple: true }))).toEqual(['wal', 2, 1, 1]);
    const statements = raw.prepare('SELECT sql FROM sqlite_schema ORDER BY name').pluck().all();
    await repository.close();
    return statements.join('\n');
  };
  const migrated = await schema();
  rmSync(path);
  expect(await schema()).toBe(migrated);
});

test('on a full disk, writes fail by name and nothing is lost', async () => {
  await (await open()).close();
  let pages = 1;
  const repository = await open((database) => database.pragma(`max_page_count = ${pages}`));
  const backup = sampleBackup({ parts: 500 });
  await expect(repository.importAll(backup)).rejects.toThrow('storageFull');
  expect(await repository.exportAll()).toEqual(sample);

  const long = partInput('Pin', 1, { note: 'あ'.repeat(500) });
  const results = await Promise.allSettled(
    Array.from({ length: 50 }, () => repository.savePart(long)),
  );
  const saved = results.filter(({ status }) => status === 'fulfilled').length;
  expect(results.at(-1).reason.problem.code).toBe('storageFull');
  expect((await repository.countRecords()).parts).toBe(3 + saved);

  pages = 100_000;
  await repository.close();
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
