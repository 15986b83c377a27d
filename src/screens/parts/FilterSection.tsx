import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UNSET } from '@/core/filter';
import { searchLabels } from '@/core/search/labels';
import type { OptionKind } from '@/core/types';
import { useOptions } from '@/hooks/useOptions';
import { AppText, Overline } from '@/ui/components/AppText';
import { Chip, ChipGroup } from '@/ui/components/Chip';
import { ShowMore } from '@/ui/components/ShowMore';
import { space } from '@/ui/theme';

/** Few enough that all three sections are in reach. */
const FIRST_CHIPS = 6;

interface ChoiceProps {
  kind: OptionKind;
  id: string;
  label: string;
  hex: string | null;
  checked: boolean;
  onToggle: (kind: OptionKind, id: string) => void;
}

// Memoized, so that a tap among 200 colours renders one chip.
const Choice = memo(function Choice({ kind, id, onToggle, ...chip }: ChoiceProps): ReactElement {
  return <Chip {...chip} testID="filter-choice" onPress={() => onToggle(kind, id)} />;
});

interface Props extends Pick<ChoiceProps, 'kind' | 'onToggle'> {
  chosen: string[];
  search: string;
}

export function FilterSection({ kind, chosen, search, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const all = [{ id: UNSET, label: t('common.unset'), hex: null }, ...useOptions(kind)];
  const found = searchLabels(all, search);
  // What is already chosen comes first, and nothing moves while the user taps.
  const [chosenAtFirst] = useState(chosen);
  const isFirst = ({ id }: { id: string }): boolean => chosenAtFirst.includes(id);
  const choices = [...found.filter(isFirst), ...found.filter((choice) => !isFirst(choice))];
  return (
    <View role="group" aria-label={t(`fields.${kind}`)} style={styles.section}>
      <View style={styles.heading}>
        <Overline role="heading">{t(`fields.${kind}`)}</Overline>
        {chosen.length > 0 ? (
          <AppText size="caption" tone="link" bold>
            {t('filter.chosen', { chosen: chosen.length })}
          </AppText>
        ) : null}
      </View>
      <ChipGroup>
        <ShowMore items={choices} first={Math.max(FIRST_CHIPS, chosenAtFirst.length)}>
          {(shown) =>
            shown.map(({ id, label, hex }) => (
              <Choice
                key={id}
                {...{ kind, id, label, hex, onToggle }}
                checked={chosen.includes(id)}
              />
            ))
          }
        </ShowMore>
        {choices.length === 0 ? (
          <AppText size="detail" tone="secondary">
            {t('common.nothingFound')}
          </AppText>
        ) : null}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs },
  heading: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
});
