import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { quantityAfter } from '@/core/ledger';
import type { Part } from '@/core/types';
import { describeProblem, fromTo } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { cardStyle, corner, space, themedStyles } from '@/ui/theme';

import { PartLabels } from '../stock/PartLabels';
import type { Namesakes } from './useNamesakes';

interface Props {
  namesakes: Namesakes;
  /** The typed quantity, when an owned part could take it. */
  amount?: number;
  isBusy: boolean;
  onAdd: (part: Part, amount: number) => void;
}

/** Stands under Quantity, so that the keyboard leaves the best match in reach. */
export function NamesakeList({ namesakes, amount, isBusy, onAdd }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { parts, count } = namesakes;
  if (count === 0) return null;

  function renderOffer(part: Part, isExact: boolean): ReactElement {
    const after = amount ? quantityAfter(part.quantity, amount) : undefined;
    if (!amount || after?.value === undefined) {
      const lines = [
        t('stock.inStock', { quantity: part.quantity }),
        describeProblem(t, after?.problem),
      ];
      return (
        <AppText size="detail" bold>
          {lines.filter(Boolean).join('\n')}
        </AppText>
      );
    }
    return (
      <Button
        kind={isExact ? 'tinted' : 'secondary'}
        testID="add-to-namesake"
        label={t('form.addToOwned', { amount, change: fromTo(part.quantity, after.value) })}
        disabled={isBusy}
        onPress={() => onAdd(part, amount)}
      />
    );
  }

  return (
    <View role="group" aria-label={t('form.owned')} style={styles.list}>
      {parts.map((part) => {
        const isExact = namesakes.isExact(part);
        return (
          <View key={part.id} testID="namesake" style={[styles.part, isExact && styles.exact]}>
            <AppText size="caption" tone={isExact ? 'link' : 'warning'} bold>
              {t(isExact ? 'form.exactMatch' : 'form.owned')}
            </AppText>
            <PartLabels part={part} />
            {renderOffer(part, isExact)}
          </View>
        );
      })}
      {count > parts.length ? (
        <Button
          kind="plain"
          testID="more-namesakes"
          label={t('common.showMore', { more: count - parts.length })}
          onPress={namesakes.showMore}
        />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  list: { gap: space.xs },
  part: { ...cardStyle(palette, corner.md), gap: space.xs, padding: space.sm },
  exact: { borderColor: palette.action },
}));
