// Cuts a search into terms. A cut only adds readings, since every span of terms is tried as well.
import range from 'lodash/range';

import { spell } from './keys';
import { canJoin, SEPARATOR, tokensOf, type Piece, type Token } from './tokens';

const TOKENS_READ = 24;
const CUTS_TRIED = 8;
const LONGEST_COMPOUND = 6;

/** What a cut never falls inside: a number, a Latin word, or a syllable. */
const UNCUTTABLE = /\d+|[a-z]+|[^][ぁぃぅぇぉゃゅょァィゥェォャュョー\u3099-\u309c-]*/giu;
/** As in ゴールドの丸カン and 白いパール. */
const JOINING_KANA = /(?<=[^\sぁ-ゖ])[のい](?=[^\sぁ-ゖー])/g;
/** The start of a syllable, which an IME shows until the vowel comes. */
const PENDING_ROMAJI = /(?<=[ぁ-鿿])([b-df-hj-np-tv-z])\1?[hsy]?$/g;

export interface Term {
  start: number;
  end: number;
  /** The token that it is, or was cut from. */
  token: Token;
  /** A partial match does without it. */
  isOptional: boolean;
}

/** Terms that stand side by side, read as one. */
export interface Span extends Piece {
  terms: Term[];
  typed: string;
  /** The kind that it has as a whole, if it has one. */
  kind?: Token['kind'];
  /** It may be written as one word. */
  isCompound: boolean;
  /** It is one term, or all that stands between two spaces or commas. */
  isWord: boolean;
}

const piecesOf = (tokens: readonly Token[]): Piece[] => tokens.flatMap(({ pieces }) => pieces);

/** Where, inside a token, one of the labels starts or ends. */
function labelEdges(text: string, tokens: readonly Token[], labels: readonly string[]): number[] {
  const whole = spell(piecesOf(tokens));
  const edges = new Set<number>();
  for (const label of labels) {
    for (let at = whole.indexOf(label); label && at >= 0; at = whole.indexOf(label, at + 1)) {
      edges.add(at).add(at + label.length);
    }
  }
  return tokens.flatMap(({ kind, script, start, end }, place) => {
    if (edges.size === 0 || (kind !== 'code' && script === 'other')) return [];
    const before = tokens.slice(0, place);
    return [...text.slice(start, end).matchAll(UNCUTTABLE)]
      .map(({ index }) => start + index)
      .filter(
        (cut) =>
          cut > start &&
          edges.has(spell(piecesOf([...before, ...tokensOf(text.slice(start, cut))])).length),
      );
  });
}

/** `text` is in plain width. `labels` are those that the user owns, as `nameKey` gives them. */
export function termsOf(text: string, labels: readonly string[]): Term[] {
  const tokens = tokensOf(text).slice(0, TOKENS_READ);
  const optional = new Map(
    [...text.matchAll(JOINING_KANA), ...text.matchAll(PENDING_ROMAJI)].map((found) => [
      found.index,
      found.index + found[0].length,
    ]),
  );
  const cuts = [...new Set([...[...optional].flat(), ...labelEdges(text, tokens, labels)])]
    .slice(0, CUTS_TRIED)
    .sort((a, b) => a - b);
  return tokens.flatMap((token) => {
    const starts = [token.start, ...cuts.filter((cut) => token.start < cut && cut < token.end)];
    return starts
      .map((start, place) => ({ start, end: starts[place + 1] ?? token.end }))
      .filter(({ start, end }) => tokensOf(text.slice(start, end)).length > 0)
      .map(({ start, end }) => ({ start, end, token, isOptional: optional.get(start) === end }));
  });
}

/** The shortest first. */
export function spansOf(text: string, all: Term[]): Span[] {
  const spans = range(1, all.length + 1).flatMap((length) =>
    range(all.length - length + 1).map((first) => all.slice(first, first + length)),
  );
  const stretches = text.split(SEPARATOR);
  return spans
    .filter((terms) => new Set(terms.map(({ token }) => token)).size <= LONGEST_COMPOUND)
    .map((terms) => {
      const typed = text.slice(terms[0]?.start, terms.at(-1)?.end);
      const tokens = tokensOf(typed);
      const pieces = piecesOf(tokens);
      const eachPair = (holds: (a: Term, b: Term) => boolean): boolean =>
        terms.slice(1).every((term, place) => holds(terms[place] ?? term, term));
      const isOneKind = tokens.length === 1 || tokens.every(({ kind }) => kind === 'code');
      return {
        terms,
        typed,
        literal: pieces.map(({ literal }) => literal).join(''),
        spelled: spell(pieces),
        kind: isOneKind ? tokens[0]?.kind : undefined,
        isCompound: eachPair((a, b) => canJoin(a.token, b.token)),
        isWord: tokens.length === 1 || stretches.includes(typed),
      };
    });
}
