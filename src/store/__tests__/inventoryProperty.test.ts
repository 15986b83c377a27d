import * as fc from 'fast-check';

import { NO_FILTER } from '@/core/filter';
import { codeOf } from '@/core/problem';
import { ledgerFaults } from '@/testing/ledgerFaults';
import { MemoryStorage } from '@/testing/memoryStorage';
import { csvPart, partInput, seededRandom } from '@/testing/sampleData';

import { Inventory } from '../inventory';

const turn = () => new Promise((resolve) => setImmediate(resolve));
const amountOf = (n) => [1, 2, 99_998][n % 3];

/** Each is started without waiting for the one before, as a user's taps are. */
const ACTIONS = {
  plus: (inventory, { id }) => inventory.tap(id, 1),
  minus: (inventory, { id }) => inventory.tap(id, -1),
  adjust: (inventory, { id, n }) =>
    inventory.adjust(id, {
      mode: ['consume', 'replenish', 'count'][n % 3],
      amount: amountOf(n >> 2),
      note: null,
    }),
  undo: async (inventory, { id }) =>
    inventory.undo(
      (await inventory.lookups.readHistory(id)).movements[0] ?? { id: 'none', partId: id },
    ),
  edit: (inventory, { id, n, option }) =>
    inventory.savePart(partInput(`Pin ${n}`, n % 2, { id, colorId: option })),
  move: (inventory, { id, other }) =>
    inventory.movePart({ id, afterId: id === other ? null : other }),
  moveOption: (inventory, { option, otherOption }) =>
    inventory.options.move({ id: option, afterId: option === otherOption ? null : otherOption }),
  deleteOption: (inventory, { option }) => inventory.options.delete({ id: option, kind: 'color' }),
  settle: (inventory) => inventory.settleList(),
};

const step = fc.record({
  kind: fc.constantFrom(
    'plus',
    'plus',
    'minus',
    'minus',
    'minus',
    'moveOption',
    ...Object.keys(ACTIONS),
  ),
  n: fc.nat(35),
  turnsBefore: fc.constantFrom(0, 0, 0, 2, 12),
  failure: fc.option(
    fc.record({ after: fc.nat(5), times: fc.constantFrom(1, 1, 2), lands: fc.boolean() }),
    { freq: 2 },
  ),
});

test('under slow and failing writes, the store shows 0 to 99,999, and ends up equal to the database', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  let failures = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 30, size: 'max' }),
      fc.nat(),
      async (steps, seed) => {
        const storage = new MemoryStorage();
        const repository = storage.open();
        const [ids, options] = [[], []];
        for (const quantity of [0, 1, 99_999]) {
          const { option } = await repository.createOption('color', {
            label: `C${quantity}`,
            hex: null,
          });
          options.push(option.id);
          ids.push(
            (await repository.savePart(partInput('Pin', quantity, { colorId: option.id }))).part.id,
          );
        }
        const inventory = await Inventory.open(repository);
        const { watch } = inventory;
        const seen = [];
        for (const id of ids)
          watch.part(id).subscribe(() => seen.push(watch.part(id).get().quantity));
        const random = seededRandom(seed);
        storage.delay = async () => random(2) && turn();

        const running = [];
        for (const { kind, n, turnsBefore, failure } of steps) {
          for (let waited = 0; waited < turnsBefore; waited++) await turn();
          if (failure) {
            storage.failAfter(failure.after, failure.times);
            storage.failsAfterRunning = failure.lands;
          }
          const [at, next] = [n % 3, (n >> 1) % 3];
          const targets = {
            n,
            id: ids[at],
            other: ids[next],
            option: options[at],
            otherOption: options[next],
          };
          const counted = ({ problem }) => (failures += Number(problem.code === 'storageFailed'));
          running.push(ACTIONS[kind](inventory, targets).catch(counted));
        }
        await Promise.all(running);
        storage.heal();
        // Only a failed read, which the list then shows with a Retry, leaves anything to be read.
        if (watch.list.get().problem) await inventory.settleList();
        const backup = await repository.exportAll();

        expect(seen.filter((quantity) => quantity < 0 || quantity > 99_999)).toEqual([]);
        expect(ledgerFaults(backup)).toEqual([]);
        // The order on screen is the listing's, checked below.
        for (const { customIndex: _, ...part } of backup.parts) {
          expect(watch.part(part.id).get()).toMatchObject(part);
        }
        const idsOf = (records) => records.map(({ id }) => id);
        expect(idsOf(watch.catalog.get().options)).toEqual(idsOf(backup.options));
        expect(watch.list.get().listing.ids).toEqual(
          (await repository.findMatches(NO_FILTER, 'custom')).exact,
        );
      },
    ),
    { seed: 20270106, numRuns: 300 },
  );
  expect(failures).toBeGreaterThan(200);
});

/** Each gives the numbers of parts and of pieces that it adds. */
const RETRIED = {
  consume: [
    0,
    -3,
    (inventory, id) => inventory.adjust(id, { mode: 'consume', amount: 3, note: null }),
  ],
  addToOwned: [0, 50, (inventory, id) => inventory.addToOwned(id, 50, null)],
  create: [1, 7, (inventory) => inventory.savePart(partInput('Ring', 7))],
  csv: [2, 8, (inventory) => inventory.all.addCsvParts([csvPart('Chain', 4), csvPart('Cord', 4)])],
  tap: [0, 1, (inventory, id) => inventory.tap(id, 1)],
};

test('a failed write is tried until it succeeds: none is applied twice, and no message is untrue', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const failure = fc.record({
    // The statement that commits is the one that can fail and yet land.
    atCommit: fc.boolean(),
    after: fc.nat(8),
    times: fc.constantFrom(1, 1, 2, 3),
    lands: fc.boolean(),
  });
  const change = fc.record({
    kind: fc.constantFrom(...Object.keys(RETRIED)),
    failures: fc.array(failure, { maxLength: 3 }),
  });
  const seen = { storageFailed: 0, unknown: 0, stored: 0, lost: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(change, { maxLength: 10, size: 'max' }), async (changes) => {
      const storage = new MemoryStorage();
      const repository = storage.open();
      const { id } = (await repository.savePart(partInput('Pin', 70))).part;
      const inventory = await Inventory.open(repository);
      const totals = () => [
        ...storage.database.prepare('SELECT count(*), sum(quantity) FROM parts').raw().get(),
      ];
      inventory.onDoubt((doubt) => seen[doubt]++);

      for (const { kind, failures } of changes) {
        const [parts, pieces, write] = RETRIED[kind];
        await inventory.readPart(id);
        const before = totals();
        const after = [before[0] + parts, before[1] + pieces];
        for (const { atCommit, after: count, times, lands } of [...failures, { times: 0 }]) {
          if (atCommit)
            storage.failFrom(kind === 'tap' ? /stock_changes VALUES/ : /^COMMIT/, times);
          else storage.failAfter(count, times);
          storage.failsAfterRunning = lands;
          const code = await write(inventory, id).then(() => undefined, codeOf);
          storage.heal();
          if (!code) break;
          seen[code]++;
          expect(totals()).toEqual(before);
        }
        expect(totals()).toEqual(after);
      }
      expect(ledgerFaults(await repository.exportAll())).toEqual([]);
    }),
    { seed: 20270106, numRuns: 200 },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(50);
});
