// What the form has to say about the parts that are already owned under a name.
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';

import { checkLabel, checkName } from './fields';
import { labelKey } from './folding';
import { checkUnit, type PartDraft } from './partDraft';
import type { Checked } from './problem';
import { isSameBag, sameKey } from './sameness';
import { nameKey } from './search/keys';
import type { Option, OptionKind, Part, Unit } from './types';

/** Stands for a label that no stored part can have yet. */
const NEW_LABEL = '(new)';

export interface Owned {
  /** Another part has this very name, or one that reads alike. */
  name?: 'same' | 'alike';
  /** The parts that the bag may be, the likeliest first. */
  mayBe: Part[];
  /** Those of them that it is the same as. */
  same: Part[];
  unit: Checked<Unit | null>;
}

// Labels are few, and are compared on each keystroke.
const readingOf = memoize(nameKey);

/** `namesakes` have a name that reads like the draft's. `original` is the part being edited. */
export function compareWithOwned(
  draft: PartDraft,
  namesakes: readonly Part[],
  options: ReadonlyMap<string, Option>,
  original?: Part,
): Owned {
  const typedLabel = (kind: OptionKind): string | undefined =>
    checkLabel(draft.typed[kind]?.label ?? '').value;
  const labelOf = (id: string | null): string | undefined => options.get(id ?? '')?.label;

  function idOf(kind: OptionKind): string | null {
    const key = labelKey(typedLabel(kind) ?? '');
    if (!key) return draft[`${kind}Id`];
    const isTyped = (one: Option): boolean => one.kind === kind && labelKey(one.label) === key;
    return [...options.values()].find(isTyped)?.id ?? NEW_LABEL;
  }

  function fits(part: Part, kind: OptionKind): boolean {
    const chosen = typedLabel(kind) ?? labelOf(draft[`${kind}Id`]);
    return !chosen || readingOf(chosen) === readingOf(labelOf(part[`${kind}Id`]) ?? '');
  }

  const unit = checkUnit(draft, namesakes);
  const name = checkName(draft.name).value ?? '';
  const bag = { name, categoryId: idOf('category'), colorId: idOf('color'), sizeId: idOf('size') };
  const isSame = (part: Part): boolean =>
    !unit.problem && isSameBag(part, { ...bag, unit: unit.value });
  const hasName = (part: Part): boolean => sameKey(part.name) === sameKey(name);

  // An edit is told only of what it changes.
  const others =
    original && isSame(original) ? [] : namesakes.filter(({ id }) => id !== original?.id);
  const fitting = others.filter((part) => fits(part, 'color') && fits(part, 'size'));
  const same = fitting.filter(isSame);
  const isNews = others.length > 0 && !(original && hasName(original));
  return {
    unit,
    same,
    name: isNews ? (others.some(hasName) ? 'same' : 'alike') : undefined,
    mayBe: original
      ? same
      : sortBy(
          fitting,
          (part) => !same.includes(part),
          (part) => part.unit !== unit.value,
          (part) => Number(part.colorId !== bag.colorId) + Number(part.sizeId !== bag.sizeId),
        ),
  };
}
