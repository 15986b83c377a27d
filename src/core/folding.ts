// Stored keys are made from these. Changing one needs a schema step that rebuilds them.
import { rememberRecent } from './rememberRecent';

const WIDTH_VARIANTS = /[\u00a0\u3000\u3380-\u33df\uff00-\uffef]+/g;
const KATAKANA = /[ァ-ヶヽヾ]/g;
const KATAKANA_TO_HIRAGANA = 0x60;

/** Latin letters that Unicode doesn't split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', œ: 'oe', æ: 'ae', đ: 'd', ħ: 'h' };

/** Turns full-width letters, half-width kana, ㎜ and no-break spaces into their plain forms. */
export function foldWidth(text: string): string {
  return text.replace(WIDTH_VARIANTS, (run) => run.normalize('NFKC'));
}

function foldCase(text: string): string {
  // Going through upper case joins ß with ss. Sigma's lower case depends on what follows it.
  return text.toLowerCase().toUpperCase().toLowerCase().replace(/ς/g, 'σ');
}

/** Equal for two labels that differ only in letter case or width. */
export function labelKey(text: string): string {
  return foldCase(foldWidth(text)).normalize('NFC').trim();
}

/** Takes out the shape of quotes, katakana against hiragana, and × against x. */
export function foldShapes(text: string): string {
  return text
    .replace(/[“”„‟″〝〞〟]/g, '"')
    .replace(/[‘’‚‛′´ʼ]/g, "'")
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA))
    .replace(/[×✕✖]/g, 'x');
}

/** Takes out the differences between characters that search and sort ignore. */
export const fold = rememberRecent((text) => {
  // Decomposing would turn some quotes and these marks into a space and a mark, or two marks.
  const decomposed = foldShapes(text)
    .replace(/゛/g, '\u3099')
    .replace(/゜/g, '\u309a')
    .normalize('NFKD');
  const plain = foldCase(decomposed)
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .replace(/[łøœæđħ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC');
  return foldShapes(plain)
    .replace(/[\u2010-\u2015−ー]/g, '-')
    .replace(/[\s\0]+/g, ' ')
    .trim();
});
