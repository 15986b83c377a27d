// What the part form holds while the user types, and the pure checks that turn it into input.
import uniq from 'lodash/uniq';

import { checkCount, checkName, checkNote, isBlank } from './fields';
import { checkOptionDraft, type OptionDraft } from './optionDraft';
import { refused, type Checked, type DraftCheck } from './problem';
import { OPTION_KINDS } from './types';
import type { Attributes, OptionKind, Part, PartInput, Stock, Unit } from './types';
import { checkNumber, convertLength, splitUnit } from './units';

export interface PartDraft extends Attributes {
  name: string;
  /** A unit that is typed after the number wins over `unit`. */
  quantity: string;
  /** Undefined until the user has touched it. */
  unit: Unit | null | undefined;
  /** The unit of the bag before, after Save & next. */
  lastUnit: Unit | null;
  /** The options that are that bag's, and haven't been touched for this one. */
  kept: readonly OptionKind[];
  note: string;
  /** New labels that were never confirmed. They are stored only with the part. */
  typed: Partial<Record<OptionKind, OptionDraft>>;
}

export const EMPTY_PART_DRAFT: PartDraft = {
  name: '',
  categoryId: null,
  colorId: null,
  sizeId: null,
  quantity: '',
  unit: undefined,
  lastUnit: null,
  kept: [],
  note: '',
  typed: {},
};

export function draftOf(part: Part): PartDraft {
  const { name, categoryId, colorId, sizeId, unit } = part;
  const typed = { quantity: String(part.quantity), note: part.note ?? '' };
  return { ...EMPTY_PART_DRAFT, name, categoryId, colorId, sizeId, unit, ...typed };
}

/** The unit that the user has chosen or typed, if they have. */
export function chosenUnit(draft: PartDraft): Unit | null | undefined {
  const { unit = draft.unit } = splitUnit(draft.quantity);
  return unit;
}

/** An untouched unit follows the owned parts of that name, and is never taken from another bag. */
export function checkUnit(draft: PartDraft, namesakes: readonly Part[]): Checked<Unit | null> {
  const chosen = chosenUnit(draft);
  if (chosen !== undefined) return { value: chosen };
  const [owned, rival] = uniq(namesakes.map(({ unit }) => unit));
  if (owned !== undefined && rival === undefined) return { value: owned };
  return draft.lastUnit ? refused('unitOpen') : { value: null };
}

/** What Quantity shows for a stock in another unit: blank where only the user can say. */
function numberIn(stock: Stock, unit: Unit | null): string {
  return String(checkCount(convertLength(stock, unit) ?? stock.quantity, 0).value ?? '');
}

/** In an edit, a number that the user hasn't changed is converted. */
export function withChosenUnit(draft: PartDraft, unit: Unit | null, original?: Part): PartDraft {
  const follows = original && draft.quantity === numberIn(original, draft.unit ?? null);
  return {
    ...draft,
    unit,
    quantity: follows ? numberIn(original, unit) : splitUnit(draft.quantity).number,
  };
}

export function withChosenOption(draft: PartDraft, kind: OptionKind, id: string | null): PartDraft {
  return { ...draft, [`${kind}Id`]: id, kept: draft.kept.filter((other) => other !== kind) };
}

/** The kinds for which something has been typed. */
export function typedKinds({ typed }: PartDraft): OptionKind[] {
  return OPTION_KINDS.filter(
    (kind) => typed[kind] && !isBlank(typed[kind].label + typed[kind].hex),
  );
}

/** Bags bought together tend to share their category, colour and size, so those stay. */
export function draftForNextPart(saved: PartDraft): PartDraft {
  return { ...saved, name: '', quantity: '', note: '', unit: undefined, kept: OPTION_KINDS };
}

/** Once `bag` is stored in `part`, its unit is known, and labels that were only typed have ids. */
export function afterStoring(draft: PartDraft, bag: PartDraft, part: Part): PartDraft {
  const next = { ...draft, lastUnit: part.unit, typed: { ...draft.typed } };
  for (const kind of OPTION_KINDS) {
    if (!bag.typed[kind] || draft.typed[kind] !== bag.typed[kind]) continue;
    next[`${kind}Id`] = part[`${kind}Id`];
    delete next.typed[kind];
  }
  return next;
}

export function checkDraftQuantity(typed: string, original?: Part): Checked<number> {
  if (!isBlank(typed)) return checkNumber(splitUnit(typed).number, 0);
  return original ? refused('quantityBlank') : { value: 0 };
}

/** Without the unit, which depends on what is owned. */
export type TypedInput = Omit<PartInput, 'unit'>;

/** `original` is the part being edited, as it is stored. `namesakes` tell whether the unit is open. */
export function checkPartDraft(
  draft: PartDraft,
  original?: Part,
  namesakes?: readonly Part[],
): DraftCheck<'name' | 'quantity' | 'note', TypedInput> & { faultyKind?: OptionKind } {
  const name = checkName(draft.name);
  const quantity = checkDraftQuantity(draft.quantity, original);
  const note = checkNote(draft.note);
  const unit = namesakes && checkUnit(draft, namesakes);
  const problems = {
    name: name.problem,
    quantity: quantity.problem ?? unit?.problem,
    note: note.problem,
  };
  const labelled = typedKinds(draft).map(
    (kind) => [kind, draft.typed[kind] && checkOptionDraft(draft.typed[kind], kind).input] as const,
  );
  const faultyKind = labelled.find(([, option]) => !option)?.[0];
  if (name.problem || quantity.problem || unit?.problem || note.problem || faultyKind)
    return { problems, faultyKind, input: null };
  const { categoryId, colorId, sizeId } = draft;
  const input: TypedInput = {
    id: original?.id,
    name: name.value,
    categoryId,
    colorId,
    sizeId,
    // An untouched field must not undo a change that was stored after the form opened.
    quantity: quantity.value === original?.quantity ? undefined : quantity.value,
    note: note.value,
    labelled: labelled.length > 0 ? Object.fromEntries(labelled) : undefined,
  };
  return { problems, input };
}
