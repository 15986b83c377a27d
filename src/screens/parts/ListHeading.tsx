import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { leftOutOf, NO_MATCHES, ONLY_PARTIAL } from '@/store/listRows';
import { AppText } from '@/ui/components/AppText';
import { space } from '@/ui/theme';

import { ClearFiltersButton } from './ClearFiltersButton';

/** Says what kind of answer the rows below it are. */
export function ListHeading({ row }: { row: string }): ReactElement {
  const { t } = useTranslation();
  if (row === NO_MATCHES) {
    return (
      <View style={styles.none}>
        <AppText role="heading" bold style={styles.title}>
          {t('parts.noMatches')}
        </AppText>
        <ClearFiltersButton kind="plain" style={styles.clear} />
      </View>
    );
  }
  const word = leftOutOf(row);
  return (
    <AppText
      testID={word ? 'closest-parts' : 'partial-matches'}
      role="heading"
      size="caption"
      tone="secondary"
      bold
      style={styles.heading}
    >
      {word
        ? t('parts.closest', { word })
        : t(row === ONLY_PARTIAL ? 'parts.onlyPartial' : 'parts.partial')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  none: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
  },
  title: { maxWidth: '100%', paddingHorizontal: space.sm },
  clear: { flexGrow: 0 },
});
