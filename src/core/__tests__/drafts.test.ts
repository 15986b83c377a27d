import { checkPartDraft, draftOf, EMPTY_PART_DRAFT } from '../drafts';

const part = { id: 'p', name: 'Pin', categoryId: null, colorId: null, sizeId: null, quantity: 40 };

test('a blank quantity is 0 on add and an error on edit', () => {
  const draft = { ...EMPTY_PART_DRAFT, name: 'Pin' };
  expect(checkPartDraft(draft).input.quantity).toBe(0);
  expect(checkPartDraft(draft, part).problems.quantity.code).toBe('quantityBlank');
});

test('an edit sends the quantity only when it differs', () => {
  expect(
    checkPartDraft({ ...draftOf(part), quantity: '４０' }, part).input.quantity,
  ).toBeUndefined();
  expect(checkPartDraft({ ...draftOf(part), quantity: '50' }, part).input.quantity).toBe(50);
});

test('every field reports its own problem', () => {
  const { problems, input } = checkPartDraft({
    ...EMPTY_PART_DRAFT,
    quantity: '1.5',
    note: 'x'.repeat(501),
  });
  expect(input).toBeNull();
  expect(Object.values(problems).map(({ code }) => code)).toEqual([
    'nameBlank',
    'wholeNumber',
    'textTooLong',
  ]);
});
