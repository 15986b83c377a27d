// The phone's adapters, on each library's own JavaScript. Only the native halves are stand-ins.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';

import sample from '@/testing/fixtures/backup-v1.json';
import { opened } from '@/testing/jest/nativeSqlite';
import { ledgerFaults } from '@/testing/ledgerFaults';
import { partInput } from '@/testing/sampleData';

import { chooseBackup, exportBackup, readBackup } from '../backup';
import { removeCachedBackups } from '../backupFiles';
import { deviceLanguage } from '../device';
import { cachePreferences, readCachedPreferences } from '../preferenceCache';
import { openStorage, resetStorage } from '../storage';

jest.mock('../../../node_modules/expo-sqlite/build/ExpoSQLite', () =>
  jest.requireActual('@/testing/jest/nativeSqlite'),
);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

afterEach(resetStorage);

test('SQLite opens once, on a new connection, and overlapping writes all land', async () => {
  const [repository, same] = await Promise.all([openStorage(), openStorage()]);
  expect(same).toBe(repository);
  expect(opened.at(-1).options).toMatchObject({ useNewConnection: true });
  const { id } = await repository.savePart(partInput('丸カン', 1));
  const results = await Promise.allSettled([
    ...Array.from({ length: 3 }, () => repository.tapQuantity(id, -1)),
    ...Array.from({ length: 20 }, () => repository.adjustQuantity(id, 2, 'replenish', null)),
  ]);
  expect(results.flatMap(({ reason }) => reason?.problem.code ?? [])).toEqual([
    'notEnoughStock',
    'notEnoughStock',
  ]);
  const backup = await repository.exportAll();
  expect(backup.parts[0].quantity).toBe(40);
  expect(ledgerFaults(backup)).toEqual([]);
});

test('a picked file is imported, exported to the share sheet, and cleaned up', async () => {
  const picked = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  picked.create({ intermediates: true });
  picked.write(JSON.stringify(sample));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: picked.uri }] });
  const repository = await openStorage();
  await repository.importAll(await readBackup(await chooseBackup()));
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });

  // Twice, since the second finds the file there already.
  await exportBackup(repository);
  await exportBackup(repository);
  const shared = new File(shareAsync.mock.lastCall[0]);
  expect(JSON.parse(await shared.text())).toEqual(sample);

  await removeCachedBackups();
  expect([shared.exists, picked.exists]).toEqual([false, false]);
  expect(new Directory(Paths.cache).exists).toBe(true);
});

test('a cancelled picker is no error, and a failed share names the file as the cause', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await chooseBackup()).toBeNull();
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed'));
  await expect(exportBackup(await openStorage())).rejects.toThrow('fileFailed');
});

test.each([
  [['ja'], 'ja'],
  [['fr', 'ja', 'en'], 'ja'],
  [['fr'], 'en'],
])('a device set to %j starts in %s', (codes, language) => {
  getLocales.mockReturnValueOnce(codes.map((languageCode) => ({ languageCode })));
  expect(deviceLanguage()).toBe(language);
});

test('the preference cache ignores what it does not know', async () => {
  cachePreferences({ language: 'ja', defaultSort: 'name' });
  expect(await readCachedPreferences()).toEqual({ language: 'ja', defaultSort: 'name' });
  await AsyncStorage.setItem('language', 'xx');
  expect(await readCachedPreferences()).toBeNull();
});
