// A copy of the Settings row for the moments before the database is open. Losing it does no harm.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { LANGUAGES, SORTS, type Preferences } from '@/core/types';

export async function readCachedPreferences(): Promise<Preferences | null> {
  const pairs = await AsyncStorage.multiGet(['language', 'defaultSort']).catch(() => []);
  const cached = Object.fromEntries(pairs);
  const language = LANGUAGES.find((value) => value === cached.language);
  const defaultSort = SORTS.find((value) => value === cached.defaultSort);
  return language && defaultSort ? { language, defaultSort } : null;
}

export function cachePreferences({ language, defaultSort }: Preferences): void {
  AsyncStorage.multiSet(Object.entries({ language, defaultSort })).catch(() => undefined);
}
