import { randomUUID } from 'node:crypto';

import { checkBackup } from '@/core/backup/check';
import { NO_FILTER, UNSET } from '@/core/filter';
import { applyMove } from '@/core/ordering';
import { SORTS } from '@/core/types';
import cases from '@/testing/fixtures/text.json';
import { MemoryStorage } from '@/testing/memoryStorage';
import { csvPart, partInput, sampleBackup } from '@/testing/sampleData';

let storage, repository;

beforeEach(async () => {
  storage = new MemoryStorage();
  repository = storage.open();
});

const add = async (...args) => (await repository.savePart(partInput(...args))).part;
const find = (filter, sort = 'name') => repository.findMatches({ ...NO_FILTER, ...filter }, sort);
const namesakes = (name) => repository.findNamesakes(name);
const load = (backup) => repository.importAll(checkBackup(backup, storage.environment).backup);
const customIds = async () => (await find({}, 'custom')).exact;
const names = async (filter = {}, sort = 'name') =>
  (await repository.listParts({ ...NO_FILTER, ...filter }, sort)).map((part) => part.name);

test.each(
  [
    ...cases.nameOrder,
    ['DB 010', 'DB0200', 'DB-201', 'DB2031', 'DB-2035'],
    ['Cord .5mm', 'Cord 1 mm', 'Cord2mm'],
    ['シルバー 3mm', 'シルバー4mm', 'シルバー #5'],
  ].map((order) => [order]),
)('names sort as %j', async (order) => {
  for (const name of [...order].reverse()) await add(name);
  expect(await names()).toEqual(order);
});

test.each([
  ['丸カン', '丸かん'],
  ['0.6×20', '0.6x20'],
  ['DB-200', 'db0200'],
])('%s is a namesake of %s', async (owned, typed) => {
  await add(owned);
  expect(await namesakes(typed)).toHaveLength(1);
});

test('namesakes are the parts whose names read alike or are the same, newest first', async () => {
  const parts = [];
  for (const name of ['Glass beads red', 'GLASS-BEAD RED', 'Glassbeadsred', 'Glass beads']) {
    storage.wait(1000);
    parts.unshift(await add(name));
  }
  expect(await namesakes('glass beads red')).toEqual(parts.slice(1));
});

test('owned names are suggested once each, by the search rule', async () => {
  for (const name of ['丸カン 4mm', '丸カン', '丸カン', 'カニカン', 'パール']) await add(name);
  await add('Pin', 1, { note: '丸カンの隣' });
  expect(await repository.suggestNames('丸か')).toEqual(['丸カン', '丸カン 4mm']);
});

test('a short name is suggested however many newer ones hold it', async () => {
  await add('丸カン');
  for (let number = 1; number <= 7; number++) await add(`丸カン 徳用${number}`);
  expect((await repository.suggestNames('丸カ'))[0]).toBe('丸カン');
});

test('ties are broken by name, then by age', async () => {
  const ids = [];
  for (const name of ['b', 'A', 'a']) {
    storage.wait(1000);
    ids.push((await add(name, 5)).id);
  }
  const zero = await add('z', 0);
  expect((await repository.findMatches(NO_FILTER, 'quantityAsc')).exact).toEqual([
    zero.id,
    ids[1],
    ids[2],
    ids[0],
  ]);
  expect(await names({}, 'updatedDesc')).toEqual(['a', 'z', 'A', 'b']);
  expect(await names({}, 'custom')).toEqual(['z', 'a', 'A', 'b']);
});

test('filters are OR within an attribute and AND between them, with Unset as a value', async () => {
  const option = async (kind, label) =>
    (await repository.createOption(kind, { label, hex: null })).option.id;
  const [beads, red, blue] = [
    await option('category', 'Beads'),
    await option('color', 'Red'),
    await option('color', 'Blue'),
  ];
  await add('a', 0, { categoryId: beads, colorId: red });
  await add('b', 1, { categoryId: beads, colorId: blue });
  await add('c', 1, { categoryId: beads });
  await add('d', 0, { colorId: red });
  expect(await names({ colorIds: [red, blue] })).toEqual(['a', 'b', 'd']);
  expect(await names({ colorIds: [red, UNSET], categoryIds: [beads] })).toEqual(['a', 'c']);
  expect(await names({ categoryIds: [UNSET], outOfStockOnly: true })).toEqual(['d']);
});

test('a renamed part is found by its new name, and is no namesake of itself', async () => {
  const part = await add('Old');
  await repository.savePart({ ...part, name: 'Ｐｉｎ' });
  expect(await names({ search: 'pin' })).toEqual(['Ｐｉｎ']);
  expect(await namesakes('PIN')).toHaveLength(1);
});

test('namesakes from one import stand in Custom order under every sort', async () => {
  storage.environment.makeUuid = randomUUID;
  await storage.open().addCsvParts(Array.from({ length: 12 }, () => csvPart('丸カン', 1)));
  for (const sort of SORTS) expect((await find({}, sort)).exact).toEqual(await customIds());
});

describe('query plans', () => {
  async function planOf(call) {
    await call();
    const { source, params } = storage.statements.at(-1);
    const steps = storage.database.prepare(`EXPLAIN QUERY PLAN ${source}`).all(params);
    return steps.map((step) => step.detail).join('\n');
  }

  test.each(SORTS)('%s order comes from an index, filtered or not', async (sort) => {
    for (const filter of [{}, { colorIds: ['x', UNSET] }]) {
      const plan = await planOf(() => find(filter, sort));
      expect(plan).toMatch(/SCAN parts USING (COVERING )?INDEX parts_by_/);
      expect(plan).not.toMatch(/TEMP B-TREE/);
    }
  });

  test('the history comes from an index', async () => {
    expect(await planOf(() => repository.readHistory('x'))).toBe(
      'SEARCH movements USING INDEX movements_by_part (partId=?)',
    );
  });
});

describe('custom order', () => {
  test('a drop writes one midpoint', async () => {
    await load(sampleBackup({ parts: 4 }));
    const ids = await customIds();
    await repository.reorder({ id: ids[3], afterId: ids[0] });
    const parts = await repository.listParts(NO_FILTER, 'custom');
    expect(parts.map((part) => part.customIndex)).toEqual([1, 1.5, 2, 3]);
    expect(parts[1].id).toBe(ids[3]);
  });

  test('100 drops into the same gap keep the order right, by renumbering', async () => {
    await load(sampleBackup({ parts: 5 }));
    let expected = await customIds();
    let renumberings = 0;
    for (let drop = 0; drop < 100; drop++) {
      const move = { id: expected.at(-1), afterId: expected[0] };
      expected = applyMove(expected, move);
      await repository.reorder(move);
      const parts = await repository.listParts(NO_FILTER, 'custom');
      expect(parts.map((part) => part.id)).toEqual(expected);
      if (parts.every((part, index) => part.customIndex === index + 1)) renumberings++;
    }
    expect(renumberings).toBe(4);
  });

  test.each([0, 1e300, -1e300])('parts all at index %d can still be ordered', async (index) => {
    const backup = sampleBackup({ parts: 4 });
    backup.parts.forEach((part) => (part.customIndex = index));
    await load(backup);
    const [a, b, c, d] = await customIds();
    const added = await add('zzz');
    await repository.reorder({ id: a, afterId: c });
    expect(await customIds()).toEqual([added.id, b, c, a, d]);
  });
});
