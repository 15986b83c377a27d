import type { RefObject } from 'react';
import type { View } from 'react-native';

/** On a phone, `scrollEnabled` stops a touch that is already down from scrolling. */
export function useTouchLock(_frame: RefObject<View | null>, _isLocked: boolean): void {}
