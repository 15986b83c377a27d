// These keys are stored with each part and option. Changing one needs a migration that rebuilds it.

const WIDTH_VARIANTS = /[\u00a0\u3000\u3380-\u33df\uff00-\uffef]+/g;
const KATAKANA = /[ァ-ヶヽヾ]/g;
const KATAKANA_TO_HIRAGANA = 0x60;

/** Turns full-width letters, half-width kana, ㎜ and no-break spaces into their plain forms. */
export function foldWidth(text: string): string {
  return text.replace(WIDTH_VARIANTS, (run) => run.normalize('NFKC'));
}

function foldCase(text: string): string {
  // Going through upper case joins ß with ss. Sigma's lower case depends on what follows it.
  return text.toLowerCase().toUpperCase().toLowerCase().replace(/ς/g, 'σ');
}

/** Equal for two labels or names that differ only in letter case or width. */
export function labelKey(text: string): string {
  return foldCase(foldWidth(text)).normalize('NFC').trim();
}

/** A name matches a search when its key contains the search's key. */
export function searchKey(text: string): string {
  const decomposed = text
    // Decomposing would turn these into a space and a mark, or two marks.
    .replace(/゛/g, '\u3099')
    .replace(/゜/g, '\u309a')
    .replace(/[“”„‟″〝〞〟]/g, '"')
    .replace(/[‘’‚‛′´ʼ]/g, "'")
    .normalize('NFKD');
  return foldCase(decomposed)
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .normalize('NFC')
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA))
    .replace(/[×✕✖]/g, 'x')
    .replace(/[\u2010-\u2015−ー]/g, '-')
    .replace(/[\s\0]+/g, ' ')
    .trim();
}

/** Compared byte by byte, these put 4mm before 10mm and 0.25mm before 0.3mm. */
export function sortKey(folded: string): string {
  return folded.replace(/(\d+)(?:\.(\d+))?/g, (_, whole: string, fraction: string = '') => {
    const digits = whole.replace(/^0+/, '');
    const magnitude = String(digits.length).padStart(3, '0');
    // "!" sorts below every digit, so 1 comes before 1.25 whatever follows it.
    return `${magnitude}${digits}${fraction.replace(/0+$/, '')}!`;
  });
}

export function matchesSearch(search: string, text: string): boolean {
  return searchKey(text).includes(searchKey(search));
}
