// Tells a spreadsheet's header from its other rows.
import sumBy from 'lodash/sumBy';

import { plainCode } from '../fields';
import { countFilled, type CsvRow } from './columns';
import { headingOf, isPlainName, type Heading } from './headings';

/** How far down a header is looked for. */
export const HEADER_DEPTH = 30;

const isNumber = (cell: string): boolean => /^[\d,. ]*\d ?\D{0,3}$/.test(plainCode(cell));
const hasNumber = ({ cells }: CsvRow): boolean => cells.some(isNumber);

/** One known heading is worth 2, and one that only hints 1. */
function weightOf({ isKnown, mayBeQuantity, ranks }: Heading): number {
  return isKnown ? 2 : Number(mayBeQuantity || Object.keys(ranks).length > 0);
}

/** 0 for a row that is no header. Beside a number, a lone "Beads" is someone's category. */
export function headerScore(row: CsvRow): number {
  const headings = row.cells.map(headingOf);
  const score = sumBy(headings, weightOf);
  return score >= (hasNumber(row) && !headings.some(isPlainName) ? 5 : 2) ? score : 0;
}

/** Further down it takes a plain heading for the name, since a part's cells can read "Beads". */
export function isLaterHeader(row: CsvRow, read = headingOf): boolean {
  return !hasNumber(row) && countFilled(row) > 1 && row.cells.map(read).some(isPlainName);
}

/** The first row that reads as a header, unless it turns out to be a title over a better one. */
export function findHeader(rows: CsvRow[]): number {
  let best: { row: CsvRow; place: number; score: number } | undefined;
  for (const [place, row] of rows.slice(0, HEADER_DEPTH).entries()) {
    const score = headerScore(row);
    const isBetter =
      !best || score > best.score || (countFilled(best.row) === 1 && countFilled(row) > 1);
    const isPart = best && isLaterHeader(best.row) && !isLaterHeader(row);
    if (score > 0 && isBetter && !isPart) best = { row, place, score };
    // Parts have begun.
    else if (best && countFilled(best.row) > 1 && hasNumber(row)) break;
  }
  return best?.place ?? -1;
}
