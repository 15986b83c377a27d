// The rows of the list: parts' ids, with headings among them. No id can hold a bracket.
import type { Matches } from '@/repositories/repository';

const PARTIAL_HEADING = '(partial)';
export const ONLY_PARTIAL = '(only partial)';
export const NO_MATCHES = '(none)';
const CLOSEST_HEADING = '(closest)';

export const isPartRow = (row: string): boolean => !row.startsWith('(');

/** The word that a heading over closest parts says was left out. */
export function leftOutOf(row: string): string | undefined {
  return row.startsWith(CLOSEST_HEADING) ? row.slice(CLOSEST_HEADING.length) : undefined;
}

export function rowsOf({ exact, partial, closest, hasExact }: Matches): string[] {
  const near = closest.flatMap(({ leftOut, ids }) => [CLOSEST_HEADING + leftOut, ...ids]);
  if (partial.length > 0)
    return exact.concat(hasExact ? PARTIAL_HEADING : ONLY_PARTIAL, partial, near);
  return near.length > 0 ? [NO_MATCHES, ...near] : exact;
}

export const countMatches = ({ exact, partial }: Matches): number => exact.length + partial.length;
