import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { withCommonOption } from '@/core/drafts';
import { codeOf, problemOf, type Problem } from '@/core/problem';
import type { Option, OptionInput, OptionKind } from '@/core/types';
import { useInventory } from '@/hooks/useInventory';
import { useSubmit } from '@/hooks/useSubmit';
import { Button } from '@/ui/components/Button';
import { Sheet } from '@/ui/components/Sheet';
import { space, TARGET } from '@/ui/theme';

import { CommonOptions } from '../options/CommonOptions';
import { OptionFields } from '../options/OptionFields';
import { useOptionInputs } from '../options/useOptionInputs';

interface Props {
  kind: OptionKind;
  /** The option to edit. Without one, the sheet adds an option. */
  option?: Option;
  onAdded: (option: Option) => void;
  onClose: () => void;
}

export function OptionSheet({ kind, option, onAdded, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const inventory = useInventory();
  const { submit, isBusy } = useSubmit();
  const [initial] = useState({ label: option?.label ?? '', hex: option?.hex ?? '' });
  const [draft, setDraft] = useState(initial);
  const [hasTriedSave, setTriedSave] = useState(false);
  const [taken, setTaken] = useState<Problem>();
  const { labelRef, hexRef, checkOrFocus } = useOptionInputs();

  const store = (input: OptionInput): void =>
    submit(async () => {
      try {
        if (option) await inventory.updateOption(option.id, input);
        else onAdded(await inventory.createOption(kind, input));
        onClose();
      } catch (error) {
        if (codeOf(error) !== 'labelTaken') throw error;
        setTaken(problemOf(error));
        labelRef.current?.focus();
      }
    });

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
            isBusy={isBusy}
            onPress={() => save()}
          />
        </>
      }
    >
      <OptionFields
        {...{ kind, draft, labelRef, hexRef }}
        showsProblems={hasTriedSave}
        labelProblem={taken}
        onChange={(next) => {
          setDraft(next);
          setTaken(undefined);
        }}
        onSubmit={() => save()}
        hint={
          option ? null : (
            // Keeps its height as the labels narrow, or the field would move while it is typed in.
            <View style={styles.common}>
              <CommonOptions
                isStrip
                kind={kind}
                search={draft.label}
                onPick={(common) => save(withCommonOption(draft, common))}
              />
            </View>
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ common: { minHeight: TARGET + space.xs } });
