import type { i18n as Translator } from 'i18next';
import { Platform } from 'react-native';

import type { Preferences } from '@/core/types';
import { cachePreferences, readCachedPreferences } from '@/services/preferenceCache';
import type { Inventory } from '@/store/inventory';

/** Speaks the cached language until the database is open, and then the stored one. */
export function followPreferences(opened: Promise<Inventory>, translator: Translator): () => void {
  let stored: Preferences | undefined;
  let stop = (): void => undefined;

  function speak({ language }: Preferences): void {
    if (translator.language !== language) void translator.changeLanguage(language);
    // Browsers choose the shapes of kanji, and a screen reader's voice, by this.
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }

  function follow({ watch: { catalog } }: Inventory): void {
    const apply = (): void => {
      if (stored === catalog.get().preferences) return;
      stored = catalog.get().preferences;
      speak(stored);
      cachePreferences(stored);
    };
    apply();
    stop = catalog.subscribe(apply);
  }

  void readCachedPreferences().then((cached) => cached && !stored && speak(cached));
  opened.then(follow, () => undefined);
  return () => stop();
}
