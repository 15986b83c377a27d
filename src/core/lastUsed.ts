import type { AdjustMode, Adjustment } from './ledger';

const LONGEST_PAUSE_MS = 10 * 60_000;

/** What the user did last, to be offered again. */
export interface LastUsed {
  /** Set during a run of adjustments, such as counting a drawer. */
  run?: { mode: AdjustMode; at: string };
  note: string | null;
  /** The part that was last entered in the form. Its name may have been corrected since. */
  partId?: string;
}

export const NOTHING_USED: LastUsed = { note: null };

export function afterAdjustment(last: LastUsed, { mode, note }: Adjustment, at: string): LastUsed {
  return { ...last, run: { mode, at }, note: note ?? last.note };
}

/** The choice that Adjust opens on. */
export function firstMode({ run }: LastUsed, stock: number, now: Date): AdjustMode {
  const pause = now.getTime() - Date.parse(run?.at ?? '');
  const mode = run && pause >= 0 && pause <= LONGEST_PAUSE_MS ? run.mode : 'consume';
  return mode === 'consume' && stock === 0 ? 'replenish' : mode;
}
