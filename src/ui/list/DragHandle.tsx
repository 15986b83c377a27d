import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '../components/AppText';
import { TARGET } from '../theme';

/** Lifts its row the moment that it is touched. Screen readers have the row's own move actions. */
export function DragHandle({ onGrab }: { onGrab: () => void }): ReactElement {
  return (
    <View
      testID="option-handle"
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderGrant={onGrab}
      style={styles.handle}
    >
      <Glyph size="heading" tone="secondary">
        ≡
      </Glyph>
    </View>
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
