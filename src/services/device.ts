import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { LANGUAGES, type Environment, type Language } from '@/core/types';

export const environment: Environment = {
  makeUuid: randomUUID,
  now: () => new Date().toISOString(),
  elapsed: () => performance.now(),
};

/** The first of the device's languages that the app speaks, or English. */
export function deviceLanguage(): Language {
  const spoken = getLocales().map(({ languageCode }) => LANGUAGES.find((l) => l === languageCode));
  return spoken.find(Boolean) ?? 'en';
}
