import { press, renderApp, settle, type } from '@/testing/jest/renderApp';
import { labelled, partInput } from '@/testing/sampleData';
import { currentToast } from '@/ui/toasts';
import { screen } from 'expo-router/testing-library';

let repository, storage;

beforeEach(async () => {
  ({ repository, storage } = await renderApp({}, async (_, stored) => {
    await stored.createOption('color', { label: 'Black', hex: null });
    for (const color of ['Silver', 'Gold'])
      await stored.savePart(partInput('TOHO 0401', 100, labelled({ color })));
  }));
});

async function choose(color) {
  await press('field-color');
  await press(screen.getByRole('radio', { name: color }));
}

async function enter(color, quantity = '50') {
  await press('add-part');
  await type('field-name', 'toho0401');
  await choose(color);
  await type('field-quantity', quantity);
}

const stock = async () => (await repository.exportAll()).parts.map(({ quantity }) => quantity);

test('another colour gets quiet text, no offer and no question', async () => {
  await enter('Black');
  expect(screen.getByTestId('duplicate-notice')).toHaveTextContent('A part with this name exists');
  expect(screen.queryByTestId('namesake')).toBeNull();
  await press('form-save');
  expect(currentToast.get()).toEqual({
    title: 'toho0401 · Black',
    message: 'Saved (50 in stock)',
  });
  expect(await stock()).toEqual([50, 100, 100]);
});

test.each([
  ['form-save', 'add-to-owned', '/', [150, 100]],
  ['form-save', 'save-separate', '/', [50, 100, 100]],
  ['form-save-next', 'add-to-owned', '/add-part', [150, 100]],
  ['form-save-next', 'save-separate', '/add-part', [50, 100, 100]],
])('%s on an owned bag asks, and %s leads to %s with %j', async (save, answer, path, stored) => {
  await enter('Gold');
  expect(screen.getByTestId('namesake')).toHaveTextContent(/TOHO 0401Gold/);
  await press(save);
  await press('close-sheet');
  expect(screen.getByTestId('field-quantity')).toHaveDisplayValue('50');
  await press(save);
  expect(await stock()).toEqual([100, 100]);
  await press(answer);
  expect(screen).toHavePathname(path);
  expect(await stock()).toEqual(stored);
  expect(screen.queryByTestId('undo') !== null).toBe(answer === 'add-to-owned');
});

test('a bag with no quantity, or too large a one, adds nothing', async () => {
  await enter('Gold', '99999');
  await press('form-save');
  expect(screen.getByTestId('add-to-owned')).toBeDisabled();
  await press('close-sheet');
  await type('field-quantity', '');
  await type('field-note', 'Top drawer');
  await press('form-save');
  expect(screen.getByText(/your note is kept only if/)).toBeOnTheScreen();
  await press('add-to-owned');
  expect(screen).toHavePathname('/');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Nothing added. Still 100 in stock/);
  expect(await stock()).toEqual([100, 100]);
});

test.each([
  ['colour', () => choose('Black')],
  ['name', () => type('field-name', 'Pin')],
])('while storage is slow, the part for the last %s is not offered', async (_, change) => {
  await enter('Gold');
  storage.stall();
  await change();
  expect(screen.queryByTestId('add-to-namesake')).toBeNull();
});

test('the form keeps its values while Save & next asks', async () => {
  await enter('Gold');
  storage.stall();
  await press('form-save-next');
  expect(screen.getByTestId('add-to-owned')).toBeOnTheScreen();
  expect(screen.getByTestId('field-name', { includeHiddenElements: true })).toHaveDisplayValue(
    'toho0401',
  );
});

test('a Save & next that comes before the answer still asks, and the next name is kept', async () => {
  await press('add-part');
  await choose('Gold');
  await type('field-quantity', '50');
  const release = storage.stall();
  await type('field-name', 'toho0401');
  await press('form-save-next');
  await type('field-name', 'Clasp');
  release();
  await settle();
  await press('close-sheet');
  await press('dialog-confirm');
  await press('add-to-owned');
  expect(screen.getByTestId('field-name')).toHaveDisplayValue('Clasp');
  expect(await stock()).toEqual([150, 100]);
});

test('an edit that makes a part the same as another warns, and is saved', async () => {
  await press(screen.getAllByTestId('part-name')[0]);
  await press('edit-part');
  await choose('Black');
  expect(screen.queryByTestId('duplicate-notice')).toBeNull();
  await choose('Silver');
  expect(screen.getByTestId('duplicate-notice')).toHaveTextContent(/in the same color/);
  expect(screen.queryByTestId('add-to-namesake')).toBeNull();
  await press('form-save');
  expect(currentToast.get()).toMatchObject({ tone: 'warning' });
  const [first, second] = (await repository.exportAll()).parts;
  expect(first.colorId).toBe(second.colorId);
});
