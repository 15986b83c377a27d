import debounce from 'lodash/debounce';
import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { countChoices } from '@/core/filter';
import { useQuery } from '@/hooks/useInventory';
import { searchTyped, typingPaused } from '@/store/querySlice';
import { AppText } from '@/ui/components/AppText';
import { SearchField } from '@/ui/components/SearchField';
import { Touchable } from '@/ui/components/Touchable';
import { cardStyle, corner, space, themedStyles } from '@/ui/theme';

import { FilterSheet } from './FilterSheet';

const TYPING_PAUSE_MS = 200;

/** A component of its own, so that a keystroke renders nothing else. */
function Search(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const text = useQuery(({ typed }) => typed);
  const search = useMemo(
    () => debounce(() => dispatch(typingPaused()), TYPING_PAUSE_MS),
    [dispatch],
  );
  useEffect(() => search.cancel, [search]);
  return (
    <SearchField
      testID="search"
      label={t('parts.search')}
      value={text}
      onChangeText={(value) => {
        dispatch(searchTyped(value));
        search();
        if (value === '') search.flush();
      }}
    />
  );
}

export const Toolbar = memo(function Toolbar(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const active = useQuery(({ list }) => countChoices(list.filter));
  const [isFiltering, setFiltering] = useState(false);
  return (
    <View style={styles.toolbar}>
      <View style={styles.search}>
        <Search />
      </View>
      <Touchable
        testID="open-filter"
        aria-label={active > 0 ? t('filter.active', { active }) : t('filter.title')}
        onPress={() => setFiltering(true)}
        style={[styles.filter, active > 0 && styles.filtering]}
      >
        <AppText size="detail" tone={active > 0 ? 'onAction' : 'link'} bold>
          {active > 0 ? `${t('filter.title')} (${active})` : t('filter.title')}
        </AppText>
      </Touchable>
      {isFiltering ? <FilterSheet onClose={() => setFiltering(false)} /> : null}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  toolbar: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
  },
  search: { flex: 1 },
  filter: { ...cardStyle(palette, corner.md), maxWidth: '45%', paddingHorizontal: space.md },
  filtering: { borderColor: palette.action, backgroundColor: palette.action },
}));
