import findLastIndex from 'lodash/findLastIndex';
import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { nameKey } from './search/keys';
import { sortKey } from './sortKey';

/** As search spells it, in millimetres, so that 1cm stands after 2mm. */
const orderOf = (label: string): string => sortKey(nameKey(label).replace(/[[\]]/g, ''));

/** `sizes` followed by `added`, except that sizes which stand in number order stay so. */
export function withNewSizes<Size extends { label: string }>(
  sizes: readonly Size[],
  added: readonly Size[],
): Size[] {
  const all = [...sizes, ...added];
  const keys = new Map(all.map((size) => [size, orderOf(size.label)]));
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
