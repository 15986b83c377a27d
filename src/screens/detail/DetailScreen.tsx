import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OPTION_KINDS } from '@/core/types';
import { useOptionsById } from '@/hooks/useOptions';
import { useLivePart, useStoredPart } from '@/hooks/usePart';
import { usePartActions, useTap } from '@/hooks/usePartActions';
import { formatMoment } from '@/i18n/format';
import { AppText, Overline } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { Spinner } from '@/ui/components/EmptyView';
import { Page } from '@/ui/components/Page';
import { Swatch } from '@/ui/components/Swatch';
import { space } from '@/ui/theme';
import { showToast } from '@/ui/toasts';

import { AdjustSheet } from '../shared/AdjustSheet';
import { optionOf } from '../shared/attributes';
import { ConfirmDialog } from '../shared/ConfirmDialog';
import { ReadFailure } from '../shared/ReadFailure';
import { Stepper, TapNet } from '../shared/Stepper';
import { History } from './History';

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <AppText tone="secondary">{label}</AppText>
      <AppText style={styles.value}>{value}</AppText>
    </View>
  );
}

export function DetailScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { problem, retry } = useStoredPart(id);
  const live = useLivePart(id);
  const options = useOptionsById();
  const onTap = useTap();
  const { remove } = usePartActions();
  const [sheet, setSheet] = useState<'adjust' | 'delete'>();
  const closeSheet = (): void => setSheet(undefined);

  if (problem) return <ReadFailure problem={problem} onRetry={retry} />;
  if (!live) return <Spinner label={t('common.loading')} />;
  const part = live.stored;

  return (
    <>
      <Page
        actions={
          <>
            <Button
              kind="plainDanger"
              label={t('common.delete')}
              testID="delete-part"
              onPress={() => setSheet('delete')}
            />
            <Button
              label={t('detail.edit')}
              testID="edit-part"
              onPress={() => router.navigate(`/part/${id}/edit`)}
            />
          </>
        }
      >
        <Card>
          <View style={styles.line}>
            <Swatch hex={optionOf(options, part, 'color')?.hex} size={48} />
            <AppText role="heading" size="heading" bold style={styles.grow}>
              {part.name}
            </AppText>
          </View>
          <Stepper t={t} live={live} onTap={onTap} onAdjust={() => setSheet('adjust')} isDetail />
          <View style={[styles.line, styles.stockLine]}>
            <Overline tone={live.quantity === 0 ? 'danger' : 'secondary'}>
              {t(live.quantity === 0 ? 'common.outOfStock' : 'adjust.current')}
            </Overline>
            <TapNet net={live.tapNet} />
          </View>
        </Card>
        <Card title={t('detail.details')}>
          {OPTION_KINDS.map((kind) => (
            <Fact
              key={kind}
              label={t(`kinds.${kind}`)}
              value={optionOf(options, part, kind)?.label ?? t('common.unset')}
            />
          ))}
          {part.note ? <Fact label={t('common.note')} value={part.note} /> : null}
          <Fact label={t('detail.created')} value={formatMoment(t, part.createdAt)} />
          <Fact label={t('detail.updated')} value={formatMoment(t, part.updatedAt)} />
        </Card>
        <History part={part} />
      </Page>
      {sheet === 'adjust' ? <AdjustSheet partId={id} onClosed={closeSheet} /> : null}
      {sheet === 'delete' ? (
        <ConfirmDialog
          title={t('detail.deleteTitle')}
          message={t('detail.deleteMessage', { name: part.name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => remove(id)}
          onConfirmed={() => {
            router.dismissTo('/');
            showToast(t('detail.deleted'));
          }}
          onClosed={closeSheet}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stockLine: { justifyContent: 'center', minHeight: space.xl, marginTop: -space.sm },
  grow: { flex: 1 },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  value: { maxWidth: '100%' },
});
