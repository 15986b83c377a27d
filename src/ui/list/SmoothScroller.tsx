import {
  createContext,
  startTransition,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';
import type { ReactElement, Ref, RefObject } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';
import { ScrollView as GestureScrollView } from 'react-native-gesture-handler';

// A phone's own scroll view would not let go of the finger for a drag.
const Scroller =
  Platform.OS === 'web' ? (ScrollView as unknown as typeof GestureScrollView) : GestureScrollView;

/** For a gesture that the scroller must wait for. */
export const ScrollerContext = createContext<RefObject<GestureScrollView | null>>({
  current: null,
});

/** Drawn beyond the screen even at rest, or a fling would start on blank rows. */
export const DRAW_DISTANCE = 500;

/**
 * The rows that a scroll asks for are still out of view, so React may draw them between frames.
 * Once the scroll is about to catch up with them, they can't wait.
 */
export function SmoothScroller({
  ref,
  onScroll,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollView | null> }): ReactElement {
  const scroller = useRef<GestureScrollView>(null);
  useImperativeHandle(ref, () => scroller.current as ScrollView, []);
  const offsets = useRef({ latest: 0, drawn: 0 });
  useLayoutEffect(() => {
    offsets.current.drawn = offsets.current.latest;
  });
  const follow: typeof onScroll = (event) => {
    const offset = (offsets.current.latest = event.nativeEvent.contentOffset.y);
    if (Math.abs(offset - offsets.current.drawn) > DRAW_DISTANCE) onScroll?.(event);
    else startTransition(() => onScroll?.(event));
  };
  return (
    <ScrollerContext value={scroller}>
      <Scroller {...rest} ref={scroller} scrollEventThrottle={1} onScroll={follow} />
    </ScrollerContext>
  );
}
