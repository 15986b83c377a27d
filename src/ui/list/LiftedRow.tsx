import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { autoScroller, type DragFrame } from './autoScroll';

export type DragValues = Parameters<
  NonNullable<DraggableFlatListProps<string>['onAnimValInit']>
>[0];

/** A stalled frame must not turn into a leap. */
const LONGEST_FRAME_MS = 100;

/** The library's offsets are all kept relative to the place and the moment of the lift. */
export interface Lift {
  from: number;
  ids: string[];
  frame: DragFrame;
  values: DragValues;
  /** Scrolls to this distance from the lift, as far as the list goes, and gives what it reached. */
  scrollBy(distance: number): number;
}

/** Drawn over the list, because the row's own cell is recycled during a long auto-scroll. */
export function LiftedRow({ lift, children }: { lift: Lift; children: ReactNode }): ReactElement {
  const { from, frame, values, scrollBy } = lift;
  const { touchTranslate, isTouchActiveNative, scrollOffset, spacerIndexAnim, placeholderOffset } =
    values;
  const { startTop, rowHeight, windowHeight } = frame;
  const last = lift.ids.length - 1;
  const highest = Math.min(startTop, -rowHeight / 3);
  const lowest = Math.max(startTop, windowHeight - (rowHeight * 2) / 3);

  const top = useDerivedValue(() => {
    // On release, the library adds the scroll to the finger's travel.
    const travel = touchTranslate.get() - (isTouchActiveNative.get() ? 0 : scrollOffset.get());
    return clamp(startTop + travel, highest, lowest);
  });
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: top.get() }] }));

  useAnimatedReaction(
    () =>
      clamp(from + Math.round((top.get() + scrollOffset.get() - startTop) / rowHeight), 0, last),
    (to) => {
      // Once let go, the row is on its way to the place that it had.
      if (!isTouchActiveNative.get()) return;
      spacerIndexAnim.set(to);
      placeholderOffset.set((to - from) * rowHeight);
    },
  );

  useEffect(() => {
    const step = autoScroller(frame);
    let [distance, before] = [0, performance.now()];
    let request = requestAnimationFrame(function follow() {
      request = requestAnimationFrame(follow);
      const now = performance.now();
      const scroll = step(
        values.touchTranslate.get(),
        Math.min(now - before, LONGEST_FRAME_MS) / 1000,
      );
      before = now;
      if (scroll === 0 || !values.isTouchActiveNative.get()) return;
      distance = scrollBy(distance + scroll);
      values.scrollOffset.set(distance);
    });
    return () => cancelAnimationFrame(request);
  }, [frame, values, scrollBy]);

  return (
    <Animated.View testID="lifted-row" style={[styles.lifted, position]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lifted: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
