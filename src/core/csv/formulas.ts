// A spreadsheet runs a cell that starts with one of these, unless an apostrophe comes first.

/** Text that already has such an apostrophe gets one more, so that reading is the exact reverse. */
export const NEEDS_APOSTROPHE = /^'*[=+\-@＝＋－＠]/;

export function withoutApostrophe(cell: string): string {
  return cell.startsWith("'") && NEEDS_APOSTROPHE.test(cell) ? cell.slice(1) : cell;
}
