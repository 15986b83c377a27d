import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { quantityAfter, type Step } from '@/core/ledger';
import { withUnit } from '@/i18n/format';
import { announce } from '@/ui/announce';
import { tick } from '@/ui/haptics';

import { useInventory } from './useInventory';
import { useReport } from './useSubmit';

export type TapHandler = (id: string, step: Step) => void;

export function useTap(): TapHandler {
  const { t } = useTranslation();
  const inventory = useInventory();
  const report = useReport();
  return useCallback(
    (id, step) => {
      const part = inventory.watch.part(id).get();
      // Taps can arrive faster than the button is disabled.
      const quantity = part && quantityAfter(part.quantity, step).value;
      if (!part || quantity === undefined) return;
      void report(() => inventory.tap(id, step));
      tick();
      announce(t('stock.changed', { quantity: withUnit(t, quantity, part.unit), name: part.name }));
    },
    [inventory, report, t],
  );
}
