// The one search rule. Text matches a word when its key contains one of the word's spellings.
import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';

import { fold, foldWidth, joined } from './folding';

/** More than a row can show, so nothing past these could tell two parts apart. */
const MAX_SEARCH = 200;
const MAX_WORDS = 24;

/** Marks where a Latin word starts, so that "red" isn't found across "square drop". */
const WORD_START = '\n';
const LATIN_RUN = /[a-z]+/g;

/** The start of a syllable, which an IME shows until the vowel comes. */
const PENDING_ROMAJI =
  /([ぁ-ヿ一-鿿]\s?)([b-df-hj-np-tv-zｂ-ｄｆ-ｈｊ-ｎｐ-ｔｖ-ｚ])\2?[hsyｈｓｙ]?$/;
const SCRIPT_CHANGE = /(?<=[ぁ-ヿ一-鿿]{2})(?=[a-z\d][!-~])|(?<=[!-~][a-z\d])(?=[ぁ-ヿ一-鿿]{2})/gi;

export type Word = readonly string[];

/** In upper case, which folded text never is, so that a plain spelling can't match across a join. */
const compoundOf = (folded: string): string => joined(folded).toUpperCase();

/** Stored with each part and option. Changing it needs a schema step that rebuilds the keys. */
export function searchKey(text: string): string {
  const folded = fold(text);
  const starts = uniq([0, ...Array.from(folded.matchAll(LATIN_RUN), (run) => run.index)]);
  return [folded, ...starts.map((start) => compoundOf(folded.slice(start)))].join(WORD_START);
}

function spellingsOf(word: string): Word {
  const compound = compoundOf(word) || word;
  return uniq([word, /^[A-Z]/.test(compound) ? WORD_START + compound : compound]);
}

/**
 * The ways to read a search, to be tried until one finds something: as typed, without a romaji
 * letter that is still being converted, and with 丸カン4mm as two words.
 */
export function readingsOf(search: string): Word[][] {
  const typed = search.trim().slice(0, MAX_SEARCH);
  const settled = typed.replace(PENDING_ROMAJI, '$1');
  return uniq([typed, settled, foldWidth(settled).replace(SCRIPT_CHANGE, ' ')].map(fold)).map(
    (text) => uniq(text.split(' ').filter(Boolean)).slice(0, MAX_WORDS).map(spellingsOf),
  );
}

// Labels are few, and folding them again on each keystroke is slow on a phone.
const labelSearchKey = memoize(searchKey);

export function searchLabels<T extends { label: string }>(
  items: readonly T[],
  search: string,
): T[] {
  for (const words of readingsOf(search)) {
    const found = items.filter(({ label }) =>
      words.every((word) => word.some((spelling) => labelSearchKey(label).includes(spelling))),
    );
    if (found.length > 0) return found;
  }
  return [];
}
