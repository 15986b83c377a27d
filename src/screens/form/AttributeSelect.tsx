import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OptionDraft } from '@/core/optionDraft';
import { checkHex, isBlank } from '@/core/fields';
import { UNSET } from '@/core/filter';
import { searchLabels } from '@/core/search/labels';
import type { OptionInput, OptionKind } from '@/core/types';
import { useOptions } from '@/hooks/useOptions';
import type { Choice } from '@/ui/components/ChoiceList';
import { Select } from '@/ui/components/Select';

import { CommonOptions } from '../options/CommonOptions';

/** The value of a label that is typed but not stored. No id can hold a bracket. */
const TYPED = '(typed)';

interface Props {
  kind: OptionKind;
  optionId: string | null;
  /** A new label that waits to be saved with the part. */
  typed?: OptionDraft;
  /** The option is the last bag's. */
  isKept: boolean;
  onChoose: (kind: OptionKind, optionId: string | null) => void;
  onCreate: (kind: OptionKind, input: OptionInput) => void;
  onAddNew: (kind: OptionKind, label: string) => void;
}

// Memoized, so that typing a name costs the same with 200 colours as with none.
export const AttributeSelect = memo(function AttributeSelect(props: Props): ReactElement {
  const { kind, optionId, typed, onChoose, onCreate, onAddNew } = props;
  const { t } = useTranslation();
  const options = useOptions(kind);
  const choices = useMemo<[Choice, ...Choice[]]>(
    () => [
      { value: UNSET, label: t('common.unset'), isQuiet: true },
      ...options.map(({ id, label, hex }) => ({ value: id, label, hex })),
    ],
    [options, t],
  );
  const chosen =
    typed && !isBlank(typed.label)
      ? { value: TYPED, label: typed.label, hex: checkHex(typed.hex, kind).value }
      : (choices.find(({ value }) => value === optionId) ?? choices[0]);
  return (
    <Select
      testID={`field-${kind}`}
      label={t(`fields.${kind}`)}
      choices={choices}
      chosen={chosen}
      remark={props.isKept && chosen.value === optionId ? t('form.kept') : undefined}
      narrow={searchLabels}
      onChange={(value) => onChoose(kind, value === UNSET ? null : value)}
      onAddNew={(label) => onAddNew(kind, label)}
      renderFooter={(search, close) => (
        <CommonOptions
          kind={kind}
          search={search}
          onPick={(input) => {
            close();
            onCreate(kind, input);
          }}
        />
      )}
    />
  );
});
