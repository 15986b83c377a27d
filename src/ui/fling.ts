import { startTransition, useEffect, useState } from 'react';

/** In px per ms: faster than anyone reads, or taps. */
const FLING_SPEED = 1.2;
const REST_MS = 120;

/** Follows a list's scroll, and knows when it is flying past. */
export class Fling {
  isFlying = false;
  private last = { offset: 0, at: -Infinity };
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly waiting = new Set<() => void>();

  track(offset: number): void {
    const at = performance.now();
    const isFast = Math.abs(offset - this.last.offset) > FLING_SPEED * (at - this.last.at);
    this.last = { offset, at };
    if (!isFast) return;
    this.isFlying = true;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.isFlying = false;
      startTransition(() => this.waiting.forEach((land) => land()));
    }, REST_MS);
  }

  onRest(land: () => void): () => void {
    this.waiting.add(land);
    if (!this.isFlying) land();
    return () => this.waiting.delete(land);
  }
}

/** True for a row that was mounted during a fling, until the list slows down. */
export function useIsInFlight(fling: Fling): boolean {
  const [isInFlight, setInFlight] = useState(fling.isFlying);
  useEffect(
    () => (isInFlight ? fling.onRest(() => setInFlight(false)) : undefined),
    [fling, isInFlight],
  );
  return isInFlight;
}
