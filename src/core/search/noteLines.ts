import type { Part } from '../types';
import { PART_KEYS } from './keys';
import type { Search } from './rule';
import { keysOf, passes } from './tests';

/** The lines of its note without which a search would not have listed the part where it does. */
export function matchedNoteLines({ matches, closest }: Search, part: Part): string[] {
  if (!part.note) return [];
  const keyed = { ...part, ...keysOf(part) };
  const test = [matches, ...closest.map((near) => near.test)].find((one) => passes(one, keyed));
  const suffices = (lines: string[]): boolean =>
    !test ||
    passes(test, { ...keyed, noteKey: PART_KEYS.noteKey({ ...part, note: lines.join('\n') }) });
  if (suffices([])) return [];
  const all = part.note.split('\n');
  return all.reduceRight((needed, line) => {
    const others = needed.filter((other) => other !== line);
    return suffices(others) ? others : needed;
  }, all);
}
