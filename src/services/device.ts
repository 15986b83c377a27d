import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { LANGUAGES, type Environment, type Language } from '@/core/types';

import { deviceLocales } from './deviceLocales';

export const environment: Environment = {
  makeUuid: randomUUID,
  now: () => new Date().toISOString(),
  elapsed: () => performance.now(),
  pause: (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds)),
};

/** The first of the device's languages that the app speaks, or English. */
export function deviceLanguage(): Language {
  const spoken = deviceLocales().map((code) => LANGUAGES.find((language) => language === code));
  return spoken.find(Boolean) ?? 'en';
}

export function installedVersion(): string {
  return Constants.expoConfig?.version ?? '';
}
