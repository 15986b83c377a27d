import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Part } from '@/core/types';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Sheet } from '@/ui/components/Sheet';

import { OwnedPart, useOffer } from './OwnedPart';
import type { Bag, Saving } from './usePartSaving';

/** Two rows for one bag would each hold only some of its stock. */
export function TwinSheet({
  bag,
  twin,
  saving,
}: {
  bag: Bag;
  twin: Part;
  saving: Saving;
}): ReactElement {
  const { t } = useTranslation();
  const { quantity: amount = 0, note } = bag.input;
  const { label, stock } = useOffer(twin, amount);
  return (
    <Sheet
      title={t('form.twinTitle')}
      onClose={() => saving.bringBack(bag)}
      actions={
        <>
          <Button
            testID="add-to-owned"
            label={label ?? t('form.keepOwned')}
            disabled={amount > 0 && !label}
            onPress={() => saving.addToOwned(bag, twin)}
            style={styles.answer}
          />
          <Button
            kind="secondary"
            testID="save-separate"
            label={t('form.saveSeparate')}
            onPress={() => saving.saveSeparate(bag)}
            style={styles.answer}
          />
        </>
      }
    >
      <OwnedPart part={twin} />
      <AppText size="detail" bold>
        {stock}
      </AppText>
      {note && amount === 0 ? <AppText size="detail">{t('form.noteNotKept')}</AppText> : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({ answer: { width: '100%' } });
