import xor from 'lodash/xor';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { NO_CHOICES, UNSET, type Choices } from '@/core/filter';
import { matchesSearch } from '@/core/folding';
import { OPTION_KINDS, type OptionKind } from '@/core/types';
import { useOptions, useOptionsById } from '@/hooks/useOptions';
import { choicesApplied } from '@/store/listSlice';
import { useAppSelector } from '@/store/store';
import { AppText, Glyph, Overline } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Chip, ChipGroup } from '@/ui/components/Chip';
import { SearchField } from '@/ui/components/SearchField';
import { Sheet, useSheet } from '@/ui/components/Sheet';
import { Touchable } from '@/ui/components/Touchable';
import { space } from '@/ui/theme';

const SEARCH_FROM = 20;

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

interface SectionProps extends Pick<ChoiceProps, 'kind' | 'onToggle'> {
  chosen: string[];
  search: string;
}

/** Folds away, so that a long section doesn't bury the next. */
function Section({ kind, chosen, search, onToggle }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const [isFolded, setFolded] = useState(false);
  const isOpen = !isFolded || search !== '';
  const choices = [{ id: UNSET, label: t('common.unset'), hex: null }, ...useOptions(kind)].filter(
    ({ label }) => search === '' || matchesSearch(search, label),
  );
  return (
    <View role="group" aria-label={t(`kinds.${kind}`)}>
      <Touchable aria-expanded={isOpen} onPress={() => setFolded(!isFolded)} style={styles.heading}>
        <Overline style={styles.title}>{t(`kinds.${kind}`)}</Overline>
        {chosen.length > 0 ? (
          <AppText size="caption" tone="link" bold>
            {t('filter.chosen', { chosen: chosen.length })}
          </AppText>
        ) : null}
        <Glyph tone="secondary">{isOpen ? '▴' : '▾'}</Glyph>
      </Touchable>
      {isOpen ? (
        <ChipGroup>
          {choices.map(({ id, label, hex }) => (
            <Choice
              key={id}
              {...{ kind, id, label, hex, onToggle }}
              checked={chosen.includes(id)}
            />
          ))}
          {choices.length === 0 ? (
            <AppText size="detail" tone="secondary">
              {t('filter.nothingFound')}
            </AppText>
          ) : null}
        </ChipGroup>
      ) : null}
    </View>
  );
}

export function FilterSheet({ onClosed }: { onClosed: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const sheet = useSheet(onClosed);
  const hasSearch = useOptionsById().size >= SEARCH_FROM;
  const [draft, setDraft] = useState<Choices>(useAppSelector((state) => state.list.query.filter));
  const [search, setSearch] = useState('');

  const toggle = useCallback(
    (kind: OptionKind, id: string) =>
      setDraft((old) => ({ ...old, [`${kind}Ids`]: xor(old[`${kind}Ids`], [id]) })),
    [],
  );

  function apply(choices: Choices): void {
    if (!sheet.isOpen) return;
    dispatch(choicesApplied(choices));
    sheet.close();
  }

  return (
    <Sheet
      control={sheet}
      title={t('filter.title')}
      isTall={hasSearch}
      header={
        hasSearch && (
          <SearchField
            testID="filter-search"
            label={t('filter.find')}
            value={search}
            onChangeText={setSearch}
          />
        )
      }
      actions={
        <>
          <Button
            kind="secondary"
            label={t('filter.reset')}
            testID="filter-reset"
            onPress={() => apply(NO_CHOICES)}
          />
          <Button label={t('filter.apply')} testID="filter-apply" onPress={() => apply(draft)} />
        </>
      }
    >
      <View>
        <ChipGroup>
          <Chip
            testID="filter-out-of-stock"
            label={t('filter.outOfStockOnly')}
            checked={draft.outOfStockOnly}
            onPress={() => setDraft({ ...draft, outOfStockOnly: !draft.outOfStockOnly })}
          />
        </ChipGroup>
        {OPTION_KINDS.map((kind) => (
          <Section
            key={kind}
            kind={kind}
            chosen={draft[`${kind}Ids`]}
            search={search}
            onToggle={toggle}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});
