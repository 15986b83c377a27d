import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import partition from 'lodash/partition';

import { PART_KEYS, type PartKey } from './keys';
import { searchFor, type Test } from './rule';

// Labels are few, and spelling them again on each keystroke is slow on a phone.
const keysOf = memoize((name: string) =>
  mapValues(PART_KEYS, (keyOf) => keyOf({ name, note: null })),
);

function passes(test: Test, keys: Record<PartKey, string>): boolean {
  if ('all' in test) return test.all.every((one) => passes(one, keys));
  if ('any' in test) return test.any.some((one) => passes(one, keys));
  return 'key' in test && keys[test.key].includes(test.holds);
}

/** Searches each label as if it were a part's name. The exact ones come first. */
export function searchLabels<T extends { label: string }>(items: readonly T[], typed: string): T[] {
  const search = searchFor(typed, []);
  if (!search) return [...items];
  const found = items.filter(({ label }) => passes(search.matches, keysOf(label)));
  return partition(found, ({ label }) => passes(search.exact, keysOf(label))).flat();
}
