import { openInventory } from '@/startup/openInventory';
import { answerDiscard, isAskedToDiscard } from '@/testing/jest/discardQuestion';
import { press, renderApp, settle, type } from '@/testing/jest/renderApp';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

test('going back asks first, also for a half-typed option', async () => {
  await renderApp();
  await press('add-part');
  await press('field-size');
  await press('add-new-option');
  await type('option-label', '4mm');
  act(() => router.back());
  await settle();
  await answerDiscard('Discard');
  expect(screen).toHavePathname('/');
});

test('a bad swatch stops the save and keeps everything', async () => {
  const { repository } = await renderApp();
  await press('add-part');
  await type('field-name', 'Pin');
  await press('field-color');
  await press('add-new-option');
  await type('option-label', 'Red');
  await type('option-hex', 'red');
  await press('form-save');
  expect(screen.getByText(/Use the form #RRGGBB/)).toBeOnTheScreen();
  expect(await repository.countRecords()).toEqual({ parts: 0, options: 0, movements: 0 });

  await press(screen.getByLabelText('Red swatch'));
  await press('form-save');
  const { parts, options } = await repository.exportAll();
  expect(options).toMatchObject([{ label: 'Red', hex: '#C62828' }]);
  expect(parts).toMatchObject([{ name: 'Pin', quantity: 0, colorId: options[0].id }]);
});

test('an edit that leaves the quantity alone keeps a change stored meanwhile', async () => {
  const { repository } = await renderApp({ Pin: 10 });
  await press('part-name');
  await press('edit-part');
  const [{ id }] = (await repository.exportAll()).parts;
  await repository.tapQuantity(id, -1);
  await type('field-name', 'Head pin');
  await press('form-save');
  expect(screen.getByTestId('detail-quantity')).toHaveTextContent('9');
  expect(screen.getAllByTestId('movement-row')).toHaveLength(2);
});

test("a drop-down's options are not merged into one element for VoiceOver", async () => {
  await renderApp();
  await press('add-part');
  await press('field-color');
  let groups = 0;
  for (let node = screen.getByTestId('add-new-option').parent; node; node = node.parent) {
    if (node.type === 'View' && node.props.accessible) groups++;
  }
  expect(groups).toBe(0);
  expect(screen.getByRole('radio', { name: 'Unset' })).toBeChecked();
});

async function startOption(kind, label) {
  await press(`field-${kind}`);
  await press('add-new-option');
  await type('option-label', label);
}

test('a label that was never confirmed is stored only with the part', async () => {
  const { repository } = await renderApp();
  await press('add-part');
  await startOption('color', 'Gre');
  await startOption('size', '4mm');
  expect(screen.getByTestId('field-color')).toHaveTextContent(/Gre/);
  await press('form-cancel');
  await answerDiscard('Discard');
  expect((await repository.countRecords()).options).toBe(0);
});

test.each([
  [null, '#D4AF37', /will be used/],
  ['#111111', '#111111', /keeps its own swatch/],
])('a swatch typed for a colour that has %s gives %s, and says so', async (hex, stored, hint) => {
  const { repository } = await renderApp({}, (_, repository) =>
    repository.createOption('color', { label: 'Gold', hex }),
  );
  await press('add-part');
  await type('field-name', 'Pin');
  await startOption('color', 'gold');
  await type('option-hex', '#D4AF37');
  expect(screen.getByText(hint)).toBeOnTheScreen();
  await press('form-save');
  expect((await repository.exportAll()).options).toMatchObject([{ label: 'Gold', hex: stored }]);
});

test('during a slow Save & next the form is busy, cannot be discarded, and keeps the next name', async () => {
  const { storage, repository } = await renderApp();
  await press('add-part');
  await type('field-name', 'Pin');
  await type('field-quantity', '5');
  const release = storage.stall();
  await press('form-save-next');
  expect(screen.getByTestId('form-save-next')).toBeBusy();
  expect(screen.getByTestId('form-save')).toBeDisabled();
  act(() => router.back());
  await settle();
  expect(isAskedToDiscard()).toBe(false);
  expect(screen).toHavePathname('/add-part');
  expect(screen.getByTestId('field-name')).toHaveDisplayValue('');
  fireEvent.changeText(screen.getByTestId('field-name'), 'Ring');
  release();
  await settle();
  expect(screen.getByTestId('field-name')).toHaveDisplayValue('Ring');
  expect(screen.getByTestId('field-quantity')).toHaveDisplayValue('');
  expect((await repository.exportAll()).parts).toMatchObject([{ name: 'Pin', quantity: 5 }]);
});

test('an open form follows a change of stock, in its field and its preview', async () => {
  const { repository } = await renderApp({ Pin: 100 });
  const inventory = await openInventory();
  const [{ id }] = (await repository.exportAll()).parts;
  const { movement } = await act(() =>
    inventory.adjust(id, { mode: 'consume', amount: 20, note: null }),
  );
  await press('part-name');
  await press('edit-part');
  await act(() => inventory.undo(movement));
  expect(screen.getByTestId('field-quantity')).toHaveDisplayValue('100');
  await type('field-quantity', '80');
  expect(screen.getByText('Correction −20 (100 → 80)')).toBeOnTheScreen();
  await press('form-save');
  expect(screen.getByTestId('detail-quantity')).toHaveTextContent('80');
});

describe('a Save & next that fails', () => {
  async function failWhile(meanwhile) {
    const { storage, repository } = await renderApp();
    await press('add-part');
    await type('field-name', 'Pin');
    await type('field-quantity', '5');
    const release = storage.stall();
    storage.failFrom(/^COMMIT/);
    await press('form-save-next');
    await meanwhile();
    release();
    await settle();
    return async () =>
      (await repository.exportAll()).parts.map(({ name, quantity }) => `${name} ${quantity}`);
  }

  test('brings its values back', async () => {
    const stored = await failWhile(() => {});
    expect(screen.getByTestId('field-name')).toHaveDisplayValue('Pin');
    await press('form-save');
    expect(await stored()).toEqual(['Pin 5']);
  });

  test.each([
    ['dialog-confirm', ['Ring 0', 'Pin 5']],
    ['dialog-cancel', ['Ring 0']],
  ])('keeps a next bag that was begun, and %s then leads to %j', async (answer, parts) => {
    const stored = await failWhile(() => type('field-name', 'Ring'));
    expect(screen.getByText('“Pin” isn’t saved yet')).toBeOnTheScreen();
    await press(answer);
    await press('form-save');
    expect(await stored()).toEqual(parts);
  });
});

test('the last name is offered as it has been corrected', async () => {
  await renderApp();
  await press('add-part');
  await type('field-name', 'Jmup ring');
  await press('form-save');
  await press('part-name');
  await press('edit-part');
  await type('field-name', 'Jump ring');
  await press('form-save');
  act(() => router.back());
  await press('add-part');
  expect(screen.getByTestId('name-suggestion')).toHaveTextContent('Jump ring');
});

test.each([
  ['the form', ['add-part', 'field-color', 'add-new-option']],
  ['Lists', ['tab-lists', 'segment-color', 'add-option']],
])("in %s, a suggested colour keeps the user's own swatch", async (_, way) => {
  const { repository } = await renderApp();
  for (const button of way) await press(button);
  await type('option-label', 'Pink');
  await type('option-hex', '#FF00AA');
  await press(screen.getAllByTestId('common-option')[0]);
  expect((await repository.exportAll()).options).toMatchObject([{ label: 'Pink', hex: '#FF00AA' }]);
});

test('a name that differs in a digit is asked about, but never called owned', async () => {
  await renderApp({ 'Nymo 0': 5 });
  await press('add-part');
  await type('field-name', 'Nymo 00');
  await press('form-save');
  expect(screen.getByTestId('owned-answer')).toHaveTextContent(/^Similar partNymo 0/);
  expect(
    screen.queryByText(/already own|exact|this name/i, { includeHiddenElements: true }),
  ).toBeNull();
});

test('a value that Save & next keeps is marked until it is touched', async () => {
  await renderApp();
  await press('add-part');
  await type('field-name', 'Pin');
  await startOption('color', 'Teal');
  await press('form-save-next');
  expect(screen.getByTestId('field-size')).toHaveAccessibleName('Size: Unset');
  await press(screen.getByLabelText('Color: Teal, Kept from the last part'));
  await press(screen.getByRole('radio', { name: 'Teal' }));
  expect(screen.getByTestId('field-color')).toHaveAccessibleName('Color: Teal');
});

test.each([
  ['50% silk & wool ', '50% silk & wool'],
  ['pi', ''],
])('after the search %j, Add starts with the name %j', async (search, name) => {
  await renderApp({ Pin: 5 });
  await type('search', search);
  await press('add-part');
  expect(screen.getByTestId('field-name')).toHaveDisplayValue(name);
});
