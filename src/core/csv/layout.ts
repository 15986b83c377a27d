// Finds a spreadsheet's header, and the column for each field.
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { plainCode } from '../fields';
import { filledColumns, ROLES, takesSeveral, unusedColumns } from './columns';
import type { Columns, CsvLayout, CsvRow } from './columns';
import { explainsNumbers, headingOf, isPlainName, mayNumberRows, type Heading } from './headings';

/** How far down a header is looked for. */
export const HEADER_DEPTH = 30;
const SAMPLE_ROWS = 50;

const isNumber = (cell: string): boolean => /^[\d,. ]*\d ?\D{0,3}$/.test(plainCode(cell));
const hasNumber = ({ cells }: CsvRow): boolean => cells.some(isNumber);
const countFilled = ({ cells }: CsvRow): number => cells.filter(Boolean).length;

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

/** Further down more is asked, since a part's own cells can read "Beads" or "Stock". */
export function isLaterHeader(
  row: CsvRow,
  columns: Columns,
  read: (cell: string) => Heading,
): boolean {
  if (hasNumber(row) || countFilled(row) < 2) return false;
  const known = row.cells.map(read).filter(({ isKnown }) => isKnown);
  const roles = new Set(known.map(({ ranks }) => Object.keys(ranks)[0]));
  const [name, quantity] = [columns.name, columns.quantity].map(
    ([column = -1]) => row.cells[column],
  );
  const couldBePart = name && !read(name).isKnown && !roles.has('quantity');
  const movesQuantity = Boolean(quantity && roles.has('quantity') && !read(quantity).mayBeQuantity);
  return known.some(isPlainName) || (roles.size > 1 && !couldBePart) || movesQuantity;
}

/** The first row that reads as a header, unless it turns out to be a title over a better one. */
function findHeader(rows: CsvRow[]): number {
  let best: { row: CsvRow; place: number; score: number } | undefined;
  for (const [place, row] of rows.slice(0, HEADER_DEPTH).entries()) {
    const score = headerScore(row);
    const isBetter =
      !best || score > best.score || (countFilled(best.row) === 1 && countFilled(row) > 1);
    if (score > 0 && isBetter) best = { row, place, score };
    // Parts have begun.
    else if (best && countFilled(best.row) > 1 && hasNumber(row)) break;
  }
  return best?.place ?? -1;
}

export function findLayout(rows: CsvRow[]): CsvLayout {
  const header = findHeader(rows);
  const titles = rows[header]?.cells ?? [];
  const headings = titles.map(headingOf);
  const sample = rows.slice(header + 1, header + 1 + SAMPLE_ROWS);
  const valuesOf = (column: number): string[] => sample.flatMap(({ cells }) => cells[column] || []);
  const holdsOnlyWords = (column: number): boolean =>
    valuesOf(column).length > 0 && !valuesOf(column).some((cell) => /\d/.test(plainCode(cell)));

  const numbersRows = (column: number): boolean =>
    valuesOf(column).length > 1 &&
    valuesOf(column).every((cell, place) => Number(cell) === place + 1);
  /** Beside "Qty", a column of whole numbers under "Now" or "Used" may be the truer count. */
  const isRival = (column: number): boolean =>
    valuesOf(column).some((cell) => /^[\d,]+$/.test(plainCode(cell))) &&
    !numbersRows(column) &&
    !explainsNumbers(titles[column] ?? '');

  const places = range(headings.length);
  const counting = places.filter((column) =>
    headings[column]?.mayBeQuantity ? !holdsOnlyWords(column) : isRival(column),
  );
  const isSure = counting.length === 1 && headings[counting[0] ?? -1]?.ranks.quantity === 0;

  const columns = {} as Columns;
  let free = places.filter(
    (column) =>
      !counting.includes(column) && !(numbersRows(column) && mayNumberRows(titles[column] ?? '')),
  );
  for (const role of ROLES) {
    const rankOf = (column: number): number | undefined => headings[column]?.ranks[role];
    const fitting = free.filter((column) => role !== 'quantity' && rankOf(column) !== undefined);
    columns[role] = takesSeveral(role)
      ? fitting
      : fitting.filter((one) => one === minBy(fitting, rankOf));
    free = free.filter((column) => !columns[role].includes(column));
  }
  if (isSure) columns.quantity = counting;
  if (header < 0) columns.name = [0];

  const unused = unusedColumns(filledColumns(rows, header), columns);
  return { header, columns, asksForQuantity: !isSure && unused.length > 0 };
}
