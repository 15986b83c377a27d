// How text becomes words, alike for names, labels, notes and what is searched for.
// Stored keys are made from these. Changing one needs a schema step that rebuilds them.
import { fold, foldWidth } from '../folding';

const KANA = 'ぁ-ゖゝゞァ-ヺヽヾ';
const KANJI = '一-鿿㐀-䶿々〆';
const DASHES = '\\-\\u2010-\\u2015−';

export const SEPARATORS = /[\s,、。・·;:()[\]{}「」『』【】]+|(?<!\d)\/|\/(?!\d)/;
/** A stretch of one script. A dash after kana is a long vowel. */
export const SCRIPT_RUN = new RegExp(
  `[${KANA}][${KANA}\\u3099-\\u309cー${DASHES}]*|[${KANJI}]+|[^${KANA}${KANJI}]+`,
  'g',
);
const STARTS_WITH_KANA = new RegExp(`^[${KANA}]`);
const STARTS_WITH_KANJI = new RegExp(`^[${KANJI}]`);
const DASH_BEFORE_CODE = new RegExp(`(?<=[${KANA}ー])[${DASHES}](?=[a-z\\d])`, 'gi');
const JOINERS = /[-#\u200b-\u200d]|(?<!\d)\.|\.(?!\d)/;

export function scriptOf(text: string): 'kana' | 'kanji' | 'other' {
  return STARTS_WITH_KANA.test(text) ? 'kana' : STARTS_WITH_KANJI.test(text) ? 'kanji' : 'other';
}

/** Still as typed, but with each measurement in one piece: ０．７ミリ × ４ミリ gives 0.7×4mm. */
export function tidy(text: string): string {
  return foldWidth(text)
    .replace(/[®©™]/g, ' ')
    .replace(DASH_BEFORE_CODE, ' ')
    .replace(/(?<=\d)\s*(ミリ(メートル)?|みり)|(?<=\d)\s+mm\b/gi, 'mm')
    .replace(/(?<=\d)\s*(センチ(メートル)?|せんち)|(?<=\d)\s+cm\b/gi, 'cm')
    .replace(/(?<=\d)([cm]m)(?=\s*[x×✕✖*〜~-][\d.\sx×✕✖*]{1,20}\1)/gi, '')
    .replace(/(?<=\d)\s*[x×✕✖*]\s*(?=\d)/gi, '×')
    .replace(/(?<=\d)[〜~](?=\d)/g, '-')
    .replace(/(?<!\S)\.(?=\d)/g, '0.');
}

const LOAN_VARIANTS: Record<string, string> = {
  ゔぁ: 'ば',
  ゔぃ: 'び',
  ゔぇ: 'べ',
  ゔぉ: 'ぼ',
  ゔ: 'ぶ',
  ぁ: 'あ',
  ぃ: 'い',
  ぅ: 'う',
  ぇ: 'え',
  ぉ: 'お',
};

function spellKana(run: string): string {
  return run
    .replace(/ゔ[ぁぃぇぉ]?|[ぁぃぅぇぉ]/g, (kana) => LOAN_VARIANTS[kana] ?? kana)
    .replace(/い[あや]-?/g, 'いあ');
}

/** A number stands between spaces, so that 2mm is not inside 12mm, and loses its padding. */
function spellWord(word: string): string {
  return word
    .replace(/0*(\d+)(?:(\.\d*[1-9])0*|\.0+)?/g, ' $1$2 ')
    .replace(/(?<=[a-z]{2})ies$/, 'y')
    .replace(/eaves$/, 'eaf')
    .replace(/(?<=x|ss|ch|sh)es$|(?<=[a-z]{2}[a-hj-rtv-z])s$/, '');
}

/** The words of a text, each in the one spelling that stands for all its variants. */
export function wordsOf(text: string): string[] {
  return fold(tidy(text))
    .split(SEPARATORS)
    .flatMap((typed) => typed.match(SCRIPT_RUN) ?? [])
    .flatMap((run) =>
      scriptOf(run) === 'kana' ? spellKana(run) : run.split(JOINERS).filter(Boolean).map(spellWord),
    );
}

/** The ending doesn't tell cookies from berries, or lenses from roses. */
export function otherStemsOf(typed: string): string[] {
  const word = fold(typed);
  const stems = [word.replace(/(?<=ie)s$|(?<=s)es$/, ''), word.replace(/ie$/, 'y')];
  return stems.filter((stem) => stem !== word).map((stem) => wordsOf(stem).join(''));
}

/** Equal for two names that a search can't tell apart. */
export function nameKey(name: string): string {
  return wordsOf(name).join('') || fold(name);
}
