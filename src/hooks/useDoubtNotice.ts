import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { hold } from '@/ui/screenHold';
import { showToast } from '@/ui/toasts';

import { useInventory } from './useInventory';

let release = (): void => undefined;

/** Holds the screen while a write's outcome is unknown, so that nobody tries it again blind. */
export function useDoubtNotice(): void {
  const { t } = useTranslation();
  const inventory = useInventory();
  useEffect(() => {
    inventory.onDoubt((doubt) => {
      if (doubt === 'unknown') release = hold(t('common.maybeNotSaved'));
      else release();
      // The write's own message, if it has one, then takes its place.
      if (doubt === 'stored') showToast({ message: t('common.savedAfterAll') });
    });
  }, [inventory, t]);
}
