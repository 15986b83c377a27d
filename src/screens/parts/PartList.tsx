import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import type { FlatList } from 'react-native-gesture-handler';

import { canReorder, type Listing } from '@/hooks/usePartList';
import { ReorderableList, type RowDrag } from '@/ui/components/ReorderableList';
import { DISMISS_ON_DRAG } from '@/ui/keyboard';

import { FLOATING_ADD_ROOM } from '../shared/FloatingAdd';
import { PartRow, type RowKit } from './PartRow';

interface Props {
  listing: Listing;
  kit: RowKit;
  /** A row to bring into view. A new object scrolls again. */
  target?: { index: number };
  onTopRow: (index: number) => void;
  onMove: (id: string, toIndex: () => number) => void;
}

const keyOf = (id: string): string => id;
// Left on, FlashList keeps the old rows in place and hides a new top row.
const FOLLOW_THE_DATA = { disabled: true };
const CONTENT = { paddingBottom: FLOATING_ADD_ROOM };

export const PartList = memo(function PartList(props: Props): ReactElement {
  const { listing, kit, target, onTopRow, onMove } = props;
  const { ids, query } = listing;
  const { pitch } = kit.layout;
  const reorderable = useRef<FlatList<string>>(null);
  const plain = useRef<FlashListRef<string>>(null);
  const scrollTo = useCallback(
    (offset: number) =>
      (reorderable.current ?? plain.current)?.scrollToOffset({ offset, animated: false }),
    [],
  );

  useEffect(() => scrollTo(0), [query, scrollTo]);

  useEffect(() => {
    if (!target) return;
    // With a row above it, to show where it belongs.
    const frame = requestAnimationFrame(() => scrollTo(Math.max(0, target.index - 1) * pitch));
    return () => cancelAnimationFrame(frame);
  }, [target, pitch, scrollTo]);

  const renderRow = useCallback(
    (id: string, drag?: RowDrag) => <PartRow id={id} kit={kit} {...drag} />,
    [kit],
  );
  const renderItem = useCallback(({ item }: { item: string }) => renderRow(item), [renderRow]);
  const onScroll = useCallback((offset: number) => onTopRow(offset / pitch), [onTopRow, pitch]);

  return canReorder(query) ? (
    <ReorderableList
      ref={reorderable}
      ids={ids}
      rowHeight={pitch}
      renderRow={renderRow}
      footerHeight={FLOATING_ADD_ROOM}
      onScroll={onScroll}
      onMove={(id, to) => onMove(id, () => to)}
    />
  ) : (
    <FlashList
      ref={plain}
      data={ids}
      keyExtractor={keyOf}
      renderItem={renderItem}
      maintainVisibleContentPosition={FOLLOW_THE_DATA}
      contentContainerStyle={CONTENT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={DISMISS_ON_DRAG}
      onScroll={(event) => onScroll(event.nativeEvent.contentOffset.y)}
    />
  );
});
