import { useContext, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Glyph } from '../components/AppText';
import { TARGET } from '../theme';
import { ScrollerContext } from './SmoothScroller';

const OUT_OF_REACH = 100_000;

/** Lifts its row the moment that it is touched. Screen readers have the row's own move actions. */
export function DragHandle({ onGrab }: { onGrab: () => void }): ReactElement {
  const scroller = useContext(ScrollerContext);
  // The scroller waits for this gesture, which never starts and fails only when the finger lifts.
  const holdScroller = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(OUT_OF_REACH)
        .blocksExternalGesture(scroller as never),
    [scroller],
  );
  return (
    <GestureDetector gesture={holdScroller}>
      <View
        testID="option-handle"
        aria-hidden
        collapsable={false}
        onStartShouldSetResponder={() => true}
        onResponderGrant={onGrab}
        style={styles.handle}
      >
        <Glyph size="heading" tone="secondary">
          ≡
        </Glyph>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
  },
});
