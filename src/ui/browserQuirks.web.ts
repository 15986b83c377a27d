import { InteractionManager } from 'react-native';

const DOUBLE_TAP_MS = 500;

// Without a deadline, lists wait for an idle moment to draw new rows, and a held touch allows none.
InteractionManager.setDeadline(10);

/** Screens change at once in a browser, so a double tap's second half would hit the next one. */
export function swallowRepeatTap(): void {
  const swallow = (event: MouseEvent): void => {
    if (event.detail < 2) return;
    event.stopPropagation();
    event.preventDefault();
  };
  window.addEventListener('click', swallow, {
    capture: true,
    once: true,
    signal: AbortSignal.timeout(DOUBLE_TAP_MS),
  });
}

/** react-native-web's selectTextOnFocus waits for a timer, which a quick keystroke can beat. */
export function selectOnFocus(input: HTMLInputElement): void {
  input.select();
}

let backGuard: { address: string; onBack: () => void } | null = null;

// Added on load, to come before the router's own listener.
window.addEventListener('popstate', (event) => {
  if (!backGuard) return;
  event.stopImmediatePropagation();
  if (location.pathname === backGuard.address) backGuard.onBack();
  else history.forward();
});

/** The router asks no guard about the browser's Back, so this undoes it and calls `onBack`. */
export function interceptBrowserBack(onBack: () => void): () => void {
  backGuard = { address: location.pathname, onBack };
  return () => void (backGuard = null);
}

/**
 * After `hold`, the pointer that is down belongs to the list until it is released: it doesn't
 * scroll the page, and it lives on when the row that it started on is unmounted.
 */
export function watchDragPointer(list: HTMLElement): { hold(): void; stop(): void } {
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
