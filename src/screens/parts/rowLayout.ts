import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import type { Palette } from '@/ui/palettes';
import { corner, ROW_GAP, rowCardStyles, space, TARGET, TYPE } from '@/ui/theme';

import { MAX_DIGIT_SCALE } from '../stock/Stepper';

/** From this text scale, the stepper needs a line of its own. */
const STACK_FROM = 1.25;
/** With less room than this beside the stepper, colour and size take a line each. */
const NARROW_BELOW = 170;
const WIDEST_QUANTITY = 60;
const HANDLE = 26;
const EDGE = 3;
const BORDERS = 2;

export const SWATCH_SIZE = 22;

type Styles = Record<'card' | 'lifted' | 'face' | 'swatch' | 'details' | 'stepper', ViewStyle> &
  Record<'handle' | 'net', TextStyle>;

export interface RowLayout {
  /** From one row's top to the next one's. */
  pitch: number;
  /** The room for the name and for the details, in px at the normal text size. */
  nameWidth: number;
  detailsWidth: number;
  isNarrow: boolean;
  styles: Styles;
}

/**
 * Every row has one height, so that a list can jump to any row without measuring the rest. That
 * also lets the pieces be placed directly: each wrapping view would cost frames in a fast scroll.
 */
export function rowLayout(palette: Palette, textScale: number, screenWidth: number): RowLayout {
  const scale = Math.max(1, textScale);
  const scaled = (size: number): number => Math.ceil(size * scale);
  const isStacked = scale >= STACK_FROM;
  const cardWidth = screenWidth - space.md * 2 - BORDERS;
  const stepperWidth =
    TARGET * 2 + Math.min(scaled(WIDEST_QUANTITY), WIDEST_QUANTITY * MAX_DIGIT_SCALE);
  const stepperHeight = Math.max(TARGET, scaled(TYPE.body[1]) + space.xl);
  const detailsRight = isStacked ? space.md : stepperWidth + EDGE + space.xs;
  const detailsWidth = (cardWidth - space.md - detailsRight) / scale;
  const isNarrow = detailsWidth < NARROW_BELOW;

  const nameLeft = space.md + SWATCH_SIZE + space.sm;
  const nameHeight = scaled(TYPE.tight[1] * 2);
  const lines = scaled(TYPE.fine[1] * (isNarrow ? 3 : 2.25));
  const footer = isStacked ? lines + space.xs + stepperHeight : Math.max(lines, stepperHeight);
  const height = EDGE + nameHeight + footer + EDGE + BORDERS;
  const besideName = (size: number): number => EDGE + (nameHeight - size) / 2;
  const shared = rowCardStyles(palette);

  const styles = StyleSheet.create({
    ...shared,
    card: { ...shared.card, height },
    face: {
      flex: 1,
      paddingTop: EDGE,
      paddingBottom: footer + EDGE,
      paddingLeft: nameLeft,
      paddingRight: HANDLE,
    },
    swatch: { position: 'absolute', left: space.md, top: besideName(SWATCH_SIZE) },
    handle: { position: 'absolute', right: space.md, top: besideName(scaled(TYPE.body[1])) },
    details: {
      position: 'absolute',
      left: space.md,
      right: detailsRight,
      top: EDGE + nameHeight,
      height: isStacked ? lines : footer,
      justifyContent: 'center',
    },
    net: {
      position: 'absolute',
      right: space.sm,
      top: besideName(scaled(TYPE.body[1])),
      paddingHorizontal: space.sm,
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
    pitch: height + ROW_GAP,
    nameWidth: (cardWidth - nameLeft - HANDLE) / scale,
    detailsWidth,
    isNarrow,
    styles,
  };
}
