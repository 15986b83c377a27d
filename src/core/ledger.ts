import { checkCount, MAX_QUANTITY } from './fields';
import { refused, type Checked } from './problem';
import type { Movement, Reason, Stock, Unit } from './types';

/** Taps on one part this close together become one movement. */
export const TAP_WINDOW_MS = 1500;

export type Step = 1 | -1;
export type Direction = Extract<Reason, 'replenish' | 'consume'>;

/** A change that would leave the allowed range is refused whole, never clamped. */
export function quantityAfter(quantity: number, delta: number): Checked<number> {
  const amount = checkCount(Math.abs(delta), 1);
  if (amount.problem) return amount;
  const value = quantity + delta;
  if (value < 0) return refused('notEnoughStock', { stock: quantity });
  if (delta > 0 && quantity === MAX_QUANTITY) return refused('noRoom');
  if (value > MAX_QUANTITY) return refused('notEnoughRoom', { room: MAX_QUANTITY - quantity });
  return { value };
}

export const ADJUST_MODES = ['consume', 'replenish', 'count'] as const;
export type AdjustMode = (typeof ADJUST_MODES)[number];

/** What the Adjust sheet asks for. With 'count', the amount is the number in the drawer. */
export interface Adjustment {
  mode: AdjustMode;
  amount: number;
  note: string | null;
}

export function directionOf(delta: number): Direction {
  return delta > 0 ? 'replenish' : 'consume';
}

export function deltaOf(direction: Direction, amount: number): number {
  return direction === 'replenish' ? amount : -amount;
}

export function stockBefore({ quantityAfter: after, delta, unit, convertedFrom }: Movement): Stock {
  return {
    quantity: after - delta,
    unit: convertedFrom === 'pieces' ? null : (convertedFrom ?? unit),
  };
}

export function stockAfter({ quantityAfter: quantity, unit }: Movement): Stock {
  return { quantity, unit };
}

/** A movement's `convertedFrom`. */
export function conversionOf(before: Unit | null, after: Unit | null): Movement['convertedFrom'] {
  return before === after ? null : (before ?? 'pieces');
}

/** Taking back the first stock would leave a part at 0 with no history. */
export function canUndo({ reason }: Pick<Movement, 'reason'>): boolean {
  return reason !== 'initial';
}

export interface Tap {
  partId: string;
  step: Step;
  /** On the monotonic clock. */
  tappedAt: number;
}

/** The taps that share one movement. */
export interface TapRun {
  movementId: string;
  net: number;
  lastTapAt: number;
}

export function extendRun(run: TapRun | undefined, tap: Tap, freshId: string): TapRun {
  const lastTapAt = tap.tappedAt;
  return run && lastTapAt - run.lastTapAt <= TAP_WINDOW_MS
    ? { movementId: run.movementId, net: run.net + tap.step, lastTapAt }
    : { movementId: freshId, net: tap.step, lastTapAt };
}
