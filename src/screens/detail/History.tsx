import { memo, useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { canUndo, stockBefore } from '@/core/ledger';
import type { Movement } from '@/core/types';
import { useLookup } from '@/hooks/useLookup';
import { describeMovement, formatMoment, withUnit } from '@/i18n/format';
import type { Lookups } from '@/repositories/repository';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { Touchable } from '@/ui/components/Touchable';
import { space, themedStyles } from '@/ui/theme';

import { ConfirmDialog } from '../messages/ConfirmDialog';
import { ReadFailure } from '../messages/ReadFailure';
import { useStockToast } from '../stock/useStockToast';

const MovementRow = memo(function MovementRow({
  isFirst,
  ...movement
}: Movement & { isFirst: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const reason = movement.reason === 'initial' && !isFirst ? 'combined' : movement.reason;
  return (
    <View testID="movement-row" accessible style={styles.row}>
      <View style={styles.words}>
        <AppText>{t(`reasons.${reason}`)}</AppText>
        <AppText size="caption" tone="secondary">
          {formatMoment(t, movement.at)}
        </AppText>
        {movement.note ? <AppText size="detail">{movement.note}</AppText> : null}
      </View>
      <View style={styles.numbers}>
        <AppText
          tone={movement.convertedFrom ? 'text' : movement.delta > 0 ? 'gain' : 'danger'}
          bold
        >
          {describeMovement(t, movement)}
        </AppText>
        {movement.convertedFrom ? null : (
          <AppText size="caption" tone="secondary">
            {t('detail.left', { quantity: withUnit(t, movement.quantityAfter, movement.unit) })}
          </AppText>
        )}
      </View>
    </View>
  );
});

function UndoDialog({ movement, onClose }: { movement: Movement; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { undo } = useStockToast();
  const restored = stockBefore(movement);
  return (
    <ConfirmDialog
      title={t('detail.undoTitle', {
        entry: `${t(`reasons.${movement.reason}`)} ${describeMovement(t, movement)}`,
      })}
      message={t('detail.undoMessage', {
        moment: formatMoment(t, movement.at),
        before: withUnit(t, movement.quantityAfter, movement.unit),
        after: withUnit(t, restored.quantity, restored.unit),
      })}
      confirmLabel={t('common.undo')}
      onConfirm={() => undo(movement)}
      onClose={onClose}
    />
  );
}

export const History = memo(function History({ partId }: { partId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, problem, retry } = useLookup(
    useCallback((lookups: Lookups) => lookups.readHistory(partId), [partId]),
  );
  const [undoing, setUndoing] = useState<Movement>();
  return (
    <Card title={t('detail.history')}>
      {problem ? <ReadFailure problem={problem} onRetry={retry} /> : null}
      {value?.movements.length === 0 ? (
        <AppText tone="secondary">{t('detail.noHistory')}</AppText>
      ) : null}
      {value?.movements.map((movement, index) => (
        <View key={movement.id} style={styles.entry}>
          <MovementRow
            {...movement}
            isFirst={!value.isCut && movement === value.movements.at(-1)}
          />
          {index === 0 && canUndo(movement) ? (
            <Touchable
              testID="undo-movement"
              aria-label={t('detail.undo')}
              onPress={() => setUndoing(movement)}
              style={styles.undo}
            >
              <AppText size="detail" tone="link" bold>
                {t('detail.undoShort')}
              </AppText>
            </Touchable>
          ) : null}
        </View>
      ))}
      {value?.isCut ? (
        <AppText size="detail" tone="secondary">
          {t('detail.historyCut', { shown: value.movements.length })}
        </AppText>
      ) : null}
      {undoing ? <UndoDialog movement={undoing} onClose={() => setUndoing(undefined)} /> : null}
    </Card>
  );
});

const useStyles = themedStyles((palette) => ({
  entry: { paddingTop: space.md, borderTopWidth: 1, borderColor: palette.border },
  row: { flexDirection: 'row', gap: space.md },
  // Its target is taller than its word, and supplies the space that the card's gap would.
  undo: { alignSelf: 'flex-start', marginTop: -space.xs, marginBottom: -space.md },
  words: { flex: 1 },
  numbers: { maxWidth: '60%', alignItems: 'flex-end' },
}));
