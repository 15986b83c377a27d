import { NO_CHOICES, NO_FILTER } from '@/core/filter';
import { MemoryStorage } from '@/testing/memoryStorage';
import { csvPart, partInput, sampleBackup } from '@/testing/sampleData';

import { Inventory } from '../inventory';
import { choicesApplied, searchTyped, sorted, typingPaused } from '../querySlice';

let storage, repository, inventory, red, parts;

/** In Custom order: Ring, Clasp, Pin. The last two are red. */
beforeEach(async () => {
  storage = new MemoryStorage();
  repository = storage.open();
  ({ option: red } = await repository.createOption('color', { label: 'Red', hex: null }));
  parts = {};
  for (const [name, colorId] of Object.entries({ Pin: red.id, Clasp: red.id, Ring: null }))
    parts[name] = (await repository.savePart(partInput(name, 70, { colorId }))).part;
  inventory = await Inventory.open(repository);
});

const shown = () =>
  inventory.watch.list.get().listing.ids.map((id) => inventory.watch.part(id).get().name);
const stored = async ({ id }) => (await repository.getParts([id]))[0]?.quantity;
/** Waits for the reads that the store has asked for, and asks for none of the list. */
const idle = () => new Promise((resolve) => setImmediate(resolve));

function narrow(...actions) {
  for (const action of actions) inventory.query.dispatch(action);
  return idle();
}
const onlyRed = () => choicesApplied({ ...NO_CHOICES, colorIds: [red.id] });

test('adding to an owned part adds the amount, on screen and in the database', async () => {
  const { movement } = await inventory.addToOwned(parts.Pin.id, 50, 'Fair');
  expect(movement).toMatchObject({ delta: 50, reason: 'replenish', note: 'Fair' });
  expect(inventory.watch.part(parts.Pin.id).get().quantity).toBe(120);
  expect(await stored(parts.Pin)).toBe(120);
});

test('a deleted option leaves the filter and its parts', async () => {
  await narrow(onlyRed());
  expect(shown()).toEqual(['Clasp', 'Pin']);
  await inventory.options.delete(red);
  await idle();
  expect(inventory.query.getState().list.filter).toEqual(NO_FILTER);
  expect(shown()).toEqual(['Ring', 'Clasp', 'Pin']);
  expect(inventory.watch.part(parts.Pin.id).get().colorId).toBeNull();
});

test('the default sort applies at once, and at the next start', async () => {
  await inventory.savePreferences({ defaultSort: 'name' });
  await idle();
  expect(shown()).toEqual(['Clasp', 'Pin', 'Ring']);
  inventory = await Inventory.open(storage.open());
  expect(shown()).toEqual(['Clasp', 'Pin', 'Ring']);
});

test.each([
  ['a backup', 'custom', () => inventory.all.importBackup(sampleBackup({ parts: 2 }))],
  ['Delete all data', 'custom', () => inventory.all.deleteAll()],
  ['a CSV', 'name', () => inventory.all.addCsvParts([csvPart('Chain')])],
])('%s clears the search and filter, and leaves the sort at %s', async (_, sort, replace) => {
  await narrow(onlyRed(), searchTyped('pin'), typingPaused(), sorted('name'));
  await replace();
  expect(inventory.query.getState()).toEqual({ typed: '', list: { filter: NO_FILTER, sort } });
});

test('a move shows at once in Custom order, and never in a filtered list', async () => {
  const move = { id: parts.Pin.id, afterId: null };
  await narrow(onlyRed());
  await inventory.movePart(move);
  expect(shown()).toEqual(['Clasp', 'Pin']);

  await narrow(choicesApplied(NO_CHOICES));
  const moving = inventory.movePart({ ...move, afterId: parts.Clasp.id });
  expect(shown()).toEqual(['Ring', 'Clasp', 'Pin']);
  await moving;
});

test('a deleted part leaves the cache', async () => {
  await inventory.deletePart(parts.Pin.id);
  expect(inventory.watch.part(parts.Pin.id).get()).toBeUndefined();
});

test('a wipe that finds no room leaves the data deleted, and is finished after a later start', async () => {
  await narrow(onlyRed());
  storage.failOn(/^VACUUM/);
  await inventory.all.deleteAll();
  expect(inventory.query.getState().list.filter).toEqual(NO_FILTER);
  expect(inventory.watch.catalog.get()).toMatchObject({ options: [], needsWipe: true });
  storage.heal();
  await (await Inventory.open(storage.open())).resume();
  expect((await repository.readCatalog()).needsWipe).toBe(false);
});

test('a search that was read early is not read again, unless something was written since', async () => {
  await narrow(searchTyped('pin'));
  inventory.readSearchEarly();
  await idle();
  storage.statements.length = 0;
  await narrow(typingPaused());
  expect([shown(), storage.statements]).toEqual([['Pin'], []]);

  await narrow(searchTyped('ring'));
  inventory.readSearchEarly();
  await inventory.savePart(partInput('Ring'));
  await narrow(typingPaused());
  expect(shown()).toEqual(['Ring', 'Ring']);
});

test('a merge moves the parts on screen to the label that stays', async () => {
  const crimson = await inventory.options.create('color', { label: 'Crimson', hex: null });
  await inventory.options.merge(red, crimson.id);
  expect(inventory.watch.part(parts.Pin.id).get().colorId).toBe(crimson.id);
});

test('an answer that comes after a later search is dropped', async () => {
  const { findMatches } = repository;
  let answer;
  const held = new Promise((resolve) => (answer = resolve));
  jest
    .spyOn(repository, 'findMatches')
    .mockImplementationOnce((...query) => held.then(() => findMatches(...query)));
  await narrow(searchTyped('pin'), typingPaused(), searchTyped('ring'), typingPaused());
  answer();
  await idle();
  expect(shown()).toEqual(['Ring']);
});
