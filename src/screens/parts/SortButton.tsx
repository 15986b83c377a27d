import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { SORTS, type Sort } from '@/core/types';
import { useQuery } from '@/hooks/useInventory';
import { sorted } from '@/store/querySlice';
import { AppText } from '@/ui/components/AppText';
import { Chip } from '@/ui/components/Chip';
import { Sheet } from '@/ui/components/Sheet';
import { Touchable } from '@/ui/components/Touchable';
import { space } from '@/ui/theme';

function SortSheet({ current, onClose }: { current: Sort; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Sheet title={t('parts.sort')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('parts.sort')} style={styles.sorts}>
        {SORTS.map((sort) => (
          <Chip
            key={sort}
            role="radio"
            testID={`sort-${sort}`}
            label={t(`sorts.${sort}`)}
            checked={sort === current}
            staysPut={false}
            onPress={() => {
              dispatch(sorted(sort));
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

export const SortButton = memo(function SortButton(): ReactElement {
  const { t } = useTranslation();
  const sort = useQuery(({ list }) => list.sort);
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <Touchable
        testID="open-sort"
        aria-label={t('parts.sortedBy', { sort: t(`sorts.${sort}`) })}
        onPress={() => setChoosing(true)}
        style={styles.button}
      >
        <AppText size="detail" tone="link" bold>
          ⇅ {t(`sorts.${sort}`)}
        </AppText>
      </Touchable>
      {isChoosing ? <SortSheet current={sort} onClose={() => setChoosing(false)} /> : null}
    </>
  );
});

const styles = StyleSheet.create({
  button: { maxWidth: '55%', paddingLeft: space.sm, paddingRight: space.lg },
  sorts: { gap: space.sm, paddingBottom: space.sm },
});
