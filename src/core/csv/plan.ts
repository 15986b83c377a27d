// What each row of a spreadsheet would store, and why it might be better left out.
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';

import { labelKey } from '../folding';
import { identityKey, sameKey } from '../sameness';
import type { CsvPart } from '../types';
import { filledColumns, unusedColumns, type CsvLayout, type CsvRow } from './columns';
import { isLaterHeader } from './headerRow';
import { headingOf } from './headings';
import { isNameOnly, isSplit, isTotal, spelledOut } from './rowKinds';
import { partReader, type RowFault } from './rowParts';

type Doubt = 'total' | 'nameOnly' | 'split' | 'same' | 'namesake' | 'repeat';
export type RowReason = Doubt | 'broken' | 'header' | 'underHeader' | 'aboveHeader';

export interface PlannedRow extends CsvRow {
  /** Without one, the row can't be ticked. */
  part?: CsvPart;
  reason?: RowReason;
  fault?: RowFault;
  /** The owned parts that it is the same as, or else shares its name with. */
  owned?: CsvPart[];
  /** The unused columns that tell it from the rows that it repeats. */
  differsIn?: number[];
}

function readRows(rows: CsvRow[], layout: CsvLayout): PlannedRow[] {
  const titles = rows[layout.header]?.cells ?? [];
  const [read, readHeading] = [partReader(titles, layout), memoize(headingOf)];
  let above: string[] = [];
  let isOtherTable = false;
  return rows.slice(layout.header + 1).map((row): PlannedRow => {
    const isRepeated = isEqual(row.cells, titles);
    if (isRepeated || (layout.header >= 0 && isLaterHeader(row, readHeading))) {
      isOtherTable = !isRepeated;
      return { ...row, reason: 'header' };
    }
    if (isOtherTable) return { ...row, reason: 'underHeader' };
    const cells = (above = spelledOut(row.cells, above, layout));
    const split = isSplit(cells, titles, layout);
    // The second half of a split quantity is no unit.
    const { part, fault } = read(
      split
        ? cells.map((cell, at) =>
            at === layout.columns.unit[0] ? cell.replace(/^\d+$/, '') : cell,
          )
        : cells,
    );
    if (!part) return { ...row, fault, reason: 'broken' };
    if (isTotal(cells, layout)) return { ...row, part, reason: 'total' };
    return {
      ...row,
      part,
      reason: split ? 'split' : isNameOnly(cells, layout) ? 'nameOnly' : undefined,
    };
  });
}

/** Every row but the header, in the file's order. */
export function planCsv(rows: CsvRow[], layout: CsvLayout, owned: CsvPart[]): PlannedRow[] {
  const keyOfLabel = memoize(labelKey);
  const identityOf = (part: CsvPart): string =>
    identityKey(part, (kind) => keyOfLabel(part[kind] ?? ''));
  // The line break keeps a name such as "constructor" from being a key of every object.
  const nameOf = ({ name }: CsvPart): string => `${sameKey(name)}\n`;
  const [same, namesakes] = [groupBy(owned, identityOf), groupBy(owned, nameOf)];
  const planned = readRows(rows, layout);
  const alike: Record<string, PlannedRow[]> = {};
  for (const row of planned) {
    if (!row.part || row.reason) continue;
    const identity = identityOf(row.part);
    row.owned = same[identity] ?? namesakes[nameOf(row.part)];
    if (row.owned) row.reason = same[identity] ? 'same' : 'namesake';
    else (alike[identity] ??= []).push(row);
  }

  const repeated = Object.values(alike).filter(({ length }) => length > 1);
  const unused = unusedColumns(filledColumns(repeated.flat()), layout.columns);
  for (const repeats of repeated) {
    const differsIn = unused.filter(
      (column) => new Set(repeats.map(({ cells }) => cells[column] ?? '')).size > 1,
    );
    for (const row of repeats) Object.assign(row, { reason: 'repeat', differsIn });
  }
  const titleRows = rows.slice(0, Math.max(0, layout.header));
  return titleRows.map((row): PlannedRow => ({ ...row, reason: 'aboveHeader' })).concat(planned);
}
