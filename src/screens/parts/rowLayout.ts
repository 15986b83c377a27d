import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import type { Palette } from '@/ui/palettes';
import { ROW_GAP, rowCardStyles, space, TARGET, TYPE } from '@/ui/theme';

import { MAX_DIGIT_SCALE } from '../shared/Stepper';

/** From this text scale, the stepper needs a line of its own. */
const STACK_FROM = 1.25;
const FIVE_DIGITS = 64;
const PADDING = 6;
const BORDERS = 2;

export const SWATCH_SIZE = 40;

type Styles = Record<
  'card' | 'lifted' | 'vacated' | 'face' | 'sketch' | 'swatch' | 'stepper',
  ViewStyle
> &
  Record<'handle' | 'status' | 'net', TextStyle>;

export interface RowLayout {
  /** From one row's top to the next one's. */
  pitch: number;
  nameLines: number;
  attributeLines: number;
  styles: Styles;
}

/**
 * Every row has one height, so that a list can jump to any row without measuring the rest. That
 * also lets the pieces be placed directly: each wrapping view would cost frames in a fast scroll.
 */
export function rowLayout(palette: Palette, textScale: number): RowLayout {
  const scaled = (size: number): number => Math.ceil(size * Math.max(1, textScale));
  const isStacked = textScale >= STACK_FROM;
  const [nameLines, attributeLines] = isStacked ? [3, 2] : [2, 1];
  const summary = PADDING + scaled(TYPE.body[1] * nameLines + TYPE.detail[1] * attributeLines);
  const stepperHeight = Math.max(TARGET, scaled(TYPE.heading[1]));
  const stepperWidth = TARGET * 2 + Math.min(scaled(FIVE_DIGITS), FIVE_DIGITS * MAX_DIGIT_SCALE);
  const statusHeight = scaled(TYPE.caption[1] * 2);
  const footer = space.xs + stepperHeight + PADDING + (isStacked ? statusHeight : 0);
  const besideSummary = (height: number): number => (summary + PADDING - height) / 2;
  const aroundSummary = {
    justifyContent: 'center',
    paddingTop: PADDING,
    paddingBottom: footer,
    paddingLeft: SWATCH_SIZE + space.md * 2,
    paddingRight: scaled(space.lg) + space.md,
  } as const;
  const shared = rowCardStyles(palette);

  const styles = StyleSheet.create({
    ...shared,
    card: { ...shared.card, height: summary + footer + BORDERS },
    face: { ...aroundSummary, flex: 1 },
    sketch: aroundSummary,
    swatch: { position: 'absolute', left: space.md, top: besideSummary(SWATCH_SIZE) },
    handle: { position: 'absolute', right: space.md, top: besideSummary(scaled(TYPE.heading[1])) },
    status: {
      position: 'absolute',
      left: space.md,
      right: isStacked ? space.md : stepperWidth + PADDING + scaled(space.xl),
      bottom: PADDING + (isStacked ? stepperHeight + space.xs : (stepperHeight - statusHeight) / 2),
    },
    net: {
      position: 'absolute',
      right: stepperWidth + PADDING + space.xs,
      bottom: PADDING + (stepperHeight - scaled(TYPE.body[1])) / 2,
    },
    stepper: {
      position: 'absolute',
      right: PADDING,
      bottom: PADDING,
      width: stepperWidth,
      height: stepperHeight,
    },
  });
  return { pitch: summary + footer + BORDERS + ROW_GAP, nameLines, attributeLines, styles };
}
