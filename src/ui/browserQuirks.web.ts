import type { View } from 'react-native';

const DOUBLE_TAP_MS = 500;

/** Screens change at once in a browser, so a double tap's second half would hit the next one. */
export function swallowRepeatTap(): void {
  window.addEventListener('click', (event) => event.detail > 1 && event.stopPropagation(), {
    capture: true,
    once: true,
    signal: AbortSignal.timeout(DOUBLE_TAP_MS),
  });
}

/**
 * After `hold`, the pointer that is down belongs to the list until it is released: it doesn't
 * scroll the page, and it lives on when the row that it started on is unmounted.
 */
export function watchDragPointer(view: View): { hold(): void; stop(): void } {
  const list = view as unknown as HTMLElement;
  const watching = new AbortController();
  const options = { signal: watching.signal, capture: true, passive: false };
  let down: PointerEvent | null = null;
  let isHeld = false;

  const blockScroll = (event: Event): void => {
    if (isHeld && event.cancelable) event.preventDefault();
  };
  const release = (): void => {
    down?.target?.removeEventListener('touchmove', blockScroll);
    down = null;
    isHeld = false;
  };
  list.addEventListener('pointerdown', (event) => (down = event), options);
  list.addEventListener('touchmove', blockScroll, options);
  window.addEventListener('pointerup', release, options);
  window.addEventListener('pointercancel', release, options);
  // Gesture Handler would take the handover for a cancelled gesture.
  list.addEventListener(
    'lostpointercapture',
    (event) => isHeld && event.stopPropagation(),
    options,
  );

  return {
    hold() {
      if (!down) return;
      isHeld = true;
      list.setPointerCapture(down.pointerId);
      // Touch events stay with their first target, and stop bubbling once it is unmounted.
      down.target?.addEventListener('touchmove', blockScroll, { passive: false });
    },
    stop: () => watching.abort(),
  };
}
