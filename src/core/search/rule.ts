// The search rule, as tests on a part's keys and labels.
import sortBy from 'lodash/sortBy';

import { isBlank } from '../fields';
import { fold, foldWidth } from '../folding';
import { OPTION_KINDS, type OptionKind } from '../types';
import { AS_PART, asWhole, type PartKey } from './keys';
import { spansOf, termsOf, type Span, type Term } from './terms';
import type { Test } from './tests';

/** More than a row can show, so nothing past it could tell two parts apart. */
const LONGEST_SEARCH = 200;
/** A longer search that matches nothing was pasted, and no one word is to blame. */
const MOST_TERMS_FOR_CLOSEST = 10;
/** What is left out first. */
const OMISSIONS = ['size', 'label', 'word'] as const;

export interface KeyedLabel {
  id: string;
  kind: OptionKind;
  nameKey: string;
  searchKey: string;
}

export interface Closest {
  leftOut: Pick<Span, 'typed' | 'spelled'>;
  omission: (typeof OMISSIONS)[number];
  test: Test;
}

export interface Search {
  /** Exact or partial. */
  matches: Test;
  /** Of those that match, the exact ones. */
  exact: Test;
  /** For when nothing is exact, best first. */
  closest: Closest[];
}

type Reading = { span: Span; test: Test };

const holdsAny = (key: string, needles: string[]): boolean =>
  needles.some((needle) => key.includes(needle));

const inKey = (key: PartKey, needles: string[]): Test[] => needles.map((holds) => ({ key, holds }));

function hasLabel(labels: readonly KeyedLabel[]): Test[] {
  return OPTION_KINDS.flatMap((kind) => {
    const ids = labels.filter((label) => label.kind === kind).map(({ id }) => id);
    return ids.length > 0 ? { kind, ids } : [];
  });
}

/** Each term is in some span whose test passes. */
function covering(terms: Term[], readings: Reading[]): Test {
  const testsOf = (term: Term): Test[] =>
    readings.filter(({ span }) => span.terms.includes(term)).map(({ test }) => test);
  return { all: terms.map((term) => ({ any: testsOf(term) })) };
}

/** The span is somewhere in the name, the labels or the note. */
function partialReadings(spans: Span[], labels: readonly KeyedLabel[]): Reading[] {
  const somewhere = (needles: string[]): Test => ({
    any: [
      ...inKey('searchKey', needles),
      ...hasLabel(labels.filter(({ searchKey }) => holdsAny(searchKey, needles))),
      ...inKey('noteKey', needles),
    ],
  });
  return spans.flatMap((span) =>
    span.kind ? { span, test: { all: AS_PART[span.kind](span).map(somewhere) } } : [],
  );
}

/** The span is whole in the name, or in a label that the search makes up. */
function wholeReadings(spans: Span[], labels: readonly KeyedLabel[]): Reading[] {
  const wholes = spans
    .filter(({ isCompound }) => isCompound)
    .map((span) => ({ span, needles: asWhole(span.spelled) }));
  const longestFirst = sortBy(wholes, ({ span }) => -span.spelled.length);
  const madeUp = labels.filter(({ nameKey, searchKey }) => {
    const inside = longestFirst.filter(({ needles }) => holdsAny(searchKey, needles));
    return inside.reduce((rest, { span }) => rest.replaceAll(span.spelled, ''), nameKey) === '';
  });
  return wholes.map(({ span, needles }) => {
    const inLabels = hasLabel(madeUp.filter(({ searchKey }) => holdsAny(searchKey, needles)));
    return { span, test: { any: [...inLabels, ...inKey('searchKey', needles)] } };
  });
}

function omissionOf(span: Span, labels: readonly KeyedLabel[]): Closest['omission'] | undefined {
  const kinds = labels.filter(({ nameKey }) => nameKey === span.spelled).map(({ kind }) => kind);
  if (span.kind === 'measurement' || kinds.includes('size')) return 'size';
  if (kinds.length > 0) return 'label';
  return span.isWord ? 'word' : undefined;
}

/** Undefined for a blank search. `labels` are all those that the user owns. */
export function searchFor(typed: string, labels: readonly KeyedLabel[]): Search | undefined {
  if (isBlank(typed)) return undefined;
  const text = foldWidth(typed.trim().slice(0, LONGEST_SEARCH));
  const terms = termsOf(
    text,
    labels.map(({ nameKey }) => nameKey),
  );
  const needed = terms.filter(({ isOptional }) => !isOptional);
  const inName: Test = { key: 'foldedName', holds: fold(text) };
  if (needed.length === 0) return { matches: inName, exact: { any: [] }, closest: [] };

  const spans = spansOf(text, terms);
  const partial = partialReadings(spans, labels);
  const closest = (terms.length > MOST_TERMS_FOR_CLOSEST ? [] : spans).flatMap((leftOut) => {
    const omission = omissionOf(leftOut, labels);
    const kept = needed.filter((term) => !leftOut.terms.includes(term));
    // A single letter is in nearly everything.
    const isTelling = !/^[a-z]?$/i.test(
      kept.map(({ start, end }) => text.slice(start, end)).join(''),
    );
    return omission && isTelling ? { leftOut, omission, test: covering(kept, partial) } : [];
  });
  return {
    matches: { any: [covering(needed, partial), inName] },
    exact: covering(terms, wholeReadings(spans, labels)),
    closest: sortBy(
      closest.reverse(),
      ({ omission }) => OMISSIONS.indexOf(omission),
      ({ leftOut }) => leftOut.terms.length,
    ),
  };
}
