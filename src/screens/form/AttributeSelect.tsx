import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UNSET } from '@/core/filter';
import { matchesSearch } from '@/core/folding';
import type { OptionKind } from '@/core/types';
import { useOptions } from '@/hooks/useOptions';
import { Select } from '@/ui/components/Select';

interface Props {
  kind: OptionKind;
  optionId: string | null;
  onChoose: (kind: OptionKind, optionId: string | null) => void;
  onAddNew: (kind: OptionKind, label: string) => void;
}

// Memoized, so that typing a name costs the same with 200 colours as with none.
export const AttributeSelect = memo(function AttributeSelect(props: Props): ReactElement {
  const { kind, optionId, onChoose, onAddNew } = props;
  const { t } = useTranslation();
  const options = useOptions(kind);
  const choices = useMemo(
    () => [
      { value: UNSET, label: t('common.unset') },
      ...options.map(({ id, label, hex }) => ({ value: id, label, hex })),
    ],
    [options, t],
  );
  return (
    <Select
      testID={`field-${kind}`}
      label={t(`kinds.${kind}`)}
      choices={choices}
      value={optionId ?? UNSET}
      matches={matchesSearch}
      onChange={(value) => onChoose(kind, value === UNSET ? null : value)}
      onAddNew={(label) => onAddNew(kind, label)}
    />
  );
});
