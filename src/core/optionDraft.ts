// What an option's editor holds while the user types.
import { commonSwatchOf } from './commonOptions';
import { checkHex, checkLabel } from './fields';
import type { DraftCheck } from './problem';
import type { OptionInput, OptionKind } from './types';

export interface OptionDraft {
  label: string;
  hex: string;
  /** An option that exists keeps its swatch under any label. */
  isStored?: boolean;
}

export const EMPTY_OPTION_DRAFT: OptionDraft = { label: '', hex: '' };

/** A new colour's swatch follows its label, until the user sets or clears it. */
export function withLabel(draft: OptionDraft, kind: OptionKind, label: string): OptionDraft {
  const swatchOf = (text: string): string => commonSwatchOf(text) ?? '';
  const follows = kind === 'color' && !draft.isStored && draft.hex === swatchOf(draft.label);
  return { ...draft, label, hex: follows ? swatchOf(label) : draft.hex };
}

export function checkOptionDraft(
  draft: OptionDraft,
  kind: OptionKind,
): DraftCheck<keyof OptionInput, OptionInput> {
  const label = checkLabel(draft.label);
  const hex = checkHex(draft.hex, kind);
  return {
    problems: { label: label.problem, hex: hex.problem },
    input: label.problem || hex.problem ? null : { label: label.value, hex: hex.value },
  };
}
