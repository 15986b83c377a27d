// Works out what importing a spreadsheet would add, and what it would leave out.
import memoize from 'lodash/memoize';

import { checkLabel, checkName, checkNote, checkTypedCount, isBlank, isUnsetWord } from '../fields';
import { labelKey } from '../folding';
import { refused, type Checked, type Problem } from '../problem';
import { nameKey } from '../search/spelling';
import { OPTION_KINDS, type Option, type CsvPart, type Unit } from '../types';
import { checkUnitWord, splitUnit } from '../units';
import { CSV_FIELDS, type CsvField, type CsvLayout, type CsvRow } from './columns';
import { withoutApostrophe } from './formulas';

const TITLE_LENGTH = 30;

export interface LeftOut {
  row: number;
  /** The start of the row's name. */
  title: string;
  field?: CsvField;
  problem: Problem;
}

export interface CsvPlan {
  parts: CsvPart[];
  newOptions: number;
  /** Rows that break a rule. */
  faulty: LeftOut[];
  /** Rows that match a part that is already owned. */
  owned: LeftOut[];
}

export interface Owned {
  parts: CsvPart[];
  options: Option[];
}

function checkCsvQuantity(cell: string): Checked<number> {
  if (isBlank(cell)) return { value: 0 };
  // Not ".000", which is a thousand in much of Europe.
  return checkTypedCount(splitUnit(cell).number.replace(/(?<=\d)\.00?$/, ''), 0);
}

/** From its own column, or from after the quantity. */
function checkCsvUnit(cell: string, quantityCell: string): Checked<Unit | null> {
  const { unit } = splitUnit(quantityCell);
  if (isBlank(cell)) return { value: unit ?? null };
  const checked = checkUnitWord(cell);
  return checked.problem || unit === undefined || unit === checked.value
    ? checked
    : refused('unitsDiffer');
}

function checkCsvLabel(cell: string): Checked<string | null> {
  return isBlank(cell) || isUnsetWord(cell.trim()) ? { value: null } : checkLabel(cell);
}

export function planCsv(rows: CsvRow[], { header, columns }: CsvLayout, owned: Owned): CsvPlan {
  // A few labels fill thousands of cells.
  const [label, keyOf] = [memoize(checkCsvLabel), memoize(labelKey)];
  const rules: {
    [Field in CsvField]: (cell: string, quantityCell: string) => Checked<CsvPart[Field]>;
  } = {
    name: checkName,
    category: label,
    color: label,
    size: label,
    quantity: checkCsvQuantity,
    unit: checkCsvUnit,
    note: checkNote,
  };
  const identity = (part: CsvPart): string =>
    [nameKey(part.name), ...OPTION_KINDS.map((kind) => keyOf(part[kind] ?? ''))].join('\n');
  const ownedParts = new Set(owned.parts.map(identity));
  const width = rows[header]?.cells.length ?? Infinity;
  const plan: CsvPlan = { parts: [], newOptions: 0, faulty: [], owned: [] };

  for (const { number, cells } of rows.slice(header + 1)) {
    const cell = (field: CsvField): string =>
      withoutApostrophe(cells[columns[field] ?? -1]?.trim() ?? '');
    const place = { row: number, title: cell('name').slice(0, TITLE_LENGTH) };
    const checked = CSV_FIELDS.map((field) => ({
      field,
      ...rules[field](cell(field), cell('quantity')),
    }));
    // An unquoted comma, as in 1,200, has moved every cell after it.
    const fault = cells.slice(width).every(isBlank)
      ? checked.find(({ problem }) => problem)
      : { field: undefined, ...refused('extraCells') };
    if (fault?.problem) {
      plan.faulty.push({ ...place, field: fault.field, problem: fault.problem });
      continue;
    }
    const part = Object.fromEntries(checked.map(({ field, value }) => [field, value])) as CsvPart;
    const isOwned = ownedParts.size > 0 && ownedParts.has(identity(part));
    if (isOwned) plan.owned.push({ ...place, ...refused('alreadyOwned') });
    else plan.parts.push(part);
  }

  const labels = new Set(owned.options.map((option) => option.kind + keyOf(option.label)));
  for (const part of plan.parts) {
    for (const kind of OPTION_KINDS) if (part[kind] !== null) labels.add(kind + keyOf(part[kind]));
  }
  return { ...plan, newOptions: labels.size - owned.options.length };
}
