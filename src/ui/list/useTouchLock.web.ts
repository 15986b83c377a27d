import { useEffect, useEffectEvent, type RefObject } from 'react';

/** A browser would scroll with the touch that drags a row, and then cancel the drag. */
export function useTouchLock(frame: RefObject<HTMLElement | null>, isLocked: boolean): void {
  const block = useEffectEvent((event: TouchEvent) => {
    if (isLocked && event.cancelable) event.preventDefault();
  });
  // From the start: a listener that is added during a touch can't cancel it.
  useEffect(() => {
    const watching = new AbortController();
    const options = { signal: watching.signal, capture: true, passive: false };
    frame.current?.addEventListener('touchmove', (event) => block(event), options);
    return () => watching.abort();
  }, [frame]);
}
