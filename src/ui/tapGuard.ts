// One gesture does one thing: for a moment after a tap, its spot takes no other.
import type { GestureResponderEvent } from 'react-native';

import { signal } from './signal';

const DOUBLE_TAP_MS = 500;
export const SPOT_RADIUS = 20;

export const guardedSpot = signal<{ x: number; y: number } | null>(null);
let timer: ReturnType<typeof setTimeout> | undefined;

/** Whether a press counts. One that `repeats` leaves its spot open for the next. */
export function admitPress(event: GestureResponderEvent | undefined, repeats: boolean): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // From a keyboard or a screen reader.
  if (!x || !y) return true;
  const last = guardedSpot.get();
  if (last && Math.max(Math.abs(x - last.x), Math.abs(y - last.y)) <= SPOT_RADIUS) return false;
  if (repeats) return true;
  clearTimeout(timer);
  timer = setTimeout(() => guardedSpot.set(null), DOUBLE_TAP_MS);
  guardedSpot.set({ x, y });
  return true;
}
