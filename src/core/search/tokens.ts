// Reads any text, be it a name, a label, a note or a search, as words, measurements and codes.
// Stored keys are made from these. Changing one needs a schema step that rebuilds them.
import { fold, foldWidth } from '../folding';
import { rememberRecent } from '../rememberRecent';
import { MEASUREMENT, spellMeasurement } from './measurements';
import { singularOf, spellKana } from './spelling';

const KANA = 'ぁ-ゖゝゞァ-ヺヽヾ';
const KANJI = '一-鿿㐀-䶿々〆';
const DASHES = '\\-\\u2010-\\u2015−';
const JOINERS = `${DASHES}ー#.\\u200b-\\u200d`;
const SEPARATORS = '\\s\\0,、。・·;:/()[\\]{}「」『』【】®©™';

/** A dash after kana is a long vowel, unless a code follows. */
const PIECE = new RegExp(
  `(${MEASUREMENT})|(\\d+)|([${KANA}](?:[${KANA}\\u3099-\\u309cー]|[${DASHES}](?![a-z\\d]))*)|([${KANJI}]+)|[^\\d${KANA}${KANJI}${JOINERS}${SEPARATORS}]+`,
  'gi',
);
export const SEPARATOR = new RegExp(`[${SEPARATORS}]`);

/** A word, a measurement, or a run of digits. */
export interface Piece {
  /** The one spelling for all its variants. */
  spelled: string;
  /** Folded, but with its own ending and zeros. */
  literal: string;
}

export interface Token {
  /** A code is digits, with any letters that are joined to them: 5328, DB0200, TR-11-2100. */
  kind: 'word' | 'measurement' | 'code';
  script: 'kana' | 'kanji' | 'other';
  /** Only a code has several. */
  pieces: Piece[];
  /** Where it is in the text, once that is in plain width. */
  start: number;
  end: number;
}

function tokenOf({
  0: typed,
  1: size,
  2: digits,
  3: kana,
  4: kanji,
  index,
}: RegExpExecArray): Token {
  const literal = size ?? digits ?? fold(typed);
  const unpadded = digits?.replace(/^0+(?=\d)/, '');
  const spelled = size
    ? spellMeasurement(size)
    : (unpadded ?? (kana ? spellKana : singularOf)(literal));
  return {
    kind: size ? 'measurement' : digits ? 'code' : 'word',
    script: kana ? 'kana' : kanji ? 'kanji' : 'other',
    pieces: [{ spelled, literal }],
    start: index,
    end: index + typed.length,
  };
}

/** Whether two neighbours may be written as one: silver-lined, DB 200. */
export function canJoin(a: Token, b: Token): boolean {
  return a.script === b.script && a.kind !== 'measurement' && b.kind !== 'measurement';
}

export const tokensOf = rememberRecent((typed): readonly Token[] => {
  const text = foldWidth(typed);
  const tokens: Token[] = [];
  for (const found of text.matchAll(PIECE)) {
    const [last, token] = [tokens.at(-1), tokenOf(found)];
    const isCode = last?.kind === 'code' || token.kind === 'code';
    if (
      last &&
      isCode &&
      canJoin(last, token) &&
      !SEPARATOR.test(text.slice(last.end, token.start))
    ) {
      Object.assign(last, {
        kind: 'code',
        end: token.end,
        pieces: [...last.pieces, ...token.pieces],
      });
    } else {
      tokens.push(token);
    }
  }
  return tokens;
});
