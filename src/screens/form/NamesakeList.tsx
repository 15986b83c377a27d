import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Part, Unit } from '@/core/types';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { cardStyle, corner, space, themedStyles } from '@/ui/theme';

import { OwnedPart, useOffer } from './OwnedPart';
import type { Owned } from './useNamesakes';

interface Offering {
  /** The typed quantity, or 0 when no owned part could take it. */
  amount: number;
  unit: Unit | null;
  isBusy: boolean;
  onAdd: (part: Part) => void;
}

function Namesake({
  part,
  isTwin,
  ...offering
}: Offering & { part: Part; isTwin: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // Stock is never added across units.
  const { label, stock } = useOffer(part, part.unit === offering.unit ? offering.amount : 0);
  return (
    <View testID="namesake" style={[styles.part, isTwin && styles.twin]}>
      <AppText size="caption" tone={isTwin ? 'link' : 'secondary'} bold>
        {t(isTwin ? 'form.exactMatch' : 'form.owned')}
      </AppText>
      <OwnedPart part={part} />
      {label ? (
        <Button
          kind={isTwin ? 'tinted' : 'secondary'}
          testID="add-to-namesake"
          label={label}
          disabled={offering.isBusy}
          onPress={() => offering.onAdd(part)}
        />
      ) : (
        <AppText size="detail" bold>
          {stock}
        </AppText>
      )}
    </View>
  );
}

/** Stands under Quantity, so that the keyboard leaves the best match in reach. */
export function NamesakeList({
  owned,
  onShowMore,
  ...offering
}: Offering & { owned: Owned; onShowMore: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { alike, alikeCount, twin } = owned;
  if (alikeCount === 0) return null;
  return (
    <View role="group" aria-label={t('form.owned')} style={styles.list}>
      {alike.map((part) => (
        <Namesake key={part.id} part={part} isTwin={part === twin} {...offering} />
      ))}
      {alikeCount > alike.length ? (
        <Button
          kind="plain"
          testID="more-namesakes"
          label={t('common.showMore', { more: alikeCount - alike.length })}
          onPress={onShowMore}
        />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  list: { gap: space.xs },
  part: { ...cardStyle(palette, corner.md), gap: 2, padding: space.sm },
  twin: { borderColor: palette.action },
}));
