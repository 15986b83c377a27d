// Joins two rows that hold one bag.
import uniq from 'lodash/uniq';

import { checkNote, MAX_QUANTITY } from './fields';
import { refused, type Checked } from './problem';
import type { Part } from './types';

export interface PartWithHistory {
  part: Part;
  entries: number;
}

export interface Combination extends Pick<Part, 'quantity' | 'note'> {
  kept: Part;
  dropped: Part;
}

/** The one with the longer history stays, or else the first. */
export function checkCombination(a: PartWithHistory, b: PartWithHistory): Checked<Combination> {
  const [kept, dropped] = b.entries > a.entries ? [b.part, a.part] : [a.part, b.part];
  const quantity = kept.quantity + dropped.quantity;
  if (quantity > MAX_QUANTITY) return refused('sumTooLarge', { sum: quantity });
  const note = checkNote(uniq([kept.note, dropped.note]).join('\n'));
  if (note.problem) return refused('notesTooLong', note.problem.values);
  return { value: { kept, dropped, quantity, note: note.value } };
}
