import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { checkName } from '@/core/fields';
import { planCsv, readCsv, writeCsv } from '@/core/fileFormats';
import { UNITS } from '@/core/types';
import { createI18n } from '@/i18n/createI18n';
import { csvWords } from '@/i18n/format';
import expected from '@/testing/fixtures/spreadsheets/expected.json';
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

async function plan(content, { encoding = 'utf-8', columns } = {}) {
  const bytes = Buffer.from(content);
  const { rows, layout } = await readCsv({ size: bytes.length, read: async () => bytes }, encoding);
  const owned = {
    parts: await repository.listCsvParts(),
    options: (await repository.readCatalog()).options,
  };
  return planCsv(rows, { ...layout, columns: columns ?? layout.columns }, owned);
}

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
  expect([again.parts, again.newOptions, again.owned.length]).toEqual([[], 0, parts.length]);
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
    const { parts, faulty } = await plan(content, { encoding });
    expect(faulty).toEqual([]);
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
    'Fine,',
  ];
  const { parts, faulty } = await plan(['Name,Qty', ...rows].join('\n'));
  expect(parts).toMatchObject([{ name: 'Fine', quantity: 0 }]);
  expect(faulty.map(({ row, problem }) => `${row} ${problem.code}`)).toEqual([
    '2 fraction',
    '3 wholeNumber',
    '4 fraction',
    '5 textTooLong',
    '6 nameBlank',
    '7 extraCells',
    '8 wholeNumber',
  ]);
});

test.each([
  ['csvEncoding', fixture('ja-excel-shift_jis.csv')],
  ['csvEncoding', Buffer.from('Name\nPin', 'utf16le')],
  ['csvIsWorkbook', 'PK\x03\x04\x14\0'],
  ['csvNotText', '%PDF-1.7'],
  ['csvIsBackup', '{"schemaVersion":1}'],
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
});

test('an import uses the options that exist, goes on top, and changes no part', async () => {
  const { part } = await repository.savePart(
    partInput('丸カン', 7, { labelled: { color: { label: 'Gold', hex: null } } }),
  );
  const { parts, owned, newOptions } = await plan(
    'Name,Color,Qty\n丸かん,GOLD,9\n丸カン,Red,1\nPin,ＲＥＤ,2',
  );
  expect([owned.length, newOptions]).toEqual([1, 1]);
  await repository.addCsvParts(parts);
  const stored = await repository.listCsvParts();
  expect(stored.map(({ name, color }) => `${name} ${color}`)).toEqual([
    '丸カン Red',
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
    quantity: fc.nat(99_999),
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
        await importFile(writeCsv(parts, csvWords(t)));
        expect(await repository.listCsvParts()).toEqual(parts);
        compared += parts.length - 1;
      },
    ),
    { seed: 20270106, numRuns: 400 },
  );
  expect(compared).toBeGreaterThan(500);
});
