// Tells the rows that are parts from those that only stand among them.
import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';
import minBy from 'lodash/minBy';

import { plainCode } from '../fields';
import type { ProblemCode } from '../problem';
import { isTotalTitle, mayBeTotalTitle } from './apostrophes';
import { countFilled, type CsvLayout, type CsvRow } from './columns';
import { isLaterHeader } from './headerRow';
import { headingOf } from './headings';

/** The cell and the next one could be 1,200 without its quotation marks. */
function isSplitNumber({ cells }: CsvRow, column: number): boolean {
  return (
    /^[1-9]\d{0,2}$/.test(cells[column] ?? '') &&
    /^\d{3}\D*$/.test(plainCode(cells[column + 1] ?? ''))
  );
}

const isSectionTitle = (row: CsvRow): boolean =>
  countFilled(row) === 1 && /^(【.*】$|[■◆●▼])/.test(row.cells.at(-1) ?? '');

/** Gives a function that takes the parts' rows in order, and knows a doubtful total by its number. */
export function sumCheck({ columns }: CsvLayout): (row: CsvRow, quantity: number) => boolean {
  // What the rows before each one add up to, since a subtotal can start anywhere.
  const earlierSums = new Set<number>();
  let sum = 0;
  const isTitle = (cell: string, column: number): boolean =>
    !columns.note.includes(column) && mayBeTotalTitle(cell);
  return (row, quantity) => {
    if (quantity > 0 && earlierSums.has(sum - quantity) && row.cells.some(isTitle)) return true;
    earlierSums.add(sum);
    sum += quantity;
    return false;
  };
}

/** Whether an unquoted separator may have moved the row's cells, and with them its quantity. */
function shiftCheck(
  body: CsvRow[],
  header: CsvRow | undefined,
  { columns }: CsvLayout,
): (row: CsvRow) => boolean {
  const [quantity = -1] = columns.quantity;
  const narrowest =
    minBy(
      body.filter((row) => !isSplitNumber(row, quantity)),
      'width',
    )?.width ?? 0;
  // Where rows stop at their last value, a row of the header's width can have a cell too many.
  const isRagged = narrowest > 0 && narrowest < (header?.width ?? Infinity);
  const isBeforeText = [...columns.note, ...columns.unit].includes(quantity + 1);
  if (!header) return (row) => isRagged && row.width > narrowest && isSplitNumber(row, quantity);
  return (row) =>
    row.cells.length > header.width ||
    (row.width > Math.max(header.width, narrowest) && row.cells.length > quantity + 1) ||
    (isRagged && isBeforeText && isSplitNumber(row, quantity));
}

/** Gives a function that takes the rows below the header in order, and says why one is no part. */
export function rowSorter(
  rows: CsvRow[],
  layout: CsvLayout,
): (row: CsvRow) => ProblemCode | undefined {
  const header = rows[layout.header];
  const isShifted = shiftCheck(rows.slice(layout.header + 1), header, layout);
  const readHeading = memoize(headingOf);
  const [name = -1] = layout.columns.name;
  let isOtherTable = false;

  return (row) => {
    if (isEqual(row.cells, header?.cells)) {
      isOtherTable = false;
      return 'secondHeader';
    }
    if (header && isLaterHeader(row, layout.columns, readHeading)) {
      isOtherTable = true;
      return 'secondHeader';
    }
    if (isOtherTable) return 'underSecondHeader';
    if (layout.columns.quantity.length > 0 && isSectionTitle(row)) return 'secondHeader';
    if ([row.cells[name], row.cells.find(Boolean)].some((cell) => cell && isTotalTitle(cell)))
      return 'totalRow';
    return isShifted(row) ? 'extraCells' : undefined;
  };
}
