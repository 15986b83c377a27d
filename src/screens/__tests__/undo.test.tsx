import { press, renderApp, row, settle, type } from '@/testing/jest/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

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
