import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastHost } from './ToastHost';

/** Enough for Add over a toast of two lines. */
export const FIRST_DOCK_ROOM = 132;

interface Props {
  /** The floating button, which a toast lifts. */
  children: ReactNode;
  /** A line that stays, under the toast. */
  footer?: ReactNode;
  /** The room that the list leaves under its last row. */
  room: number;
  /** It is never given back, as that could move the rows under a finger. */
  onNeedsRoom: (room: number) => void;
}

/** Floats on a list's bottom edge, where it covers a row's buttons before its words. */
export function ListDock({ children, footer, room, onNeedsRoom }: Props): ReactElement {
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.height > room && onNeedsRoom(layout.height)}
      style={styles.dock}
    >
      {children}
      <ToastHost />
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
});
