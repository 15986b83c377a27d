// One gesture does one thing: the second half of a double tap can't reach what the first uncovered.
import type { GestureResponderEvent } from 'react-native';

import { signal } from './signal';

const DOUBLE_TAP_MS = 400;
export const SPOT_RADIUS = 48;

/** What a tap on a control does to the screen under the finger. Without these, it changes it. */
export interface TapEffect {
  /** It opens and uncovers nothing, as with − and +. */
  staysPut?: boolean;
  /** Controls that take each other's place, and are tapped in a quick run. */
  group?: string;
}

export const guardedSpot = signal<{ x: number; y: number; group?: string } | null>(null);
let timer: ReturnType<typeof setTimeout> | undefined;

/** Whether a press counts. */
export function admitPress(
  event: GestureResponderEvent | undefined,
  { staysPut, group }: TapEffect = {},
): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // From a keyboard or a screen reader.
  if (!x || !y) return true;
  const last = guardedSpot.get();
  const isNear = last && Math.hypot(x - last.x, y - last.y) <= SPOT_RADIUS;
  if (isNear && !(group && group === last.group)) return false;
  if (staysPut) return true;
  clearTimeout(timer);
  timer = setTimeout(() => guardedSpot.set(null), DOUBLE_TAP_MS);
  guardedSpot.set({ x, y, group });
  return true;
}
