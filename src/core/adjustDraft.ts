// What the Adjust sheet holds while the user types.
import { checkNote } from './fields';
import { deltaOf, quantityAfter, type AdjustMode, type Adjustment } from './ledger';
import type { DraftCheck } from './problem';
import type { Part } from './types';
import { checkAmountIn } from './units';

export interface AdjustDraft {
  mode: AdjustMode;
  amount: string;
  note: string;
}

export function checkAdjustDraft(
  { mode, ...typed }: AdjustDraft,
  { quantity: stock, unit }: Pick<Part, 'quantity' | 'unit'>,
): DraftCheck<'amount' | 'note', Adjustment> & { result?: number } {
  const amount = checkAmountIn(unit, typed.amount, mode === 'count' ? 0 : 1);
  const result =
    amount.problem || mode === 'count' ? amount : quantityAfter(stock, deltaOf(mode, amount.value));
  // A count that agrees logs nothing, so there is nothing for a note to go with.
  const note = checkNote(result.value === stock ? null : typed.note);
  const isValid = !amount.problem && !result.problem && !note.problem;
  return {
    problems: { amount: result.problem, note: note.problem },
    input: isValid ? { mode, amount: amount.value, note: note.value } : null,
    result: result.value,
  };
}
