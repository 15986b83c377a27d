import memoize from 'lodash/memoize';
import partition from 'lodash/partition';

import { searchFor } from './rule';
import { keysOf, passes } from './tests';

// Labels are few, and spelling them again on each keystroke is slow on a phone.
const keysOfLabel = memoize((name: string) => keysOf({ name, note: null }));

/** Searches each label as if it were a part's name. The exact ones come first. */
export function searchLabels<T extends { label: string }>(items: readonly T[], typed: string): T[] {
  const search = searchFor(typed, []);
  if (!search) return [...items];
  const found = items.filter(({ label }) => passes(search.matches, keysOfLabel(label)));
  return partition(found, ({ label }) => passes(search.exact, keysOfLabel(label))).flat();
}
