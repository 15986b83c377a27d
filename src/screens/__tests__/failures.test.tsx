import { names, press, renderApp, row, settle, type } from '@/testing/jest/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

const WRITES = /^(INSERT|UPDATE|DELETE)/;

test('a database that will not open shows Storage unavailable, and Retry works', async () => {
  const { storage } = await renderApp({ Pin: 7 }, (storage) => (storage.failsToOpen = true));
  await press('retry');
  expect(screen.getByText('Storage unavailable')).toBeOnTheScreen();
  storage.failsToOpen = false;
  await press('retry');
  expect(screen.getByTestId('quantity')).toHaveTextContent('7');
});

test('a database from a newer version says to update the app', async () => {
  await renderApp({}, (storage) => storage.database.pragma('user_version = 99'));
  expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
});

test('a failed read never looks like "No parts yet"', async () => {
  const { storage } = await renderApp({ Pin: 7 }, (storage) =>
    storage.failOn(/^SELECT.*FROM parts/),
  );
  expect(screen.getByText('Couldn’t read your data')).toBeOnTheScreen();
  expect(screen.queryByText('No parts yet')).toBeNull();
  storage.heal();
  await press('retry');
  expect(names()).toEqual(['Pin']);
});

test('a tap shows before it is written, and goes back if the write fails', async () => {
  const { storage } = await renderApp({ Pin: 7 });
  const release = storage.stall();
  storage.failAfter(1);
  for (let tap = 0; tap < 3; tap++) fireEvent.press(screen.getByTestId('minus'));
  expect(screen.getByTestId('quantity')).toHaveTextContent('4');
  release();
  await settle();
  expect(screen.getByTestId('quantity')).toHaveTextContent('5');
  expect(screen.getByTestId('tap-net')).toHaveTextContent('−2');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t save/);
  expect(storage.database.prepare('SELECT quantity FROM parts').get().quantity).toBe(5);
});

test.each([
  ['quantity', 'adjust-amount', 'adjust-save', [10]],
  ['add-part', 'field-name', 'form-save', [0, 7]],
])(
  'a failed save from %s keeps what was typed, and the next works',
  async (open, field, save, stored) => {
    const { storage, repository } = await renderApp({ Pin: 7 });
    await press(open);
    await type(field, '3');
    storage.failOn(/^COMMIT/);
    await press(save);
    expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByTestId(field)).toHaveDisplayValue('3');
    storage.heal();
    const button = screen.getByTestId(save);
    fireEvent.press(button);
    await press(button);
    expect((await repository.exportAll()).parts.map((part) => part.quantity)).toEqual(stored);
  },
);

test('a failed move restores the order, with a toast', async () => {
  const { storage } = await renderApp({ A: 1, B: 1 });
  storage.failOn(WRITES);
  fireEvent(row('B').getByLabelText(/^B,/), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  expect(names()).toEqual(['B', 'A']);
  await settle();
  expect(names()).toEqual(['A', 'B']);
  expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t save/);
});

test('a failed deletion leaves the dialog open and the part in place', async () => {
  const { storage, repository } = await renderApp({ Pin: 7 });
  await press('part-name');
  await press('delete-part');
  storage.failOn(WRITES);
  await press('dialog-confirm');
  expect(screen.getByTestId('dialog-confirm')).toBeEnabled();
  expect(await repository.countParts()).toBe(1);
});
