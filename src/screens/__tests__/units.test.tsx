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

test('the unit stands with the quantity everywhere but in the history', async () => {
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
  expect(screen.getAllByTestId('movement-row')[0]).toHaveTextContent(/\+3→ 4$/);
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
