import type { AdjustMode, Adjustment, Direction } from './ledger';

/** Counting a drawer is a session. Later, a number typed into Adjust means an amount again. */
const COUNTING_MS = 10 * 60_000;

/** What the user did last, to be offered again. */
export interface LastUsed {
  direction: Direction;
  /** Set while the last adjustment was a count. */
  countedAt?: string;
  note: string | null;
  /** The part that was last entered in the form. Its name may have been corrected since. */
  partId?: string;
}

export const NOTHING_USED: LastUsed = { direction: 'consume', note: null };

export function afterAdjustment(last: LastUsed, { mode, note }: Adjustment, at: string): LastUsed {
  const choice = mode === 'count' ? { countedAt: at } : { direction: mode, countedAt: undefined };
  return { ...last, ...choice, note: note ?? last.note };
}

/** The choice that Adjust opens on. */
export function firstMode(
  { direction, countedAt }: LastUsed,
  stock: number,
  now: Date,
): AdjustMode {
  const sinceCount = now.getTime() - Date.parse(countedAt ?? '');
  if (sinceCount >= 0 && sinceCount <= COUNTING_MS) return 'count';
  return stock === 0 ? 'replenish' : direction;
}
