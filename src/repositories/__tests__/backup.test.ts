import * as fc from 'fast-check';

import { checkBackup } from '@/core/backup/check';
import { decodeBackupFile } from '@/core/backup/decode';
import { encodeBackup } from '@/core/backup/encode';
import { NO_FILTER } from '@/core/filter';
import { OPTION_KINDS, SORTS, UNITS } from '@/core/types';
import { ledgerFaults } from '@/testing/ledgerFaults';
import { MemoryStorage } from '@/testing/memoryStorage';
import {
  version1,
  version1Upgraded,
  version2,
  version2Upgraded as sample,
  version3,
  version3Stored,
} from '@/testing/releasedSamples';
import { fileText, partInput, sampleBackup } from '@/testing/sampleData';

let storage, repository;

beforeEach(async () => {
  storage = new MemoryStorage();
  repository = storage.open();
  await repository.savePart(partInput('Here before', 7));
});

async function importFile(content, into = repository) {
  const bytes = Buffer.from(content);
  const data = await decodeBackupFile({ size: bytes.length, read: async () => bytes });
  const checked = checkBackup(data, storage.environment);
  await into.importAll(checked.backup);
  return checked;
}

const clean = JSON.stringify(sample);

function edited(change) {
  const copy = JSON.parse(clean);
  change(copy);
  return JSON.stringify(copy);
}

test.each([
  ['as it was released', version1],
  [
    'with a key "unit" of its own',
    { ...version1, parts: version1.parts.map((part) => ({ ...part, unit: 'kg' })) },
  ],
])('a version 1 file imports whole, %s', async (_, file) => {
  await importFile(JSON.stringify(file));
  expect(await repository.exportAll()).toEqual(version1Upgraded);
});

test("a version 2 file imports whole, and its movements take their part's unit", async () => {
  await importFile(JSON.stringify(version2));
  expect(await repository.exportAll()).toEqual(sample);
});

test('a version 3 file imports whole, and exports as itself', async () => {
  await importFile(JSON.stringify(version3));
  const backup = await repository.exportAll();
  expect(backup).toEqual(version3Stored);
  expect(JSON.parse(Buffer.concat(encodeBackup(backup, Infinity).pieces))).toEqual(version3);
});

test.each([
  [{ unit: 'strand' }, ['g>strand']],
  [{ unit: 'g' }, ['g']],
  [{ unit: 'strand', quantity: 1 }, ['g>pack', 'pack>strand']],
])('a part edited in the file to %j ends its history with %j', async (changes, units) => {
  const [first, ...others] = version3.parts;
  await importFile(JSON.stringify({ ...version3, parts: [{ ...first, ...changes }, ...others] }));
  const { movements } = await repository.readHistory(sample.parts[0].id);
  const brief = ({ convertedFrom, unit }) => [convertedFrom, unit].filter(Boolean).join('>');
  expect(movements.map(brief).reverse()).toEqual(['g', 'g', 'g', 'g', ...units]);
});

describe('files that mean the same as the sample', () => {
  const reverseKeys = (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

  test.each([
    ['itself', clean],
    [
      'a byte order mark and CRLF',
      `\ufeff${JSON.stringify(sample, null, 4)}`.replace(/\n/g, '\r\n'),
    ],
    ['another key order', JSON.stringify(sample, reverseKeys)],
    ['unknown keys', edited((file) => (file.app = file.parts[0].shop = { a: [1] }))],
    ['no nullable keys', JSON.stringify(sample, (_, value) => value ?? undefined)],
    ['dates with an offset', clean.replace(/T00:(\d\d):00.000Z/g, 'T09:$1:00+09:00')],
    ['dates as scripts write them', clean.replace(/T00:(\d\d):00.000Z/g, ' 09:$1:00.000000+0900')],
    ['decomposed and padded text', clean.normalize('NFD').replace('Silk cord', ' Silk cord　')],
  ])('%s', async (_, content) => {
    await importFile(content);
    expect(await repository.exportAll()).toEqual(sample);
  });
});

describe('a refused file changes nothing', () => {
  const shiftJisKanagu = Buffer.from([0x8b, 0xe0, 0x8b, 0xef]);
  const [head, tail] = JSON.stringify(sampleBackup({ parts: 0 })).split('Pearls');
  const at = (section, position, field) => ({ section, position, field });
  const midCharacter = Buffer.from(clean).indexOf('カ') + 1;

  test.each(
    [
      ['fileNotUtf8', Buffer.concat([Buffer.from(head), shiftJisKanagu, Buffer.from(tail)])],
      ['fileNotUtf8', Buffer.from(`\ufeff${clean}`, 'utf16le')],
      ['fileNotJson', `// Mine, edited\n${clean}`],
      ['fileIsCsv', 'name,quantity\nPin,3'],
      ['fileNeither', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0x10, 0x2c])],
      ['fileNeither', '%PDF-1.7\n1 0 obj, \xe2'],
      ['fileNeither', 'PK\x03\x04 photos/a.jpg'],
      ['fileNeither', '<html><p>a, b</p>'],
      ['fileNotBackup', '{"schemaVersion":2,"layers":[]}'],
      ['fileNotJson', clean.replace('"quantity":143,', '"quantity":143,,')],
      ['fileCutShort', ''],
      ['fileCutShort', clean.slice(0, -1)],
      ['fileCutShort', Buffer.from(clean).subarray(0, midCharacter)],
      ['fileNotBackup', 'null'],
      ['fileNotBackup', '['.repeat(200_000) + ']'.repeat(200_000)],
      [
        'valueChoice',
        edited((f) => (f.parts[2].unit = 'kg')),
        { title: 'Silk cord', field: 'unit' },
      ],
      ['fileNewer', '{"schemaVersion":4,"parts":{}}'],
      ['valueType', edited((f) => (f.schemaVersion = '1')), { field: 'schemaVersion' }],
      ['valueMissing', edited((f) => delete f.movements), { field: 'movements' }],
      ['valueType', edited((f) => (f.parts[1].quantity = '0')), at('parts', 2, 'quantity')],
      ['valueType', edited((f) => (f.parts[1] = null)), at('parts', 2, undefined)],
      ['valueChoice', edited((f) => (f.settings.language = 'fr')), { field: 'language' }],
      ['wholeNumber', edited((f) => (f.parts[0].quantity = -1)), { title: 'Czech glass 4mm' }],
      ['nameBlank', edited((f) => (f.parts[2].name = ' ')), at('parts', 3, 'name')],
      ['textUnstorable', edited((f) => (f.parts[2].note = 'a\0')), at('parts', 3, 'note')],
      ['hexFormat', edited((f) => (f.options[1].hex = 'red')), at('options', 2, 'hex')],
      ['dateFormat', edited((f) => (f.movements[0].at = '2026-02-30T00:00:00Z')), { field: 'at' }],
      ['dateFormat', edited((f) => (f.movements[0].at = '2026-01-01T00:00:00')), { field: 'at' }],
      ['deltaZero', edited((f) => (f.movements[1].delta = 0)), at('movements', 2, 'delta')],
      ['idFormat', edited((f) => (f.parts[2].id = '../a,b')), at('parts', 3, 'id')],
      ['idRepeated', edited((f) => (f.parts[2].id = f.parts[0].id)), at('parts', 3, 'id')],
      ['idRepeated', edited((f) => (f.movements[2].id = f.movements[0].id)), { position: 3 }],
      ['labelTaken', edited((f) => (f.options[4].label = 'ＲＥＤ')), at('options', 5, 'label')],
      ['referenceMissing', edited((f) => f.options.pop()), at('parts', 2, 'sizeId')],
      ['referenceMissing', edited((f) => f.parts.shift()), at('movements', 1, 'partId')],
      ['referenceKind', edited((f) => (f.parts[2].sizeId = f.options[0].id)), { field: 'sizeId' }],
      [
        'runningTotal',
        edited((f) => f.movements.splice(1, 1)),
        at('movements', 2, 'quantityAfter'),
      ],
    ].map(([code, content, place]) => ({ code, content, place })),
  )('$code (case $#)', async ({ code, content, place }) => {
    const before = await repository.exportAll();
    await expect(importFile(content)).rejects.toMatchObject({
      problem: place ? { code, place } : { code },
    });
    expect(await repository.exportAll()).toEqual(before);
  });

  test('a file over 100 MB is not even read', async () => {
    const read = jest.fn();
    await expect(decodeBackupFile({ size: 100 * 2 ** 20 + 1, read })).rejects.toThrow(
      'fileTooLarge',
    );
    expect(read).not.toHaveBeenCalled();
  });

  test('a failure at any statement of the import', async () => {
    const before = await repository.exportAll();
    let failures = 0;
    for (;;) {
      storage.failAfter(failures);
      if (await importFile(clean).catch(() => null)) break;
      failures++;
      storage.heal();
      expect(await repository.exportAll()).toEqual(before);
    }
    expect(failures).toBeGreaterThan(6);
  });
});

test('a quantity edited in the file wins, and a movement closes the difference', async () => {
  const { reconciledParts } = await importFile(
    edited((file) => {
      file.parts[0].quantity = 100;
      file.parts[2].quantity = 5;
    }),
  );
  const backup = await repository.exportAll();
  expect(reconciledParts).toBe(2);
  expect(backup.movements.slice(6)).toMatchObject([
    { reason: 'correction', delta: -43 },
    { reason: 'initial', delta: 5 },
  ]);
  expect(ledgerFaults(backup)).toEqual([]);
});

test('text that can no longer be entered still imports, with its labels mended', async () => {
  const content = edited((file) => {
    file.parts[0].name = file.parts[0].note = file.options[0].label = '\u200b';
    file.options[1].label = 'Unset';
  });
  await importFile(content);
  const mended = JSON.parse(content);
  [mended.options[0].label, mended.options[1].label] = ['“ ”', '“Unset”'];
  expect(await repository.exportAll()).toEqual(mended);
});

test.each([2 ** 53 - 1, 2 ** 53])(
  'after a sortIndex of %d, options add and export',
  async (index) => {
    await importFile(edited((file) => (file.options[1].sortIndex = index)));
    await repository.createOption('color', { label: 'Blue', hex: null });
    const { options } = await repository.exportAll();
    expect(options.filter(({ kind }) => kind === 'color').map(({ label }) => label)).toEqual([
      'Gold',
      'Red',
      'Blue',
    ]);
    expect(options.every(({ sortIndex }) => Number.isSafeInteger(sortIndex))).toBe(true);
  },
);

describe('the exported file', () => {
  const backup = sampleBackup({ parts: 30, movementsPerPart: 80, language: 'ja' });
  const size = Buffer.byteLength(fileText(backup));

  test('is the whole backup when that fits', () => {
    const { pieces, keptPerPart } = encodeBackup(backup, size);
    expect(Buffer.concat(pieces).toString()).toBe(fileText(backup));
    expect(keptPerPart).toBeUndefined();
  });

  test.each([size - 1, size >> 1, size >> 3])(
    'sums the oldest movements to fit %d bytes',
    async (limit) => {
      const { pieces, keptPerPart } = encodeBackup(backup, limit);
      const file = Buffer.concat(pieces);
      expect(file.length).toBeLessThanOrEqual(limit);
      // No more is summed than is needed: one more for each part would be some 7 KB.
      expect(file.length).toBeGreaterThan(limit - 8000);
      expect((await importFile(file)).reconciledParts).toBe(0);
      const imported = await repository.exportAll();
      expect(imported.parts).toEqual(backup.parts);
      expect(ledgerFaults(imported)).toEqual([]);
      const newest = ({ movements }) =>
        movements.filter(({ partId }) => partId === backup.parts[3].id).slice(-keptPerPart);
      expect(newest(imported)).toEqual(newest(backup));
    },
  );

  test('is refused when the parts alone are too much', () => {
    expect(() => encodeBackup(backup, 1000)).toThrow('exportTooLarge');
  });
});

test('a backup of several batches comes back whole', async () => {
  const backup = sampleBackup({ parts: 2100, movementsPerPart: 3 });
  await importFile(fileText(backup));
  const { parts, movements } = await repository.exportAll();
  expect(JSON.stringify(parts)).toBe(JSON.stringify(backup.parts));
  expect(movements).toEqual(backup.movements);
});

test('a backup is due 30 days after the first part, a backup or a dismissal, if anything has changed', async () => {
  const dueAfter = (days) => (storage.wait(days * 86_400_000), repository.isBackupDue());
  const change = async () => (
    storage.wait(1),
    repository.tapQuantity((await repository.exportAll()).parts[0].id, 1)
  );
  expect([await dueAfter(29), await dueAfter(1)]).toEqual([false, true]);
  await repository.postponeBackup();
  expect([await dueAfter(29), await dueAfter(1)]).toEqual([false, true]);
  for (const backUp of [() => repository.recordExport(), () => importFile(clean)]) {
    await backUp();
    expect(await dueAfter(40)).toBe(false);
    await backUp();
    await change();
    expect([await dueAfter(29), await dueAfter(1)]).toEqual([false, true]);
  }
  await repository.deleteAll();
  expect(await dueAfter(40)).toBe(false);
});

describe('30 days after a backup', () => {
  const [red, other] = sample.options.filter(({ kind }) => kind === 'color');
  const MONTH = 30 * 86_400_000;
  beforeEach(() => importFile(clean));

  test.each([
    ['a merge', () => repository.mergeOption(red.id, other.id)],
    ['a rename', () => repository.updateOption(red.id, { label: 'Ruby', hex: null })],
    ['a deleted label', () => repository.deleteOption(red.id)],
    ['a deleted part', () => repository.deletePart(sample.parts[0].id)],
    ['a new order', () => repository.reorder({ id: sample.parts[1].id, afterId: null })],
  ])('%s makes the next one due', async (_, change) => {
    await change();
    storage.wait(MONTH);
    expect(await repository.isBackupDue()).toBe(true);
  });

  test.each(['recordExport', 'postponeBackup'])(
    'a clock that was ahead at %s silences nothing',
    async (write) => {
      storage.wallClock += 12 * MONTH;
      await repository[write]();
      storage.wallClock -= 11 * MONTH;
      await repository.tapQuantity(sample.parts[0].id, 1);
      expect(await repository.isBackupDue()).toBe(true);
    },
  );
});

test('deleting all data keeps the language', async () => {
  await repository.savePreferences({ language: 'ja', defaultSort: 'name' });
  await repository.deleteAll();
  expect(await repository.countRecords()).toEqual({ parts: 0, options: 0, movements: 0 });
  expect((await repository.readCatalog()).preferences).toMatchObject({
    language: 'ja',
    defaultSort: 'custom',
  });
});

test('export, import and export give the same data for any reachable state', async () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 12 }),
    fc.constantFrom('null', '12', '[1]', '"\\u0041"', "'); --", 'ｶﾞ\n\t́', '\ufeffa'),
  );
  const actions = {
    create: (r, { a, b, n }, _, option) =>
      r.savePart(
        partInput(a, n, {
          note: b,
          unit: UNITS[n % 8] ?? null,
          ...(option && { [`${option.kind}Id`]: option.id }),
        }),
      ),
    edit: (r, { a, n }, part) => r.savePart({ ...part, name: a, quantity: n }),
    tap: (r, { n }, part) => r.tapQuantity(part.id, n % 2 ? 1 : -1),
    adjust: (r, { a, n }, part) => r.adjustQuantity(part.id, n, 'replenish', a),
    remove: (r, _, part) => r.deletePart(part.id),
    async move(r, { n }, part) {
      for (let drop = 0; drop < n; drop++) {
        const ids = (await r.findMatches(NO_FILTER, 'custom')).exact;
        await r.reorder({ id: ids.at(-1), afterId: drop % 7 === 6 ? part.id : ids[0] });
      }
    },
    addOption: (r, { a, n }) =>
      r.createOption(OPTION_KINDS[n % 3], { label: a, hex: n % 3 === 1 ? '#aaBB00' : null }),
    moveOption: (r, _, __, option) => r.reorderOption({ id: option.id, afterId: null }),
    removeOption: (r, _, __, option) => r.deleteOption(option.id),
    settings: (r, { n }) => r.savePreferences({ defaultSort: SORTS[n % 4], language: 'ja' }),
  };
  const kind = fc.constantFrom('create', 'create', 'addOption', ...Object.keys(actions));
  const step = fc.record({ kind, a: text, b: text, n: fc.nat(30) });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
      const source = new MemoryStorage();
      const first = source.open();
      for (const values of steps) {
        source.wallClock += (values.n - 15) * 1001;
        const { parts, options } = await first.exportAll();
        const part = parts[values.n % parts.length] ?? { ...partInput(''), id: 'none' };
        const option = options[values.n % options.length];
        if (!option && values.kind.endsWith('oveOption')) continue;
        await actions[values.kind](first, values, part, option).catch(({ problem }) =>
          expect(problem.code).not.toMatch(/^storage/),
        );
      }
      const exported = JSON.stringify(await first.exportAll());
      const second = new MemoryStorage().open();
      expect((await importFile(exported, second)).reconciledParts).toBe(0);
      expect(JSON.stringify(await second.exportAll())).toBe(exported);
    }),
    { seed: 20270106, numRuns: 100 },
  );
});
