import { MemoryStorage } from '@/testing/memoryStorage';
import { partInput } from '@/testing/sampleData';

let storage, repository;

beforeEach(async () => {
  storage = new MemoryStorage();
  repository = await storage.open();
});

const create = (kind, label) => repository.createOption(kind, { label, hex: null });

test('a label is unique within its kind, but may change its own case', async () => {
  const beads = await create('category', 'beads');
  const chain = await create('category', 'Chain');
  await expect(create('category', 'ＢＥＡＤＳ')).rejects.toThrow('labelTaken');
  await expect(repository.updateOption(chain.id, beads)).rejects.toThrow('labelTaken');
  await create('color', 'beads');
  await repository.updateOption(beads.id, { label: 'Beads', hex: null });
  const labels = (await repository.listOptions()).map(({ kind, label }) => `${kind} ${label}`);
  expect(labels.sort()).toEqual(['category Beads', 'category Chain', 'color beads']);
});

test('deleting an option unsets its parts, or on a failure does neither', async () => {
  const red = await create('color', 'Red');
  const a = await repository.savePart(partInput('a', 1, { colorId: red.id }));
  const b = await repository.savePart(partInput('b', 1, { colorId: red.id }));
  storage.failOn(/^DELETE FROM options/);
  await expect(repository.deleteOption(red.id)).rejects.toThrow('storageFailed');
  storage.heal();
  expect(await repository.countOptionUse()).toEqual(new Map([[red.id, 2]]));
  await repository.deleteOption(red.id);
  const parts = await repository.getParts([a.id, b.id]);
  expect(parts.map((part) => part.colorId)).toEqual([null, null]);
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
  expect((await repository.listOptions()).map(({ label }) => label).join('')).toBe('cbad');
});
