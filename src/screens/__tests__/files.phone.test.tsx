// Export and import on the phone's own code. Only the native halves of the libraries are stand-ins.
import { names, press, renderApp, settle, type } from '@/testing/jest/renderApp';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { readFileSync } from 'node:fs';
import { Platform, Share } from 'react-native';

import { version2Upgraded as sample } from '@/testing/releasedSamples';
import { fileText, sampleBackup } from '@/testing/sampleData';

const isAndroid = Platform.OS === 'android';
const onAndroid = isAndroid ? test : () => {};

jest.mock('@/core/backup/decode', () => ({
  ...jest.requireActual('@/core/backup/decode'),
  // Only the export reads it from here.
  BACKUP_SIZE_LIMIT: 1_500_000,
}));

let shareSheet;

beforeEach(() => {
  shareSheet = isAndroid
    ? shareAsync
    : jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
});
afterEach(() => jest.restoreAllMocks());

async function pick(button, content, name = 'old.json') {
  const file = new File(Paths.document, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(Buffer.from(content)));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name, size: file.size }] });
  await press(button);
  await settle(800);
}

const lastShared = () => new File(shareSheet.mock.lastCall[0].url ?? shareSheet.mock.lastCall[0]);

test('a backup is read and written in pieces, and Delete all data removes the copies', async () => {
  const backup = sampleBackup({ parts: 10, movementsPerPart: 600 });
  const whole = [jest.spyOn(File.prototype, 'bytes'), jest.spyOn(File.prototype, 'text')];
  await renderApp();
  await pick('empty-restore', JSON.stringify(backup));
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: '*/*',
    copyToCacheDirectory: !isAndroid,
  });
  await press('dialog-confirm');
  expect(names()[0]).toBe(backup.parts[0].name);

  await press('tab-settings');
  expect(screen.getByText('Never')).toBeOnTheScreen();
  whole.push(jest.spyOn(File.prototype, 'write'));
  await press('export-backup');
  expect(whole.flatMap((spy) => spy.mock.calls)).toEqual([]);
  expect(lastShared().size).toBeGreaterThan(2 ** 20);
  expect(JSON.parse(await lastShared().text()).movements).toEqual(
    JSON.parse(fileText(backup)).movements,
  );
  // Android never says whether the file was kept.
  expect(screen.queryByText('Never') !== null).toBe(isAndroid);

  await press('delete-all');
  await type('delete-all-text', 'DELETE');
  await press('dialog-confirm');
  expect(new Directory(Paths.cache).list()).toEqual([]);
});

test('a history that would not fit is summed only after the user is told', async () => {
  await renderApp({}, (_, repository) =>
    repository.importAll(sampleBackup({ parts: 10, movementsPerPart: 900 })),
  );
  shareSheet.mockClear();
  await press('tab-settings');
  await press('export-backup');
  expect(screen.getByText(/sums the older ones into one/)).toBeOnTheScreen();
  expect(shareSheet).not.toHaveBeenCalled();
  await press('dialog-confirm');
  await settle();
  expect(lastShared().size).toBeLessThanOrEqual(1_500_000);
});

onAndroid('Save to a folder writes the backup there, and cancelling is no error', async () => {
  await renderApp({}, (_, repository) => repository.importAll(sample));
  await press('tab-settings');
  jest.setSystemTime(new Date(2027, 0, 6, 12));
  const folder = new Directory(Paths.document, 'chosen');
  folder.create({ intermediates: true });
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' })
    .mockResolvedValue(folder);
  await press('save-backup');
  expect(screen.queryByTestId('toast')).toBeNull();
  expect(screen.getByText('Never')).toBeOnTheScreen();
  await press('save-backup');
  expect(JSON.parse(await folder.list()[0].text())).toEqual(JSON.parse(fileText(sample)));
  expect(screen.getByTestId('toast')).toHaveTextContent(/^Saved parts-backup-/);
  expect(screen.getByTestId('save-backup')).toHaveTextContent(/the Download folder itself/);

  await press('save-backup');
  expect(folder.list().map(({ name }) => name)).toEqual([
    'parts-backup-2027-01-06-1200.json',
    'parts-backup-2027-01-06-1200-2.json',
  ]);
  expect(screen.getByTestId('toast')).toHaveTextContent(
    'Saved parts-backup-2027-01-06-1200-2.json',
  );
});

onAndroid('the reminder saves to a folder, and stays when that is cancelled', async () => {
  await renderApp({ Pin: 1 });
  const picker = jest.spyOn(Directory, 'pickDirectoryAsync');
  picker.mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });
  await press('reminder-export');
  expect(screen.getByText(/the Download folder itself/)).toBeOnTheScreen();
  await press('dialog-confirm');
  await settle();
  expect(picker).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('backup-reminder')).toBeOnTheScreen();
});

if (!isAndroid) {
  test.each([
    ['is cancelled', async () => ({ action: 'dismissedAction' }), true],
    ['never answers', () => new Promise(() => {}), true],
    ['sends the file', async () => ({ action: 'sharedAction' }), false],
  ])('the reminder follows a share sheet that %s', async (_, answer, stays) => {
    await renderApp({ Pin: 1 });
    shareSheet.mockImplementation(answer);
    await press('reminder-export');
    expect(lastShared().exists).toBe(true);
    expect(screen.queryByTestId('screen-hold')).toBeNull();
    expect(screen.queryByTestId('backup-reminder') !== null).toBe(stays);
  });
}

onAndroid('a backup from a provider that streams is read whole', async () => {
  await renderApp();
  // As the native copy does when the source reports no size.
  jest
    .spyOn(File.prototype, 'copy')
    .mockImplementation(async (copy) => copy.create({ overwrite: true }));
  await pick('empty-restore', JSON.stringify(sample));
  await press('dialog-confirm');
  expect(names()).toEqual(sample.parts.map(({ name }) => name));
});

onAndroid('a cancelled share sheet frees the screen, and is never called saved', async () => {
  await renderApp({ Pin: 1 });
  await press('tab-settings');
  let cancel;
  shareAsync.mockReturnValueOnce(new Promise((resolve) => (cancel = resolve)));
  await press('export-backup');
  expect(screen.getByTestId('screen-hold')).toBeOnTheScreen();
  cancel();
  await settle();
  expect(screen.queryByTestId('screen-hold')).toBeNull();
  expect(screen.queryByText(/saved|exported/i)).toBeNull();
  expect(screen.getByText('Never')).toBeOnTheScreen();
});

test('on a slow database every tap shows at once, and a save behind them lands after them', async () => {
  const { storage, repository } = await renderApp({ Pin: 100 });
  storage.delay = () => new Promise((resolve) => setTimeout(resolve, 700));
  for (let tap = 0; tap < 4; tap++) fireEvent.press(screen.getByTestId('minus'));
  expect(screen.getByTestId('quantity')).toHaveTextContent('96');
  await press('quantity');
  await type('adjust-amount', '6');
  await press('adjust-save');
  expect(screen.getByTestId('adjust-save')).toBeBusy();
  await settle(10_000);
  storage.delay = undefined;
  expect(screen.getByTestId('quantity')).toHaveTextContent('90');
  expect((await repository.exportAll()).movements.map(({ delta }) => delta)).toEqual([100, -4, -6]);
});

test('a Shift_JIS spreadsheet comes in after its encoding is chosen, and goes out as UTF-8', async () => {
  await renderApp();
  await pick(
    'empty-import-csv',
    readFileSync('src/testing/fixtures/spreadsheets/ja-excel-shift_jis.csv'),
    'a.csv',
  );
  await press('encoding-shift_jis');
  await settle();
  await press('dialog-confirm');
  expect(names()).toEqual(['丸カン', 'ｶﾆｶﾝ']);
  await press('tab-settings');
  await press('export-csv');
  expect(await lastShared().text()).toContain('丸カン,,ゴールド,0.7×4mm,120,,\r\n');
});

test('a cancelled picker is no error, and a failed share says so', async () => {
  await renderApp();
  await press('tab-settings');
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await press('import-backup');
  expect(screen.queryByTestId('import-problem')).toBeNull();
  shareSheet.mockRejectedValueOnce(new Error('Another share request is being processed'));
  await press('export-backup');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t export/);
  expect(screen.getByText('Never')).toBeOnTheScreen();
});

test('an export holds the screen until it ends', async () => {
  const { storage } = await renderApp({ Pin: 25 });
  await press('tab-settings');
  const release = storage.stall();
  await press('export-backup');
  expect(screen.getByTestId('screen-hold')).toBeOnTheScreen();
  expect(screen.queryByTestId('tab-parts')).toBeNull();
  release();
  await settle();
  expect(screen.queryByTestId('screen-hold')).toBeNull();
});

test('a form that is open when an import lands starts again from the imported part', async () => {
  const { repository } = await renderApp({}, (_, repository) => repository.importAll(sample));
  await press('tab-settings');
  const [first, ...others] = sample.parts;
  await pick(
    'import-backup',
    JSON.stringify({ ...sample, parts: [{ ...first, name: 'Imported' }, ...others] }),
  );
  const confirm = screen.getByTestId('dialog-confirm');
  // As a link from outside could.
  act(() => router.navigate(`/part/${first.id}/edit`));
  await settle();
  await press(confirm);
  expect(screen.getByTestId('field-name')).toHaveDisplayValue('Imported');
  await press('form-save');
  expect((await repository.getParts([first.id]))[0].name).toBe('Imported');
});

test('on a full disk the app says so, Retry opens it, and later taps are kept', async () => {
  const { storage, repository } = await renderApp({ Pin: 100 }, (storage) => {
    storage.failureMessage = 'database or disk is full';
    storage.failOn(/INSERT/);
  });
  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  storage.failOn(/^INSERT INTO stock_changes/);
  await press('retry');
  await press('plus');
  expect(screen.getByTestId('toast')).toHaveTextContent(/out of space/);
  expect(screen.getByTestId('quantity')).toHaveTextContent('100');
  storage.heal();
  for (let tap = 0; tap < 5; tap++) await press('plus');
  expect((await repository.exportAll()).parts[0].quantity).toBe(105);
});
