import type { FlashListRef } from '@shopify/flash-list';

/**
 * Brings a row into view with the one before it, to show where it belongs. FlashList's own
 * `scrollToIndex` renders five times, and ignores the user's scroll for a while after.
 */
export function scrollToRow<T>(list: FlashListRef<T> | null, index: number): void {
  if (!list || index < 0) return;
  list.scrollToOffset({ offset: list.getLayout(index - 1)?.y ?? 0, animated: false });
}
