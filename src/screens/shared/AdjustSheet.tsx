import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { checkAdjustDraft, type AdjustDraft } from '@/core/drafts';
import { isBlank } from '@/core/fields';
import { useLivePart } from '@/hooks/usePart';
import { usePartActions } from '@/hooks/usePartActions';
import { useSubmit } from '@/hooks/useSubmit';
import { describeProblem } from '@/i18n/format';
import { announce } from '@/ui/announce';
import { AppText, Overline } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { ChipChoice } from '@/ui/components/Chip';
import { Field } from '@/ui/components/Field';
import { Sheet, useSheet } from '@/ui/components/Sheet';
import { space } from '@/ui/theme';

const DIRECTIONS = ['replenish', 'consume'] as const;

interface Props {
  partId: string;
  onClosed: () => void;
}

export function AdjustSheet({ partId, onClosed }: Props): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const { submit, isBusy } = useSubmit();
  const { adjust } = usePartActions();
  const amountField = useRef<TextInput>(null);
  const [draft, setDraft] = useState<AdjustDraft>({ direction: 'replenish', amount: '', note: '' });
  const change = (fields: Partial<AdjustDraft>): void => setDraft((old) => ({ ...old, ...fields }));

  const live = useLivePart(partId);
  // Held while saving, or the closing sheet would check the amount against the new stock.
  const [stockAtSave, setStockAtSave] = useState(0);
  const stock = isBusy ? stockAtSave : (live?.quantity ?? 0);
  const { problems, input } = checkAdjustDraft(draft, stock);

  function save(): void {
    if (!input || !sheet.isOpen) return;
    submit(async () => {
      setStockAtSave(stock);
      const { quantity, name } = await adjust(partId, input.delta, input.note);
      announce(t('stock.changed', { quantity, name }));
      sheet.close();
      return 'done';
    });
  }

  return (
    <Sheet
      control={sheet}
      title={live?.stored.name ?? ''}
      hasTypedText={draft.amount !== '' || draft.note !== ''}
      onShow={() => amountField.current?.focus()}
      actions={
        <Button label={t('common.save')} testID="adjust-save" disabled={!input} onPress={save} />
      }
    >
      <View style={styles.stock}>
        <Overline>{t('adjust.current')}</Overline>
        <AppText testID="adjust-result" size="heading" bold aria-live="polite">
          {input ? `${stock} → ${input.result}` : stock}
        </AppText>
      </View>
      <ChipChoice
        testID="adjust"
        label={t('adjust.direction')}
        values={DIRECTIONS}
        value={draft.direction}
        labelOf={(direction) => t(`reasons.${direction}`)}
        onChange={(direction) => change({ direction })}
      />
      <Field
        ref={amountField}
        testID="adjust-amount"
        label={t('adjust.amount')}
        inputMode="numeric"
        value={draft.amount}
        onChangeText={(amount) => change({ amount })}
        onSubmitEditing={save}
        error={isBlank(draft.amount) ? undefined : describeProblem(t, problems.amount)}
      />
      <Field
        testID="adjust-note"
        label={t('common.optionalNote')}
        value={draft.note}
        onChangeText={(note) => change({ note })}
        error={describeProblem(t, problems.note)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stock: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: space.md },
});
