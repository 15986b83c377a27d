// Fits text to a line and keeps its end, where similar names differ. No platform can cut the middle
// of wrapped text, and measuring would cost a render, so widths are estimated, on the wide side.

const NARROW = /[ iljtfrI.,:;'"!|/()·-]/;
const WIDE = /[mwMW@%]/;

function charEms(char: string): number {
  if (char.length > 1) return 1.3;
  if (char >= '\uff61' && char <= '\uff9f') return 0.55;
  if (char > '\u024f') return 1.02;
  if (NARROW.test(char)) return 0.34;
  if (WIDE.test(char)) return 0.92;
  return char >= 'A' && char <= 'Z' ? 0.72 : 0.6;
}

/** The text's width, in multiples of its font size. */
export function emsOf(text: string): number {
  let ems = 0;
  for (const char of text) ems += charEms(char);
  return ems;
}

function fitting(chars: string[], ems: number): string[] {
  let used = 0;
  const count = chars.findIndex((char) => (used += charEms(char)) > ems);
  return count < 0 ? chars : chars.slice(0, count);
}

const startOf = (text: string, ems: number): string => fitting([...text], ems).join('');
const endOf = (text: string, ems: number): string =>
  fitting([...text].reverse(), ems)
    .reverse()
    .join('');

export function cutMiddle(text: string, ems: number): string {
  if (emsOf(text) <= ems) return text;
  const end = endOf(text, (ems - 1) * 0.45);
  return `${startOf(text, ems - 1 - emsOf(end)).trimEnd()}…${end.trimStart()}`;
}

/** The whole text as two lines. The second always fits; the first may need an ellipsis. */
export function twoLines(text: string, ems: number): [string, string] {
  const earliest = text.length - endOf(text, ems).length;
  const latest = startOf(text, ems).length;
  const afterSpace = text.slice(0, latest + 1).search(/\s\S*$/) + 1;
  const at = afterSpace > 0 && afterSpace >= earliest ? afterSpace : Math.max(earliest, latest);
  return [text.slice(0, at), text.slice(at)];
}
