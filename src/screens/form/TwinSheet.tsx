import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Sheet } from '@/ui/components/Sheet';

import { OwnedPart, useOffer } from './OwnedPart';
import type { TwinQuestion } from './usePartSaving';

/** Two rows for one bag would each hold only some of its stock. */
export function TwinSheet({ question }: { question: TwinQuestion }): ReactElement {
  const { t } = useTranslation();
  const { twin, amount, hasNote } = question;
  const { label, stock } = useOffer(twin, amount);
  return (
    <Sheet
      title={t('form.twinTitle')}
      onClose={question.close}
      actions={
        <>
          <Button
            testID="add-to-owned"
            label={label ?? t('form.keepOwned')}
            disabled={amount > 0 && !label}
            onPress={question.addToOwned}
            style={styles.answer}
          />
          <Button
            kind="secondary"
            testID="save-separate"
            label={t('form.saveSeparate')}
            onPress={question.saveSeparate}
            style={styles.answer}
          />
        </>
      }
    >
      <OwnedPart part={twin} />
      <AppText size="detail" bold>
        {stock}
      </AppText>
      {hasNote && amount === 0 ? <AppText size="detail">{t('form.noteNotKept')}</AppText> : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({ answer: { width: '100%' } });
