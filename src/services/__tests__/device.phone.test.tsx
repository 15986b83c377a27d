// The phone's adapters, on each library's own JavaScript. Only the native halves are stand-ins.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { NO_FILTER } from '@/core/filter';
import { SORTS } from '@/core/types';
import { connect } from '@/db/expoConnection';
import { createRepository } from '@/repositories/sqlRepository';
import nativeSqlite, { opened, serveFrom } from '@/testing/jest/nativeSqlite';
import { ledgerFaults } from '@/testing/ledgerFaults';
import { MemoryStorage } from '@/testing/memoryStorage';
import { partInput } from '@/testing/sampleData';

import { deviceLanguage, environment } from '../device';
import { cachePreferences, readCachedPreferences } from '../preferenceCache';

test('searches of many shapes are not kept for ever, and a tap still works after them', async () => {
  const storage = serveFrom(new MemoryStorage());
  const repository = createRepository(connect, environment, 'en');
  const { id } = (await repository.savePart(partInput('Pin', 1))).part;
  const finalize = jest.spyOn(nativeSqlite.NativeStatement.prototype, 'finalizeAsync');
  for (let words = 1; words <= 20; words++)
    for (const sort of SORTS)
      for (const outOfStockOnly of [false, true])
        await repository.findMatches(
          { ...NO_FILTER, outOfStockOnly, search: 'pin '.repeat(words) },
          sort,
        );
  expect(finalize).toHaveBeenCalled();
  await repository.tapQuantity(id, 1);
  expect(storage.database.prepare('SELECT quantity FROM parts').pluck().get()).toBe(2);
});

test('SQLite opens once, on a new connection, and overlapping writes all land', async () => {
  serveFrom(new MemoryStorage());
  const repository = createRepository(connect, environment, 'en');
  const { id } = (await repository.savePart(partInput('丸カン', 1))).part;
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
  expect(opened).toMatchObject([{ useNewConnection: true }]);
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
