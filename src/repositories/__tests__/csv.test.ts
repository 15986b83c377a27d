import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { withColumn } from '@/core/csv/columns';
import { checkName } from '@/core/fields';
import { planCsv, readCsv, writeCsv } from '@/core/fileFormats';
import { UNITS } from '@/core/types';
import { createI18n } from '@/i18n/createI18n';
import { csvWords } from '@/i18n/format';
import { startsTicked } from '@/screens/transfer/previewItems';
import expected from '@/testing/fixtures/spreadsheets/expected.json';
import short from '@/testing/fixtures/spreadsheets/short.json';
import { ledgerFaults } from '@/testing/ledgerFaults';
import { MemoryStorage } from '@/testing/memoryStorage';
import { partInput } from '@/testing/sampleData';

let storage, repository;

beforeEach(() => {
  storage = new MemoryStorage();
  repository = storage.open();
});

const fixture = (name) => readFileSync(`src/testing/fixtures/spreadsheets/${name}`);
const withoutNulls = (part) =>
  Object.fromEntries(Object.entries(part).filter(([, value]) => value !== null));

/** `columns` are the user's choices, in order. */
async function plan(content, { encoding = 'utf-8', columns = {} } = {}) {
  const bytes = Buffer.from(content);
  const { rows, layout: found } = await readCsv(
    { size: bytes.length, read: async () => bytes },
    encoding,
  );
  const layout = Object.entries(columns).reduce(
    (old, [role, column]) => withColumn(old, role, column),
    found,
  );
  const planned = planCsv(rows, layout, await repository.listCsvParts());
  const leftOut = planned.filter((row) => !startsTicked(row) && row.reason !== 'aboveHeader');
  return {
    planned,
    layout,
    rows,
    parts: planned.filter(startsTicked).map(({ part }) => part),
    faulty: leftOut.map(({ number, fault, reason }) => ({
      row: number,
      problem: fault?.problem ?? { code: reason },
    })),
    owned: leftOut.filter(({ reason }) => reason === 'same').map(({ number }) => ({ row: number })),
  };
}

const brief = ({ name, quantity, unit }) => [name, quantity, ...(unit ? [unit] : [])];

const importFile = async (...args) => repository.addCsvParts((await plan(...args)).parts);

test.each([
  ['plain.csv', {}],
  ['ja-excel-shift_jis.csv', { encoding: 'shift_jis' }],
  ['semicolons-windows-1252.csv', { encoding: 'windows-1252' }],
  ['no-header.tsv', { columns: { name: 0, color: 1, quantity: 2 } }],
])('%s gives its parts, and a second import adds nothing', async (name, choices) => {
  const { parts, faulty } = await plan(fixture(name), choices);
  expect(faulty.map(({ row }) => row)).toEqual(expected[name].rowsLeftOut);
  await repository.addCsvParts(parts);
  expect((await repository.listCsvParts()).map(withoutNulls)).toEqual(expected[name].parts);
  expect(ledgerFaults(await repository.exportAll())).toEqual([]);

  const again = await plan(fixture(name), choices);
  expect([again.parts, again.owned.length]).toEqual([[], parts.length]);
});

const MORE_FILES = [
  {
    csv: 'Name,Qty\nPin,5,\nRing,3',
    adds: [
      ['Pin', 5],
      ['Ring', 3],
    ],
  },
  {
    csv: 'Name,Qty,Price\nPin,5,100,\nRing,3,20,',
    adds: [
      ['Pin', 5],
      ['Ring', 3],
    ],
  },
  { csv: 'Name,Qty,Note\nPin,1,200,\nRing,2,500,', adds: [], rowsLeftOut: [2, 3] },
  { csv: 'Name,Qty,Note\nPin,1,200\nRing,2', adds: [['Ring', 2]], rowsLeftOut: [2] },
  {
    csv: 'Name,Qty,Unit\nCord,1,200,cm\nconstructor,5',
    adds: [['constructor', 5]],
    rowsLeftOut: [2],
  },
  {
    csv: 'Bead name,Stock no.,Stock location,Stock value,On hand\nPin,A7,Box 2,900,5',
    adds: [['Pin A7', 5]],
  },
  { csv: 'Item #,Description,In stock?,QTY.\n5328,Bicone,yes,12', adds: [['Bicone 5328', 12]] },
  {
    csv: 'Name,Qty (g)\nSeed,20\nClasp,3 pcs',
    adds: [
      ['Seed', 20, 'g'],
      ['Clasp', 3],
    ],
  },
  { csv: 'Name,Qty,Units\nSeed,20,g', adds: [['Seed', 20, 'g']] },
  {
    csv: 'Name;Qty\nPin;120,0\nRing;12\u202f000\nCord;3 yd',
    adds: [
      ['Pin', 120],
      ['Ring', 12_000],
    ],
    rowsLeftOut: [4],
  },
  {
    csv: 'Name,Qty,Unit\nSeed,1,kg\nCord,5m,cm\nChain,5cm,cm',
    adds: [['Chain', 5, 'cm']],
    rowsLeftOut: [2, 3],
  },
  { csv: 'Name,Color\nPin,Gold', adds: [['Pin', 0]] },
  {
    csv: 'Pin\nRing',
    adds: [
      ['Pin', 0],
      ['Ring', 0],
    ],
  },
  {
    csv: '在庫\n作成日,2026\n【パーツ名】,現在の在庫数,在庫金額\n丸カン,10,500',
    adds: [['丸カン', 10]],
  },
  {
    csv: 'Name,Qty\nPin,5\nName,Qty\nRing,3\nGrand total:,8',
    adds: [
      ['Pin', 5],
      ['Ring', 3],
    ],
    rowsLeftOut: [3, 5],
  },
  {
    csv: 'No,品名,残数\n1,時計チャーム,4\n,ビーズ 小計,4\n【合　計】,1点,4',
    adds: [['時計チャーム', 4]],
    rowsLeftOut: [3, 4],
  },
  {
    csv: 'Name,Category,Qty\nTotal eclipse,Beads,2\nMix,Beads,',
    adds: [
      ['Total eclipse', 2],
      ['Mix', 0],
    ],
  },
  {
    csv: 'Name,Category,Qty,Location\nMixed lot,Beads,,Drawer\n福袋,パーツ,,引き出し\nPin,,2,',
    adds: [
      ['Mixed lot', 0],
      ['福袋', 0],
      ['Pin', 2],
    ],
  },
  { csv: 'Name,Qty\nPin,2\nShop,Item,Qty\nMall,Ring,3', adds: [['Pin', 2]], rowsLeftOut: [3, 4] },
  {
    csv: '品名,数量,単価\n丸カン,30,2\n品名,単価,数量\nパール,300,3',
    adds: [['丸カン', 30]],
    rowsLeftOut: [3, 4],
  },
  { csv: 'Name,Qty\nPin,In stock\nRing,3', adds: [['Ring', 3]], rowsLeftOut: [2] },
  {
    csv: 'Name,Color,Qty\nPin,Red,30\nPin,Jet,4\nPin,Total,34\n【金具】,,\nカン,,2\nフック,,3\n温度計,,1\n丸カン 集計,,9',
    adds: [
      ['Pin', 30],
      ['Pin', 4],
      ['カン', 2],
      ['フック', 3],
      ['温度計', 1],
    ],
    rowsLeftOut: [4, 5, 9],
  },
  {
    csv: 'Item No,Description,Qty\n1,Ring,30\n2,Pin,4',
    adds: [
      ['Ring', 30],
      ['Pin', 4],
    ],
  },
  { csv: 'No,品名,線径,仕入値,購入日,在庫\n7,丸カン,1,120,20260105,30', adds: [['丸カン', 30]] },
  { csv: '品名,4月,5月\n丸カン,10,20', asksForQuantity: true, afterChoosingNone: [['丸カン', 0]] },
  {
    csv: '品名,色番,在庫\nデリカ,1,5\nデリカ,2,8',
    adds: [
      ['デリカ 1', 5],
      ['デリカ 2', 8],
    ],
  },
  {
    csv: 'Name,Qty,Note\nPin,5,\nRing,5,Total 5 bags\n時計,5,',
    adds: [
      ['Pin', 5],
      ['Ring', 5],
      ['時計', 5],
    ],
  },
  { csv: 'Name,Qty,Today\nPin,30,4', asksForQuantity: true },
  { csv: '品名,数量,本日\n丸カン,30,4', asksForQuantity: true },
  { csv: '品名,個数,現在\n丸カン,100,25', asksForQuantity: true },
  { csv: 'Name,Qty,Used,Rest\nRing,100,25,75', asksForQuantity: true },
  { csv: 'Name,Qty (min)\nPin,10', asksForQuantity: true },
  { csv: 'Item,Amount\nPin,350', asksForQuantity: true },
  { csv: '品名,購入数\n丸カン,100', asksForQuantity: true },
  { csv: 'Name,Qty,Qty used\nPin,100,30', asksForQuantity: true },
  { csv: 'Name,Qty,Weight (g)\nSeed,2,20', asksForQuantity: true },
  { csv: 'Czech 4mm,Beads,Red,120', asksForQuantity: true, afterChoosingNone: [['Czech 4mm', 0]] },
];

test.each([...short.files, ...MORE_FILES])(
  '$csv',
  async ({ csv, asksForQuantity = false, ...right }) => {
    const { layout, parts, faulty } = await plan(csv);
    expect(layout.asksForQuantity).toBe(asksForQuantity);
    if (right.adds) {
      expect(parts.map(brief)).toEqual(right.adds);
      expect(faulty.map(({ row }) => row)).toEqual(right.rowsLeftOut ?? []);
    }
    if (right.afterChoosingNone) {
      const chosen = await plan(csv, { columns: { quantity: undefined } });
      expect([chosen.layout.asksForQuantity, chosen.parts.map(brief)]).toEqual([
        false,
        right.afterChoosingNone,
      ]);
    }
  },
);

test.each([
  ['Qty in grams', 'g'],
  ['在庫g', 'g'],
  ['在庫（袋数）', 'pack'],
  ['残りメートル', 'm'],
  ['Packs left', 'pack'],
  ['Pieces per bag', null],
  ['Qty in bag', null],
  ['対象の個数', null],
  ['Qty (10g bags)', null],
  ['在庫数(10g袋)', null],
  ['Qty (g or m)', null],
  ['Qty (kg)', 'unitUnknown'],
  ['Length (yd)', 'unitUnknown'],
  ['在庫（ヤード）', 'unitUnknown'],
])('a quantity under %s gives %s, unless the row has its own unit', async (heading, outcome) => {
  const { parts, faulty } = await plan(`Name,${heading}\nCord,5cm\nSeed,2`, {
    columns: { quantity: 1 },
  });
  expect([...parts.map(({ unit }) => unit), ...faulty.map(({ problem }) => problem.code)]).toEqual([
    'cm',
    outcome,
  ]);
});

test('a bare size takes the unit of its heading', async () => {
  const { parts } = await plan(
    'Name,Size (mm),Qty\nPearl,6,1\nRing,0.7x4,1\nSeed,11/0,1\nCord,2cm,1',
  );
  expect(parts.map(({ size }) => size)).toEqual(['6mm', '0.7x4mm', '11/0', '2cm']);
});

test('a place goes into the note, and any other column that is added to it keeps its heading', async () => {
  const csv = '品名,在庫数,保管場所,備考,単価\n丸カン,1,A-1,予備,120';
  expect((await plan(csv)).parts[0].note).toBe('A-1\n予備');
  expect((await plan(csv, { columns: { note: 4 } })).parts[0].note).toBe('A-1\n予備\n単価: 120');
});

test('a new colour gets its common swatch, and one that is owned stays as it is', async () => {
  await repository.createOption('color', { label: 'Gold', hex: null });
  await importFile('Name,Color,Qty\nA,ｼﾙﾊﾞｰ,1\nB,gold,1\nC,Moss,1');
  const { options } = await repository.readCatalog();
  expect(options.map(({ hex }) => hex)).toEqual([null, '#C0C0C0', null]);
});

test('ditto marks, merged names and dashes are spelled out', async () => {
  const { parts } = await plan('品名,色,サイズ(㎜),数量\n丸カン,金,６,5\n,銀,〃,2\n同上,-,—,〃');
  expect(parts.map(withoutNulls)).toEqual([
    { name: '丸カン', color: '金', size: '6mm', quantity: 5 },
    { name: '丸カン', color: '銀', size: '6mm', quantity: 2 },
    { name: '丸カン', quantity: 2 },
  ]);
});

test.each([
  'Name,Category,Color,Size,Quantity,Note',
  'パーツ名,カテゴリ,色,サイズ,在庫数,メモ,単位',
])('an export headed %s is read as it stands', async (header) => {
  const { parts } = await plan(`\ufeff${header}\r\nRing,,,,1,200\r\nPin,,—,,2,同上\r\n`);
  expect(parts).toMatchObject([{ note: '200' }, { color: '—', note: '同上' }]);
});

test('rows that differ only in unused columns name them, until Size takes those', async () => {
  const csv = '品名,メーカー,線径(mm),外径(mm),数量\n丸カン,貴和,0.7,4,5\n丸カン,貴和,0.8,5,9';
  const { planned } = await plan(csv);
  expect(planned).toMatchObject(Array(2).fill({ reason: 'repeat', differsIn: [2, 3] }));
  const { rows, layout } = await plan(csv, { columns: { size: 2 } });
  expect(planCsv(rows, withColumn(layout, 'size', 3), [])).toMatchObject([
    { reason: undefined, part: { size: '0.7mm×4mm' } },
    { reason: undefined, part: { size: '0.8mm×5mm' } },
  ]);
});

test('a second import adds nothing after a label was merged', async () => {
  const csv = '品名,色,数量\n丸カン,金,5\n9ピン,ゴールド,2';
  const { options } = await importFile(csv);
  await repository.mergeOption(options[0].id, options[1].id);
  expect((await plan(csv)).planned).toMatchObject([
    { reason: 'namesake', owned: [{ color: 'ゴールド', quantity: 5 }] },
    { reason: 'same' },
  ]);
});

test("one row's cell never changes another's tick, and every row is accounted for", async () => {
  await repository.savePart(partInput('Pin'));
  const words =
    'Qty Color Note Stock Unit pcs 在庫数 品番 Total 合計 温度計 Beads Pin Ring 丸カン 1 5 200 1.5 10g - 約9';
  const cell = fc.constantFrom(...words.split(' '), 'In stock', 'x'.repeat(61));
  const orBlank = fc.oneof(cell, fc.constant(''));
  const row = fc.tuple(cell, orBlank, fc.oneof(orBlank, fc.constantFrom('1', '5')), orBlank);
  const table = fc.array(row, { minLength: 2, maxLength: 12 });
  const reasons = new Set();
  await fc.assert(
    fc.asyncProperty(table, fc.nat(), fc.nat(3), cell, async (lines, at, column, text) => {
      const changed = at % lines.length;
      async function ticksOf(all) {
        const csv = [
          lines.length % 2 ? 'Name,Color,Qty,Note' : 'Name,Maker,Now,Status',
          ...all,
        ].join('\n');
        const { planned } = await plan(csv, { columns: { quantity: 2 } });
        expect(planned.map(({ number }) => number)).toEqual(all.map((_, place) => place + 2));
        planned.forEach(({ reason }) => reasons.add(reason));
        return planned.map(startsTicked).toSpliced(changed, 1);
      }
      expect(await ticksOf(lines.with(changed, lines[changed].with(column, text)))).toEqual(
        await ticksOf(lines),
      );
    }),
    { seed: 20270106, numRuns: 600 },
  );
  expect([...reasons]).toEqual(
    expect.arrayContaining(['total', 'nameOnly', 'split', 'same', 'namesake', 'repeat', 'broken']),
  );
});

describe('files as people save them', () => {
  const table = [
    ['Name', 'Color', 'Size', 'Quantity'],
    ['Cord, waxed', 'Black', '1/16"', '1,200'],
    ['丸カン', 'ゴールド', '', '5'],
  ];
  const quote = (cell) => (/[,"]/.test(cell) ? `"${cell.replace(/"/g, '""')}"` : cell);
  const csv = (rows = table, separator = ',', end = '\n') =>
    rows.map((row) => row.map(quote).join(separator) + end).join('');
  const headed = (header) => csv([header, ...table.slice(1)]);

  test.each([
    ['semicolons', csv(table, ';')],
    ['tabs and CRLF', csv(table, '\t', '\r\n')],
    ['CR alone', csv(table, ',', '\r')],
    ['mixed line ends', csv().replace('\n', '\r\n')],
    ['spaces round the cells', csv(table, ' , ')],
    ['a separator at each end', csv(table, ',', ',\n')],
    ['title rows', `My stash, 2026\nParts\n\n${csv(table, ';')}`],
    ["Excel's separator line", `sep=;\n${csv(table, ';')}`],
    ['a code fence', `\`\`\`csv\n${csv()}\`\`\`\n`],
    ['empty rows', `,,,\n${csv(table, ',', '\n , ,,\n\n')}`],
    ['other header words', headed([' ITEM NAME ', 'Colours', 'Size (mm)', 'Qty.'])],
    ['a Japanese header', headed(['品名', 'ｶﾗｰ', 'サイズ', '在庫数（個）'])],
    [
      'other columns, in another order',
      csv(table.map((row, index) => [index ? '9' : 'Price', ...[...row].reverse()])),
    ],
    ['units and zero decimals', csv().replace('"1,200"', '1200.0').replace(',5', ',５個')],
    ['UTF-16', Buffer.from(`\ufeff${csv(table, '\t')}`, 'utf16le'), 'utf-16'],
  ])('%s', async (_, content, encoding = 'utf-8') => {
    const { parts, faulty, layout } = await plan(content, { encoding });
    expect([faulty, layout.asksForQuantity]).toEqual([[], false]);
    expect(parts.map(withoutNulls)).toEqual([
      { name: 'Cord, waxed', color: 'Black', size: '1/16"', quantity: 1200 },
      { name: '丸カン', color: 'ゴールド', quantity: 5 },
    ]);
  });
});

test('a row that breaks a rule is listed with its cause, unchanged, and stops no other', async () => {
  const rows = [
    'a,1.5',
    'b,-2',
    'c,1.000',
    `${'d'.repeat(61)},1`,
    ',4',
    'e,1,200',
    'f,100000',
    'Fine,0',
  ];
  const { parts, faulty } = await plan(['Name,Qty', ...rows].join('\n'));
  expect(parts).toMatchObject([{ name: 'Fine', quantity: 0 }]);
  expect(faulty.map(({ row, problem }) => `${row} ${problem.code}`)).toEqual([
    '2 fraction',
    '3 wholeNumber',
    '4 fraction',
    '5 textTooLong',
    '6 nameBlank',
    '7 split',
    '8 wholeNumber',
  ]);
});

test.each([
  ['csvEncoding', fixture('ja-excel-shift_jis.csv')],
  ['csvEncoding', Buffer.from('Name\nPin', 'utf16le')],
  ['csvIsWorkbook', 'PK\x03\x04\x14\0 xl/workbook.xml'],
  ['fileNeither', 'PK\x03\x04\x14\0 word/document.xml'],
  ['fileNeither', '%PDF-1.7'],
  ['fileNeither', '<!DOCTYPE html><p>a, b</p>'],
  ['fileNeither', '{"schemaVersion":1,"layers":[1,2]}'],
  ['fileNeither', '[{"name":"Pin","qty":1}]'],
  ['csvIsBackup', '{"schemaVersion":1,"parts":[]}'],
  ['csvRowTooLong', `Name,Qty\n"${'""'.repeat(5_000_000)}",1`],
  ['csvRowTooLong', `Name,Qty\n"${'""\n'.repeat(1_000_000)}",1`],
  ['csvRowTooLong', `Name,Qty\nPin${','.repeat(10_000_000)}`],
  ['csvRowTooLong', `Name,Qty\n${'a,'.repeat(201)}`],
  ['csvRowTooLong', `Name,Qty\n${'a'.repeat(20_001)}`],
  ['csvEmpty', 'Name,Qty\n,\n'],
  ['csvQuotes', 'Name,Qty\n"Rose pin,1\nRing,2'],
  ['csvTooLarge', `Name\n${'a\n'.repeat(50_001)}`],
])('%s (case %#)', async (code, content) => {
  await expect(plan(content)).rejects.toThrow(code);
});

test('a file over 10 MB is not even read', async () => {
  const read = jest.fn();
  await expect(readCsv({ size: 10 * 2 ** 20 + 1, read }, 'utf-8')).rejects.toThrow('csvTooLarge');
  expect(read).not.toHaveBeenCalled();
  const streamed = { size: 0, read: async () => Buffer.alloc(10 * 2 ** 20 + 1, 'a') };
  await expect(readCsv(streamed, 'utf-8')).rejects.toThrow('csvTooLarge');
});

test('an import uses the options that exist, goes on top, and changes no part', async () => {
  const { part } = await repository.savePart(
    partInput('丸カン', 7, { labelled: { color: { label: 'Gold', hex: null } } }),
  );
  const { parts, owned } = await plan('Name,Color,Qty\n丸かん,GOLD,9\nRing,Red,1\nPin,ＲＥＤ,2');
  expect(owned).toHaveLength(1);
  await repository.addCsvParts(parts);
  const stored = await repository.listCsvParts();
  expect(stored.map(({ name, color }) => `${name} ${color}`)).toEqual([
    'Ring Red',
    'Pin Red',
    '丸カン Gold',
  ]);
  expect(await repository.getParts([part.id])).toEqual([part]);
});

test('a failure at any statement of the import changes nothing', async () => {
  await repository.savePart(partInput('Here before', 7));
  const before = await repository.exportAll();
  const { parts } = await plan(fixture('plain.csv'));
  let failures = 0;
  for (;;) {
    storage.failAfter(failures);
    if (await repository.addCsvParts(parts).catch(() => null)) break;
    failures++;
    storage.heal();
    expect(await repository.exportAll()).toEqual(before);
  }
  expect(failures).toBeGreaterThan(10);
});

test('the export has a byte order mark and CRLF, and no cell runs as a formula', () => {
  const part = {
    name: '=1+1',
    category: '@a',
    color: '-b',
    size: null,
    quantity: 3,
    unit: 'g',
    note: 'x;=2\n=3',
  };
  expect(Buffer.from(writeCsv([part], { headingOf: String, unitOf: String })).toString()).toBe(
    `\ufeffname,category,color,size,quantity,note,unit\r\n"'=1+1","'@a","'-b",,3,"x;=2\n=3",g\r\n`,
  );
});

test('an exported part that reads like a sum comes back as a part', async () => {
  for (const name of ['Total eclipse', '温度計', 'Pin'])
    await repository.savePart(partInput(name, 5));
  const file = writeCsv(await repository.listCsvParts(), csvWords(createI18n('en').t));
  repository = new MemoryStorage().open();
  expect((await plan(file)).parts.map(({ name }) => name)).toEqual([
    'Pin',
    '温度計',
    'Total eclipse',
  ]);
});

test('an export imports into an empty app as the same parts, for any names and notes', async () => {
  const awkward = [
    '"',
    "'",
    '=',
    '-',
    ',',
    ';',
    '\t',
    '\r',
    '\n',
    '\r\n',
    ' ',
    '|',
    'Name',
    'Total',
    '合計',
    '〃',
    '同上',
    '—',
    '200',
    'カン',
    '\ufeff',
    '{',
    '\x01',
  ];
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 8 }),
    fc.string({ unit: fc.constantFrom(...awkward), maxLength: 6 }),
  );
  const row = fc.record({
    name: text,
    note: text,
    label: text,
    quantity: fc.oneof(fc.nat(9), fc.nat(99_999)),
    unit: fc.constantFrom(null, ...UNITS),
  });
  let compared = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(row, { maxLength: 8 }),
      fc.constantFrom('en', 'ja'),
      async (rows, language) => {
        const source = new MemoryStorage().open();
        await source.savePart(partInput('Pin'));
        for (const { name, note, label, quantity, unit } of rows) {
          const labelled = checkName(label).problem ? undefined : { size: { label, hex: null } };
          await source
            .savePart(partInput(name, quantity, { note, labelled, unit }))
            .catch(() => undefined);
        }
        const parts = await source.listCsvParts();
        const { t } = createI18n(language);
        repository = new MemoryStorage().open();
        const file = writeCsv(parts, csvWords(t));
        expect((await plan(file)).layout.asksForQuantity).toBe(false);
        await importFile(file);
        expect(await repository.listCsvParts()).toEqual(parts);
        compared += parts.length - 1;
      },
    ),
    { seed: 20270106, numRuns: 400 },
  );
  expect(compared).toBeGreaterThan(500);
});

test('a row with another number or unit is not the part that is owned', async () => {
  await importFile('Name,Qty\nNymo 0,5\nCord (5mm),5');
  const { owned } = await plan('Name,Qty\nNymo 00,5\nCord (.5mm),5\nNymo 0,5g\nNYMO0,5');
  expect(owned.map(({ row }) => row)).toEqual([5]);
});

test('a row in another category is not the part that is owned', async () => {
  await importFile('Name,Category,Qty\nPin,Findings,5');
  const { owned } = await plan('Name,Category,Qty\nPin,Tools,5\nPin,findings,5');
  expect(owned.map(({ row }) => row)).toEqual([3]);
});
