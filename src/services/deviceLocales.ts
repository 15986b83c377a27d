import { getLocales } from 'expo-localization';

/** The device's language codes, most wanted first. */
export function deviceLocales(): (string | null)[] {
  return getLocales().map(({ languageCode }) => languageCode);
}
