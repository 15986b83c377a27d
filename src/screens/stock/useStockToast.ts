import { useTranslation } from 'react-i18next';

import type { Movement, Part, StockChange } from '@/core/types';
import { useInventory } from '@/hooks/useInventory';
import { useOptionsById } from '@/hooks/useOptions';
import { useReport } from '@/hooks/useSubmit';
import { fromTo, signed } from '@/i18n/format';
import { showToast, type Toast } from '@/ui/toasts';

import { optionOf } from './attributes';

interface StockToast {
  /** Says what happened to which part, and offers to take it back. */
  confirm(change: StockChange, extra?: Partial<Toast>): void;
  undo(movement: Movement): Promise<void>;
}

export function useStockToast(): StockToast {
  const { t } = useTranslation();
  const inventory = useInventory();
  const options = useOptionsById();
  const report = useReport();

  function about(part: Part, message: string): Toast {
    const labels = (['color', 'size'] as const).flatMap(
      (kind) => optionOf(options, part, kind)?.label ?? [],
    );
    return { title: [part.name, ...labels].join(' · '), message };
  }

  async function undo(movement: Movement): Promise<void> {
    const part = await inventory.undo(movement);
    const change = fromTo(movement.quantityAfter, part.quantity);
    showToast(about(part, t('stock.undone', { change })));
  }

  return {
    undo,
    confirm({ part, movement }, extra) {
      const { quantity } = part;
      if (!movement) return showToast(about(part, t('stock.countMatches', { quantity })));
      const news = `${fromTo(quantity - movement.delta, quantity)} (${signed(movement.delta)})`;
      showToast({ ...about(part, news), ...extra, onUndo: () => void report(undo(movement)) });
    },
  };
}
