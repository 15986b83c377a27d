import { useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n/createI18n';
import { deviceLanguage } from '@/services/device';

export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const [i18n] = useState(() => createI18n(deviceLanguage()));
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
