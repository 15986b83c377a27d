// An apostrophe before a cell keeps it plain text, for a spreadsheet app and for this one's import.

/** A spreadsheet runs a cell that starts with one of these. */
const FORMULA = '[=+\\-@＝＋－＠]';
const TOTAL_WORD = '(?:grand |sub[ -]?)?totals?(?: (?:qty|quantity|stock|items|parts|count|pcs))?';
const TOTAL = `(?:[[(【]?${TOTAL_WORD}|sum|計|総数|トータル|.{1,30} (?:sub)?total|.{0,30}[合小総累集 　]\\s?計(?:数量?|金額)?)[\\])】]?\\s?(?:[(（].{0,30}[)）])?[:：]?$`;
/** The export marks these too, such as "Total eclipse" or 温度計. */
const POSSIBLE_TOTAL = `${TOTAL}|(?:(?:sub)?total .{1,30}|.{1,30}(?<!時)計)$`;
const IS_TOTAL = new RegExp(`^${TOTAL}`, 'i');

/** Text that already has such an apostrophe gets one more, so that reading is the exact reverse. */
export const NEEDS_APOSTROPHE = new RegExp(`^'*(?:${FORMULA}|${POSSIBLE_TOTAL})`, 'i');

export function withoutApostrophe(cell: string): string {
  return cell.startsWith("'") && NEEDS_APOSTROPHE.test(cell) ? cell.slice(1) : cell;
}

/** The title of a row that sums up others. */
export function isTotalTitle(cell: string): boolean {
  return !cell.startsWith("'") && IS_TOTAL.test(cell);
}
