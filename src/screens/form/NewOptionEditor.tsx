import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { checkOptionDraft, withLabel, type OptionDraft } from '@/core/optionDraft';
import { labelKey } from '@/core/folding';
import type { OptionInput, OptionKind } from '@/core/types';
import { useLatest } from '@/hooks/useLatest';
import { useOptionsByLabel } from '@/hooks/useOptions';
import { AppText } from '@/ui/components/AppText';
import { Button, GlyphButton } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { sheetGone } from '@/ui/sheetGone';

import { CommonOptions } from '../options/CommonOptions';
import { OptionFields } from '../options/OptionFields';
import { useOptionInputs } from '../options/useOptionInputs';

/** A new object asks for the focus again: at the first problem, if those are shown. */
export interface OpenEditor {
  kind: OptionKind;
  showsProblems: boolean;
}

interface Props {
  editor: OpenEditor;
  draft: OptionDraft;
  isBusy: boolean;
  onChange: (draft: OptionDraft) => void;
  onCreate: (input: OptionInput) => void;
  onRefused: () => void;
  onCancel: () => void;
}

export function NewOptionEditor({ editor, draft, onCreate, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const { kind, showsProblems } = editor;
  const { labelRef, hexRef, checkOrFocus } = useOptionInputs();
  const { input } = checkOptionDraft(draft, kind);
  const owned = useOptionsByLabel(kind).get(input ? labelKey(input.label) : '');
  const keepsSwatch =
    owned?.hex && input?.hex && owned.hex.toLowerCase() !== input.hex.toLowerCase();

  function save(entered = draft): void {
    const checked = checkOptionDraft(entered, kind).input;
    if (checked) return onCreate(checked);
    props.onChange(entered);
    props.onRefused();
  }

  const focus = useLatest(() =>
    showsProblems ? checkOrFocus(draft, kind) : labelRef.current?.focus(),
  );
  useEffect(() => void sheetGone().then(focus), [editor, focus]);

  return (
    <Card title={t(`option.new.${kind}`)}>
      <OptionFields
        {...{ kind, draft, showsProblems, labelRef, hexRef }}
        onChange={props.onChange}
        onSubmit={() => save()}
        beside={
          <View style={styles.buttons}>
            <Button
              kind="tinted"
              label={t('option.add')}
              testID="option-save"
              isBusy={props.isBusy}
              onPress={() => save()}
            />
            <GlyphButton
              glyph="✕"
              label={t('common.cancel')}
              testID="option-cancel"
              onPress={props.onCancel}
            />
          </View>
        }
        hint={
          owned ? (
            <AppText size="detail" tone="warning">
              {t(keepsSwatch ? 'option.existsWithSwatch' : 'option.exists', { label: owned.label })}
            </AppText>
          ) : (
            <CommonOptions
              isStrip
              kind={kind}
              search={draft.label}
              onPick={({ label }) => save(withLabel(draft, kind, label))}
            />
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
