import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { rowTop } from './autoScroll';
import type { Lift } from './drag';

/** Drawn over the list, because the row's own cell is recycled during a long auto-scroll. */
export function LiftedRow({ lift, children }: { lift: Lift; children: ReactNode }): ReactElement {
  const { frame, travel } = lift;
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: rowTop(frame, travel.get()) }],
  }));
  return (
    <Animated.View testID="lifted-row" style={[styles.lifted, position]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lifted: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
