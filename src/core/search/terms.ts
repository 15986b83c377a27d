// Cuts what was typed into the words to look for.
import { SCRIPT_RUN, scriptOf, SEPARATORS, tidy, wordsOf } from './spelling';

const MAX_TERMS = 24;

/** What a label's edge never falls inside: a measurement, a Latin word, or a syllable. */
const UNCUTTABLE =
  /\d(?:[\d./×]*\d)?(?:mm|cm)?|[a-z]+|[^][ぁぃぅぇぉゃゅょァィゥェォャュョー\u3099-\u309c-]*/giu;

/** As in ゴールドの丸カン and 白いパール. */
const JOINING_KANA = /^[のい](?![ぁ-ゖー])|(?<=[ァ-ー])の$/;

export interface Term {
  /** As it was typed. */
  typed: string;
  word: string;
  /** Which of the stretches between spaces and commas it was cut from. */
  stretch: number;
}

const spelled = (text: string): string => wordsOf(text).join('');
const endsOf = (text: string, pattern: RegExp): number[] =>
  Array.from(text.matchAll(pattern), (found) => found.index + found[0].length);

/** Where the labels that occur in the stretch start and end. */
function labelEdges(stretch: string, labels: readonly string[]): number[] {
  const whole = spelled(stretch);
  const edges = new Set<number>();
  for (const label of labels.filter(Boolean)) {
    for (let at = whole.indexOf(label); at >= 0; at = whole.indexOf(label, at + 1)) {
      edges.add(at).add(at + label.length);
    }
  }
  if (edges.size === 0) return [];
  return endsOf(stretch, UNCUTTABLE).filter((end) =>
    edges.has(spelled(stretch.slice(0, end)).length),
  );
}

/** Japanese is typed without spaces, so a change of script or the edge of a label parts it too. */
function cut(stretch: string, labels: readonly string[]): string[] {
  const scriptEnds = endsOf(stretch, SCRIPT_RUN);
  if (scriptEnds.length === 1 && scriptOf(stretch) === 'other') return [stretch];
  const ends = [...new Set([...scriptEnds, ...labelEdges(stretch, labels)])].sort((a, b) => a - b);
  return ends.map((end, index) => stretch.slice(ends[index - 1], end));
}

/** Nothing, where the term only joins two others. */
export function withoutJoiningKana(term: Term): Term[] {
  const typed = term.typed.replace(JOINING_KANA, '');
  return typed ? [{ ...term, typed, word: spelled(typed) }] : [];
}

/** `labels` are those that the user owns, as `nameKey` gives them. */
export function termsOf(search: string, labels: readonly string[]): Term[] {
  return tidy(search)
    .split(SEPARATORS)
    .flatMap((text, stretch) =>
      cut(text, labels).map((typed) => ({ typed, word: spelled(typed), stretch })),
    )
    .filter(({ word }) => word !== '')
    .slice(0, MAX_TERMS);
}
