import { MemoryStorage } from '@/testing/memoryStorage';
import { partInput } from '@/testing/sampleData';

let storage, repository;

beforeEach(async () => {
  storage = new MemoryStorage();
  repository = storage.open();
});

const create = async (kind, label, hex = null) =>
  (await repository.createOption(kind, { label, hex })).option;
const labels = async () =>
  (await repository.readCatalog()).options.map(({ label }) => label).join(' ');

test('a label is unique within its kind, but may change its own case', async () => {
  const beads = await create('category', 'beads');
  const chain = await create('category', 'Chain');
  await expect(create('category', 'ＢＥＡＤＳ')).rejects.toThrow('labelTaken');
  await expect(repository.updateOption(chain.id, beads)).rejects.toThrow('labelTaken');
  await create('color', 'beads');
  await repository.updateOption(beads.id, { label: 'Beads', hex: null });
  const all = (await repository.readCatalog()).options.map(({ kind, label }) => `${kind} ${label}`);
  expect(all.sort()).toEqual(['category Beads', 'category Chain', 'color beads']);
});

test('deleting an option unsets its parts, or on a failure does neither', async () => {
  const red = await create('color', 'Red');
  const { part: a } = await repository.savePart(partInput('a', 1, { colorId: red.id }));
  const { part: b } = await repository.savePart(partInput('b', 1, { colorId: red.id }));
  storage.failOn(/^DELETE FROM options/);
  await expect(repository.deleteOption(red.id)).rejects.toThrow('storageFailed');
  storage.heal();
  expect(await repository.countOptionUse()).toEqual(new Map([[red.id, 2]]));
  storage.wait(1000);
  await repository.deleteOption(red.id);
  const parts = await repository.getParts([a.id, b.id]);
  expect(parts.map((part) => part.colorId)).toEqual([null, null]);
  expect(parts.map((part) => part.updatedAt)).toEqual([a.updatedAt, b.updatedAt]);
});

test('a part cannot take an option of another kind', async () => {
  const red = await create('color', 'Red');
  await expect(repository.savePart(partInput('a', 1, { sizeId: red.id }))).rejects.toThrow(
    'referenceKind',
  );
});

test('options keep the order that the user gives them', async () => {
  const [a, , c] = [
    await create('size', 'a'),
    await create('size', 'b'),
    await create('size', 'c'),
  ];
  await repository.reorderOption({ id: a.id, afterId: c.id });
  await repository.reorderOption({ id: c.id, afterId: null });
  await create('size', 'd');
  expect((await repository.readCatalog()).options.map(({ label }) => label).join('')).toBe('cbad');
});

test.each([
  ['6mm 10mm 3mm 4mm', '3mm 4mm 6mm 10mm'],
  ['1cm 2mm 12mm 1” 0.5センチ 3cm 1×2cm', '2mm 0.5センチ 1cm 1×2cm 12mm 1” 3cm'],
  ['丸小 6mm 丸大 0.7mm SS12 SS8', '丸小 0.7mm 6mm SS8 SS12 丸大'],
])('sizes added as %s stand as %s', async (added, order) => {
  for (const label of added.split(' ')) await create('size', label);
  expect(await labels()).toBe(order);
});

test('once the user has put sizes out of number order, a new one goes last', async () => {
  await create('size', '3mm');
  await repository.reorderOption({ id: (await create('size', '6mm')).id, afterId: null });
  await create('size', '4mm');
  expect(await labels()).toBe('6mm 3mm 4mm');
});

test('an option that exists takes a swatch only if it has none', async () => {
  await create('color', 'Gold');
  const ensure = async (hex) =>
    (await repository.ensureOption('color', { label: 'gold', hex })).option;
  expect(await ensure('#D4AF37')).toMatchObject({ label: 'Gold', hex: '#D4AF37' });
  expect(await ensure('#000000')).toMatchObject({ label: 'Gold', hex: '#D4AF37' });
});

test('a label that comes with a part is stored only if the part is', async () => {
  const input = partInput('Pin', 5, { labelled: { color: { label: 'Green', hex: null } } });
  storage.failOn(/^INSERT INTO stock_changes/);
  await expect(repository.savePart(input)).rejects.toThrow('storageFailed');
  storage.heal();
  expect(await labels()).toBe('');
  const { part, options } = await repository.savePart(input);
  expect(options).toMatchObject([{ id: part.colorId, label: 'Green' }]);
});

test('a merge moves the parts and passes on a swatch, or on a failure does nothing', async () => {
  const [gold, heir] = [
    await create('color', 'Gold', '#D4AF37'),
    await create('color', 'ゴールド'),
  ];
  const { part } = await repository.savePart(partInput('Pin', 1, { colorId: gold.id }));
  const before = await repository.exportAll();
  storage.failOn(/^DELETE FROM options/);
  await expect(repository.mergeOption(gold.id, heir.id)).rejects.toThrow('storageFailed');
  storage.heal();
  expect(await repository.exportAll()).toEqual(before);
  storage.wait(1000);
  const { options } = await repository.mergeOption(gold.id, heir.id);
  expect(options).toEqual([{ ...heir, hex: '#D4AF37' }]);
  expect(await repository.getParts([part.id])).toEqual([{ ...part, colorId: heir.id }]);
});
