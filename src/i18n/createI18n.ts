import './pluralRules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/core/types';

import { en, type Messages } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { en: { translation: en }, ja: { translation: ja } },
    initAsync: false,
    // React shows text as text, so escaping would show up in users' names.
    interpolation: { escapeValue: false },
  });
  return instance;
}
