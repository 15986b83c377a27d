import xor from 'lodash/xor';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { NO_CHOICES, type Choices } from '@/core/filter';
import { OPTION_KINDS, type OptionKind } from '@/core/types';
import { useQuery } from '@/hooks/useInventory';
import { useLookup } from '@/hooks/useLookup';
import { useOptionsById } from '@/hooks/useOptions';
import type { Lookups } from '@/repositories/repository';
import { countMatches } from '@/store/listRows';
import { choicesApplied } from '@/store/querySlice';
import { Button } from '@/ui/components/Button';
import { Chip, ChipGroup } from '@/ui/components/Chip';
import { Live } from '@/ui/components/Live';
import { SearchField } from '@/ui/components/SearchField';
import { Sheet } from '@/ui/components/Sheet';

import { FilterSection } from './FilterSection';

const SEARCH_FROM = 12;

export function FilterSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasSearch = useOptionsById().size >= SEARCH_FROM;
  const [draft, setDraft] = useState(useQuery(({ list }) => list.filter));
  const [search, setSearch] = useState('');
  const { value: matches } = useLookup(
    useCallback((lookups: Lookups) => lookups.findMatches(draft, 'name'), [draft]),
  );

  const toggle = useCallback(
    (kind: OptionKind, id: string) =>
      setDraft((old) => ({ ...old, [`${kind}Ids`]: xor(old[`${kind}Ids`], [id]) })),
    [],
  );

  function apply(choices: Choices): void {
    dispatch(choicesApplied(choices));
    onClose();
  }

  return (
    <Sheet
      title={t('filter.title')}
      onClose={onClose}
      height={hasSearch ? 1 : undefined}
      corner={
        <Live
          testID="filter-count"
          size="detail"
          bold
          style={styles.count}
          text={
            matches
              ? t('parts.matching', { matches: countMatches(matches), count: matches.total })
              : ''
          }
        />
      }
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
      <ChipGroup>
        <Chip
          testID="filter-out-of-stock"
          label={t('filter.outOfStockOnly')}
          checked={draft.outOfStockOnly}
          onPress={() => setDraft({ ...draft, outOfStockOnly: !draft.outOfStockOnly })}
        />
      </ChipGroup>
      {OPTION_KINDS.map((kind) => (
        <FilterSection
          // A new search brings what has been chosen meanwhile to the front.
          key={kind + search}
          kind={kind}
          chosen={draft[`${kind}Ids`]}
          search={search}
          onToggle={toggle}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ count: { flexShrink: 1, maxWidth: '45%' } });
