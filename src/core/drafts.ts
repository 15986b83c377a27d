// What the forms hold while the user types, and the pure checks that turn it into input.
import { checkHex, checkLabel, checkName, checkNote, checkTypedCount, isBlank } from './fields';
import { deltaOf, quantityAfter, type AdjustMode, type Adjustment } from './ledger';
import { refused, type Checked, type Problem } from './problem';
import { OPTION_KINDS } from './types';
import type { Attributes, OptionInput, OptionKind, Part, PartInput, Unit } from './types';
import { checkAmountIn, splitUnit } from './units';

export interface PartDraft extends Attributes {
  name: string;
  /** A unit that is typed after the number wins over `unit`. */
  quantity: string;
  unit: Unit | null;
  /** The unit is the last bag's, and wasn't chosen for this one. */
  isUnitKept: boolean;
  note: string;
  /** New labels that were never confirmed. They are stored only with the part. */
  typed: Partial<Record<OptionKind, OptionDraft>>;
}

export interface OptionDraft {
  label: string;
  hex: string;
  /** The label of the option that is being edited. */
  storedLabel?: string;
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
  unit: null,
  isUnitKept: false,
  note: '',
  typed: {},
};

export function draftOf(part: Part): PartDraft {
  const { name, categoryId, colorId, sizeId, unit } = part;
  const typed = { quantity: String(part.quantity), note: part.note ?? '' };
  return { ...EMPTY_PART_DRAFT, name, categoryId, colorId, sizeId, unit, ...typed };
}

export function unitOf(draft: PartDraft): Unit | null {
  const { unit = draft.unit } = splitUnit(draft.quantity);
  return unit;
}

export function withChosenUnit(draft: PartDraft, unit: Unit | null): PartDraft {
  return { ...draft, unit, isUnitKept: false, quantity: splitUnit(draft.quantity).number };
}

/** A kept unit goes with its category, so that clasps are never saved in grams by accident. */
export function withOptions(
  draft: PartDraft,
  changes: Partial<Attributes & Pick<PartDraft, 'typed'>>,
): PartDraft {
  const next = { ...draft, ...changes };
  const isSameCategory =
    next.categoryId === draft.categoryId && !typedKinds(next).includes('category');
  return draft.isUnitKept && !isSameCategory ? { ...next, unit: null } : next;
}

/** The kinds for which something has been typed. */
export function typedKinds({ typed }: PartDraft): OptionKind[] {
  return OPTION_KINDS.filter(
    (kind) => typed[kind] && !isBlank(typed[kind].label + typed[kind].hex),
  );
}

/** Bags bought together tend to share their category, colour and size, so those stay. */
export function draftForNextPart(saved: PartDraft): PartDraft {
  return { ...saved, name: '', quantity: '', note: '', unit: unitOf(saved), isUnitKept: true };
}

/** Labels that were only typed for `bag` have ids once its part is stored. */
export function withStoredLabels(draft: PartDraft, bag: PartDraft, part: Attributes): PartDraft {
  const next = { ...draft, typed: { ...draft.typed } };
  for (const kind of OPTION_KINDS) {
    if (!bag.typed[kind] || draft.typed[kind] !== bag.typed[kind]) continue;
    next[`${kind}Id`] = part[`${kind}Id`];
    delete next.typed[kind];
  }
  return next;
}

/** A common label, with the user's own swatch if they have set one. */
export function withCommonOption({ hex }: OptionDraft, common: OptionInput): OptionDraft {
  return { label: common.label, hex: isBlank(hex) ? (common.hex ?? '') : hex };
}

export function checkDraftQuantity(typed: string, original?: Part): Checked<number> {
  if (!isBlank(typed)) return checkTypedCount(splitUnit(typed).number, 0);
  return original ? refused('quantityBlank') : { value: 0 };
}

/** `original` is the part being edited, as it is stored. */
export function checkPartDraft(
  draft: PartDraft,
  original?: Part,
): DraftCheck<'name' | 'quantity' | 'note', PartInput> & { faultyKind?: OptionKind } {
  const name = checkName(draft.name);
  const quantity = checkDraftQuantity(draft.quantity, original);
  const note = checkNote(draft.note);
  const problems = { name: name.problem, quantity: quantity.problem, note: note.problem };
  const labelled = typedKinds(draft).map(
    (kind) => [kind, draft.typed[kind] && checkOptionDraft(draft.typed[kind], kind).input] as const,
  );
  const faultyKind = labelled.find(([, option]) => !option)?.[0];
  if (name.problem || quantity.problem || note.problem || faultyKind)
    return { problems, faultyKind, input: null };
  const { categoryId, colorId, sizeId } = draft;
  const input: PartInput = {
    id: original?.id,
    name: name.value,
    categoryId,
    colorId,
    sizeId,
    // An untouched field must not undo a change that was stored after the form opened.
    quantity: quantity.value === original?.quantity ? undefined : quantity.value,
    unit: unitOf(draft),
    note: note.value,
    labelled: labelled.length > 0 ? Object.fromEntries(labelled) : undefined,
  };
  return { problems, input };
}

export function checkOptionDraft(
  draft: OptionDraft,
  kind: OptionKind,
): DraftCheck<keyof OptionInput, OptionInput> {
  const label = checkLabel(draft.label, draft.storedLabel);
  const hex = checkHex(draft.hex, kind);
  return {
    problems: { label: label.problem, hex: hex.problem },
    input: label.problem || hex.problem ? null : { label: label.value, hex: hex.value },
  };
}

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
