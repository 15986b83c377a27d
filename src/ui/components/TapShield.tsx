import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KEEP_FOCUS } from '../keepFocus';
import { guardedSpot, SPOT_RADIUS } from '../tapGuard';

/** Takes in the spot's rim, wherever the pixels fall. */
const RADIUS = SPOT_RADIUS + 1;

/** Covers the guarded spot, for what isn't a Touchable: fields, tabs, backdrops. One for a window. */
export function TapShield(): ReactElement | null {
  const spot = guardedSpot.useValue();
  // A group's own taps must get through.
  if (!spot || spot.group) return null;
  return (
    <View
      {...KEEP_FOCUS}
      testID="tap-shield"
      aria-hidden
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.shield, { left: spot.x - RADIUS, top: spot.y - RADIUS }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: RADIUS * 2,
    height: RADIUS * 2,
    borderRadius: RADIUS,
  },
});
