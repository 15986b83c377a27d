// Finds the column for each field.
import minBy from 'lodash/minBy';
import range from 'lodash/range';

import { plainCode } from '../fields';
import { filledColumns, ROLES, unusedColumns } from './columns';
import type { Columns, CsvLayout, CsvRow, Role } from './columns';
import { findHeader } from './headerRow';
import { explainsNumbers, headingOf, mayNumberRows } from './headings';

const SAMPLE_ROWS = 50;
/** These start with every column that fits. The other fields start with the best one. */
const GATHERING: Role[] = ['note', 'code'];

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
    columns[role] = GATHERING.includes(role)
      ? fitting
      : fitting.filter((one) => one === minBy(fitting, rankOf));
    free = free.filter((column) => !columns[role].includes(column));
  }
  if (isSure) columns.quantity = counting;
  if (header < 0) columns.name = [0];

  const unused = unusedColumns(filledColumns(rows, header), columns);
  return { header, columns, asksForQuantity: !isSure && unused.length > 0 };
}
