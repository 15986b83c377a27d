// What is stored with a text so that SQL can search it, and what each kind of token looks for there.
// Changing a key needs a schema step that rebuilds it.
import uniq from 'lodash/uniq';

import { fold } from '../folding';
import { sidesOf } from './measurements';
import { otherStemsOf } from './spelling';
import { canJoin, tokensOf, type Piece, type Token } from './tokens';

/** Parts the lines of a key. */
const EDGE = '\n';
/** Ends a line that is never a whole match. */
const LOOSE = ' ';
/** The most pieces that may be typed as one. */
const LONGEST_COMPOUND = { name: 8, note: 4 };

/** Two numbers stay apart, since 1-12 isn't 11-2. */
export const spell = (pieces: readonly Piece[]): string =>
  pieces.reduce(
    (text, { spelled }) =>
      text + (/^\d\d/.test(text.slice(-1) + spelled) && text ? '-' : '') + spelled,
    '',
  );

const run = (pieces: readonly Piece[], form: keyof Piece): string =>
  pieces
    .map((piece) => piece[form])
    .join('')
    .toUpperCase();

const asSide = (side: string): string => `${EDGE}(${side.toUpperCase()}${LOOSE}`;

/**
 * A line for each piece, each side of a measurement, and each run of neighbours. Runs are in upper
 * case, which a word never is, so that "red" isn't found across "square drop".
 */
export function searchKey(text: string, most = LONGEST_COMPOUND.name): string {
  const lines = new Set<string>();
  const add = (whole: string, ...loose: string[]): void => {
    lines.add(EDGE + whole);
    for (const line of loose) if (line !== whole) lines.add(EDGE + line + LOOSE);
  };
  let neighbours: Piece[] = [];
  tokensOf(text).forEach((token, place, tokens) => {
    if (!canJoin(tokens[place - 1] ?? token, token)) neighbours = [];
    for (const piece of token.pieces) {
      neighbours = [...neighbours.slice(1 - most), piece];
      if (token.kind !== 'measurement') add(piece.spelled, piece.literal);
      else {
        add(piece.spelled);
        for (const { number, length } of sidesOf(piece.literal))
          lines.add(asSide(number)).add(asSide(length));
      }
      for (let first = 0; first < neighbours.length - 1; first++) {
        const pieces = neighbours.slice(first);
        add(spell(pieces).toUpperCase(), run(pieces, 'spelled'), run(pieces, 'literal'));
      }
    }
  });
  return [...lines, EDGE].join('');
}

/** Equal for two texts that read alike to a search. */
export function nameKey(text: string): string {
  return spell(tokensOf(text).flatMap(({ pieces }) => pieces)) || fold(text);
}

/**
 * A key holds one of these when the text has the spelling whole. That is the rule for every kind:
 * "rings" for Ring, 10mm for 1cm, and db200 for DB-0200.
 */
export function asWhole(spelled: string): string[] {
  return uniq([spelled, spelled.toUpperCase()]).map((line) => EDGE + line + EDGE);
}

/** For a partial match, a part must hold one text of each list. */
export const AS_PART: Record<Token['kind'], (token: Piece) => string[][]> = {
  // Anywhere in a word: "red" in Hammered. A single letter must start one, as the T of Tピン does.
  word: ({ spelled, literal }) => [
    /^[a-z]$/.test(literal)
      ? [EDGE + literal]
      : uniq([
          spelled,
          literal,
          EDGE + spelled.toUpperCase(),
          ...otherStemsOf(literal).flatMap(asWhole),
        ]),
  ],
  // Each of its sides is a side of a measurement: 4mm in 0.7×4mm, but never in 14mm.
  measurement: ({ literal }) => sidesOf(literal).map(({ length }) => [asSide(length)]),
  // The start of a code, with the zeros that were typed: DB203 for DB-2035. 6 is also in 6mm.
  code: ({ spelled, literal }) => [
    [EDGE + literal.toUpperCase(), EDGE + spelled.toUpperCase() + EDGE, asSide(spelled)],
  ],
};

export interface Searched {
  name: string;
  note: string | null;
}

/** The keys of a part, by their columns. */
export const PART_KEYS = {
  foldedName: ({ name }: Searched): string => fold(name),
  searchKey: ({ name }: Searched): string => searchKey(name),
  noteKey: ({ note }: Searched): string => (note ? searchKey(note, LONGEST_COMPOUND.note) : ''),
};

export type PartKey = keyof typeof PART_KEYS;
