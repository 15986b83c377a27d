// The search rule, as tests on a part's keys and labels. SQL runs them on parts, and
// `searchLabels` on a menu.
import range from 'lodash/range';

import { isBlank } from '../fields';
import { fold } from '../folding';
import { OPTION_KINDS, type OptionKind } from '../types';
import { asPart, asWhole, compoundsOf, joinedWords, type PartKey } from './keys';
import { otherStemsOf, scriptOf } from './spelling';
import { termsOf, withoutJoiningKana, type Term } from './terms';

/** More than a row can show, so nothing past it could tell two parts apart. */
const MAX_SEARCH = 200;
const LONGEST_COMPOUND = 6;
/** A longer search that matches nothing was pasted, and no one word is to blame. */
const MOST_TERMS_FOR_CLOSEST = 10;
/** The start of a syllable, which an IME shows until the vowel comes. */
const PENDING_ROMAJI = /^([b-df-hj-np-tv-z])\1?[hsy]?$/;

export type Test =
  | { key: PartKey; holds: string }
  | { kind: OptionKind; ids: string[] }
  | { all: Test[] }
  | { any: Test[] };

export interface KeyedLabel {
  id: string;
  kind: OptionKind;
  searchKey: string;
}

export interface Search {
  /** Exact or partial. */
  matches: Test;
  /** Of those that match, the exact ones. */
  exact: Test;
  /** For when nothing matches, best first. */
  closest: { leftOut: string; test: Test }[];
}

const holdsAny = (key: string, needles: string[]): boolean =>
  needles.some((needle) => key.includes(needle));

const inKey = (key: PartKey, needles: string[]): Test => ({
  any: needles.map((holds) => ({ key, holds })),
});

function hasLabel(labels: readonly KeyedLabel[]): Test[] {
  return OPTION_KINDS.flatMap((kind) => {
    const ids = labels.filter((label) => label.kind === kind).map(({ id }) => id);
    return ids.length > 0 ? { kind, ids } : [];
  });
}

/** The word is somewhere in the name, the labels or the note. */
function isSomewhere(term: Term, isCutOut: boolean, labels: readonly KeyedLabel[]): Test {
  // スペーサー finds スペーサ.
  const word = term.word.replace(/(?<=...)-$/, '');
  // The T of Tピン is not just any t.
  const own = isCutOut && /^[a-z]$/.test(word) ? asWhole(word) : asPart(word);
  const stems = otherStemsOf(term.typed);
  // 0.6mm is in 0.6×20mm.
  const side = /^ [\d.]+ (?=[cm]m$)/.exec(word)?.map((number) => `${number}x `) ?? [];
  const needles = [...own, ...stems.flatMap(asWhole), ...side];
  return {
    any: [
      // The short key first, which is all that most parts cost.
      { all: [inKey('nameKey', [word, ...stems, ...side]), inKey('searchKey', needles)] },
      ...hasLabel(labels.filter(({ searchKey }) => holdsAny(searchKey, needles))),
      inKey('noteKey', needles),
    ],
  };
}

/** Each word, alone or joined with its neighbours, is whole in the name or in a label that the words make up. */
function isExact(terms: Term[], labels: readonly KeyedLabel[]): Test {
  const words = terms.map(({ word }) => word);
  const spans = [
    ...words.map((_, place) => [place, place] as const),
    ...compoundsOf(words, LONGEST_COMPOUND),
  ].map(([first, last]) => {
    const text = words.slice(first, last + 1).join('');
    return { first, last, text, needles: asWhole(text) };
  });

  const madeUp = labels.flatMap((label) => {
    const inside = spans.filter(({ needles }) => holdsAny(label.searchKey, needles));
    if (inside.length === 0) return [];
    const longestFirst = inside.map(({ text }) => text).sort((a, b) => b.length - a.length);
    const rest = longestFirst.reduce(
      (left, text) => left.replaceAll(text, ''),
      joinedWords(label.searchKey),
    );
    return rest === '' ? { label, inside } : [];
  });

  return {
    all: range(words.length).map((place) => {
      const covers = ({ first, last }: (typeof spans)[number]): boolean =>
        first <= place && place <= last;
      return {
        any: [
          ...hasLabel(madeUp.filter(({ inside }) => inside.some(covers)).map(({ label }) => label)),
          inKey(
            'searchKey',
            spans.filter(covers).flatMap(({ needles }) => needles),
          ),
        ],
      };
    }),
  };
}

/** What could be the one word too many: a term, or a stretch that was cut into several. Last first. */
function omissionsOf(terms: Term[]): Term[][] {
  const stretches = [...new Set(terms.map(({ stretch }) => stretch))].reverse();
  return stretches.flatMap((stretch) => {
    const own = terms.filter((term) => term.stretch === stretch);
    return own.length > 1 ? [...own.map((term) => [term]).reverse(), own] : [own];
  });
}

/** Undefined for a blank search. `labels` are all those that the user owns. */
export function searchFor(typed: string, labels: readonly KeyedLabel[]): Search | undefined {
  if (isBlank(typed)) return undefined;
  const search = typed.trim().slice(0, MAX_SEARCH);
  const terms = termsOf(
    search,
    labels.map(({ searchKey }) => joinedWords(searchKey)),
  );
  const inName: Test = { key: 'foldedName', holds: fold(search) };
  if (terms.length === 0) return { matches: inName, exact: { any: [] }, closest: [] };

  const isCutOut = (term: Term): boolean =>
    terms.filter(({ stretch }) => stretch === term.stretch).length > 1;
  const [before, last] = [terms.at(-2), terms.at(-1)];
  const isPending =
    last &&
    before?.stretch === last.stretch &&
    scriptOf(before.word) !== 'other' &&
    PENDING_ROMAJI.test(last.typed);
  const needed = (isPending ? terms.slice(0, -1) : terms)
    .flatMap((term) => (isCutOut(term) ? withoutJoiningKana(term) : term))
    .map((term) => ({
      term,
      test: isSomewhere(term, isCutOut(term), labels),
    }));

  const omissions =
    terms.length > MOST_TERMS_FOR_CLOSEST ? [] : omissionsOf(needed.map(({ term }) => term));
  return {
    matches: { any: [{ all: needed.map(({ test }) => test) }, inName] },
    exact: isExact(terms, labels),
    closest: omissions.flatMap((omitted) => {
      const kept = needed.filter(({ term }) => !omitted.includes(term));
      // A single letter is in nearly everything.
      if (/^[a-z]?$/.test(kept.map(({ term }) => term.word).join(''))) return [];
      const leftOut = omitted.map((term) => term.typed).join('');
      return { leftOut, test: { all: kept.map(({ test }) => test) } };
    }),
  };
}
