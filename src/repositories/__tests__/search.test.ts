import * as fc from 'fast-check';

import { NO_FILTER } from '@/core/filter';
import { searchLabels } from '@/core/search/labels';
import { SORTS } from '@/core/types';
import nearAnswers from '@/testing/fixtures/search-near.json';
import answers from '@/testing/fixtures/search.json';
import cases from '@/testing/fixtures/text.json';
import vocabulary from '@/testing/fixtures/vocabulary.json';
import { MemoryStorage } from '@/testing/memoryStorage';
import { csvPart, labelled, partInput, sampleBackup } from '@/testing/sampleData';

let repository;

beforeEach(() => {
  repository = new MemoryStorage().open();
});

const find = (filter, sort = 'custom') => repository.findMatches({ ...NO_FILTER, ...filter }, sort);

/** Owns the parts, in this order, and gives a search that answers with their places. */
async function own(parts) {
  await repository.addCsvParts(parts.map((part) => ({ ...csvPart(part.name), ...part })));
  const all = (await find({})).exact;
  const places = (ids) => ids.map((id) => all.indexOf(id));
  return async (search) => {
    const { exact, partial, closest } = await find({ search });
    return {
      exact: places(exact),
      partial: places(partial),
      closest: closest.flatMap(({ ids }) => places(ids)),
      leftOut: closest.map(({ leftOut }) => leftOut),
    };
  };
}

const MORE_ANSWERS = {
  '丸カン ピンクゴールド': { exact: [0] },
  丸カンピンクゴールド: { exact: [0] },
  まるかん: {},
  '丸かん ごーるど ５ミリ': { exact: [1] },
  'gold antique 14 mm': { exact: [2] },
  '丸カン 0.7 x 4mm': { exact: [0] },
  '丸カン 4mm': { partial: [0], closest: [1] },
  'jumpring gold': { exact: [3], partial: [2] },
  'delica db 2': { exact: [9], partial: [7, 8] },
  DB02: { exact: [9], partial: [8] },
  'DB-22': { exact: [7] },
  'drawer a-1': { partial: [4] },
  星チャームS: { exact: [15] },
  星チャームL: { closest: [14, 15], leftOut: ['L'] },
  丸カンk: { partial: [0, 1] },
  丸カン銀: { closest: [0, 1], leftOut: ['銀'] },
  'bicone white': { closest: [6, 4], leftOut: ['white', 'bicone'] },
  'glass pearl white 2mm': { closest: [4], leftOut: ['2mm'] },
};

test.each([...Object.entries(answers.results), ...Object.entries(MORE_ANSWERS)])(
  '%s gives %j',
  async (search, { either, ...groups }) => {
    const found = await (await own(answers.parts))(search);
    if (either) expect([...found.exact, ...found.partial].sort()).toEqual(either);
    else expect(found).toMatchObject({ exact: [], partial: [], closest: [], ...groups });
  },
);

test.each(Object.entries(nearAnswers.results))('%s gives %j', async (search, expected) => {
  const { either, exact = [], partial = [], closestFirst = [] } = expected;
  const found = await (await own(nearAnswers.parts))(search);
  if (either) expect([...found.exact, ...found.partial]).toEqual(either);
  else expect(found).toMatchObject({ exact, partial });
  expect(found.closest.slice(0, closestFirst.length)).toEqual(closestFirst);
  expect(found.closest.filter((place) => found.partial.includes(place))).toEqual([]);
});

test('a size is left out first, then a label, and another word only if nothing is partial', async () => {
  const search = await own([
    { name: 'Bead', color: 'Gold', size: '5mm' },
    { name: 'Ring', color: 'Red', size: '5mm' },
    { name: 'Ring', color: 'Gold', size: '4mm' },
  ]);
  expect(await search('5mm gold ring')).toMatchObject({
    closest: [2, 1, 0],
    leftOut: ['5mm', 'gold', 'ring'],
  });
  await repository.savePart(partInput('Golden ring 5mm'));
  expect((await search('5mm gold ring')).leftOut).toEqual(['5mm', 'gold']);
});

const MORE_SEARCHES = [
  { name: 'Square drop', finds: ['squaredrop', 'square-drop'], misses: ['red'] },
  { name: 'Gold Silverlined', finds: ['silver-lined', 'silver lined'], misses: [] },
  { name: '5328 4mm', finds: ['#5328', '4 mm', '4.0mm', '4ミリ'], misses: ['84', '53284'] },
  {
    name: 'DB0200',
    finds: ['b0', 'db0', '020', 'db20', 'db-02'],
    misses: ['db2000', 'db0020', 'dbs200'],
  },
  {
    name: 'Toho TR112100M',
    finds: ['TR-11-2100', 'tr 11 2100', 'tr-11-2100-m'],
    misses: ['tr-21'],
  },
  {
    name: '丸カン 線径0.7mm×外径4mm',
    finds: ['0.7x4mm', '丸カン 4'],
    misses: ['0.7x5mm', 'いt', 'のr'],
  },
  { name: 'Head pin 2” 1/2in', finds: ['2 inch', 'pin 2"', '12.7mm'], misses: ['2mm'] },
  { name: 'Seed 11/0', finds: ['11 seed'], misses: ['1/0 seed'] },
  { name: 'Wire 0.2mm', finds: ['.2mm wire', '0.20mm'], misses: ['2mm wire'] },
  {
    name: 'チェコ・ファイヤー ポリッシュ',
    finds: ['チェコファイヤーポリッシュ', 'ファイヤポリッシュ'],
    misses: [],
  },
  {
    name: '丸小ビーズ 2mm',
    finds: ['びーz', 'びーｚ', 'ビーズ2mm'],
    misses: ['びーず zzz', 'ビーズ3mm'],
  },
  {
    name: 'Leaf brooch, daisy (glass)',
    finds: ['leaves', 'brooches', 'daisies', 'glasses', '('],
    misses: [],
  },
  {
    name: 'Cookie charm, iris lens on canvas',
    finds: ['cookies', 'irises', 'lenses', 'canvases'],
    misses: [],
  },
  { name: 'Beanies, cross', finds: ['cross beanie'], misses: ['roses'] },
  { name: 'Tピン 0.6×20mm', finds: ['0.6mm×20mm', 'Tピン 0.6mm', '20mm'], misses: ['6mm', '2mm'] },
  { name: '丸カン 0.7mm x 4mm', finds: ['0.7x4mm', '丸カン 0.7mm'], misses: ['0.7x5mm'] },
  {
    name: '白 パール 3-4mm',
    finds: ['3〜4mm', '3mm～4mm', '白いパール', 'パールの白'],
    misses: ['黒いパール', 'の'],
  },
  { name: 'スペーサ 3cm', finds: ['スペーサー', '3センチ'], misses: ['3ミリ'] },
  { name: '9ピン matte', finds: ['ピン'], misses: ['Tピン'] },
];

test.each([...cases.search, ...MORE_SEARCHES])(
  'searching for $name',
  async ({ name, finds, misses }) => {
    const search = await own([{ name }]);
    const found = [];
    for (const typed of [...finds, ...misses]) {
      const { exact, partial } = await search(typed);
      if (exact.length + partial.length > 0) found.push(typed);
    }
    expect(found).toEqual(finds);
    // Drop-downs and the Filter sheet search by the same rule.
    const inMenu = (typed) => searchLabels([{ label: name }], typed).length > 0;
    expect([...finds, ...misses].filter(inMenu)).toEqual(finds);
  },
);

test('a menu puts the exact label first', () => {
  const sizes = ['12mm', '0.2mm', '2mm', '3mm'].map((label) => ({ label }));
  expect(searchLabels(sizes, '2mm').map(({ label }) => label)).toEqual(['2mm', '12mm', '0.2mm']);
});

test('a search follows a renamed label and an edited note', async () => {
  const { part } = await repository.savePart(partInput('Pin', 1, labelled({ color: 'Gold' })));
  const count = async (search) =>
    (await repository.listParts({ ...NO_FILTER, search }, 'name')).length;
  expect(await count('pin gold')).toBe(1);
  await repository.updateOption(part.colorId, { label: 'Brass', hex: null });
  await repository.savePart({ ...part, note: 'Top drawer' });
  expect([await count('pin brass'), await count('pin gold'), await count('drawer')]).toEqual([
    1, 0, 1,
  ]);
});

test('matches that the filter hides are counted, and nothing is called closest meanwhile', async () => {
  await own([{ name: 'Head pin', quantity: 1 }, { name: 'Eye pin' }]);
  expect(await find({ search: 'head pin', outOfStockOnly: true })).toMatchObject({
    exact: [],
    closest: [],
    hidden: 1,
    total: 2,
  });
  expect(await find({ outOfStockOnly: true })).toMatchObject({ hidden: 0 });
});

test.each(SORTS)('each answer keeps the %s order', async (sort) => {
  await repository.importAll(sampleBackup({ parts: 900 }));
  const all = (await find({}, sort)).exact;
  const { exact, partial } = await find({ search: 'gold' }, sort);
  const [closest] = (await find({ search: 'ring zzz' }, sort)).closest;
  for (const group of [exact, partial, closest.ids]) {
    expect(group.length).toBeGreaterThan(30);
    expect(group).toEqual(all.filter((id) => group.includes(id)));
  }
});

test('a pasted page of text is answered', async () => {
  const search = await own(answers.parts);
  for (const text of ['a b c d e f ', '丸カンゴールドa1', '"%_\\ ', '😀'])
    expect((await search(text.repeat(500))).exact).toEqual([]);
});

test('a part is exact for its own name, colour and size, and never with another number', async () => {
  const NAMES = {
    ja: [
      '丸カン',
      'Cカン',
      'Tピン',
      '9ピン',
      'カニカン',
      'つぶし玉',
      'ローズクォーツ',
      'ゴールドチェーン',
      'チェコ ファイヤーポリッシュ',
      '丸小ビーズ',
      '連爪チェーン',
      'クリスタルガラス',
    ],
    en: [
      'Jump ring',
      'Gold leaf',
      'Rose quartz beads',
      'Silver-lined round',
      'Cat’s eye',
      'Delica DB0200',
      'Crystal bicone',
    ],
  };
  const SIZES = [
    '2mm',
    '12mm',
    '0.2mm',
    '2.5mm',
    '25mm',
    '2cm',
    '0.7×4mm',
    '4mm',
    '4×7mm',
    '11/0',
    '1/0',
    'SS8',
    'SS18',
    '線径0.5mm',
  ];
  const inventoryIn = (language) =>
    fc.record({
      parts: fc.array(
        fc.record({
          name: fc.constantFrom(...NAMES[language]),
          color: fc.constantFrom(...vocabulary.colors.map((words) => words[language])),
          size: fc.constantFrom(...SIZES),
          category: fc.constantFrom(...vocabulary.categories.map((words) => words[language])),
        }),
        { minLength: 1, maxLength: 14, size: 'max' },
      ),
      order: fc.shuffledSubarray(['name', 'color', 'size'], { minLength: 3 }),
      gap: fc.constantFrom(...(language === 'ja' ? ['', '', ' ', '　', '、'] : [' ', ', '])),
    });
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(inventoryIn('ja'), inventoryIn('en')),
      async ({ parts, order, gap }) => {
        repository = new MemoryStorage().open();
        const search = await own(parts);
        for (const [place, part] of parts.entries()) {
          // Two numbers or two Latin words with nothing between can't be read apart by anyone.
          const typed = order
            .map((field) => part[field])
            .reduce(
              (text, next) =>
                text + (/\d\d|[A-Z][A-Z]/.test(text.at(-1) + next[0]) ? ' ' : gap) + next,
            );
          const { exact } = await search(typed);
          expect([typed, exact]).toEqual([typed, expect.arrayContaining([place])]);
          expect([typed, exact.filter((other) => parts[other].size !== part.size)]).toEqual([
            typed,
            [],
          ]);
        }
      },
    ),
    { seed: 20270106, numRuns: 250 },
  );
});

describe('on generated parts', () => {
  const joined = (units, minLength, maxLength) =>
    fc.array(fc.constantFrom(...units), { minLength, maxLength }).map((all) => all.join(''));
  const word = fc
    .oneof(
      joined('ber ri es s le af ro se gla ch x in'.split(' '), 2, 4).filter(
        (one) => !/^(in|x$)/.test(one),
      ),
      joined('ダ イ ヤ ヤー カッ ト ア カ ヴィ ン ファ ー の い'.split(' '), 2, 5).filter(
        (one) => one[0] !== 'ー',
      ),
      joined([...'丸金古美小'], 1, 3),
    )
    .map((one) => [one]);
  const digits = joined([...'00129'], 1, 4);
  const code = fc
    .tuple(
      fc.constantFrom([], ['DB'], ['PC']),
      fc.array(digits, { minLength: 1, maxLength: 2 }),
      fc.constantFrom([], ['G']),
    )
    .map((pieces) => pieces.flat());
  const joiner = fc.constantFrom('', '-', ' ');

  test('a part is found by the start of any word or code, however joined, alone or with another', async () => {
    const part = fc.record({
      tokens: fc.tuple(word, code, word),
      field: fc.constantFrom('name', 'note', 'color'),
      joiners: fc.tuple(joiner, joiner),
    });
    await fc.assert(
      fc.asyncProperty(
        part,
        fc.nat(2),
        fc.nat(),
        async ({ tokens, field, joiners }, place, cut) => {
          repository = new MemoryStorage().open();
          const [stored, typed] = joiners.map((one) => tokens.map((pieces) => pieces.join(one)));
          const rest = stored.slice(1).join(' ');
          const search = await own([
            field === 'name' ? { name: stored.join(' ') } : { name: stored[0], [field]: rest },
          ]);
          const start = typed[place].slice(0, 1 + (cut % typed[place].length));
          const other = typed[place === 0 ? 2 : 0];
          for (const text of [start, `${other} ${start}`, `${start} ${other}`]) {
            const { exact, partial } = await search(text);
            expect([text, ...exact, ...partial]).toEqual([text, 0]);
          }
        },
      ),
      { seed: 20270106, numRuns: 400 },
    );
  });

  test('adding a label never loses a match, or makes an exact one partial', async () => {
    const parts = fc.array(fc.tuple(word, fc.oneof(word, code), word), {
      minLength: 1,
      maxLength: 5,
    });
    let matched = 0;
    await fc.assert(
      fc.asyncProperty(
        parts,
        joiner,
        fc.array(fc.tuple(fc.nat(), fc.nat(2)), { minLength: 1, maxLength: 3 }),
        async (owned, gap, cuts) => {
          repository = new MemoryStorage().open();
          const texts = owned.map((tokens) => tokens.map((pieces) => pieces.join('')));
          const search = await own(texts.map(([a, b, color]) => ({ name: `${a} ${b}`, color })));
          const text = texts[0].toReversed().join(gap);
          let before = await search(text);
          for (const [at, length] of cuts) {
            const label = text.substr(at % text.length, length + 1);
            await repository.ensureOption('size', { label: label.trim() || 'S', hex: null });
            const after = await search(text);
            expect(after.exact).toEqual(expect.arrayContaining(before.exact));
            expect([...after.exact, ...after.partial]).toEqual(
              expect.arrayContaining(before.partial),
            );
            matched += before.exact.length + before.partial.length;
            before = after;
          }
        },
      ),
      { seed: 20270106, numRuns: 300 },
    );
    expect(matched).toBeGreaterThan(300);
  });
});
