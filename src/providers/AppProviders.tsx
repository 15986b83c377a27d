import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { Provider } from 'react-redux';

import { createI18n } from '@/i18n/createI18n';
import { deviceLanguage } from '@/services/device';
import { cachePreferences, readCachedPreferences } from '@/services/preferenceCache';
import { preferencesChanged } from '@/store/catalogSlice';
import { createStore } from '@/store/store';

/** The store and the translations, which follow its language. */
export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(() => createStore(deviceLanguage()));
  const [i18n] = useState(() => createI18n(deviceLanguage()));

  useEffect(() => {
    const isFromDatabase = (): boolean => store.getState().catalog.generation > 0;
    void readCachedPreferences().then((cached) => {
      if (cached && !isFromDatabase()) store.dispatch(preferencesChanged(cached));
    });

    let applied = store.getState().catalog.preferences;
    return store.subscribe(() => {
      const { preferences } = store.getState().catalog;
      if (preferences === applied) return;
      applied = preferences;
      if (i18n.language !== preferences.language) void i18n.changeLanguage(preferences.language);
      // Browsers choose the shapes of kanji, and a screen reader's voice, by this.
      if (Platform.OS === 'web') document.documentElement.lang = preferences.language;
      if (isFromDatabase()) cachePreferences(preferences);
    });
  }, [store, i18n]);

  return (
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </Provider>
  );
}
