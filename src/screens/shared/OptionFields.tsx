import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { checkOptionDraft, type OptionDraft } from '@/core/drafts';
import type { Problem } from '@/core/problem';
import type { OptionKind } from '@/core/types';
import { describeProblem } from '@/i18n/format';
import { Field } from '@/ui/components/Field';
import { Swatch } from '@/ui/components/Swatch';
import { Touchable } from '@/ui/components/Touchable';
import { corner, space, themedStyles } from '@/ui/theme';

/** Few crafters know a hex code by heart. */
const PRESETS = [
  ['gold', '#D4AF37'],
  ['silver', '#C0C0C0'],
  ['white', '#FFFFFF'],
  ['black', '#111111'],
  ['red', '#C62828'],
  ['pink', '#E87A9F'],
  ['orange', '#EF8A2B'],
  ['yellow', '#F5D93F'],
  ['green', '#2E8B57'],
  ['blue', '#2F5FBF'],
  ['purple', '#7A4B9E'],
  ['brown', '#7B5133'],
] as const;

interface Props {
  kind: OptionKind;
  title: string;
  draft: OptionDraft;
  onChange: (draft: OptionDraft) => void;
  onSubmit: () => void;
  /** False until the user has tried to save. */
  showsProblems: boolean;
  /** A refusal from the repository. */
  labelProblem?: Problem;
  labelRef: Ref<TextInput>;
  hexRef: Ref<TextInput>;
}

/** The option editor's fields, the same in the part form and in Lists. */
export function OptionFields({
  kind,
  draft,
  onChange,
  labelRef,
  hexRef,
  ...props
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const problems = props.showsProblems ? checkOptionDraft(draft, kind).problems : undefined;
  return (
    <>
      <Field
        ref={labelRef}
        testID="option-label"
        label={props.title}
        value={draft.label}
        onChangeText={(label) => onChange({ ...draft, label })}
        onSubmitEditing={props.onSubmit}
        autoCapitalize={kind === 'size' ? 'none' : 'sentences'}
        enterKeyHint="done"
        error={describeProblem(t, problems?.label ?? props.labelProblem)}
      />
      {kind === 'color' ? (
        <View>
          <Field
            ref={hexRef}
            testID="option-hex"
            label={t('option.hex')}
            placeholder="#RRGGBB"
            autoCapitalize="characters"
            autoCorrect={false}
            value={draft.hex}
            onChangeText={(hex) => onChange({ ...draft, hex })}
            onSubmitEditing={props.onSubmit}
            error={describeProblem(t, problems?.hex)}
          />
          <View role="radiogroup" aria-label={t('option.presets')} style={styles.presets}>
            {PRESETS.map(([name, hex]) => (
              <Touchable
                key={name}
                role="radio"
                aria-label={t(`option.swatches.${name}`)}
                aria-checked={draft.hex === hex}
                onPress={() => onChange({ ...draft, hex })}
                style={[styles.preset, draft.hex === hex && styles.chosen]}
              >
                <Swatch hex={hex} size={32} />
              </Touchable>
            ))}
          </View>
        </View>
      ) : null}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', marginTop: space.sm },
  preset: {
    alignItems: 'center',
    borderRadius: corner.lg,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.action },
}));
