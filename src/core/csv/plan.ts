// Works out what importing a spreadsheet would add, and what it would leave out.
import memoize from 'lodash/memoize';

import { labelKey } from '../folding';
import { identityKey } from '../sameness';
import { nameKey } from '../search/keys';
import { OPTION_KINDS, type CsvPart, type Option } from '../types';
import type { CsvLayout, CsvRow } from './columns';
import { rowSorter, sumCheck } from './rowKinds';
import { partReader, type RowFault } from './rowParts';

export interface LeftOut extends RowFault {
  row: number;
  /** The row's name, or else its first cell. */
  title: string;
}

/** Every row that isn't empty is the header, or is in one of the four lists. */
export interface CsvPlan {
  parts: CsvPart[];
  /** Rows that break a rule, or are no parts. */
  faulty: LeftOut[];
  /** Rows that match a part that is already owned. */
  owned: LeftOut[];
  aboveHeader: CsvRow[];
  newOptions: number;
  /** Parts to add that share their name with an owned one. */
  namesakes: number;
  /** Parts to add that are the same as an earlier row. */
  repeats: number;
}

export interface Owned {
  parts: CsvPart[];
  options: Option[];
}

export function planCsv(rows: CsvRow[], layout: CsvLayout, owned: Owned): CsvPlan {
  const [keyOfLabel, keyOfName] = [memoize(labelKey), memoize(nameKey)];
  const identity = (part: CsvPart): string =>
    identityKey(part, (kind) => keyOfLabel(part[kind] ?? ''));
  const ownedParts = new Set(owned.parts.map(identity));
  const ownedNames = new Set(owned.parts.map(({ name }) => keyOfName(name)));
  const [whyNoPart, read, isSum] = [
    rowSorter(rows, layout),
    partReader(rows, layout),
    sumCheck(layout),
  ];
  const plan: Pick<CsvPlan, 'parts' | 'faulty' | 'owned'> = { parts: [], faulty: [], owned: [] };

  for (const row of rows.slice(layout.header + 1)) {
    const title = row.cells[layout.columns.name[0] ?? -1] || (row.cells.find(Boolean) ?? '');
    const place = { row: row.number, title };
    const code = whyNoPart(row);
    const found = code ? { problem: { code } } : read(row);
    if (!('part' in found)) plan.faulty.push({ ...place, ...found });
    else if (isSum(row, found.part.quantity))
      plan.faulty.push({ ...place, problem: { code: 'totalRow' } });
    else if (!ownedParts.has(identity(found.part))) plan.parts.push(found.part);
    else plan.owned.push({ ...place, problem: { code: 'alreadyOwned' } });
  }

  const labels = new Set(owned.options.map(({ kind, label }) => kind + keyOfLabel(label)));
  for (const part of plan.parts) {
    for (const kind of OPTION_KINDS)
      if (part[kind] !== null) labels.add(kind + keyOfLabel(part[kind]));
  }
  return {
    ...plan,
    aboveHeader: rows.slice(0, Math.max(0, layout.header)),
    newOptions: labels.size - owned.options.length,
    namesakes: plan.parts.filter(({ name }) => ownedNames.has(keyOfName(name))).length,
    repeats: plan.parts.length - new Set(plan.parts.map(identity)).size,
  };
}
