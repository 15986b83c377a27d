import type { View } from 'react-native';

// Phones need neither of these. See the .web.ts twin.

export function swallowRepeatTap(): void {}

export function watchDragPointer(_list: View): { hold(): void; stop(): void } {
  return { hold() {}, stop() {} };
}
