import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Movement } from '@/core/types';
import { useLookup } from '@/hooks/useLookup';
import { useSubmit } from '@/hooks/useSubmit';
import { formatMoment, signed } from '@/i18n/format';
import type { Lookups } from '@/repositories/repository';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { space, themedStyles } from '@/ui/theme';

import { ReadFailure } from '../messages/ReadFailure';
import { useStockToast } from '../stock/useStockToast';

function UndoButton({ movement }: { movement: Movement }): ReactElement {
  const { t } = useTranslation();
  const { undo } = useStockToast();
  const { submit, isBusy } = useSubmit();
  return (
    <Button
      kind="secondary"
      testID="undo-movement"
      label={t('detail.undo')}
      isBusy={isBusy}
      onPress={() => submit(() => undo(movement))}
    />
  );
}

const MovementRow = memo(function MovementRow(movement: Movement): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View testID="movement-row" accessible style={styles.row}>
      <View style={styles.words}>
        <AppText>{t(`reasons.${movement.reason}`)}</AppText>
        <AppText size="caption" tone="secondary">
          {formatMoment(t, movement.at)}
        </AppText>
        {movement.note ? <AppText size="detail">{movement.note}</AppText> : null}
      </View>
      <View style={styles.numbers}>
        <AppText tone={movement.delta > 0 ? 'gain' : 'danger'} bold>
          {signed(movement.delta)}
        </AppText>
        <AppText size="caption" tone="secondary">
          {t('detail.left', { quantity: movement.quantityAfter })}
        </AppText>
      </View>
    </View>
  );
});

export const History = memo(function History({ partId }: { partId: string }): ReactElement {
  const { t } = useTranslation();
  const { value, problem, retry } = useLookup(
    useCallback((lookups: Lookups) => lookups.readHistory(partId), [partId]),
  );
  const [newest, ...older] = value?.movements ?? [];
  return (
    <Card title={t('detail.history')}>
      {problem ? <ReadFailure problem={problem} onRetry={retry} /> : null}
      {value && !newest ? <AppText tone="secondary">{t('detail.noHistory')}</AppText> : null}
      {newest ? (
        <>
          <MovementRow {...newest} />
          <UndoButton movement={newest} />
        </>
      ) : null}
      {older.map((movement) => (
        <MovementRow key={movement.id} {...movement} />
      ))}
      {value?.isCut ? (
        <AppText size="detail" tone="secondary">
          {t('detail.historyCut', { shown: value.movements.length })}
        </AppText>
      ) : null}
    </Card>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  words: { flex: 1 },
  numbers: { alignItems: 'flex-end' },
}));
