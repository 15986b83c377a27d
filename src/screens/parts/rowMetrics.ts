import { ROW_GAP, space, TARGET, TYPE } from '@/ui/theme';

/** From this text scale, the stepper needs a line of its own. */
const STACK_FROM = 1.25;
const FIVE_DIGITS = 64;
const BORDERS = 2;

export const ROW_PADDING = 6;

export interface RowMetrics {
  /** From one row's top to the next one's. */
  pitch: number;
  nameLines: number;
  summaryHeight: number;
  statusHeight: number;
  stepperWidth: number;
  stepperHeight: number;
  isStacked: boolean;
}

/** Every row has one height, so that a list can jump to any row without measuring the rest. */
export function rowMetrics(textScale: number): RowMetrics {
  const scaled = (size: number): number => Math.ceil(size * Math.max(1, textScale));
  const isStacked = textScale >= STACK_FROM;
  const nameLines = isStacked ? 3 : 2;
  const summaryHeight =
    space.xs + scaled(TYPE.body[1] * nameLines + TYPE.detail[1] * (isStacked ? 2 : 1));
  const stepperHeight = Math.max(TARGET, scaled(TYPE.heading[1]));
  const statusHeight = isStacked ? scaled(TYPE.caption[1] * 2) : stepperHeight;
  const content = summaryHeight + statusHeight + (isStacked ? stepperHeight : 0);
  return {
    pitch: content + ROW_PADDING * 2 + BORDERS + ROW_GAP,
    nameLines,
    summaryHeight,
    statusHeight,
    stepperWidth: TARGET * 2 + scaled(FIVE_DIGITS),
    stepperHeight,
    isStacked,
  };
}
