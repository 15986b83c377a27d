import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '../textScale';
import { corner, FLOATING_SHADOW, space } from '../theme';
import { Button } from './Button';
import { ToastHost } from './ToastHost';
import type { TouchableProps } from './Touchable';

/** Enough for a toast of three lines. */
export const FIRST_DOCK_ROOM = 80;

interface Props {
  /** Floats in the bottom left corner, because every row has its buttons on the right. */
  add?: TouchableProps;
  /** A message that stays, under the toast. */
  notice?: ReactNode;
  /** The room that the list leaves under its last row. */
  room: number;
  /** It is never given back, as that could move the rows under a finger. */
  onNeedsRoom: (room: number) => void;
}

/** Floats on a list's bottom edge. Add holds still, with messages beside it, or over it in large text. */
export function ListDock({ add, notice, room, onNeedsRoom }: Props): ReactElement {
  const { t } = useTranslation();
  const isStacked = useTextScale() > 1;
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.height > room && onNeedsRoom(layout.height)}
      style={[styles.dock, isStacked ? styles.stacked : styles.inLine]}
    >
      {add ? <Button {...add} label={`＋ ${t('parts.add')}`} style={styles.add} /> : null}
      <View style={[styles.messages, !isStacked && styles.rest]}>
        <ToastHost style={styles.toast} />
        {notice}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    // At 320 px, any more would push a toast's Undo over the rows' − buttons.
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    pointerEvents: 'box-none',
  },
  inLine: { flexDirection: 'row', alignItems: 'flex-end' },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-start' },
  add: { flexGrow: 0, minWidth: 72, borderRadius: corner.pill, boxShadow: FLOATING_SHADOW },
  messages: {
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  rest: { flex: 1 },
  toast: { margin: 0 },
});
