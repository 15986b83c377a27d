import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { arrivalChanged } from '@/store/listSlice';
import type { AppState } from '@/store/store';
import { showToast } from '@/ui/toasts';

/** Points the list at a part that was just added, or says that a filter hides it. */
export function useArrival(): { target?: { index: number }; onSettled(ids: string[]): void } {
  const { i18n } = useTranslation();
  const store = useStore<AppState>();
  const [target, setTarget] = useState<{ index: number }>();

  const onSettled = useCallback(
    (ids: string[]) => {
      const { arrival } = store.getState().list;
      const index = arrival ? ids.indexOf(arrival.id) : -1;
      setTarget(index < 0 ? undefined : { index });
      if (!arrival) return;
      store.dispatch(arrivalChanged(null));
      if (index >= 0) return;
      const hidden = i18n.t('parts.hiddenByFilter', { name: arrival.name });
      showToast(arrival.isDuplicate ? `${hidden}\n${i18n.t('form.duplicate')}` : hidden, 'warning');
    },
    [store, i18n],
  );
  return { target, onSettled };
}
