import { names, press, renderApp, row, settle, texts, type } from '@/testing/jest/renderApp';
import { selectionAsync } from 'expo-haptics';
import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { checkBackup } from '@/core/backup/check';
import { emitAppState } from '@/testing/jest/appState';
import { csvPart, sampleBackup } from '@/testing/sampleData';

import { describeAttributes } from '../stock/attributes';

// Each render of a row calls this once.
jest.mock('../stock/attributes', () => {
  const actual = jest.requireActual('../stock/attributes');
  return { ...actual, describeAttributes: jest.fn(actual.describeAttributes) };
});

test('a tap at 5,000 parts renders one row, reads nothing, ticks and speaks', async () => {
  const backup = sampleBackup({ parts: 5000 });
  const { storage } = await renderApp({}, (storage, repository) =>
    repository.importAll(checkBackup(backup, storage.environment).backup),
  );
  const { id, name, quantity } = backup.parts[1];
  expect(screen.getByTestId('match-count')).toHaveTextContent('5,000 parts');
  expect(names().length).toBeLessThan(30);
  describeAttributes.mockClear();
  storage.statements.length = 0;

  await press(screen.getByLabelText(`Add one ${name}`));
  expect(new Set(describeAttributes.mock.calls.map(([, , part]) => part.id))).toEqual(
    new Set([id]),
  );
  expect(storage.statements).toHaveLength(1);
  expect(selectionAsync).toHaveBeenCalled();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    `${quantity + 1} in stock, ${name}`,
  );
});

test('the buttons are disabled at the bounds', async () => {
  await renderApp({ Full: 99_999, Empty: 0 });
  expect(row('Full').getByTestId('plus')).toBeDisabled();
  expect(row('Full').getByTestId('minus')).toBeEnabled();
  expect(row('Empty').getByTestId('minus')).toBeDisabled();
});

test('a screen reader can move a row', async () => {
  const { repository } = await renderApp({ A: 1, B: 1, C: 1 });
  for (const [name, actionName, order] of [
    ['C', 'moveToTop', 'CAB'],
    ['C', 'moveUp', 'CAB'],
    ['A', 'moveDown', 'CBA'],
    ['A', 'moveDown', 'CBA'],
    ['B', 'moveUp', 'BCA'],
  ]) {
    const face = screen.getByLabelText(new RegExp(`^${name},`));
    fireEvent(face, 'accessibilityAction', { nativeEvent: { actionName } });
    await settle();
    expect(names().join('')).toBe(order);
    expect((await repository.exportAll()).parts.map((part) => part.name).join('')).toBe(order);
  }
});

test('search waits 200 ms, and a slow earlier result never replaces a later one', async () => {
  const { storage } = await renderApp({ Red: 1, Blue: 1 });
  fireEvent.changeText(screen.getByTestId('search'), 'blue');
  await settle(196);
  expect(names()).toEqual(['Red', 'Blue']);
  await settle(8);
  expect(names()).toEqual(['Blue']);
  const release = storage.stall();
  describeAttributes.mockClear();
  await type('search', 'red');
  await type('search', 'blue');
  release();
  await settle();
  expect(names()).toEqual(['Blue']);
  expect(describeAttributes.mock.calls.map(([, , part]) => part.name)).not.toContain('Red');
});

test('gestures have their root view, without which a phone crashes', async () => {
  await renderApp({ Pin: 1 });
  const root = screen.UNSAFE_getByType(GestureHandlerRootView);
  expect(root.findAllByProps({ testID: 'part-row' })).not.toEqual([]);
});

test('the list settles when the app returns to the foreground', async () => {
  await renderApp({ A: 1, B: 2 }, (_, repository) =>
    repository.savePreferences({ defaultSort: 'quantityAsc' }),
  );
  for (let tap = 0; tap < 2; tap++) await press(row('A').getByTestId('plus'));
  expect(names()).toEqual(['A', 'B']);
  emitAppState('change', 'active');
  await settle();
  expect(names()).toEqual(['B', 'A']);
});

test('a filtered list offers no way to reorder', async () => {
  await renderApp({ A: 0, B: 0 });
  await press('open-filter');
  await press('filter-out-of-stock');
  await press('filter-apply');
  expect(screen.queryByTestId('drag-handle')).toBeNull();
  expect(screen.getByLabelText(/^B,/).props.accessibilityActions).toBeUndefined();
});

const owning = (...parts) =>
  renderApp({}, (_, repository) =>
    repository.addCsvParts(parts.map((part) => ({ ...csvPart(part.name, 1), ...part }))),
  );

test('a row that matches by its note shows that line, and the nearest size follows', async () => {
  await owning(
    { name: 'Clasp', note: 'From the fair\nfits 8mm jump ring' },
    { name: 'Jump ring', size: '6mm', note: 'Drawer A' },
  );
  expect(texts('row-note')).toEqual([]);
  await type('search', 'jump ring 8mm');
  expect(names()).toEqual(['Clasp', 'Jump ring']);
  expect(texts('row-note')).toEqual(['fits 8mm jump ring']);
  expect(screen.getByTestId('partial-matches')).toHaveTextContent(/^No exact match/);
  expect(screen.getByTestId('closest-parts')).toHaveTextContent('Matches everything except “8mm”');
  await type('search', 'clasp');
  expect(texts('row-note')).toEqual([]);
});

test('rows that would read the same show their notes, and say Unset once', async () => {
  await owning(
    { name: 'Spacer', note: 'Drawer A' },
    { name: 'Spacer', note: 'Travel kit' },
    { name: 'Spacer', color: 'Gold', note: 'Bench' },
  );
  expect(texts('row-note')).toEqual(['Drawer A', 'Travel kit']);
  expect(texts('part-row').map((text) => text.match(/Unset/g).length)).toEqual([1, 1, 1]);
});

test('the first run offers Add and the two imports, and nothing to search or filter', async () => {
  await renderApp();
  const controls = ['add-part', 'empty-import-csv', 'empty-restore', 'search', 'open-filter'];
  expect(controls.filter((id) => screen.queryByTestId(id))).toEqual(controls.slice(0, 3));
});
