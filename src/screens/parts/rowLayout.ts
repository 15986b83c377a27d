import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import type { Palette } from '@/ui/palettes';
import { corner, rowCardStyles, space, TARGET, TYPE } from '@/ui/theme';

import { MAX_DIGIT_SCALE } from '../stock/Stepper';

/** From this text scale, the stepper needs a line of its own. */
const STACK_FROM = 1.25;
/** With less room than this beside the stepper, the labels take a line above it. */
const NARROW_BELOW = 170;
const WIDEST_QUANTITY = 60;
const HANDLE = 26;
const EDGE = 3;
const BORDERS = 2;
/** The search field, the count and the tabs take at least this. */
const AROUND_LIST = TARGET * 3;

const WRAPPING = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignContent: 'flex-end',
  columnGap: space.sm,
} as const;

export const SWATCH_SIZE = 22;

type Styles = Record<'card' | 'lifted' | 'face' | 'swatch' | 'labels' | 'stepper', ViewStyle> &
  Record<'name' | 'note' | 'status' | 'handle' | 'net', TextStyle>;

export interface RowLayout {
  /** The labels stand above the stepper, and only the status beside it. */
  isNarrow: boolean;
  /** The most that the screen can show. */
  rowsInView: number;
  textScale: number;
  styles: Styles;
}

/** Text wraps and the row grows. The rest is placed directly: each wrapping view would cost frames. */
export function rowLayout(
  palette: Palette,
  textScale: number,
  screen: { width: number; height: number },
): RowLayout {
  const scale = Math.max(1, textScale);
  const scaled = (size: number): number => Math.ceil(size * scale);
  const stepperWidth =
    TARGET * 2 + Math.min(scaled(WIDEST_QUANTITY), WIDEST_QUANTITY * MAX_DIGIT_SCALE);
  const stepperHeight = Math.max(TARGET, scaled(TYPE.body[1] + TYPE.fine[1]) + space.md);
  const besideStepper = stepperWidth + EDGE + space.xs;
  const isStacked = scale >= STACK_FROM;
  const isNarrow =
    !isStacked && (screen.width - space.md * 3 - besideStepper) / scale < NARROW_BELOW;

  const nameLine = scaled(TYPE.body[1]);
  const [aboveName, belowName] = isNarrow ? [6, 1] : [9, 3];
  const [labelsLine, statusLine] = [scaled(TYPE.caption[1]), scaled(TYPE.fine[1])];
  const aboveStepper = isNarrow ? labelsLine : 0;
  const besideName = (size: number): number => aboveName + (nameLine - size) / 2;
  const bottom = EDGE + (isStacked ? stepperHeight + space.xs : 0);
  const minHeight =
    aboveName + nameLine + belowName + aboveStepper + stepperHeight + EDGE + BORDERS;
  const shared = rowCardStyles(palette);

  const arrangements = {
    wide: {
      labels: {
        ...WRAPPING,
        marginRight: besideStepper,
        minHeight: stepperHeight - statusLine,
        marginTop: -2,
      },
      status: { marginRight: besideStepper, height: statusLine, marginBottom: 2 },
    },
    narrow: {
      labels: { ...WRAPPING, marginRight: space.sm },
      status: { marginRight: besideStepper, height: stepperHeight, paddingTop: space.xs },
    },
    stacked: { labels: { ...WRAPPING, marginRight: space.md }, status: { height: statusLine } },
  };

  const styles = StyleSheet.create({
    ...shared,
    // As high before its part has been read as an ordinary row is after.
    card: { ...shared.card, minHeight },
    face: { paddingLeft: space.md, paddingTop: aboveName, paddingBottom: bottom },
    swatch: { position: 'absolute', left: space.md, top: besideName(SWATCH_SIZE) },
    name: { marginLeft: SWATCH_SIZE + space.sm, marginRight: HANDLE, marginBottom: belowName },
    handle: { position: 'absolute', right: space.md, top: aboveName },
    note: { marginRight: space.md },
    ...arrangements[isStacked ? 'stacked' : isNarrow ? 'narrow' : 'wide'],
    net: {
      position: 'absolute',
      right: space.xs,
      top: aboveName,
      paddingHorizontal: space.xs,
      borderRadius: corner.sm,
      backgroundColor: palette.card,
    },
    stepper: {
      position: 'absolute',
      right: EDGE,
      bottom: EDGE,
      width: stepperWidth,
      height: stepperHeight,
    },
  });
  return {
    isNarrow,
    rowsInView: Math.ceil((screen.height - AROUND_LIST) / minHeight),
    textScale,
    styles,
  };
}
