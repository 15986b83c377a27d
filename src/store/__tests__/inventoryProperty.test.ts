import * as fc from 'fast-check';

import { NO_FILTER } from '@/core/filter';
import { ledgerFaults } from '@/testing/ledgerFaults';
import { MemoryStorage } from '@/testing/memoryStorage';
import { partInput, seededRandom } from '@/testing/sampleData';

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
    inventory.moveOption({ id: option, afterId: option === otherOption ? null : otherOption }),
  deleteOption: (inventory, { option }) => inventory.deleteOption({ id: option, kind: 'color' }),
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
  failure: fc.option(fc.record({ after: fc.nat(5), lands: fc.boolean() }), { freq: 2 }),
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
            storage.failAfter(failure.after);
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
          (await repository.findMatches(NO_FILTER, 'custom')).ids,
        );
      },
    ),
    { seed: 20270106, numRuns: 300 },
  );
  expect(failures).toBeGreaterThan(200);
});
