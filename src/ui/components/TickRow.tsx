import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { space, TARGET, themedStyles } from '../theme';
import { Glyph } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  testID: string;
  isTicked: boolean;
  /** Without it, the row can't be ticked. */
  onTick?: (isTicked: boolean) => void;
  isHeading?: boolean;
  children: ReactNode;
}

/** A line of a list, with a checkbox. */
export function TickRow({ testID, isTicked, onTick, isHeading, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      testID={testID}
      role="checkbox"
      aria-checked={isTicked}
      disabled={!onTick}
      staysReadable
      staysPut
      onPress={() => onTick?.(!isTicked)}
      style={[styles.row, isHeading && styles.heading]}
    >
      <View style={[styles.box, isTicked && styles.ticked, !onTick && styles.absent]}>
        {isTicked ? (
          <Glyph tone="onAction" bold allowFontScaling={false}>
            ✓
          </Glyph>
        ) : null}
      </View>
      <View style={styles.words}>{children}</View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  heading: { backgroundColor: palette.inset },
  box: {
    width: TARGET / 2,
    height: TARGET / 2,
    alignItems: 'center',
    borderRadius: space.xs,
    borderWidth: 2,
    borderColor: palette.secondary,
  },
  ticked: { borderColor: palette.action, backgroundColor: palette.action },
  absent: { borderColor: 'transparent' },
  words: { flex: 1 },
}));
