import { press, renderApp, row, type } from '@/testing/jest/renderApp';
import { labelled, partInput } from '@/testing/sampleData';
import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

let repository;

beforeEach(async () => {
  ({ repository } = await renderApp({}, async (_, stored) => {
    await stored.savePart(partInput('Clasp', 5, labelled({ category: 'Clasps' })));
    await stored.savePart(
      partInput('Hook', 2, { unit: 'pair', ...labelled({ category: 'Earrings' }) }),
    );
  }));
});

const unitShown = () => screen.getByTestId('field-unit');

test('the unit stands with the quantity everywhere', async () => {
  expect(row('Clasp').queryByTestId('unit', { includeHiddenElements: true })).toBeNull();
  const unit = () => row('Hook').getByTestId('unit', { includeHiddenElements: true });
  expect(unit()).toHaveTextContent('pairs');
  await press(screen.getByLabelText('Use 1 pair of Hook'));
  expect(unit()).toHaveTextContent('pair');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '1 pair in stock, Hook',
  );

  await press(screen.getByLabelText('1 pair in stock. Adjust Hook'));
  await type('adjust-amount', '3');
  expect(screen.getByText('Only 1 pair in stock')).toBeOnTheScreen();
  await press('adjust-replenish');
  await type('adjust-amount', '3');
  expect(screen.getByTestId('adjust-result')).toHaveTextContent('1 → 4 pairs (+3)');
  await press(screen.getByText('Save: add 3 pairs'));
  expect(screen.getByTestId('toast')).toHaveTextContent(/1 → 4 pairs/);
  await press(row('Hook').getByTestId('part-name'));
  expect(screen.getAllByTestId('movement-row')[0]).toHaveTextContent(/\+3 pairs→ 4 pairs$/);
});

test('Copy keeps the unit, and after Save & next the unit is open until a tap', async () => {
  await press(row('Hook').getByTestId('part-name'));
  await press('copy-part');
  expect(unitShown()).toHaveTextContent('pairs ▾');
  await type('field-name', 'Seed beads');
  await type('field-quantity', '10g');
  await press('form-save-next');
  expect(screen.getByTestId('toast')).toHaveTextContent(/10 g in stock/);
  await type('field-name', 'Toggle');
  await type('field-quantity', '20');
  await press('form-save');
  expect(screen.getByText('Choose the unit for this part')).toBeOnTheScreen();
  expect(screen.getByTestId('unit-g')).toBeOnTheScreen();
  await press('unit-pieces');
  await press('form-save');
  expect((await repository.exportAll()).parts.slice(0, 2)).toMatchObject([
    { quantity: 20, unit: null },
    { quantity: 10, unit: 'g' },
  ]);
});

test('a choice of unit replaces a typed one', async () => {
  await press('add-part');
  await type('field-name', 'Chain');
  await type('field-quantity', '2m');
  await press('field-unit');
  await press('unit-cm');
  await press('form-save');
  expect((await repository.exportAll()).parts[0]).toMatchObject({ quantity: 2, unit: 'cm' });
});

test('stock is offered to an owned part only in its own unit', async () => {
  await press('add-part');
  await type('field-name', 'Hook');
  await type('field-quantity', '3');
  expect(unitShown()).toHaveTextContent('pairs ▾');
  expect(screen.getByTestId('add-to-namesake')).toHaveTextContent(
    'Add 3 pairs to this one: 2 → 5 pairs',
  );
  await type('field-quantity', '3 pcs');
  expect(screen.getByTestId('namesake')).toHaveTextContent(/counted in pairs, not in pcs/);
  expect(screen.queryByTestId('add-to-namesake')).toBeNull();
  await press('form-save');
  expect(screen.getByTestId('add-to-owned')).toBeDisabled();
  await press('save-separate');
  const { parts } = await repository.exportAll();
  expect(parts.slice(0, 2)).toMatchObject([
    { quantity: 3, unit: null },
    { quantity: 2, unit: 'pair' },
  ]);
});

async function editCord(quantity, unit) {
  await press('add-part');
  await type('field-name', 'Cord');
  await type('field-quantity', quantity + unit);
  await press('form-save');
  await press(row('Cord').getByTestId('part-name'));
  await press('edit-part');
}

async function chooseUnit(unit) {
  await press('field-unit');
  await press(`unit-${unit}`);
}

test.each([
  [9, 'm', 'cm', '900', 'Correction 9 m → 900 cm'],
  [200, 'cm', 'm', '2', 'Correction 200 cm → 2 m'],
  [250, 'cm', 'm', '', /^250 cm is 2.5 m. Enter a whole number of m/],
  [1000, 'm', 'cm', '', /^1,000 m is 100,000 cm/],
  [9, 'm', 'pieces', '9', 'Only the unit changes: 9 m → 9 pcs'],
])('%d %s switched to %s is %j, and back', async (quantity, unit, other, number, told) => {
  await editCord(quantity, unit);
  await chooseUnit(other);
  expect(screen.getByTestId('field-quantity')).toHaveDisplayValue(number);
  expect(screen.getByTestId('edited-stock')).toHaveTextContent(told);
  await chooseUnit(unit);
  expect(screen.getByTestId('field-quantity')).toHaveDisplayValue(String(quantity));
});

test('a conversion shows both units and no difference, and its Undo brings the old unit back', async () => {
  await editCord(250, 'cm');
  await type('field-quantity', '2');
  await chooseUnit('m');
  await press('form-save');
  expect(screen.getAllByTestId('movement-row')[0]).toHaveTextContent(/^Correction.*M250 cm → 2 m$/);
  await press('undo-movement');
  expect(screen.getByText(/from 2 m to 250 cm/)).toBeOnTheScreen();
  await press('dialog-confirm');
  expect(screen.getByTestId('detail-quantity')).toHaveAccessibleName(/^250 cm in stock/);
  expect(screen.getByTestId('toast')).toHaveTextContent(/Undone: 2 m → 250 cm/);
});
