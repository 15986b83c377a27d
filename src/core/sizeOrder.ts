import findLastIndex from 'lodash/findLastIndex';
import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { tidy } from './search/spelling';
import { sortKey } from './sortKey';

const MILLIMETRES: Record<string, number> = { cm: 10, m: 1000, in: 25.4, inch: 25.4, '"': 25.4 };
const LENGTH = /(?<![\d./])(\d[\d.×]*) ?(cm|m|inch|in|")(?![a-z])/gi;

/** So that 1cm stands after 2mm. */
function inMillimetres(label: string): string {
  return tidy(label).replace(LENGTH, (_, numbers: string, unit: string) => {
    const scale = MILLIMETRES[unit.toLowerCase()] ?? 1;
    return `${numbers.replace(/[\d.]+/g, (number) => (Number(number) * scale).toFixed(3))}mm`;
  });
}

/** `sizes` followed by `added`, except that sizes which stand in number order stay so. */
export function withNewSizes<Size extends { label: string }>(
  sizes: readonly Size[],
  added: readonly Size[],
): Size[] {
  const all = [...sizes, ...added];
  const keys = new Map(all.map((size) => [size, sortKey(inMillimetres(size.label))]));
  const hasNumber = (size: Size): boolean => /\d/.test(keys.get(size) ?? '');
  const inOrder = (some: readonly Size[]): Size[] =>
    sortBy(some.filter(hasNumber), (size) => keys.get(size));
  if (!isEqual(inOrder(sizes), sizes.filter(hasNumber))) return all;

  // The numbered ones stay together: new ones join them, ahead of any words that follow.
  const end = findLastIndex(sizes, hasNumber) + 1 || sizes.length;
  const [numbered, words] = partition(added, hasNumber);
  const places = [...sizes.slice(0, end), ...numbered, ...sizes.slice(end), ...words];
  const next = inOrder(all).values();
  return places.map((size) => (hasNumber(size) ? (next.next().value ?? size) : size));
}
