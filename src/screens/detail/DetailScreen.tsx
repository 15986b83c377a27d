import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OPTION_KINDS } from '@/core/types';
import { useInventory, useLivePart } from '@/hooks/useInventory';
import { useOptionsById } from '@/hooks/useOptions';
import { useSubmit } from '@/hooks/useSubmit';
import { useTap } from '@/hooks/useTap';
import { formatMoment, withUnit } from '@/i18n/format';
import { AppText, Overline } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { Fact } from '@/ui/components/Fact';
import { Page } from '@/ui/components/Page';
import { Swatch } from '@/ui/components/Swatch';
import { useTextScale } from '@/ui/textScale';
import { space } from '@/ui/theme';
import { showToast } from '@/ui/toasts';

import { ConfirmDialog } from '../messages/ConfirmDialog';
import { AdjustSheet } from '../stock/AdjustSheet';
import { optionOf } from '../stock/attributes';
import { PartLabels } from '../stock/PartLabels';
import { Stepper } from '../stock/Stepper';
import { TapNet } from '../stock/TapNet';
import { WithPart } from '../stock/WithPart';
import { CombineOffer } from './CombineOffer';
import { History } from './History';

export function DetailScreen({ id }: { id: string }): ReactElement {
  return <WithPart id={id}>{() => <Detail id={id} />}</WithPart>;
}

function Detail({ id }: { id: string }): ReactElement | null {
  const { t } = useTranslation();
  const inventory = useInventory();
  const part = useLivePart(id);
  const options = useOptionsById();
  const textScale = useTextScale();
  const onTap = useTap();
  const { submit } = useSubmit();
  const [sheet, setSheet] = useState<'adjust' | 'delete'>();
  const closeSheet = (): void => setSheet(undefined);
  if (!part) return null;

  const moveToTop = (): void =>
    submit(async () => {
      await inventory.moveToTop(part);
      showToast({ message: t('detail.movedToTop') });
    });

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
              kind="secondary"
              label={t('detail.copy')}
              testID="copy-part"
              onPress={() => router.navigate({ pathname: '/add-part', params: { copy: id } })}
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
            <Swatch hex={optionOf(options, part, 'color')?.hex} size={40} />
            <AppText role="heading" size="heading" bold style={styles.grow}>
              {part.name}
            </AppText>
          </View>
          <Stepper
            t={t}
            part={part}
            textScale={textScale}
            onTap={onTap}
            onAdjust={() => setSheet('adjust')}
            isDetail
          />
          <View style={[styles.line, styles.stockLine]}>
            <Overline tone={part.quantity === 0 ? 'danger' : 'secondary'}>
              {t(part.quantity === 0 ? 'common.outOfStock' : 'detail.inStock')}
            </Overline>
            <TapNet net={part.tapNet} />
          </View>
        </Card>
        <CombineOffer partId={id} />
        <Card title={t('detail.details')}>
          {OPTION_KINDS.map((kind) => (
            <Fact
              key={kind}
              label={t(`fields.${kind}`)}
              value={optionOf(options, part, kind)?.label ?? t('common.unset')}
            />
          ))}
          {part.note ? <Fact label={t('fields.note')} value={part.note} /> : null}
          <Fact label={t('detail.created')} value={formatMoment(t, part.createdAt)} />
          <Fact label={t('detail.updated')} value={formatMoment(t, part.updatedAt)} />
          <Button
            kind="plain"
            label={t('common.moveToTop')}
            testID="move-to-top"
            onPress={moveToTop}
            style={styles.move}
          />
        </Card>
        <History partId={id} />
      </Page>
      {sheet === 'adjust' ? <AdjustSheet partId={id} onClose={closeSheet} /> : null}
      {sheet === 'delete' ? (
        <ConfirmDialog
          title={t('detail.deleteTitle', { name: part.name })}
          header={<PartLabels part={part} />}
          message={t('detail.deleteMessage', { quantity: withUnit(t, part.quantity, part.unit) })}
          confirmLabel={t('common.delete')}
          onConfirm={() => inventory.deletePart(id)}
          onConfirmed={() => {
            router.dismissTo('/');
            showToast({ message: t('detail.deleted') });
          }}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stockLine: { justifyContent: 'center', minHeight: space.xl, marginTop: -space.sm },
  grow: { flex: 1 },
  move: { marginVertical: -space.sm },
});
