import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Movement, Part } from '@/core/types';
import { useMovements } from '@/hooks/usePart';
import { formatMoment, signed } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { space, themedStyles } from '@/ui/theme';

import { ReadFailure } from '../shared/ReadFailure';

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

export const History = memo(function History({ part }: { part: Part }): ReactElement {
  const { t } = useTranslation();
  const { value: movements, problem, retry } = useMovements(part);
  return (
    <Card title={t('detail.history')}>
      {problem ? <ReadFailure problem={problem} onRetry={retry} /> : null}
      {movements?.length === 0 ? <AppText tone="secondary">{t('detail.noHistory')}</AppText> : null}
      {movements?.map((movement) => (
        <MovementRow key={movement.id} {...movement} />
      ))}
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
