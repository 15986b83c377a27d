import { selectionAsync } from 'expo-haptics';

/** A light tick. A device that can't give one is no reason to fail the tap. */
export function tick(): void {
  selectionAsync().catch(() => undefined);
}
