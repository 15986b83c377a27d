import * as fc from 'fast-check';

import { checkBackup, encodeBackup } from '@/core/fileFormats';
import { ledgerFaults } from '@/testing/ledgerFaults';
import { MemoryStorage } from '@/testing/memoryStorage';
import { partInput } from '@/testing/sampleData';

const quantity = fc.constantFrom(0, 1, 2, 7, 99_998, 99_999);
const tap = fc.record({ kind: fc.constant('tap'), delta: fc.constantFrom(1, -1) });
const step = fc.record({
  action: fc.oneof(
    { weight: 6, arbitrary: tap },
    { weight: 2, arbitrary: fc.record({ kind: fc.constant('create'), quantity }) },
    {
      weight: 2,
      arbitrary: fc.record({ kind: fc.constant('edit'), quantity: fc.option(quantity) }),
    },
    {
      weight: 2,
      arbitrary: fc.record({ kind: fc.constant('adjust'), delta: fc.constantFrom(-7, -1, 1, 50) }),
    },
    { weight: 2, arbitrary: fc.record({ kind: fc.constant('count'), quantity }) },
    // How far from the newest the named movement is.
    {
      weight: 3,
      arbitrary: fc.record({ kind: fc.constant('undo'), back: fc.constantFrom(0, 0, 1) }),
    },
    { weight: 1, arbitrary: fc.record({ kind: fc.constant('delete') }) },
  ),
  target: fc.nat(2),
  pause: fc.constantFrom(0, 0, 700, 1500, 1501),
  clockJump: fc.constantFrom(0, 0, -86_400_000, 86_400_000),
  // Failing twice takes the next connection down too.
  failure: fc.option(fc.record({ after: fc.nat(6), times: fc.constantFrom(1, 2) }), { freq: 2 }),
});

const total = (entries) => entries.reduce((sum, { delta }) => sum + delta, 0);
const closed = (entries) => entries.map((entry) => ({ ...entry, open: false }));
const direction = (delta) => (delta > 0 ? 'replenish' : 'consume');

/** The model: a part's history after an action, or null when the action must be refused. */
function expectedHistory(entries, action, now) {
  if (action.kind === 'undo')
    return action.back === 0 && entries.length > 0 && entries.at(-1).reason !== 'initial'
      ? entries.slice(0, -1)
      : null;
  const delta = action.delta ?? (action.quantity === null ? 0 : action.quantity - total(entries));
  if (total(entries) + delta < 0 || total(entries) + delta > 99_999) return null;
  const last = entries.at(-1);
  const merges = action.kind === 'tap' && last?.open && now - last.tappedAt <= 1500;
  const net = merges ? last.delta + delta : delta;
  const earlier = merges ? entries.slice(0, -1) : entries;
  if (net === 0) return closed(earlier);
  const reason =
    { create: 'initial', edit: 'correction', count: 'correction' }[action.kind] ?? direction(net);
  const entry = { delta: net, reason, open: action.kind === 'tap', tappedAt: now };
  return [...closed(earlier), entry];
}

function perform(repository, id, action, history) {
  switch (action.kind) {
    case 'create':
      return repository.savePart(partInput('Pin', action.quantity));
    case 'edit':
      return repository.savePart({
        ...partInput('Ring'),
        id,
        quantity: action.quantity ?? undefined,
      });
    case 'tap':
      return repository.tapQuantity(id, action.delta);
    case 'adjust':
      return repository.adjustQuantity(id, action.delta, direction(action.delta), null);
    case 'count':
      return repository.countStock(id, action.quantity, null);
    case 'undo':
      return repository.undoMovement(history[action.back] ?? { id: 'none', partId: id });
    case 'delete':
      return repository.deletePart(id);
  }
}

test('any sequence of changes, clock jumps and failures matches the model', async () => {
  const outcomes = { stored: 0, refused: 0, failed: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 50, size: 'max' }), async (steps) => {
      const storage = new MemoryStorage();
      const repository = storage.open();
      const model = new Map();
      for (const { action, target, pause, clockJump, failure } of steps) {
        const id = action.kind === 'create' ? undefined : [...model.keys()][target % model.size];
        if (action.kind !== 'create' && id === undefined) continue;
        storage.wait(pause);
        storage.wallClock += clockJump;
        const { movements } = await repository.readHistory(id ?? '');
        if (failure) storage.failAfter(failure.after, failure.times);
        const result = await perform(repository, id, action, movements).catch((error) => error);
        storage.heal();

        const expected =
          action.kind === 'delete'
            ? []
            : expectedHistory(model.get(id) ?? [], action, storage.monotonicClock);
        if (result?.problem?.code === 'storageFailed') {
          expect(failure).not.toBeNull();
          // A failure ends every run of taps.
          model.forEach((entries, partId) => model.set(partId, closed(entries)));
          outcomes.failed++;
        } else if (expected === null) {
          expect(result.problem.code).toMatch(
            action.kind === 'undo' ? /^undo(TooLate|Initial)$/ : /^notEnough|^noRoom/,
          );
          outcomes.refused++;
        } else {
          expect(result?.problem).toBeUndefined();
          if (action.kind === 'delete') model.delete(id);
          else model.set(id ?? result.part.id, expected);
          outcomes.stored++;
        }

        const backup = await repository.exportAll();
        expect(ledgerFaults(backup)).toEqual([]);
        expect(backup.parts.map((part) => part.id).sort()).toEqual([...model.keys()].sort());
        for (const [partId, entries] of model) {
          const stored = backup.movements.filter((movement) => movement.partId === partId);
          const brief = ({ reason, delta }) => `${reason} ${delta}`;
          expect(stored.map(brief)).toEqual(entries.map(brief));
        }
      }
    }),
    { seed: 20270106, numRuns: 200 },
  );
  expect(Math.min(...Object.values(outcomes))).toBeGreaterThan(50);
});

test('an Undo straight after any change gives back the number and the unit, also across a backup', async () => {
  const change = fc.record({
    kind: fc.constantFrom('edit', 'edit', 'edit', 'tap', 'count'),
    quantity: fc.constantFrom(0, 0, 2, 250, undefined),
    unit: fc.constantFrom(null, 'm', 'cm'),
    then: fc.constantFrom('keep', 'keep', 'undo', 'restore and undo'),
  });
  let conversions = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(change, { maxLength: 25, size: 'max' }), async (changes) => {
      const storage = new MemoryStorage();
      const repository = storage.open();
      const { id } = (await repository.savePart(partInput('Chain'))).part;
      const stock = async () =>
        (await repository.getParts([id])).map((part) => [part.quantity, part.unit])[0];
      for (const { kind, quantity, unit, then } of changes) {
        const before = await stock();
        storage.wait(2000);
        if (kind === 'tap') await repository.tapQuantity(id, 1);
        else if (kind === 'count') await repository.countStock(id, quantity ?? 9, null);
        else await repository.savePart(partInput('Chain', 0, { id, quantity, unit }));
        const after = await stock();

        const backup = await repository.exportAll();
        const file = JSON.parse(Buffer.concat(encodeBackup(backup, Infinity).pieces));
        const restored = checkBackup(file, storage.environment).backup;
        expect([ledgerFaults(backup), restored]).toEqual([[], backup]);
        if (then === 'keep' || after[0] === before[0]) continue;
        if (then !== 'undo') await repository.importAll(restored);
        await repository.undoMovement(backup.movements.at(-1));
        expect(await stock()).toEqual(before);
        if (after[1] !== before[1]) conversions++;
      }
    }),
    { seed: 20270106, numRuns: 100 },
  );
  expect(conversions).toBeGreaterThan(50);
});
