import { ledgerFaults } from '@/testing/ledgerFaults';
import { MemoryStorage } from '@/testing/memoryStorage';
import { partInput } from '@/testing/sampleData';

let storage, repository;

beforeEach(async () => {
  storage = new MemoryStorage();
  repository = storage.open();
});

const create = async (quantity) => (await repository.savePart(partInput('Pin', quantity))).part.id;
const read = async (id) => (await repository.getParts([id]))[0];
const history = async (id) =>
  (await repository.readHistory(id)).movements.map((m) => `${m.reason} ${m.delta}`).reverse();

test('a new part logs its first stock, unless it has none', async () => {
  expect(await history(await create(120))).toEqual(['initial 120']);
  expect(await history(await create(0))).toEqual([]);
});

test('1,000 overlapping adjustments are all stored', async () => {
  const id = await create(0);
  await Promise.all(
    Array.from({ length: 1000 }, () => repository.adjustQuantity(id, 2, 'replenish', null)),
  );
  const backup = await repository.exportAll();
  expect(backup.parts[0].quantity).toBe(2000);
  expect(backup.movements).toHaveLength(1000);
  expect(ledgerFaults(backup)).toEqual([]);
  expect((await repository.readHistory(id)).movements).toEqual(
    backup.movements.slice(-50).reverse(),
  );
});

test('five taps of − at 1 leave 0 and one −1 movement', async () => {
  const id = await create(1);
  await Promise.allSettled(Array.from({ length: 5 }, () => repository.tapQuantity(id, -1)));
  expect((await read(id)).quantity).toBe(0);
  expect(await history(id)).toEqual(['initial 1', 'consume -1']);
});

test.each([
  [-8, 'consume', { code: 'notEnoughStock', values: { stock: 5 } }],
  [99_995, 'replenish', { code: 'notEnoughRoom', values: { room: 99_994 } }],
  [0, 'replenish', { code: 'wholeNumber' }],
  [1.5, 'replenish', { code: 'wholeNumber' }],
  [2, 'consume', { code: 'reasonMismatch' }],
])('%d as %s at 5 is refused whole', async (delta, reason, problem) => {
  const id = await create(5);
  await expect(repository.adjustQuantity(id, delta, reason, null)).rejects.toMatchObject({
    problem,
  });
  expect((await read(id)).quantity).toBe(5);
  expect(await history(id)).toEqual(['initial 5']);
});

describe('taps', () => {
  test('the window slides, and taps on another part leave it open', async () => {
    const [id, other] = [await create(10), await create(10)];
    for (const pause of [0, 1500, 1500, 1501]) {
      storage.wait(pause);
      await repository.tapQuantity(id, -1);
      await repository.tapQuantity(other, 1);
    }
    expect(await history(id)).toEqual(['initial 10', 'consume -3', 'consume -1']);
  });

  test('the window is measured at the tap, not at the write', async () => {
    const id = await create(10);
    await repository.tapQuantity(id, 1);
    const release = storage.stall();
    const second = repository.tapQuantity(id, 1);
    storage.wait(5000);
    release();
    await second;
    expect(await history(id)).toEqual(['initial 10', 'replenish 2']);
  });

  test('a net of 0 removes the movement, and the sign gives the reason', async () => {
    const id = await create(10);
    await repository.tapQuantity(id, 1);
    await repository.tapQuantity(id, -1);
    expect(await history(id)).toEqual(['initial 10']);
    await repository.tapQuantity(id, -1);
    expect(await history(id)).toEqual(['initial 10', 'consume -1']);
  });

  test('a tap never merges into another kind of movement', async () => {
    const id = await create(10);
    await repository.tapQuantity(id, 1);
    await repository.adjustQuantity(id, 5, 'replenish', null);
    await repository.tapQuantity(id, 1);
    expect(await history(id)).toEqual(['initial 10', 'replenish 1', 'replenish 5', 'replenish 1']);
  });
});

test('a correction is measured from the stored quantity', async () => {
  const id = await create(40);
  void repository.tapQuantity(id, -1);
  await repository.savePart(partInput('Pin', 50, { id }));
  expect(await history(id)).toEqual(['initial 40', 'consume -1', 'correction 11']);
});

test('a count logs the difference from the stored quantity, and the same number nothing', async () => {
  const id = await create(40);
  void repository.tapQuantity(id, -1);
  await repository.countStock(id, 0, 'Recount');
  expect((await repository.countStock(id, 0, null)).movement).toBeNull();
  await expect(repository.countStock(id, 100_000, null)).rejects.toThrow('wholeNumber');
  expect(await history(id)).toEqual(['initial 40', 'consume -1', 'correction -39']);
});

test('changing the unit converts nothing and logs nothing', async () => {
  const { part } = await repository.savePart(partInput('Chain', 200, { unit: 'cm' }));
  await repository.savePart({ ...part, unit: 'm' });
  expect(await read(part.id)).toMatchObject({ quantity: 200, unit: 'm' });
  expect(await history(part.id)).toEqual(['initial 200']);
});

test('a count that agrees moves the date', async () => {
  const id = await create(40);
  storage.wait(1000);
  await repository.countStock(id, 40, null);
  expect((await read(id)).updatedAt).toBe(storage.environment.now());
});

describe('undo', () => {
  test('the first stock is refused', async () => {
    const { movement } = await repository.savePart(partInput('Pin', 100));
    await expect(repository.undoMovement(movement)).rejects.toThrow('undoInitial');
    expect(await history(movement.partId)).toEqual(['initial 100']);
  });

  test('asked twice, it takes back one movement', async () => {
    const id = await create(10);
    const { movement } = await repository.adjustQuantity(id, -6, 'consume', null);
    expect((await repository.undoMovement(movement)).quantity).toBe(10);
    await expect(repository.undoMovement(movement)).rejects.toThrow('undoTooLate');
    expect(await history(id)).toEqual(['initial 10']);
  });

  test('it is refused once a newer movement follows', async () => {
    const id = await create(10);
    const { movement } = await repository.adjustQuantity(id, -6, 'consume', null);
    await repository.tapQuantity(id, 1);
    await expect(repository.undoMovement(movement)).rejects.toThrow('undoTooLate');
  });

  test('it ends a run of taps', async () => {
    const id = await create(10);
    await repository.tapQuantity(id, 1);
    await repository.undoMovement((await repository.readHistory(id)).movements[0]);
    await repository.tapQuantity(id, 1);
    expect(await history(id)).toEqual(['initial 10', 'replenish 1']);
  });
});

test('the history says when it is cut', async () => {
  const id = await create(1);
  const cuts = [];
  for (let count = 2; count <= 51; count++) {
    await repository.countStock(id, count, null);
    cuts.push((await repository.readHistory(id)).isCut);
  }
  expect(cuts).toEqual([...Array(49).fill(false), true]);
});

test('a connection is dropped after a failure, and kept after a refusal', async () => {
  const id = await create(0);
  await expect(repository.tapQuantity(id, -1)).rejects.toThrow('notEnoughStock');
  await expect(repository.adjustQuantity(id, -1, 'consume', null)).rejects.toThrow(
    'notEnoughStock',
  );
  await read(id);
  expect(storage.connections).toBe(1);
  storage.failAfter(0);
  await expect(repository.tapQuantity(id, 1)).rejects.toThrow('storageFailed');
  await repository.tapQuantity(id, 1);
  expect(storage.connections).toBe(2);
});

test('updatedAt moves only when the part itself changes', async () => {
  const { option: red } = await repository.createOption('color', { label: 'Red', hex: null });
  const { part } = await repository.savePart(partInput('Pin', 1, { colorId: red.id }));
  const other = await create(1);
  storage.wait(1000);
  await repository.savePart({ ...part, name: ' Pin ' });
  await repository.reorder({ id: part.id, afterId: null });
  await repository.updateOption(red.id, { label: 'Crimson', hex: null });
  expect((await read(part.id)).updatedAt).toBe(part.updatedAt);
  await repository.savePart({ ...part, note: 'new' });
  await repository.tapQuantity(other, 1);
  expect((await read(part.id)).updatedAt).toBe(storage.environment.now());
  expect((await read(other)).updatedAt).toBe(storage.environment.now());
});

test('deleting a part removes its movements, and later changes are refused', async () => {
  const id = await create(3);
  await repository.deletePart(id);
  expect(await repository.countRecords()).toEqual({ parts: 0, options: 0, movements: 0 });
  await expect(repository.savePart(partInput('Pin', 1, { id }))).rejects.toThrow('partGone');
});

test.each([
  'UPDATE parts SET quantity = -1',
  'UPDATE parts SET quantity = 1.5',
  "UPDATE parts SET name = ''",
  "UPDATE parts SET colorId = 'nothing'",
  "UPDATE parts SET unit = 'kg'",
  'UPDATE movements SET delta = 0',
  "UPDATE movements SET partId = 'nothing'",
  'UPDATE settings SET id = 2',
])('the schema refuses %s', async (statement) => {
  await create(3);
  expect(() => storage.database.exec(statement)).toThrow(/constraint|cannot store/);
});
