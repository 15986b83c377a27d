import debounce from 'lodash/debounce';
import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { countChoices, isNarrowed } from '@/core/filter';
import type { Listing } from '@/hooks/usePartList';
import { searched } from '@/store/listSlice';
import { useAppSelector } from '@/store/store';
import { AppText } from '@/ui/components/AppText';
import { SearchField } from '@/ui/components/SearchField';
import { Touchable } from '@/ui/components/Touchable';
import { cardStyle, corner, space, themedStyles } from '@/ui/theme';

import { FilterSheet } from './FilterSheet';

const DEBOUNCE_MS = 200;

/** Holds the text itself, so that a keystroke renders nothing else and no IME is disturbed. */
function Search(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [text, setText] = useState('');
  const search = useMemo(
    () => debounce((value: string) => dispatch(searched(value)), DEBOUNCE_MS),
    [dispatch],
  );
  useEffect(() => search.cancel, [search]);
  return (
    <SearchField
      testID="search"
      label={t('parts.search')}
      value={text}
      onChangeText={(value) => {
        setText(value);
        search(value);
        if (value === '') search.flush();
      }}
    />
  );
}

export const Toolbar = memo(function Toolbar(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const active = useAppSelector((state) => countChoices(state.list.query.filter));
  const [isFiltering, setFiltering] = useState(false);
  return (
    <View style={styles.toolbar}>
      <View style={styles.search}>
        <Search />
      </View>
      <Touchable
        testID="open-filter"
        aria-label={active > 0 ? t('filter.active', { active }) : t('filter.title')}
        onPress={() => {
          Keyboard.dismiss();
          setFiltering(true);
        }}
        style={[styles.filter, active > 0 && styles.filtering]}
      >
        <AppText size="detail" tone={active > 0 ? 'onAction' : 'link'} bold>
          {active > 0 ? `${t('filter.title')} (${active})` : t('filter.title')}
        </AppText>
      </Touchable>
      {isFiltering ? <FilterSheet onClosed={() => setFiltering(false)} /> : null}
    </View>
  );
});

export function ListStatus({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { query, ids, total, isWhole } = listing;
  const narrowed = isNarrowed(query.filter);
  return (
    <View style={styles.status}>
      <AppText testID="match-count" size="caption" tone="secondary" aria-live="polite">
        {narrowed
          ? t('parts.matching', { matches: isWhole ? ids.length : '…', count: total })
          : t('parts.total', { count: total })}
      </AppText>
      {narrowed && query.sort === 'custom' ? (
        <AppText size="caption" tone="secondary">
          {t('parts.reorderBlocked')}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  toolbar: { flexDirection: 'row', gap: space.sm, padding: space.md, paddingBottom: space.sm },
  search: { flex: 1 },
  filter: { ...cardStyle(palette, corner.md), maxWidth: '45%', paddingHorizontal: space.md },
  filtering: { borderColor: palette.action, backgroundColor: palette.action },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
}));
