// What a row's own cells say about it, and what it takes from the row above.
import { plainCode } from '../fields';
import { isTotalTitle } from './apostrophes';
import type { CsvLayout } from './columns';

const DITTO = /^(〃|同上)$/;
const DASH = /^[-－ー‐–—―−]$/;

/** A ditto mark is the cell above, and so is a name that merged cells left blank. A dash is blank. */
export function spelledOut(
  own: string[],
  above: string[],
  { columns, isExport }: CsvLayout,
): string[] {
  const cells = own.map((cell, column) => {
    // An export writes a hyphen with an apostrophe before it.
    if (isExport && cell !== '-') return cell;
    return DITTO.test(cell) ? (above[column] ?? '') : cell.replace(DASH, '');
  });
  const [name] = columns.name;
  if (
    name !== undefined &&
    !own[name] &&
    [...columns.code, ...columns.color, ...columns.size].some((column) => cells[column])
  ) {
    cells[name] = above[name] ?? '';
  }
  return cells;
}

/** The quantity and the next cell could be 1,200 without its quotation marks. */
export function isSplit(
  cells: string[],
  titles: string[],
  { columns, isExport }: CsvLayout,
): boolean {
  const next = (columns.quantity[0] ?? NaN) + 1;
  return (
    !isExport &&
    /^\d{3}$/.test(cells[next] ?? '') &&
    /^[1-9]\d{0,2}$/.test(plainCode(cells[next - 1] ?? '')) &&
    (!titles[next] || [...columns.note, ...columns.unit].includes(next))
  );
}

export function isTotal(cells: string[], { columns: { name, color, size } }: CsvLayout): boolean {
  return [cells.findIndex(Boolean), ...name, ...color, ...size].some((column) =>
    isTotalTitle(cells[column] ?? ''),
  );
}

/** A section's title or a footnote, more likely than a part with none in stock. */
export function isNameOnly(cells: string[], { columns }: CsvLayout): boolean {
  return columns.quantity.length > 0 && cells.filter(Boolean).length === 1;
}
