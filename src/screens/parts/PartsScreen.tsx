import { router } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useGeneration, useInventory } from '@/hooks/useInventory';
import { useLatest } from '@/hooks/useLatest';
import { usePartList } from '@/hooks/usePartList';
import { useTransfer, type Transfer } from '@/hooks/useTransfer';
import { EmptyView } from '@/ui/components/EmptyView';
import { FIRST_DOCK_ROOM, ListDock } from '@/ui/components/ListDock';
import { Spinner } from '@/ui/components/Spinner';
import { useTextScale } from '@/ui/textScale';
import { usePalette } from '@/ui/theme';
import { addWarning } from '@/ui/toasts';

import { ReadFailure } from '../messages/ReadFailure';
import { AdjustSheet } from '../stock/AdjustSheet';
import { TransferDialog } from '../transfer/TransferDialog';
import { AboveSearchKeyboard } from './AboveSearchKeyboard';
import { BackupReminder } from './BackupReminder';
import { ClearFiltersButton } from './ClearFiltersButton';
import { ListStatus } from './ListStatus';
import { NoParts } from './NoParts';
import { PartList } from './PartList';
import { rowLayout } from './rowLayout';
import { Toolbar } from './Toolbar';

export function PartsScreen(): ReactElement {
  const transfer = useTransfer();
  return (
    <AboveSearchKeyboard>
      {/* Starts afresh, scroll included, when all data is replaced. */}
      <Parts key={useGeneration()} transfer={transfer} />
      <TransferDialog transfer={transfer} />
    </AboveSearchKeyboard>
  );
}

function Parts({ transfer }: { transfer: Transfer }): ReactElement {
  const { t } = useTranslation();
  const inventory = useInventory();
  const { listing, arrival, problem } = usePartList();
  const [adjustedId, setAdjustedId] = useState<string>();
  const [dockRoom, setDockRoom] = useState(FIRST_DOCK_ROOM);
  const palette = usePalette();
  const textScale = useTextScale();
  const { width, height } = useWindowDimensions();
  const layout = useMemo(
    () => rowLayout(palette, textScale, { width, height }),
    [palette, textScale, width, height],
  );
  const hasRows = listing !== undefined && listing.ids.length > 0;

  function addPart(): void {
    const isUnowned =
      listing && listing.matchCount + listing.hidden === 0 && listing.query.filter.search;
    router.navigate(isUnowned ? '/add-part?from=search' : '/add-part');
  }

  const add = { testID: 'add-part', 'aria-label': t('parts.addLabel'), onPress: addPart };

  // A change of language must not repeat the warning.
  const warnHidden = useLatest((name: string) => addWarning(t('parts.hiddenArrival', { name })));
  useEffect(() => {
    if (arrival?.index === -1) warnHidden(arrival.name);
  }, [arrival, warnHidden]);

  function renderBody(): ReactElement {
    if (problem)
      return <ReadFailure problem={problem} onRetry={() => void inventory.settleList()} />;
    if (!listing) return <Spinner label={t('common.loading')} />;
    if (listing.total === 0) return <NoParts transfer={transfer} onAdd={addPart} />;
    return (
      <>
        <ListStatus listing={listing} />
        <View style={styles.grow}>
          {/* Stays while nothing matches: mounting it again would slow the next search. */}
          <PartList
            listing={listing}
            layout={layout}
            footerHeight={dockRoom}
            arrival={arrival}
            onAdjust={setAdjustedId}
          />
          {hasRows ? null : (
            <View style={StyleSheet.absoluteFill}>
              <EmptyView glyph="🔍" title={t('parts.noMatches')} message={t('parts.noMatchesHint')}>
                <ClearFiltersButton />
              </EmptyView>
            </View>
          )}
        </View>
      </>
    );
  }

  return (
    <>
      {listing?.total === 0 ? null : <Toolbar />}
      {renderBody()}
      <ListDock
        room={dockRoom}
        onNeedsRoom={setDockRoom}
        add={listing?.total && !problem ? add : undefined}
        notice={<BackupReminder onExport={transfer.backUp} />}
      />
      {adjustedId ? (
        <AdjustSheet partId={adjustedId} onClose={() => setAdjustedId(undefined)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
