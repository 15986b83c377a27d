import './pluralRules';

import { createInstance, type FormatterModule, type i18n } from 'i18next';

import type { Language } from '@/core/types';

import { en, type Messages } from './en';
import { withCommas } from './format';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

/** Every number in a message gets its thousands commas. */
const NUMBERS: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format: (value) => (typeof value === 'number' ? withCommas(value) : value),
};

export function createI18n(language: Language): i18n {
  const instance = createInstance().use(NUMBERS);
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // React shows text as text, so escaping would show up in users' names.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return instance;
}
