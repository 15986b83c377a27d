import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { withLabel, type OptionDraft } from '@/core/optionDraft';
import { labelKey } from '@/core/folding';
import type { Option, OptionInput, OptionKind } from '@/core/types';
import { useInventory } from '@/hooks/useInventory';
import { useOptionsByLabel } from '@/hooks/useOptions';
import { useSubmit } from '@/hooks/useSubmit';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Live } from '@/ui/components/Live';
import { Sheet } from '@/ui/components/Sheet';
import { space, TARGET } from '@/ui/theme';
import { showToast } from '@/ui/toasts';

import { CommonOptions } from '../options/CommonOptions';
import { OptionFields } from '../options/OptionFields';
import { useOptionInputs } from '../options/useOptionInputs';

interface Props {
  kind: OptionKind;
  /** The option to edit. Without one, the sheet adds an option. */
  option?: Option;
  /** How many parts use it. */
  partCount?: number;
  onAdded: (option: Option) => void;
  onClose: () => void;
}

export function OptionSheet({
  kind,
  option,
  partCount = 0,
  onAdded,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const inventory = useInventory();
  const { submit, isBusy } = useSubmit();
  const [initial] = useState<OptionDraft>({
    label: option?.label ?? '',
    hex: option?.hex ?? '',
    isStored: option !== undefined,
  });
  const [draft, setDraft] = useState(initial);
  const [hasTriedSave, setTriedSave] = useState(false);
  /** The option that already has the label. */
  const [rival, setRival] = useState<Option>();
  const byLabel = useOptionsByLabel(kind);
  const { labelRef, hexRef, checkOrFocus } = useOptionInputs();
  const merge = option &&
    rival && {
      from: option.label,
      into: rival.label,
      async run() {
        const typedHex = draft.hex === initial.hex ? undefined : draft.hex;
        const count = await inventory.options.merge(option, rival.id, typedHex);
        showToast({
          message: t('lists.merged', { from: option.label, into: rival.label }),
          ...(count > 0 && { footnote: t('lists.nowSame', { count }), tone: 'warning' }),
        });
      },
    };

  function store(input: OptionInput): void {
    const taken = byLabel.get(labelKey(input.label));
    if (taken && taken.id !== option?.id) {
      setRival(taken);
      return option ? Keyboard.dismiss() : labelRef.current?.focus();
    }
    submit(async () => {
      if (option) await inventory.options.update(option.id, input);
      else onAdded(await inventory.options.create(kind, input));
      onClose();
    });
  }

  function save(entered = draft): void {
    setDraft(entered);
    setTriedSave(true);
    const input = checkOrFocus(entered, kind);
    if (input) store(input);
  }

  return (
    <Sheet
      title={t(`option.${option ? 'edit' : 'new'}.${kind}`)}
      corner={null}
      onClose={onClose}
      isBusy={isBusy}
      hasTypedText={draft !== initial}
      onReady={() => labelRef.current?.focus()}
      actions={
        <>
          <Button
            kind="secondary"
            label={t('common.cancel')}
            testID="dialog-cancel"
            disabled={isBusy}
            onPress={onClose}
          />
          <Button
            label={t('common.save')}
            testID="option-save"
            isBusy={isBusy && !merge}
            disabled={Boolean(merge)}
            onPress={() => save()}
          />
        </>
      }
    >
      <OptionFields
        {...{ kind, draft, labelRef, hexRef }}
        showsProblems={hasTriedSave}
        labelProblem={rival && !merge ? { code: 'labelTaken' } : undefined}
        onChange={(next) => {
          setDraft(next);
          setRival(undefined);
        }}
        onSubmit={() => save()}
        hint={
          option ? (
            merge ? (
              // Never in Save's place, where a slow double tap would merge for good.
              <>
                <Live
                  testID="merge-offer"
                  size="detail"
                  tone="warning"
                  text={t('lists.mergeOffer', {
                    from: merge.from,
                    into: merge.into,
                    count: partCount,
                  })}
                />
                <Button
                  label={t('lists.merge')}
                  testID="dialog-confirm"
                  isBusy={isBusy}
                  onPress={() => submit(() => merge.run().then(onClose))}
                />
              </>
            ) : (
              <AppText size="caption" tone="secondary">
                {t('lists.mergeHint')}
              </AppText>
            )
          ) : (
            // Keeps its height as the labels narrow, or the field would move while it is typed in.
            <View style={styles.common}>
              <CommonOptions
                isStrip
                kind={kind}
                search={draft.label}
                onPick={({ label }) => save(withLabel(draft, kind, label))}
              />
            </View>
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ common: { minHeight: TARGET + space.xs } });
