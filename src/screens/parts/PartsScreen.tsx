import { router } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useOptionsById } from '@/hooks/useOptions';
import { useTap } from '@/hooks/usePartActions';
import { usePartList } from '@/hooks/usePartList';
import { filtersCleared } from '@/store/listSlice';
import { useAppSelector } from '@/store/store';
import { announce } from '@/ui/announce';
import { Button } from '@/ui/components/Button';
import { EmptyView, Spinner } from '@/ui/components/EmptyView';
import { nudgedIndex } from '@/ui/moveActions';
import { useTextScale } from '@/ui/textScale';
import { usePalette } from '@/ui/theme';

import { AdjustSheet } from '../shared/AdjustSheet';
import { FloatingAdd } from '../shared/FloatingAdd';
import { ReadFailure } from '../shared/ReadFailure';
import { PartList } from './PartList';
import type { RowKit } from './PartRow';
import { rowLayout } from './rowLayout';
import { ListStatus, Toolbar } from './Toolbar';
import { useArrival } from './useArrival';

// navigate, not push: a double tap must open one screen.
const addPart = (): void => router.navigate('/add-part');
const openPart = (id: string): void => router.navigate(`/part/${id}`);

/** Starts afresh, search text and scroll included, when all data is replaced. */
export function PartsScreen(): ReactElement {
  return <Parts key={useAppSelector((state) => state.catalog.generation)} />;
}

function Parts(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { target, onSettled } = useArrival();
  const { listing, problem, settle, showRow, move } = usePartList(onSettled);
  const [adjustedId, setAdjustedId] = useState<string>();
  const [clearings, setClearings] = useState(0);
  const options = useOptionsById();
  const palette = usePalette();
  const textScale = useTextScale();
  const onTap = useTap();

  const onNudge = useCallback<RowKit['onNudge']>(
    (id, nudge) => {
      const index = move(id, (from) => nudgedIndex(from, nudge));
      if (index !== null) announce(t('common.moved', { position: index + 1 }));
    },
    [move, t],
  );
  const kit = useMemo<RowKit>(() => {
    const layout = rowLayout(palette, textScale);
    return { t, options, layout, onOpen: openPart, onTap, onAdjust: setAdjustedId, onNudge };
  }, [t, options, palette, textScale, onTap, onNudge]);

  function clearFilters(): void {
    dispatch(filtersCleared());
    setClearings(clearings + 1);
  }

  function renderBody(): ReactElement {
    if (problem) return <ReadFailure problem={problem} onRetry={settle} />;
    if (!listing) return <Spinner label={t('common.loading')} />;
    if (listing.total === 0) {
      return (
        <EmptyView glyph="🧵" title={t('parts.empty')} message={t('parts.emptyHint')}>
          <Button label={t('parts.add')} testID="add-part" onPress={addPart} />
          <Button
            kind="plain"
            label={t('parts.setUpLists')}
            onPress={() => router.navigate('/lists')}
          />
        </EmptyView>
      );
    }
    return (
      <>
        <ListStatus listing={listing} />
        {listing.ids.length > 0 ? (
          <PartList listing={listing} kit={kit} target={target} onTopRow={showRow} onMove={move} />
        ) : (
          <EmptyView glyph="🔍" title={t('parts.noMatches')} message={t('parts.noMatchesHint')}>
            <Button label={t('parts.clearFilters')} testID="clear-filters" onPress={clearFilters} />
          </EmptyView>
        )}
        <FloatingAdd testID="add-part" aria-label={t('parts.addLabel')} onPress={addPart} />
      </>
    );
  }

  return (
    <View style={styles.screen}>
      <Toolbar key={clearings} />
      {renderBody()}
      {adjustedId ? (
        <AdjustSheet partId={adjustedId} onClosed={() => setAdjustedId(undefined)} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
