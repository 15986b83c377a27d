// Units as people type them, after a number or in a column of their own.
import { checkTypedCount, plainCode } from './fields';
import { fold } from './folding';
import { refused, type Checked } from './problem';
import { UNITS, type Unit } from './types';

const WORDS: Record<Unit, string> = {
  g: 'g gr gram grams gramme grammes グラム',
  cm: 'cm centimeter centimeters centimetre centimetres センチ センチメートル',
  m: 'm meter meters metre metres メートル',
  pair: 'pair pairs pr prs ペア 組 対',
  pack: 'pack packs pk pks packet packets bag bags 袋 パック',
  strand: 'strand strands 連',
};
const PIECES = 'pc pcs piece pieces ea each 個 本 粒 枚 ケ ヶ コ';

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

/** An amount of something that is counted in `unit`, which may be typed after it. */
export function checkAmountIn(unit: Unit | null, typed: string, min: 0 | 1): Checked<number> {
  const split = splitUnit(typed);
  return checkTypedCount(split.unit === unit ? split.number : typed, min);
}
