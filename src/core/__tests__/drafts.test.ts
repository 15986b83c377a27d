import { checkAdjustDraft } from '../adjustDraft';
import { EMPTY_OPTION_DRAFT, withLabel } from '../optionDraft';
import { checkPartDraft, chosenUnit, draftOf, EMPTY_PART_DRAFT } from '../partDraft';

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
    'fraction',
    'textTooLong',
  ]);
});

test.each([
  ['10g', 10, 'g'],
  ['１５０ｃｍ', 150, 'cm'],
  ['1,200 ㎝', 1200, 'cm'],
  ['3 Pairs', 3, 'pair'],
  ['２袋', 2, 'pack'],
  ['50本', 50, null],
  ['7', 7, 'm'],
])('%s typed under a choice of metres is %d in %s', (typed, quantity, unit) => {
  const draft = { ...EMPTY_PART_DRAFT, name: 'Cord', unit: 'm', quantity: typed };
  expect([checkPartDraft(draft).input.quantity, chosenUnit(draft)]).toEqual([quantity, unit]);
});

test.each([
  ['7.5', 'fraction'],
  ['7.5g', 'fraction'],
  ['10mm', 'unitUnknown'],
  ['30 ft', 'unitUnknown'],
  ['g', 'wholeNumber'],
])('%s is refused as %s', (quantity, code) => {
  expect(checkPartDraft({ ...EMPTY_PART_DRAFT, quantity }).problems.quantity.code).toBe(code);
});

test("Adjust takes the part's own unit after the amount, and no other", () => {
  const check = (amount) =>
    checkAdjustDraft({ mode: 'consume', amount, note: '' }, { quantity: 200, unit: 'cm' });
  expect([check('50cm').result, check('1m').input]).toEqual([150, null]);
});

test.each([
  [EMPTY_OPTION_DRAFT, 'color', 'gold', '#D4AF37'],
  [EMPTY_OPTION_DRAFT, 'color', 'ｺﾞｰﾙﾄﾞ', '#D4AF37'],
  [EMPTY_OPTION_DRAFT, 'category', 'Gold', ''],
  [{ label: 'Gold', hex: '#D4AF37' }, 'color', 'Goldstone', ''],
  [{ label: 'Gol', hex: '#111111' }, 'color', 'Gold', '#111111'],
  [{ label: 'Gold', hex: '#D4AF37', isStored: true }, 'color', 'Brass', '#D4AF37'],
])('%j as a %s called %s has the swatch %j', (draft, kind, label, hex) => {
  expect(withLabel(draft, kind, label).hex).toBe(hex);
});
