import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { checkAdjustDraft, type AdjustDraft } from '@/core/adjustDraft';
import { isBlank } from '@/core/fields';
import { firstMode } from '@/core/lastUsed';
import { ADJUST_MODES } from '@/core/ledger';
import { useInventory, useLivePart } from '@/hooks/useInventory';
import { useSubmit } from '@/hooks/useSubmit';
import { describeProblem, describeRefusal, fromTo, inStock, signed, withUnit } from '@/i18n/format';
import type { LivePart } from '@/store/partCache';
import { AppText, Glyph } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { ChipChoice, SlimChip } from '@/ui/components/Chip';
import { Field, type FieldHandle } from '@/ui/components/Field';
import { Live } from '@/ui/components/Live';
import { Sheet } from '@/ui/components/Sheet';

import { PartLabels } from './PartLabels';
import { useStockToast } from './useStockToast';

/** The choice shows in three ways where the eye is: the label, the sign, and Save. */
const LOOKS = {
  consume: { sign: '−', tone: 'danger', button: 'danger' },
  replenish: { sign: '+', tone: 'gain', button: 'gain' },
  count: { sign: '=', tone: 'link', button: 'primary' },
} as const;

function Result({ part, result }: { part: LivePart; result?: number }): ReactElement {
  const { t } = useTranslation();
  const { quantity: stock, unit } = part;
  const change = result === undefined ? inStock(t, part) : fromTo(t, stock, result, unit);
  const delta = (result ?? stock) - stock;
  const sign = delta === 0 ? '' : ` (${signed(delta)})`;
  return (
    <Live testID="adjust-result" size="heading" bold text={change + sign} style={styles.result}>
      {change}
      <AppText size="heading" bold tone={delta > 0 ? 'gain' : 'danger'}>
        {sign}
      </AppText>
    </Live>
  );
}

function Adjust({ part, onClose }: { part: LivePart; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const inventory = useInventory();
  const { submit, isBusy } = useSubmit();
  const stockToast = useStockToast();
  const amountField = useRef<FieldHandle>(null);
  const [lastNote] = useState(inventory.lastUsed.note);
  const [draft, setDraft] = useState<AdjustDraft>(() => ({
    mode: firstMode(inventory.lastUsed, part.quantity, new Date()),
    amount: '',
    note: '',
  }));
  const change = (fields: Partial<AdjustDraft>): void => setDraft((old) => ({ ...old, ...fields }));

  const { problems, input, result } = checkAdjustDraft(draft, part);
  const agrees = result === part.quantity;
  const look = LOOKS[draft.mode];
  const counter = part.unit ? '' : t('units.counter');

  function save(): void {
    if (!input) return;
    submit(async () => {
      stockToast.confirm(await inventory.adjust(part.id, input));
      onClose();
    });
  }

  function renderUnderNote(): ReactElement | null {
    if (agrees) {
      return <Live size="detail" tone="secondary" text={t('adjust.agrees')} />;
    }
    return lastNote === null ? null : (
      <SlimChip
        testID="last-note"
        label={lastNote}
        numberOfLines={1}
        aria-label={t('adjust.useNote', { note: lastNote })}
        staysPut
        onPress={() => change({ note: lastNote })}
        style={styles.lastNote}
      />
    );
  }

  return (
    <Sheet
      title={part.name}
      onClose={onClose}
      isBusy={isBusy}
      hasTypedText={draft.amount !== '' || draft.note !== ''}
      onReady={() => amountField.current?.focus()}
      header={<PartLabels part={part} />}
      actions={
        <Button
          kind={look.button}
          label={
            input
              ? t(`adjust.save.${input.mode}`, {
                  amount: withUnit(t, input.amount, part.unit) + counter,
                })
              : t('common.save')
          }
          testID="adjust-save"
          isBusy={isBusy}
          disabled={!input}
          onPress={save}
        />
      }
    >
      <ChipChoice
        testID="adjust"
        label={t('adjust.mode')}
        values={ADJUST_MODES}
        value={draft.mode}
        labelOf={(value) => t(`adjust.modes.${value}`)}
        onChange={(value) => change({ mode: value })}
      />
      <Field
        ref={amountField}
        testID="adjust-amount"
        label={t(`adjust.amount.${draft.mode}`)}
        before={
          <Glyph
            testID="adjust-sign"
            tone={look.tone}
            bold
            allowFontScaling={false}
            style={styles.sign}
          >
            {look.sign}
          </Glyph>
        }
        inputMode="numeric"
        autoComplete="off"
        value={draft.amount}
        onChangeText={(amount) => change({ amount })}
        onSubmitEditing={save}
        error={isBlank(draft.amount) ? undefined : describeRefusal(t, problems.amount, part.unit)}
        beside={<Result part={part} result={result} />}
      />
      <Field
        testID="adjust-note"
        label={t('common.optionalNote')}
        wraps
        readOnly={agrees}
        value={agrees ? '' : draft.note}
        onChangeText={(note) => change({ note })}
        error={describeProblem(t, problems.note)}
      >
        {renderUnderNote()}
      </Field>
    </Sheet>
  );
}

export function AdjustSheet({
  partId,
  onClose,
}: {
  partId: string;
  onClose: () => void;
}): ReactElement | null {
  const part = useLivePart(partId);
  return part ? <Adjust part={part} onClose={onClose} /> : null;
}

const styles = StyleSheet.create({
  sign: { fontSize: 28, lineHeight: 32, width: 20, marginRight: -6, textAlign: 'center' },
  result: { width: '50%' },
  lastNote: { alignSelf: 'flex-start', marginVertical: -4 },
});
