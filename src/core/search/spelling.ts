// The one spelling that stands for all variants of a folded word.
// Stored keys are made from it. Changing it needs a schema step that rebuilds them.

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

export function spellKana(word: string): string {
  return word
    .replace(/ゔ[ぁぃぇぉ]?|[ぁぃぅぇぉ]/g, (kana) => LOAN_VARIANTS[kana] ?? kana)
    .replace(/い[あや]-?/g, 'いあ');
}

/** Three letters are no plural: DBS is another bead than DB. */
export function singularOf(word: string): string {
  if (word.length <= 3 || !word.endsWith('s')) return word;
  return word
    .replace(/(?<=[a-z]{2})ies$/, 'y')
    .replace(/eaves$/, 'eaf')
    .replace(/(?<=x|ss|ch|sh)es$|(?<=[a-hj-rtv-z])s$/, '');
}

/** The ending doesn't tell cookies from berries, lenses from roses, or スペーサー from カラー. */
export function otherStemsOf(word: string): string[] {
  const stems = [word.replace(/(?<=ie)s$|(?<=s)es$|(?<=...)-$/, ''), word.replace(/ie$/, 'y')];
  return stems.filter((stem) => stem !== word).map((stem) => spellKana(singularOf(stem)));
}
