import { emitAppState } from '@/testing/jest/appState';
import { press, renderApp, row, settle, type } from '@/testing/jest/renderApp';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

async function adjust(name, mode, amount) {
  await press(row(name).getByTestId('quantity'));
  if (mode) await press(`adjust-${mode}`);
  await type('adjust-amount', amount);
}

async function use(name, amount) {
  await adjust(name, 'consume', amount);
  await press('adjust-save');
}

test('the history asks before an Undo, takes back one entry, and offers none for the first stock', async () => {
  await renderApp({ Pin: 100 });
  await use('Pin', '4');
  await use('Pin', '6');
  await press('part-name');
  await press('undo-movement');
  expect(screen.getByText('Undo “Consume −6”?')).toBeOnTheScreen();
  expect(screen.getByText(/from 90 to 96/)).toBeOnTheScreen();
  await press('dialog-cancel');
  for (const quantity of ['96', '100']) {
    await press('undo-movement');
    const confirm = screen.getByTestId('dialog-confirm');
    fireEvent.press(confirm);
    await press(confirm);
    expect(screen.getByTestId('detail-quantity')).toHaveTextContent(quantity);
  }
  expect(screen.queryByTestId('undo-movement')).toBeNull();
});

test.each([
  ['a tap on another part', () => row('Ring').getByTestId('plus')],
  ['opening the form', () => 'add-part'],
  ['another tab', () => 'tab-lists'],
])("a toast's Undo goes with %s", async (_, target) => {
  await renderApp({ Pearl: 40, Ring: 5 });
  await use('Pearl', '4');
  expect(screen.getByTestId('undo')).toBeOnTheScreen();
  await press(target());
  expect(screen.queryByTestId('undo')).toBeNull();
});

test('Save says what it will do, and Count is remembered for ten minutes', async () => {
  await renderApp({ Pin: 40 });
  await adjust('Pin', 'count', '41');
  await press('adjust-save');
  for (const [minutes, label] of [
    [9, 'Save: set to 4'],
    [2, 'Save: use 4'],
  ]) {
    jest.setSystemTime(Date.now() + minutes * 60_000);
    await adjust('Pin', null, '4');
    expect(screen.getByTestId('adjust-save')).toHaveTextContent(label);
    await press('close-sheet');
  }
});

test('a count that agrees takes no note, and says why', async () => {
  await renderApp({ Pin: 40 });
  await adjust('Pin', 'count', '4');
  await type('adjust-note', 'Stocktake');
  await type('adjust-amount', '40');
  expect(screen.getByText(/No note is kept/)).toBeOnTheScreen();
  expect(screen.getByTestId('adjust-note')).toHaveProp('readOnly', true);
  await type('adjust-amount', '400');
  await settle();
  expect(screen.getByTestId('adjust-note')).toHaveDisplayValue('Stocktake');
});

describe.each(['count', 'replenish'])('after a save with %s', (mode) => {
  const visit = (there, back) => async () => (await press(there), press(back));
  test.each([
    ['a search', mode, () => type('search', 'pin')],
    [
      "the part's screen",
      mode,
      async () => (await press('part-name'), act(() => router.back()), settle()),
    ],
    ['a +', 'consume', () => press('plus')],
    ['another tab', 'consume', visit('tab-lists', 'tab-parts')],
    ['the form', 'consume', visit('add-part', 'form-cancel')],
    ['the background', 'consume', () => emitAppState('change', 'background')],
    ['ten minutes', 'consume', () => jest.setSystemTime(Date.now() + 601_000)],
  ])('and %s, Adjust opens on %s', async (_, expected, between) => {
    await renderApp({ Pin: 40 });
    await adjust('Pin', mode, '166');
    await press('adjust-save');
    await between();
    await press('quantity');
    expect(screen.getByTestId(`adjust-${expected}`)).toBeChecked();
  });
});

test.each([
  ['consume', 'Used', '−', 'Save: use 6'],
  ['replenish', 'Added', '+', 'Save: add 6'],
  ['count', 'Counted', '=', 'Save: set to 6'],
])('%s reads %s, %s and %s', async (mode, label, sign, save) => {
  await renderApp({ Pin: 40 });
  await adjust('Pin', mode, '6');
  expect(screen.getByTestId('adjust-amount')).toHaveAccessibleName(label);
  expect(screen.getByTestId('adjust-sign', { includeHiddenElements: true })).toHaveTextContent(
    sign,
  );
  expect(screen.getByTestId('adjust-save')).toHaveTextContent(save);
});

test('"Undone" goes with the next tap', async () => {
  await renderApp({ Pin: 48 });
  await use('Pin', '1');
  await press('undo');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Undone: 47 → 48/);
  await press('minus');
  expect(screen.queryByTestId('toast')).toBeNull();
});

test.each([
  ['1m', 'This part’s unit is pcs. Enter the amount in pcs'],
  ['30 ft', 'This part’s unit is pcs. Enter the amount in pcs'],
  ['1', 'This part is at the limit of 99,999'],
])('adding %s to a full part names the cause', async (amount, cause) => {
  await renderApp({ Pin: 99_999 });
  await adjust('Pin', 'replenish', amount);
  expect(screen.getByText(cause)).toBeOnTheScreen();
});
