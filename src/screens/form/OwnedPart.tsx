import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { quantityAfter } from '@/core/ledger';
import type { Part, Unit } from '@/core/types';
import { describeRefusal, fromTo, inStock, unitName, withUnit } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { cardStyle, corner, space, themedStyles } from '@/ui/theme';

import { PartLabels } from '../stock/PartLabels';

export interface Offer {
  /** The typed quantity, or 0 when there is none to add. */
  amount: number;
  /** The user's own choice. Without one, each part takes the amount in its unit. */
  unit: Unit | null | undefined;
  isBusy?: boolean;
  onAdd: (part: Part) => void;
}

interface Props extends Offer {
  part: Part;
  isSame: boolean;
  /** It is an answer to Save's question, and always has its button. */
  isAnswer?: boolean;
}

/** An owned part that the form's bag may be. */
export function OwnedPart({ part, isSame, isAnswer, amount, unit, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOtherUnit = unit !== undefined && unit !== part.unit;
  const after = amount > 0 && !isOtherUnit ? quantityAfter(part.quantity, amount) : undefined;
  const refusal = isOtherUnit
    ? t('form.otherUnit', { owned: unitName(t, part.unit), chosen: unitName(t, unit) })
    : describeRefusal(t, after?.problem, part.unit);
  const offer =
    after?.value &&
    t('form.addToOwned', {
      amount: withUnit(t, amount, part.unit),
      change: fromTo(t, part.quantity, after.value, part.unit),
    });
  return (
    <View
      testID={isAnswer ? 'owned-answer' : 'namesake'}
      style={[styles.part, isSame && styles.same]}
    >
      <AppText size="caption" tone={isSame ? 'link' : 'secondary'} bold>
        {t(isSame ? 'form.exactMatch' : 'form.similar')}
      </AppText>
      <AppText bold>{part.name}</AppText>
      <PartLabels part={part} />
      {offer ? null : (
        <AppText size="detail" bold>
          {[inStock(t, part), refusal].filter(Boolean).join('\n')}
        </AppText>
      )}
      {offer || isAnswer ? (
        <Button
          kind={isAnswer ? 'primary' : 'tinted'}
          testID={isAnswer ? 'add-to-owned' : 'add-to-namesake'}
          label={offer || t(amount > 0 ? 'form.cannotAdd' : 'form.keepOwned')}
          disabled={props.isBusy || (amount > 0 && !offer)}
          onPress={() => props.onAdd(part)}
        />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  part: { ...cardStyle(palette, corner.md), gap: 2, padding: space.sm },
  same: { borderColor: palette.action },
}));
