import { useTranslation } from 'react-i18next';

import { stockAfter } from '@/core/ledger';
import type { Movement, Part, StockChange } from '@/core/types';
import { useInventory } from '@/hooks/useInventory';
import { useReport } from '@/hooks/useSubmit';
import { describeChange, fromTo, signed, withUnit } from '@/i18n/format';
import { showToast, type Toast } from '@/ui/toasts';

type StockMessage = 'form.saved' | 'form.keptOwned' | 'stock.countMatches' | 'combine.done';

interface StockToast {
  /** Says what a part holds now. */
  tell(part: Part, message: StockMessage, extra?: Partial<Toast>): void;
  /** Says what happened to which part, and offers to take it back. */
  confirm(change: StockChange, extra?: Partial<Toast>): void;
  undo(movement: Movement): Promise<void>;
}

export function useStockToast(): StockToast {
  const { t } = useTranslation();
  const inventory = useInventory();
  const report = useReport();

  /** The name, colour and size, which tell one bag from another. */
  function titleOf(part: Part): string {
    // Not from a render: a label may have been stored with the part just now.
    const { options } = inventory.watch.catalog.get();
    const labels = [part.colorId, part.sizeId].flatMap(
      (id) => options.find((option) => option.id === id)?.label ?? [],
    );
    return [part.name, ...labels].join(' · ');
  }

  const about = (part: Part, message: string): Toast => ({ title: titleOf(part), message });

  const tell: StockToast['tell'] = (part, message, extra) => {
    const quantity = withUnit(t, part.quantity, part.unit);
    showToast({ ...about(part, t(message, { quantity })), ...extra });
  };

  async function undo(movement: Movement): Promise<void> {
    const part = await inventory.undo(movement);
    const change = describeChange(t, stockAfter(movement), part);
    showToast(about(part, t('stock.undone', { change })));
  }

  return {
    tell,
    undo,
    confirm({ part, movement }, extra) {
      const { quantity, unit } = part;
      if (!movement) return tell(part, 'stock.countMatches');
      const news = `${fromTo(t, quantity - movement.delta, quantity, unit)} (${signed(movement.delta)})`;
      showToast({
        ...about(part, news),
        ...extra,
        onUndo: () => void report(() => undo(movement)),
      });
    },
  };
}
