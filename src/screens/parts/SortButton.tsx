import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { SORTS, type Sort } from '@/core/types';
import { sorted } from '@/store/listSlice';
import { useAppSelector } from '@/store/store';
import { AppText } from '@/ui/components/AppText';
import { Chip } from '@/ui/components/Chip';
import { Sheet, useSheet } from '@/ui/components/Sheet';
import { Touchable } from '@/ui/components/Touchable';
import { space } from '@/ui/theme';

function SortSheet({ current, onClosed }: { current: Sort; onClosed: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const sheet = useSheet(onClosed);
  return (
    <Sheet control={sheet} title={t('parts.sort')}>
      <View role="radiogroup" aria-label={t('parts.sort')} style={styles.sorts}>
        {SORTS.map((sort) => (
          <Chip
            key={sort}
            role="radio"
            testID={`sort-${sort}`}
            label={t(`sorts.${sort}`)}
            checked={sort === current}
            onPress={() => {
              dispatch(sorted(sort));
              sheet.close();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function SortButton(): ReactElement {
  const { t } = useTranslation();
  const sort = useAppSelector((state) => state.list.query.sort);
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <Touchable
        testID="open-sort"
        aria-label={t('parts.sortedBy', { sort: t(`sorts.${sort}`) })}
        onPress={() => setChoosing(true)}
        style={styles.button}
      >
        <AppText size="detail" tone="link" bold numberOfLines={1} maxFontSizeMultiplier={1.4}>
          ⇅ {t(`sorts.${sort}`)}
        </AppText>
      </Touchable>
      {isChoosing ? <SortSheet current={sort} onClosed={() => setChoosing(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, paddingHorizontal: space.lg },
  sorts: { gap: space.sm },
});
