import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countChoices } from '@/core/filter';
import { useQuery } from '@/hooks/useInventory';
import { AppText } from '@/ui/components/AppText';
import { Touchable } from '@/ui/components/Touchable';
import { cardStyle, corner, space, themedStyles } from '@/ui/theme';

import { FilterSheet } from './FilterSheet';
import { PartSearch } from './PartSearch';

export const Toolbar = memo(function Toolbar(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const active = useQuery(({ list }) => countChoices(list.filter));
  const [isFiltering, setFiltering] = useState(false);
  return (
    <View style={styles.toolbar}>
      <View style={styles.search}>
        <PartSearch />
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
