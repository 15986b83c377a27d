import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { quantityAfter } from '@/core/ledger';
import type { Part } from '@/core/types';
import { describeRefusal, fromTo, inStock, withUnit } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';

import { PartLabels } from '../stock/PartLabels';

/** The name as it is stored, which may be spelled otherwise than what was typed. */
export function OwnedPart({ part }: { part: Part }): ReactElement {
  return (
    <>
      <AppText bold>{part.name}</AppText>
      <PartLabels part={part} />
    </>
  );
}

/** The words of the button that adds `amount` to the part, or of its stock and why it can't. */
export function useOffer(part: Part, amount: number): { label?: string; stock: string } {
  const { t } = useTranslation();
  const after = amount > 0 ? quantityAfter(part.quantity, amount) : undefined;
  const lines = [inStock(t, part), describeRefusal(t, after?.problem, part.unit)];
  return {
    label: after?.value
      ? t('form.addToOwned', {
          amount: withUnit(t, amount, part.unit),
          change: fromTo(t, part.quantity, after.value, part.unit),
        })
      : undefined,
    stock: lines.filter(Boolean).join('\n'),
  };
}
