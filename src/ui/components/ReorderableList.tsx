import { useCallback, useEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { DraggableFlatListProps, RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { watchDragPointer } from '../browserQuirks';
import { Fling, useIsInFlight } from '../fling';
import { tick } from '../haptics';
import { DISMISS_ON_DRAG } from '../keyboard';

type DragValues = Parameters<NonNullable<DraggableFlatListProps<string>['onAnimValInit']>>[0];

/** Without an energy threshold, Reanimated 4 reports a drop half a second late. */
const SPRING = { damping: 30, mass: 0.4, stiffness: 600, energyThreshold: 1e-3 };

export const LIFT_DELAY_MS = 300;

export interface RowDrag {
  lift?: () => void;
  look?: 'lifted' | 'vacated';
  /** The row is flying past, and may leave out whatever is costly to mount. */
  isInFlight?: boolean;
}

interface Props {
  ids: string[];
  rowHeight: number;
  renderRow: (id: string, drag: RowDrag) => ReactNode;
  onMove: (id: string, to: number) => void;
  onScroll?: (offset: number) => void;
  /** Room under the last row. */
  footerHeight: number;
  /** An object: given a callback ref, the library can't auto-scroll. */
  ref?: RefObject<FlatList<string> | null>;
}

function Row(props: RowDrag & Pick<Props, 'renderRow'> & { id: string; fling: Fling }): ReactNode {
  const { id, lift, look } = props;
  return props.renderRow(id, { lift, look, isInFlight: useIsInFlight(props.fling) });
}

/** Drawn over the list, because the row's own cell unmounts during a long auto-scroll. */
function LiftedRow(props: { values: DragValues; children: ReactNode }): ReactElement {
  const { hoverOffset, scrollOffset } = props.values;
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: hoverOffset.value - scrollOffset.value }],
  }));
  return <Animated.View style={[styles.lifted, position]}>{props.children}</Animated.View>;
}

/** Rows of one height that a long press lifts and a drag reorders. */
export function ReorderableList(props: Props): ReactElement {
  const { ids, rowHeight, renderRow, onMove, onScroll, footerHeight, ref } = props;
  const values = useRef<DragValues>(null);
  const [lifted, setLifted] = useState<{ index: number; among: string[]; values: DragValues }>();
  const [fling] = useState(() => new Fling());
  const pointer = useRef<ReturnType<typeof watchDragPointer>>(null);
  // The library abandons a drag when the rows change under it.
  const liftedId = lifted?.among === ids ? ids[lifted.index] : undefined;

  useEffect(() => () => pointer.current?.stop(), []);

  const renderItem = useCallback(
    ({ item, drag, isActive }: RenderItemParams<string>) => (
      <Row
        id={item}
        lift={drag}
        look={isActive ? 'vacated' : undefined}
        fling={fling}
        renderRow={renderRow}
      />
    ),
    [renderRow, fling],
  );

  return (
    <View style={styles.frame}>
      <DraggableFlatList
        ref={ref}
        data={ids}
        keyExtractor={(id) => id}
        renderItem={renderItem}
        getItemLayout={(_, index) => ({ length: rowHeight, offset: rowHeight * index, index })}
        initialNumToRender={6}
        windowSize={3}
        animationConfig={SPRING}
        autoscrollThreshold={rowHeight / 3}
        autoscrollSpeed={rowHeight * 3}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={DISMISS_ON_DRAG}
        containerStyle={styles.frame}
        contentContainerStyle={{ paddingBottom: footerHeight }}
        onContainerLayout={({ containerRef }) => {
          pointer.current ??= watchDragPointer(containerRef.current);
        }}
        onAnimValInit={(current) => (values.current = current)}
        onScrollOffsetChange={(offset) => {
          fling.track(offset);
          onScroll?.(offset);
        }}
        onDragBegin={(index) => {
          if (!values.current) return;
          // The library keeps the distance of a swipe that lifted nothing.
          values.current.touchTranslate.set(0);
          pointer.current?.hold();
          setLifted({ index, among: ids, values: values.current });
          tick();
        }}
        onDragEnd={({ from, to }) => {
          setLifted(undefined);
          // The library lets go of a row only when the order changes.
          if (from === to) values.current?.activeIndexAnim.set(-1);
          else if (ids[from] !== undefined) onMove(ids[from], to);
        }}
      />
      {lifted && liftedId !== undefined ? (
        <LiftedRow values={lifted.values}>{renderRow(liftedId, { look: 'lifted' })}</LiftedRow>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  lifted: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
