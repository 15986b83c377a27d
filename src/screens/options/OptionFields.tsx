import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { checkOptionDraft, withLabel, type OptionDraft } from '@/core/optionDraft';
import type { Problem } from '@/core/problem';
import type { OptionKind } from '@/core/types';
import { describeProblem } from '@/i18n/format';
import { Field, type FieldHandle } from '@/ui/components/Field';
import { AS_TYPED } from '@/ui/keyboard';

import { SwatchField } from './SwatchField';

interface Props {
  kind: OptionKind;
  draft: OptionDraft;
  onChange: (draft: OptionDraft) => void;
  onSubmit: () => void;
  /** False until the user has tried to save. */
  showsProblems: boolean;
  /** One that only the owner knows of. */
  labelProblem?: Problem;
  beside?: ReactNode;
  /** Stands under the label. */
  hint?: ReactNode;
  labelRef: Ref<FieldHandle>;
  hexRef: Ref<FieldHandle>;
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
  const problems = props.showsProblems ? checkOptionDraft(draft, kind).problems : undefined;
  return (
    <>
      <Field
        ref={labelRef}
        testID="option-label"
        label={t(`option.label.${kind}`)}
        value={draft.label}
        onChangeText={(label) => onChange(withLabel(draft, kind, label))}
        onSubmitEditing={props.onSubmit}
        autoCapitalize={kind === 'size' ? 'none' : 'sentences'}
        {...AS_TYPED}
        enterKeyHint="done"
        beside={props.beside}
        error={describeProblem(t, problems?.label ?? props.labelProblem)}
      >
        {props.hint}
      </Field>
      {kind === 'color' ? (
        <SwatchField
          ref={hexRef}
          value={draft.hex}
          onChange={(hex) => onChange({ ...draft, hex })}
          onSubmit={props.onSubmit}
          error={describeProblem(t, problems?.hex)}
        />
      ) : null}
    </>
  );
}
