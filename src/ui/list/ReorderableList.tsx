import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Drag, type Rows } from './drag';
import { LiftedRow } from './LiftedRow';
import { FIRST_DRAWN } from './listProps';
import { LiftContext, RecyclingList, ScrollingContext, type Scrolling } from './RecyclingList';
import { scrollToRow } from './scrollToRow';
import { useIsPainted } from './useIsPainted';
import { useTouchLock } from './useTouchLock';

/**
 * Past a scroll's own slop, so that Android leaves it a slanted swipe. It never changes, as in a
 * browser the gesture keeps a distance once it has had one.
 */
const ACTIVATION_DISTANCE = 16;

export interface RowDrag {
  onLift?: (id: string) => void;
  isLifted?: boolean;
}

interface Props extends Rows, Pick<Scrolling, 'typeOf'> {
  renderRow: (id: string, drag: RowDrag) => ReactNode;
  onScroll?: Scrolling['onScroll'];
  /** The list goes back to its top whenever this changes. */
  topFor?: unknown;
  /** The rows that fill the screen from the top. They are painted before the rest are laid out. */
  screenful?: number;
  /** A row to bring into view. A new object scrolls again. */
  target?: { index: number };
}

const keyOf = (id: string): string => id;

/** Rows that can be lifted and dragged into another order. */
export function ReorderableList(props: Props): ReactElement {
  const { ids, renderRow, onMove, onScroll, topFor, target, typeOf, footerHeight } = props;
  const { screenful = FIRST_DRAWN } = props;
  const frame = useRef<View>(null);
  const list = useRef<FlashListRef<string>>(null);
  const [isLoaded, setLoaded] = useState(false);
  const isReady = useIsPainted(topFor) && isLoaded;
  const rows = useMemo(() => (isReady ? ids : ids.slice(0, screenful)), [ids, isReady, screenful]);
  const [drag] = useState(() => new Drag());
  const lift = drag.lifted.useValue();
  const onLift = onMove && drag.lift;

  useTouchLock(frame, lift !== null);
  useLayoutEffect(() => drag.setRows(list.current, { ids, footerHeight, onMove }));
  useEffect(() => {
    const leaves = AppState.addEventListener('change', drag.cancel);
    return () => {
      leaves.remove();
      drag.cancel();
    };
  }, [drag]);

  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [topFor]);
  useEffect(() => {
    if (isReady && target) scrollToRow(list.current, target.index);
  }, [isReady, target]);

  const scrolling = useMemo<Scrolling>(
    () => ({ ref: list, onScroll, onLoad: () => setLoaded(true), typeOf, footerHeight }),
    [onScroll, typeOf, footerHeight],
  );
  const renderItem = useCallback(
    ({ item }: { item: string }) => renderRow(item, { onLift }),
    [renderRow, onLift],
  );

  return (
    <View ref={frame} style={styles.frame}>
      <GestureHandlerRootView>
        <ScrollingContext value={scrolling}>
          <LiftContext value={lift}>
            <DraggableFlatList
              ListComponent={RecyclingList}
              data={rows}
              keyExtractor={keyOf}
              renderItem={renderItem}
              scrollEnabled={!lift}
              activationDistance={ACTIVATION_DISTANCE}
              containerStyle={styles.frame}
              onAnimValInit={drag.setPan}
              onPanEnd={drag.end}
            />
          </LiftContext>
        </ScrollingContext>
      </GestureHandlerRootView>
      {lift ? <LiftedRow lift={lift}>{renderRow(lift.id, { isLifted: true })}</LiftedRow> : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
