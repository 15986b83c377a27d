// What is stored with a text so that SQL can search it, and how a word is looked for in that.
// Changing a key needs a schema step that rebuilds it.
import { fold } from '../folding';
import { nameKey, scriptOf, wordsOf } from './spelling';

const EDGE = '\n';
/** The most neighbours that may be typed as one word. */
const LONGEST_COMPOUND = { name: 8, note: 3 };

/** Each run of up to `most` neighbours in one script, by its first and last place. */
export function compoundsOf(words: readonly string[], most: number): [number, number][] {
  const scripts = words.map(scriptOf);
  const runs: [number, number][] = [];
  for (let first = 0; first < words.length; first++) {
    for (let last = first + 1; last < first + most && scripts[last] === scripts[first]; last++) {
      runs.push([first, last]);
    }
  }
  return runs;
}

/**
 * The words, an empty line, and the compounds. Those are in upper case, which a word never is, so
 * that "red" isn't found across "square drop".
 */
export function searchKey(text: string, most = LONGEST_COMPOUND.name): string {
  const words = wordsOf(text);
  const compounds = compoundsOf(words, most).map(([first, last]) =>
    words
      .slice(first, last + 1)
      .join('')
      .toUpperCase(),
  );
  return ['', ...words, '', ...compounds, ''].join(EDGE);
}

/** The text of a key, as `nameKey` gives it. */
export function joinedWords(key: string): string {
  return key.slice(0, key.indexOf(EDGE + EDGE)).replaceAll(EDGE, '');
}

/** A key holds one of these when the text has the word whole. */
export function asWhole(word: string): string[] {
  return [...new Set([word, word.toUpperCase()])].map((spelling) => EDGE + spelling + EDGE);
}

/** A key holds one of these when the word is anywhere in the text. */
export function asPart(word: string): string[] {
  const compound = word.toUpperCase();
  return compound === word ? [word] : [word, EDGE + compound];
}

interface Searched {
  name: string;
  note: string | null;
}

/** The keys of a part, by their columns. */
export const PART_KEYS = {
  foldedName: ({ name }: Searched): string => fold(name),
  nameKey: ({ name }: Searched): string => nameKey(name),
  searchKey: ({ name }: Searched): string => searchKey(name),
  noteKey: ({ note }: Searched): string => (note ? searchKey(note, LONGEST_COMPOUND.note) : ''),
};

export type PartKey = keyof typeof PART_KEYS;
