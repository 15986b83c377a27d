// What a search asks of a part. SQL runs it on all parts, and `passes` on one.
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import uniqWith from 'lodash/uniqWith';

import type { Attributes, OptionKind } from '../types';
import { PART_KEYS, type PartKey, type Searched } from './keys';

export type Test =
  | { key: PartKey; holds: string }
  | { kind: OptionKind; ids: string[] }
  | { all: Test[] }
  | { any: Test[] };

export type Keyed = Record<PartKey, string> & Partial<Attributes>;

/** The same as `{ any: tests }`, but a first step that several share is taken once. */
export function anyOf(tests: Test[]): Test {
  const steps = tests.map((test) => ('all' in test ? test.all : [test]));
  const firsts = uniqWith(
    steps.flatMap((all) => all.slice(0, 1)),
    isEqual,
  );
  const restsAfter = (first: Test): Test[] =>
    steps.filter(([own]) => isEqual(own, first)).map(([, ...all]) => ({ all }));
  return { any: firsts.map((first) => ({ all: [first, { any: restsAfter(first) }] })) };
}

export function keysOf(searched: Searched): Keyed {
  return mapValues(PART_KEYS, (keyOf) => keyOf(searched));
}

export function passes(test: Test, part: Keyed): boolean {
  if ('all' in test) return test.all.every((one) => passes(one, part));
  if ('any' in test) return test.any.some((one) => passes(one, part));
  if ('ids' in test) return test.ids.includes(part[`${test.kind}Id`] ?? '');
  return part[test.key].includes(test.holds);
}
