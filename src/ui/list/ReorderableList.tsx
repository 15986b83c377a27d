import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { tick } from '../haptics';
import { LiftedRow, type DragValues, type Lift } from './LiftedRow';
import { GapContext, RecyclingList, ScrollingContext, type Scrolling } from './RecyclingList';
import { useTouchLock } from './useTouchLock';

/** Without an energy threshold, Reanimated 4 reports a drop half a second late. */
const SPRING = { damping: 30, mass: 0.4, stiffness: 600, energyThreshold: 1e-6 };
/** No finger travels this far, so the drag gesture never competes with scrolling. */
const NEVER = 1e5;

export interface RowDrag {
  lift?: () => void;
  look?: 'lifted' | 'vacated';
}

interface Props extends Pick<Scrolling, 'typeOf' | 'footerHeight'> {
  ids: string[];
  rowHeight: number;
  renderRow: (id: string, drag: RowDrag) => ReactNode;
  /** Without it, rows can't be lifted. */
  onMove?: (id: string, to: number) => void;
  onScroll?: (offset: number) => void;
  /** The list goes back to its top whenever this changes. */
  topFor?: unknown;
  /** A row to bring into view. A new object scrolls again. */
  target?: { index: number };
}

const keyOf = (id: string): string => id;

/** Rows of one height that can be lifted and dragged into another order. */
export function ReorderableList(props: Props): ReactElement {
  const { ids, rowHeight, renderRow, onMove, onScroll, topFor, target, typeOf, footerHeight } =
    props;
  const frame = useRef<View>(null);
  const list = useRef<FlashListRef<string>>(null);
  const dragValues = useRef<DragValues>(null);
  const [isReady, setReady] = useState(false);
  const [drag, setDrag] = useState<{ lift: Lift; to: number }>();
  // The library abandons a drag when the rows change under it.
  const lift = drag?.lift.ids === ids ? drag.lift : undefined;
  const to = drag?.to ?? 0;
  const canLift = onMove !== undefined;

  useTouchLock(frame, lift !== undefined);

  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [topFor]);

  useEffect(() => {
    if (!isReady || !target || target.index < 0) return;
    // With a row above it, to show where it belongs.
    const offset = (list.current?.getLayout(target.index)?.y ?? 0) - rowHeight;
    list.current?.scrollToOffset({ offset: Math.max(0, offset), animated: false });
  }, [isReady, target, rowHeight]);

  const scrolling = useMemo<Scrolling>(
    () => ({
      ref: list,
      onScroll: (offset) => onScroll?.(offset),
      onReady: () => setReady(true),
      typeOf,
      footerHeight,
    }),
    [onScroll, typeOf, footerHeight],
  );
  const gap = useMemo(
    () => (lift ? { from: lift.from, to, size: rowHeight } : null),
    [lift, to, rowHeight],
  );
  const renderItem = useCallback(
    ({ item, drag: start, isActive }: RenderItemParams<string>) =>
      renderRow(item, {
        lift: canLift ? start : undefined,
        look: isActive ? 'vacated' : undefined,
      }),
    [renderRow, canLift],
  );

  function begin(from: number): void {
    const [values, rows] = [dragValues.current, list.current];
    if (!values || !rows) return;
    // What an earlier drag, or a swipe that lifted nothing, has left behind.
    for (const value of [values.touchTranslate, values.activeCellOffset, values.placeholderOffset])
      value.set(0);
    const start = rows.getAbsoluteLastScrollOffset();
    const windowHeight = rows.getWindowSize().height;
    const end = Math.max(
      0,
      rows.getChildContainerDimensions().height + footerHeight - windowHeight,
    );
    const startTop = (rows.getLayout(from)?.y ?? 0) - start;
    const scrollBy = (distance: number): number => {
      const offset = Math.min(end, Math.max(0, start + distance));
      rows.scrollToOffset({ offset, animated: false });
      return offset - start;
    };
    setDrag({
      lift: { from, ids, values, scrollBy, frame: { startTop, rowHeight, windowHeight } },
      to: from,
    });
    tick();
  }

  return (
    <View ref={frame} style={styles.frame}>
      <GestureHandlerRootView>
        <ScrollingContext value={scrolling}>
          <GapContext value={gap}>
            <DraggableFlatList
              ListComponent={RecyclingList}
              data={ids}
              keyExtractor={keyOf}
              renderItem={renderItem}
              animationConfig={SPRING}
              activationDistance={canLift ? 0 : NEVER}
              dragItemOverflow
              // Its own starts for any row near an edge, and at full speed. LiftedRow does it instead.
              autoscrollThreshold={-1}
              containerStyle={styles.frame}
              onAnimValInit={(values) => (dragValues.current = values)}
              onDragBegin={begin}
              onPlaceholderIndexChange={(index) => setDrag((old) => old && { ...old, to: index })}
              onDragEnd={(move) => {
                setDrag(undefined);
                // The library lets go of a row only when the order changes.
                dragValues.current?.activeIndexAnim.set(-1);
                dragValues.current?.scrollOffset.set(0);
                const id = lift?.ids[move.from];
                if (id !== undefined && move.from !== move.to) onMove?.(id, move.to);
              }}
            />
          </GapContext>
        </ScrollingContext>
      </GestureHandlerRootView>
      {lift ? (
        <LiftedRow lift={lift}>{renderRow(ids[lift.from] ?? '', { look: 'lifted' })}</LiftedRow>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
