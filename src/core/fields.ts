// The field rules. The forms, the repository and import all use these.
import { foldWidth, labelKey } from './folding';
import { refused, type Checked, type ProblemCode } from './problem';
import type { OptionKind } from './types';

export const MAX_QUANTITY = 99_999;
const MAX_NAME = 60;
const MAX_LABEL = 30;
const MAX_NOTE = 500;

/** Composing shortens text at most this many times over, and is slow on a long run of marks. */
const MOST_SHRINKAGE = 4;

const LINE_BREAK_OR_TAB = /\r\n|[\t\n\v\f\r\u0085\u2028\u2029]/g;
const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;
const NUL_OR_SURROGATE = /[\0\ud800-\udfff]/;
const VISIBLE =
  /[^\s\x01-\x1f\x7f-\x9f\xad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\uffa0\u{e0000}-\u{e01ef}]/u;

/** What the app's two languages show for "no option". */
const UNSET_WORDS = ['unset', '未設定'];

export function isBlank(typed: string): boolean {
  return !VISIBLE.test(typed);
}

export function isUnsetWord(label: string): boolean {
  return label.length <= MAX_LABEL && UNSET_WORDS.includes(labelKey(label));
}

function checkText(typed: string, max: number, isOneLine: boolean): Checked<string> {
  const text = typed.trim();
  if (text.length > max * MOST_SHRINKAGE)
    return refused('textTooLong', { max, length: text.length });
  // Before normalizing: Android's normalizer may replace a lone surrogate and so hide it.
  if (NUL_OR_SURROGATE.test(text.replace(SURROGATE_PAIR, '_'))) return refused('textUnstorable');
  const value = (isOneLine ? text.replace(LINE_BREAK_OR_TAB, ' ').trim() : text).normalize('NFC');
  const length = value.replace(SURROGATE_PAIR, '_').length;
  return length > max ? refused('textTooLong', { max, length }) : { value };
}

function checkLine(typed: string, max: number, whenBlank: ProblemCode): Checked<string> {
  const checked = checkText(typed, max, true);
  return checked.value === '' ? refused(whenBlank) : checked;
}

/** What a backup may hold. It may date from when invisible text and "Unset" could be entered. */
export const STORED_TEXT = {
  name: (text: string) => checkLine(text, MAX_NAME, 'nameBlank'),
  label: (text: string) => checkLine(text, MAX_LABEL, 'labelBlank'),
  note(text: string | null | undefined): Checked<string | null> {
    const checked = checkText(text ?? '', MAX_NOTE, false);
    return checked.value === '' ? { value: null } : checked;
  },
};

export function checkName(typed: string): Checked<string> {
  return STORED_TEXT.name(isBlank(typed) ? '' : typed);
}

export function checkLabel(typed: string): Checked<string> {
  const checked = STORED_TEXT.label(isBlank(typed) ? '' : typed);
  return checked.value && isUnsetWord(checked.value) ? refused('labelReserved') : checked;
}

export function checkNote(typed: string | null): Checked<string | null> {
  return STORED_TEXT.note(isBlank(typed ?? '') ? null : typed);
}

/** A number or a swatch as plain characters. None that is valid is anywhere near this long. */
export function plainCode(typed: string): string {
  const text = typed.trim();
  return text.length > MAX_NAME ? text : foldWidth(text);
}

export function checkHex(typed: string | null, kind: OptionKind): Checked<string | null> {
  const value = plainCode(typed ?? '');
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
  const text = plainCode(typed);
  if (/^\d*\.\d+$/.test(text)) return refused('fraction', { min });
  const isWhole = /^(\d+|[1-9]\d{0,2}(,\d{3})+)$/.test(text);
  return checkCount(isWhole ? Number(text.replace(/,/g, '')) : NaN, min);
}
