// What a search asks of a part. SQL runs it on all parts, and `passes` on one.
import mapValues from 'lodash/mapValues';

import type { Attributes, OptionKind } from '../types';
import { PART_KEYS, type PartKey, type Searched } from './keys';

export type Test =
  | { key: PartKey; holds: string }
  | { kind: OptionKind; ids: string[] }
  | { all: Test[] }
  | { any: Test[] };

export type Keyed = Record<PartKey, string> & Partial<Attributes>;

export function keysOf(searched: Searched): Keyed {
  return mapValues(PART_KEYS, (keyOf) => keyOf(searched));
}

export function passes(test: Test, part: Keyed): boolean {
  if ('all' in test) return test.all.every((one) => passes(one, part));
  if ('any' in test) return test.any.some((one) => passes(one, part));
  if ('ids' in test) return test.ids.includes(part[`${test.kind}Id`] ?? '');
  return part[test.key].includes(test.holds);
}
