// Stored with each part. Changing it needs a schema step that rebuilds the keys.
import { fold } from './folding';

/** The kana of each vowel, small and voiced ones too. */
const VOWEL_ROWS = [
  'あぁかがゕさざただなはばぱまやゃらわゎ',
  'いぃきぎしじちぢにひびぴみりゐ',
  'うぅゔくぐすずつづっぬふぶぷむゆゅる',
  'えぇけげゖせぜてでねへべぺめれゑ',
  'おぉこごそぞとどのほぼぽもよょろを',
];
const VOWELS = new Map(VOWEL_ROWS.flatMap((row) => [...row].map((kana) => [kana, row[0]])));

/** Each large, unvoiced kana, followed by those that a dictionary files under it. */
const FAMILIES =
  'あぁ いぃ うぅゔ えぇ おぉ かがゕ きぎ くぐ けげゖ こご さざ しじ すず せぜ そぞ ただ ちぢ つづっ てで とど はばぱ ひびぴ ふぶぷ へべぺ ほぼぽ やゃ ゆゅ よょ わゎ';
const FILED_UNDER = new Map(
  FAMILIES.split(' ').flatMap((family) => [...family].map((kana) => [kana, family[0]])),
);

/** However a number is joined to what is before it: DB0200, DB-201, DB 010. After kana, - is ー. */
const BEFORE_NUMBER = /(?:(?<=[a-z])\.?[ #-]*|(?<=\d)[ -]+|(?<=[ぁ-鿿]-?)[ #]*)(?=\d)/g;

function byValue(_: string, whole: string, fraction = ''): string {
  const digits = whole.replace(/^0+/, '');
  const magnitude = String(digits.length).padStart(3, '0');
  // "!" sorts below every digit, so 1 comes before 1.25 whatever follows it.
  return `${magnitude}${digits}${fraction.replace(/0+$/, '')}!`;
}

function byDictionary(_: string, kana: string, longMarks: string): string {
  return (FILED_UNDER.get(kana) ?? kana) + (VOWELS.get(kana) ?? '-').repeat(longMarks.length);
}

/** Compared byte by byte, these put 4mm before 10mm, and kana in dictionary order. */
export function sortKey(name: string): string {
  const folded = fold(name);
  const primary = folded
    .replace(/(?<![a-z\d])\.(?=\d)/g, '0.')
    .replace(BEFORE_NUMBER, ' ')
    .replace(/(?<=\d)[ -](?=[a-z])/g, '')
    .replace(/(\d+)(?:\.(\d+))?/g, byValue)
    .replace(/([ぁ-ゖ])(-*)/g, byDictionary);
  // Voicing only breaks ties.
  return `${primary}\x01${folded.replace(/[^ぁ-ゖ-]/g, '')}`;
}
