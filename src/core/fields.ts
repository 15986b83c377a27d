// The field rules. The forms, the repository and import all use these.
import { foldWidth } from './folding';
import { refused, type Checked, type ProblemCode } from './problem';
import type { OptionKind } from './types';

export const MAX_QUANTITY = 99_999;
const MAX_NAME = 60;
const MAX_LABEL = 30;
const MAX_NOTE = 500;

const LINE_BREAK_OR_TAB = /\r\n|[\t\n\v\f\r\u0085\u2028\u2029]/g;
const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;
const NUL_OR_SURROGATE = /[\0\ud800-\udfff]/;

function checkText(typed: string, max: number): Checked<string> {
  // Before normalizing: Android's normalizer may replace a lone surrogate and so hide it.
  if (NUL_OR_SURROGATE.test(typed.replace(SURROGATE_PAIR, '_'))) return refused('textUnstorable');
  const value = typed.normalize('NFC').trim();
  const length = value.replace(SURROGATE_PAIR, '_').length;
  return length > max ? refused('textTooLong', { max, length }) : { value };
}

function checkLine(typed: string, max: number, whenBlank: ProblemCode): Checked<string> {
  const checked = checkText(typed.replace(LINE_BREAK_OR_TAB, ' '), max);
  return checked.value === '' ? refused(whenBlank) : checked;
}

export function checkName(typed: string): Checked<string> {
  return checkLine(typed, MAX_NAME, 'nameBlank');
}

export function checkLabel(typed: string): Checked<string> {
  return checkLine(typed, MAX_LABEL, 'labelBlank');
}

export function checkNote(typed: string | null): Checked<string | null> {
  if (typed === null) return { value: null };
  const checked = checkText(typed, MAX_NOTE);
  return checked.value === '' ? { value: null } : checked;
}

export function checkHex(typed: string | null, kind: OptionKind): Checked<string | null> {
  const value = foldWidth(typed ?? '').trim();
  if (value === '') return { value: null };
  if (kind !== 'color') return refused('hexNotColor');
  return /^#[0-9a-f]{6}$/i.test(value) ? { value } : refused('hexFormat');
}

/** `min` is 0 for a quantity and 1 for an amount to add or take. */
export function checkCount(value: number, min: 0 | 1): Checked<number> {
  return Number.isInteger(value) && value >= min && value <= MAX_QUANTITY
    ? { value }
    : refused('wholeNumber', { min });
}

export function checkTypedCount(typed: string, min: 0 | 1): Checked<number> {
  const text = foldWidth(typed).trim();
  const isWhole = /^(\d+|[1-9]\d{0,2}(,\d{3})+)$/.test(text);
  return checkCount(isWhole ? Number(text.replace(/,/g, '')) : NaN, min);
}

export function isBlank(typed: string): boolean {
  return typed.trim() === '';
}
