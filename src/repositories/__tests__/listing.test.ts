import { checkBackup } from '@/core/backup/check';
import { NO_FILTER, UNSET } from '@/core/filter';
import { applyMove } from '@/core/ordering';
import { searchLabels } from '@/core/search';
import { SORTS } from '@/core/types';
import cases from '@/testing/fixtures/text.json';
import { MemoryStorage } from '@/testing/memoryStorage';
import { partInput, sampleBackup } from '@/testing/sampleData';

let storage, repository;

beforeEach(async () => {
  storage = new MemoryStorage();
  repository = storage.open();
});

const add = async (...args) => (await repository.savePart(partInput(...args))).part;
const labelled = (labels) => ({
  labelled: Object.fromEntries(
    Object.entries(labels).map(([kind, label]) => [kind, { label, hex: null }]),
  ),
});
const find = (filter, sort = 'name') => repository.findMatches({ ...NO_FILTER, ...filter }, sort);
const namesakes = (name, rest) =>
  repository.findNamesakes({ ...partInput(name), limit: 3, ...rest });
const load = (backup) => repository.importAll(checkBackup(backup, storage.environment).backup);
const customIds = async () => (await find({}, 'custom')).ids;
const names = async (filter = {}, sort = 'name') =>
  (await repository.listParts({ ...NO_FILTER, ...filter }, sort)).map((part) => part.name);

const MORE_SEARCHES = [
  { name: 'Square drop', finds: ['squaredrop', 'square-drop'], misses: ['red'] },
  { name: 'Gold Silverlined', finds: ['silver-lined', 'silver lined'], misses: [] },
  { name: '5328 4mm', finds: ['#5328', '4 mm'], misses: ['84', '53284'] },
  { name: 'DB0200', finds: ['b0', 'db0', '020'], misses: ['db2000'] },
  {
    name: 'チェコ・ファイヤー ポリッシュ',
    finds: ['チェコファイヤーポリッシュ'],
    misses: ['ファイヤポリッシュ'],
  },
  {
    name: '丸小ビーズ 2mm',
    finds: ['びーz', 'びーｚ', '丸小 sh', 'ビーズ2mm'],
    misses: ['びーず zzz', 'ビーズ3mm'],
  },
];

test.each([...cases.search, ...MORE_SEARCHES])(
  'searching for $name',
  async ({ name, finds, misses }) => {
    await add(name);
    for (const search of finds) expect([search, await names({ search })]).toEqual([search, [name]]);
    for (const search of misses) expect([search, await names({ search })]).toEqual([search, []]);
    // Drop-downs and the Filter sheet search by the same rule.
    const found = [...finds, ...misses].filter(
      (search) => searchLabels([{ label: name }], search).length,
    );
    expect(found).toEqual(finds);
  },
);

test.each(cases.nameOrder.map((order) => [order]))('names sort as %j', async (order) => {
  for (const name of [...order].reverse()) await add(name);
  expect(await names()).toEqual(order);
});

test.each(Object.entries(cases.searchWithOptions.results))(
  '%s finds names first, then parts that need a label',
  async (search, { byName, withOptions }) => {
    const ids = [];
    for (const { name, ...labels } of cases.searchWithOptions.parts)
      ids.push((await add(name, 1, labelled(labels))).id);
    expect(await find({ search })).toMatchObject({
      ids: [...byName, ...withOptions].map((index) => ids[index]),
      byName: byName.length,
    });
  },
);

test('a search follows a renamed label, and leaves notes alone', async () => {
  const { colorId } = await add('Pin', 1, { ...labelled({ color: 'Gold' }), note: 'drawer' });
  await repository.updateOption(colorId, { label: 'Brass', hex: null });
  const found = async (search) => (await names({ search })).length;
  expect([await found('pin brass'), await found('pin gold'), await found('drawer')]).toEqual([
    1, 0, 0,
  ]);
});

test('a letter that is still being converted counts when it finds something', async () => {
  await add('びーず s');
  await add('びーず m');
  expect(await names({ search: 'びーず s' })).toEqual(['びーず s']);
});

test('matches that the filter hides are counted', async () => {
  await Promise.all([add('Pin', 0), add('Pin', 1), add('Pin', 2), add('Ring', 2)]);
  expect(await find({ search: 'pin', outOfStockOnly: true })).toMatchObject({
    byName: 1,
    hidden: 2,
    total: 4,
  });
  expect(await find({ outOfStockOnly: true })).toMatchObject({ hidden: 0 });
});

test('the words on any row find its part, in any order', async () => {
  const backup = sampleBackup({ parts: 150, language: 'ja' });
  await load(backup);
  const label = (id) => backup.options.find((option) => option.id === id)?.label ?? '';
  for (const { id, name, colorId, sizeId, categoryId } of backup.parts) {
    const search = [
      label(sizeId),
      ...name.split(' ').reverse(),
      label(categoryId),
      label(colorId),
    ].join('　');
    expect((await find({ search })).ids).toContain(id);
  }
});

test.each([
  ['丸カン', '丸かん'],
  ['0.6×20', '0.6x20'],
  ['DB-200', 'db0200'],
])('%s is a namesake of %s', async (owned, typed) => {
  await add(owned);
  expect((await namesakes(typed)).count).toBe(1);
});

test('namesakes that share the colour and size come first', async () => {
  const parts = [];
  for (const [color, size] of [
    ['Gold', '4mm'],
    ['Silver', '6mm'],
    ['Gold', '6mm'],
    ['Black', '3mm'],
    ['Black', '4mm'],
  ]) {
    storage.wait(1000);
    parts.push(await add('丸カン', 1, labelled({ color, size })));
  }
  const { colorId, sizeId } = parts[1];
  expect(await namesakes('丸カン', { colorId, sizeId })).toEqual({
    count: 5,
    parts: [parts[1], parts[2], parts[4]],
  });
});

test('owned names are suggested once each, by the search rule', async () => {
  for (const name of ['丸カン 4mm', '丸カン', '丸カン', 'カニカン', 'パール']) await add(name);
  expect(await repository.suggestNames('丸か')).toEqual(['丸カン', '丸カン 4mm']);
});

test('ties are broken by name, then by age', async () => {
  const ids = [];
  for (const name of ['b', 'A', 'a']) {
    storage.wait(1000);
    ids.push((await add(name, 5)).id);
  }
  const zero = await add('z', 0);
  expect((await repository.findMatches(NO_FILTER, 'quantityAsc')).ids).toEqual([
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
  expect((await namesakes(' PIN')).count).toBe(1);
  expect((await namesakes('PIN', { exceptId: part.id })).count).toBe(0);
});

test.each(SORTS)('both groups of a search keep the %s order', async (sort) => {
  await load(sampleBackup({ parts: 600 }));
  const { ids, byName } = await find({ search: 'm' }, sort);
  const all = (await find({}, sort)).ids;
  for (const group of [ids.slice(0, byName), ids.slice(byName)]) {
    expect(group.length).toBeGreaterThan(50);
    expect(group).toEqual(all.filter((id) => group.includes(id)));
  }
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
