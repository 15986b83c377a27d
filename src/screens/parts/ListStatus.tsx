import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { isNarrowed, NO_CHOICES } from '@/core/filter';
import type { Listing } from '@/store/partListing';
import { choicesApplied } from '@/store/querySlice';
import { AppText } from '@/ui/components/AppText';
import { Live } from '@/ui/components/Live';
import { Touchable } from '@/ui/components/Touchable';
import { space } from '@/ui/theme';

import { ActiveFilters } from './ActiveFilters';
import { SortButton } from './SortButton';

export function ListStatus({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { query, matchCount, total, hidden } = listing;
  const narrowed = isNarrowed(query.filter);
  const count = narrowed
    ? t('parts.matching', { matches: matchCount, count: total })
    : t('parts.total', { count: total });
  return (
    <>
      <View style={styles.line}>
        <Live
          testID="match-count"
          size="caption"
          tone="secondary"
          text={count}
          style={styles.count}
        />
        <SortButton />
      </View>
      {narrowed && query.sort === 'custom' ? (
        <View style={styles.note}>
          <AppText size="fine" tone="secondary">
            {t('parts.reorderBlocked')}
          </AppText>
        </View>
      ) : null}
      <ActiveFilters />
      {hidden > 0 ? (
        <Touchable
          testID="hidden-matches"
          onPress={() => dispatch(choicesApplied(NO_CHOICES))}
          style={styles.hidden}
        >
          <AppText size="detail" tone="warning" bold>
            {t('parts.hiddenMatches', { count: hidden })}{' '}
            <AppText size="detail" tone="link" bold>
              {t('parts.showHidden')}
            </AppText>
          </AppText>
        </Touchable>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg },
  count: { flex: 1 },
  // Into the empty bottom of the sort button's target, which it must not block.
  note: {
    paddingHorizontal: space.lg,
    marginTop: -space.md,
    marginBottom: space.sm,
    pointerEvents: 'none',
  },
  hidden: { paddingHorizontal: space.lg, marginTop: -space.xs },
});
