// Version 1.0.0 took labels that are invisible, or that read "Unset".
import { isBlank, isUnsetWord } from './fields';
import { labelKey } from './folding';
import type { Option } from './types';

/** A free label for each of them, by its id. Quotation marks show that it is one. */
export function mendedLabels(options: readonly Option[]): Map<string, string> {
  const taken = new Set(options.map(({ kind, label }) => kind + labelKey(label)));
  const mended = new Map<string, string>();
  let number = 1;
  for (const { id, kind, label } of options) {
    if (!isBlank(label) && !isUnsetWord(label)) continue;
    const quoted = `“${isBlank(label) ? ' ' : label}”`;
    let free = quoted;
    while (taken.has(kind + labelKey(free))) free = `${quoted} ${++number}`;
    taken.add(kind + labelKey(free));
    mended.set(id, free);
  }
  return mended;
}
