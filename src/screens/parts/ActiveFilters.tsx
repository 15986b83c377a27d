import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { shallowEqual, useDispatch } from 'react-redux';

import { countChoices, type Choices } from '@/core/filter';
import { OPTION_KINDS } from '@/core/types';
import { useQuery } from '@/hooks/useInventory';
import { useOptionsById } from '@/hooks/useOptions';
import { choiceRemoved, choicesApplied } from '@/store/querySlice';
import { SlimChip } from '@/ui/components/Chip';
import { space, TARGET } from '@/ui/theme';

/** Keeps a filter from being forgotten. One tap removes it. */
export const ActiveFilters = memo(function ActiveFilters(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const options = useOptionsById();
  const choices = useQuery(
    ({
      list: {
        filter: { search: _, ...rest },
      },
    }): Choices => rest,
    shallowEqual,
  );
  if (countChoices(choices) === 0) return null;

  const chip = (key: string, label: string, onPress: () => void): ReactElement => (
    <SlimChip
      key={key}
      testID="active-filter"
      group="active-filter"
      label={`${label} ✕`}
      aria-label={t('filter.remove', { label })}
      onPress={onPress}
    />
  );
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.frame}
      contentContainerStyle={styles.chips}
    >
      {choices.outOfStockOnly &&
        chip('', t('filter.outOfStockOnly'), () =>
          dispatch(choicesApplied({ ...choices, outOfStockOnly: false })),
        )}
      {OPTION_KINDS.flatMap((kind) =>
        choices[`${kind}Ids`].map((id) => {
          const label = options.get(id)?.label ?? t('filter.unset', { kind: t(`fields.${kind}`) });
          return chip(kind + id, label, () => dispatch(choiceRemoved({ kind, id })));
        }),
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  // Half a line shows that there are more.
  frame: { flexGrow: 0, flexShrink: 0, maxHeight: TARGET * 2.5, marginTop: -space.xs },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.md,
  },
});
