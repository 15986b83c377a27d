import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Stock, Unit } from '@/core/types';
import { convertLength } from '@/core/units';
import { describeChange, signed, unitName, withUnit } from '@/i18n/format';
import { Live } from '@/ui/components/Live';

interface Props {
  before: Stock;
  /** Undefined while the field holds no whole number. */
  quantity: number | undefined;
  unit: Unit | null;
}

function describeEdit(t: TFunction, { before, quantity, unit }: Props): string | undefined {
  if (unit === before.unit) {
    if (quantity === undefined || quantity === before.quantity) return undefined;
    const [after, delta] = [withUnit(t, quantity, unit), signed(quantity - before.quantity)];
    return t('form.correction', { before: before.quantity, after, delta });
  }
  if (quantity !== undefined) {
    const change = describeChange(t, before, { quantity, unit });
    return t(quantity === before.quantity ? 'form.unitOnly' : 'form.conversion', { change });
  }
  const length = convertLength(before, unit);
  if (length === undefined) return undefined;
  return t('form.askLength', {
    before: withUnit(t, before.quantity, before.unit),
    after: withUnit(t, length, unit),
    unit: unitName(t, unit),
  });
}

/** Says what an edit will store. */
export function EditedStock(props: Props): ReactElement | null {
  const text = describeEdit(useTranslation().t, props);
  return text ? <Live testID="edited-stock" size="detail" tone="link" bold text={text} /> : null;
}
