// What the forms hold while the user types, and the pure checks that turn it into input.
import { checkHex, checkLabel, checkName, checkNote, checkTypedCount, isBlank } from './fields';
import { deltaOf, quantityAfter, type Direction } from './ledger';
import { refused, type Checked, type Problem } from './problem';
import type { Attributes, OptionInput, OptionKind, Part, PartInput } from './types';

export interface PartDraft extends Attributes {
  name: string;
  quantity: string;
  note: string;
}

export interface OptionDraft {
  label: string;
  hex: string;
}

export interface DraftCheck<Field extends string, Input> {
  problems: Record<Field, Problem | undefined>;
  /** Null while any field has a problem. */
  input: Input | null;
}

export const EMPTY_PART_DRAFT: PartDraft = {
  name: '',
  categoryId: null,
  colorId: null,
  sizeId: null,
  quantity: '',
  note: '',
};

export function draftOf(part: Part): PartDraft {
  const { name, categoryId, colorId, sizeId } = part;
  const quantity = String(part.quantity);
  return { name, categoryId, colorId, sizeId, quantity, note: part.note ?? '' };
}

/** Bags bought together tend to share their category, colour and size. */
export function draftForNextPart(saved: PartDraft): PartDraft {
  return { ...saved, name: '', quantity: '', note: '' };
}

export function checkDraftQuantity(typed: string, original: Part | null): Checked<number> {
  if (!isBlank(typed)) return checkTypedCount(typed, 0);
  return original ? refused('quantityBlank') : { value: 0 };
}

/** `original` is the part being edited, as the form found it, or null when adding. */
export function checkPartDraft(
  draft: PartDraft,
  original: Part | null,
): DraftCheck<'name' | 'quantity' | 'note', PartInput> {
  const name = checkName(draft.name);
  const quantity = checkDraftQuantity(draft.quantity, original);
  const note = checkNote(draft.note);
  const problems = { name: name.problem, quantity: quantity.problem, note: note.problem };
  if (name.problem || quantity.problem || note.problem) return { problems, input: null };
  const input = {
    ...draft,
    id: original?.id,
    name: name.value,
    // An untouched field must not undo a change that was stored after the form opened.
    quantity: quantity.value === original?.quantity ? undefined : quantity.value,
    note: note.value,
  };
  return { problems, input };
}

export function checkOptionDraft(
  draft: OptionDraft,
  kind: OptionKind,
): DraftCheck<keyof OptionDraft, OptionInput> {
  const label = checkLabel(draft.label);
  const hex = checkHex(draft.hex, kind);
  return {
    problems: { label: label.problem, hex: hex.problem },
    input: label.problem || hex.problem ? null : { label: label.value, hex: hex.value },
  };
}

export interface AdjustDraft {
  direction: Direction;
  amount: string;
  note: string;
}

export function checkAdjustDraft(
  draft: AdjustDraft,
  stock: number,
): DraftCheck<'amount' | 'note', { delta: number; result: number; note: string | null }> {
  const amount = checkTypedCount(draft.amount, 1);
  const delta = deltaOf(draft.direction, amount.value ?? 0);
  const result = amount.problem ? amount : quantityAfter(stock, delta);
  const note = checkNote(draft.note);
  return {
    problems: { amount: result.problem, note: note.problem },
    input:
      result.problem || note.problem ? null : { delta, result: result.value, note: note.value },
  };
}
