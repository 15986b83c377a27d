// Units as people type them, after a number or in a column of their own.
import { checkTypedCount, plainCode } from './fields';
import { fold } from './folding';
import { refused, type Checked } from './problem';
import { UNITS, type Stock, type Unit } from './types';

const WORDS: Record<Unit, string> = {
  g: 'g gr gram grams gramme grammes グラム',
  cm: 'cm centimeter centimeters centimetre centimetres センチ センチメートル',
  m: 'm meter meters metre metres メートル',
  pair: 'pair pairs pr prs ペア 組 対',
  pack: 'pack packs pk pks packet packets bag bags 袋 パック',
  strand: 'strand strands 連',
};
const PIECES = 'pc pcs piece pieces ea each 個 本 粒 枚 点 ケ ヶ コ';

const entriesOf = (words: string, unit: Unit | null): [string, Unit | null][] =>
  words.split(' ').map((word) => [fold(word), unit]);
const BY_WORD = new Map([
  ...entriesOf(PIECES, null),
  ...UNITS.flatMap((unit) => entriesOf(WORDS[unit], unit)),
]);

/** Null for pieces. */
export function checkUnitWord(typed: string): Checked<Unit | null> {
  const value = BY_WORD.get(fold(typed.slice(0, 20)).replace(/\.$/, ''));
  return value === undefined ? refused('unitUnknown') : { value };
}

/** "10g" as "10" and its unit. The unit is undefined where none that is known was typed. */
export function splitUnit(typed: string): { number: string; unit?: Unit | null } {
  const text = plainCode(typed);
  const [, number, word] = /^(.{0,20}\d)\s*(\D{1,20})$/.exec(text) ?? [];
  const { value: unit } = checkUnitWord(word ?? '');
  return number && unit !== undefined ? { number, unit } : { number: text };
}

/** What `splitUnit` leaves of a quantity. In "30 ft", the unit is at fault and not the number. */
export function checkNumber(number: string, min: 0 | 1): Checked<number> {
  return /^\d[\d.,]{0,20} ?(?:[a-zぁ-ヿ一-鿿]+\.?|["”'’])$/i.test(number)
    ? refused('unitUnknown')
    : checkTypedCount(number, min);
}

/** An amount of something that is counted in `unit`, which may be typed after it. */
export function checkAmountIn(unit: Unit | null, typed: string, min: 0 | 1): Checked<number> {
  const { number, unit: typedUnit = unit } = splitUnit(typed);
  const checked = checkNumber(number, min);
  return typedUnit === unit && checked.problem?.code !== 'unitUnknown'
    ? checked
    : refused('unitOther');
}

const CENTIMETRES: Partial<Record<Unit, number>> = { cm: 1, m: 100 };

/** A length in the other unit of length. It may not be whole. */
export function convertLength({ quantity, unit }: Stock, to: Unit | null): number | undefined {
  const [from, into] = [unit, to].map((one) => one && CENTIMETRES[one]);
  return from && into ? (quantity * from) / into : undefined;
}

const OTHER_MEASURES =
  /\b(?:kg|mg|oz|ounce|lb|pound|carat|yd|yard|ft|feet|inch|inche|mm|ml|dozen)s?\b|\(in\)|キロ|ヤード|ダース/i;
/** "Pieces per bag" counts no bags. */
const CONTAINER = /(?:\bper\b|\/|\bin (?:bag|pack|packet)\b).*/i;

/** The one unit that a quantity's heading names, as in "Qty (g)", "Packs left" or 在庫袋数. */
export function checkHeadingUnit(heading: string): Checked<Unit | null> {
  const text = plainCode(heading).replace(CONTAINER, '');
  // "Qty (10g bags)" gives the size of a bag.
  if (/\d ?(?:k?g|[cm]?m|グラム)(?![a-z])|\d ?gram/i.test(text)) return { value: null };
  if (OTHER_MEASURES.test(text)) return refused('unitUnknown');
  const words = text.match(/[a-z]+|[ァ-ー]+|[一-鿿](?=の?数|[)】]|$)/gi) ?? [];
  const units = new Set(words.flatMap((word) => checkUnitWord(word).value ?? []));
  const [unit = null] = units;
  return { value: units.size === 1 ? unit : null };
}
