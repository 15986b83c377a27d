import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import type { Palette } from '@/ui/palettes';
import { corner, rowCardStyles, space, TARGET, TYPE } from '@/ui/theme';

import { MAX_DIGIT_SCALE } from '../stock/Stepper';

/** From this text scale, the stepper needs a line of its own. */
const STACK_FROM = 1.25;
/** With less room than this beside the stepper, a category would nearly always be cut. */
const NARROW_BELOW = 170;
const WIDEST_QUANTITY = 60;
const HANDLE = 26;
const EDGE = 3;
const BORDERS = 2;

export const SWATCH_SIZE = 22;

type Styles = Record<
  'card' | 'lifted' | 'face' | 'swatch' | 'details' | 'facts' | 'stepper',
  ViewStyle
> &
  Record<'name' | 'category' | 'fixed' | 'handle' | 'net', TextStyle>;

export interface RowLayout {
  /** The category and the date take a line of their own, under the stepper. */
  isNarrow: boolean;
  textScale: number;
  styles: Styles;
}

/** Text wraps and the row grows. The rest is placed directly: each wrapping view would cost frames. */
export function rowLayout(palette: Palette, textScale: number, screenWidth: number): RowLayout {
  const scale = Math.max(1, textScale);
  const scaled = (size: number): number => Math.ceil(size * scale);
  const stepperWidth =
    TARGET * 2 + Math.min(scaled(WIDEST_QUANTITY), WIDEST_QUANTITY * MAX_DIGIT_SCALE);
  const stepperHeight = Math.max(TARGET, scaled(TYPE.body[1] + TYPE.fine[1]) + space.md);
  const besideStepper = stepperWidth + EDGE + space.xs;
  const isStacked = scale >= STACK_FROM;
  const isNarrow =
    !isStacked && (screenWidth - space.md * 3 - besideStepper) / scale < NARROW_BELOW;

  const nameLine = scaled(TYPE.body[1]);
  const [aboveName, belowName] = isNarrow ? [6, 0] : [9, 3];
  const factsLine = isNarrow ? scaled(TYPE.fine[1]) : 0;
  const besideName = (size: number): number => aboveName + (nameLine - size) / 2;
  const bottom = EDGE + (isStacked ? stepperHeight + space.xs : 0);
  const shared = rowCardStyles(palette);

  const styles = StyleSheet.create({
    ...shared,
    // As high before its part has been read as an ordinary row is after.
    card: {
      ...shared.card,
      minHeight: aboveName + nameLine + belowName + stepperHeight + factsLine + EDGE + BORDERS,
    },
    face: { paddingLeft: space.md, paddingTop: aboveName, paddingBottom: bottom },
    swatch: { position: 'absolute', left: space.md, top: besideName(SWATCH_SIZE) },
    name: { marginLeft: SWATCH_SIZE + space.sm, marginRight: HANDLE, marginBottom: belowName },
    handle: { position: 'absolute', right: space.md, top: aboveName },
    details: isStacked
      ? { marginRight: space.md }
      : { marginRight: besideStepper, minHeight: stepperHeight, justifyContent: 'center' },
    facts: { flexDirection: 'row', paddingRight: space.xs },
    category: { flexShrink: 1 },
    fixed: { flexShrink: 0 },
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
      bottom: EDGE + factsLine,
      width: stepperWidth,
      height: stepperHeight,
    },
  });
  return { isNarrow, textScale, styles };
}
