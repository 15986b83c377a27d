import * as words from '@/i18n/format';
import { names, press, renderApp, row, settle, texts, type } from '@/testing/jest/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';

const WRITES = /^(INSERT INTO|UPDATE|DELETE)/;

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
    storage.failOn(/^(WITH|SELECT)[^]*FROM parts/),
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
  ['quantity', 'adjust-amount', 'adjust-save', [4]],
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
    expect(screen.queryByText(/Couldn’t save/)).toBeNull();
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
  expect((await repository.countRecords()).parts).toBe(1);
});

test('at 0, a + that fails and then a − never show −1', async () => {
  const { storage } = await renderApp({ Pin: 0 });
  const release = storage.stall();
  storage.failAfter(0);
  fireEvent.press(screen.getByTestId('plus'));
  fireEvent.press(screen.getByTestId('minus'));
  // The − stays under way after the + has failed.
  let statements = 0;
  storage.delay = () =>
    statements++ > 0 ? new Promise((resolve) => setTimeout(resolve, 5000)) : undefined;
  release();
  await settle();
  expect(screen.getByTestId('quantity')).toHaveTextContent('0');
});

test("a failed tap's toast goes with the next tap that is stored", async () => {
  const { storage } = await renderApp({ Pin: 7 });
  storage.failAfter(0);
  await press('plus');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t save/);
  await press('plus');
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('two failed moves of options leave the stored order on screen', async () => {
  const { storage } = await renderApp({}, async (_, repository) => {
    for (const label of 'ABC') await repository.createOption('category', { label, hex: null });
  });
  await press('tab-lists');
  const order = () =>
    texts('option-row')
      .map((text) => text.match(/[ABC]/)[0])
      .join('');
  const release = storage.stall();
  storage.failOn(/^UPDATE options/);
  for (const label of 'CB') {
    fireEvent(screen.getByText(label), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveToTop' },
    });
  }
  expect(order()).toBe('BCA');
  release();
  await settle();
  expect(order()).toBe('ABC');
});

test('a failed settings write leaves the setting as it was, with a toast', async () => {
  const { storage } = await renderApp();
  await press('tab-settings');
  storage.failOn(/^UPDATE settings/);
  await press('language-ja');
  expect(screen.getByTestId('language-en')).toBeChecked();
  expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t save/);
});

async function consume(amount) {
  await press('quantity');
  await type('adjust-amount', amount);
}

test('a write that reports a failure but has landed is a success', async () => {
  const { storage } = await renderApp({ Pin: 70 });
  await consume('30');
  storage.failsAfterRunning = true;
  storage.failOn(/^COMMIT/);
  await press('adjust-save');
  expect(screen.getByTestId('toast')).toHaveTextContent(/70 → 40/);
  expect(screen.getByTestId('quantity')).toHaveTextContent('40');
});

test('Delete all data says so when only its wipe fails', async () => {
  const { storage } = await renderApp({ Pin: 7 });
  await press('tab-settings');
  await press('delete-all');
  await type('delete-all-text', 'DELETE');
  storage.failOn(/^VACUUM/);
  await press('dialog-confirm');
  expect(screen.getByTestId('toast')).toHaveTextContent(/^All data deletedTraces of it/);
});

describe('a fault in the program', () => {
  const fault = new TypeError('undefined is not a function');
  const fail = () => {
    throw fault;
  };
  let log;
  beforeEach(() => (log = jest.spyOn(console, 'error').mockImplementation(() => {})));
  afterEach(() => log.mockRestore());

  test('in a write is logged, and is not called a storage failure', async () => {
    const { storage } = await renderApp({ Pin: 7 });
    await consume('1');
    storage.delay = () => ((storage.delay = undefined), fail());
    await press('adjust-save');
    expect(screen.getByTestId('toast')).toHaveTextContent(/^Something went wrong in the app/);
    expect(log).toHaveBeenCalledWith(fault);
  });

  test('in a render shows a screen with a way back', async () => {
    await renderApp({ Pin: 7 });
    const format = jest.spyOn(words, 'formatMoment').mockImplementation(fail);
    await press('part-name');
    format.mockRestore();
    expect(screen.getByText(/Your saved data is safe/)).toBeOnTheScreen();
    expect(log.mock.calls.flat()).toContain(fault);
    await press('leave-fault');
    expect(screen).toHavePathname('/');
    expect(names()).toEqual(['Pin']);
  });
});
