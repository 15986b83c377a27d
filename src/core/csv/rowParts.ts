// Reads one row of a spreadsheet as a part, by the app's field rules.
import memoize from 'lodash/memoize';

import { checkLabel, checkName, checkNote, isBlank, isUnsetWord, plainCode } from '../fields';
import { fold } from '../folding';
import { refused, type Checked, type Problem } from '../problem';
import type { CsvPart, Unit } from '../types';
import { checkHeadingUnit, checkNumber, checkUnitWord, splitUnit } from '../units';
import { withoutApostrophe } from './apostrophes';
import { CSV_FIELDS, type CsvField, type CsvLayout } from './columns';
import { headingOf, lengthUnitOf } from './headings';

export interface RowFault {
  field: CsvField;
  /** What the field held. */
  cell: string;
  problem: Problem;
}

function checkQuantity(cell: string): Checked<number> {
  if (isBlank(cell)) return { value: 0 };
  const text = splitUnit(cell).number;
  // Not ".000", which is a thousand in much of Europe.
  const number = text.replace(/(?<=\d)[.,]00?$/, '');
  return checkNumber(/^\d{1,3}(\s\d{3})+$/.test(number) ? number.replace(/\s/g, ',') : number, 0);
}

/** From its own column, from after the quantity, or else from the quantity's heading. */
function checkUnit(
  cell: string,
  unit: Unit | null | undefined,
  ofHeading: Checked<Unit | null>,
): Checked<Unit | null> {
  if (isBlank(cell)) return unit === undefined ? ofHeading : { value: unit };
  const checked = checkUnitWord(cell);
  return checked.problem || unit === undefined || unit === checked.value
    ? checked
    : refused('unitsDiffer');
}

function checkOption(cell: string): Checked<string | null> {
  return isBlank(cell) || isUnsetWord(cell) ? { value: null } : checkLabel(cell);
}

/** A bare number takes the unit of its heading. */
function sizeOf(cell: string, unit?: string): string {
  return unit && /^[\d.x×]*\d$/.test(plainCode(cell)) ? plainCode(cell) + unit : cell;
}

export function partReader(
  titles: string[],
  { columns }: CsvLayout,
): (cells: string[]) => { part?: CsvPart; fault?: RowFault } {
  const headings = titles.map(headingOf);
  const unitOfHeading = checkHeadingUnit(titles[columns.quantity[0] ?? -1] ?? '');
  const lengthUnits = titles.map(lengthUnitOf);
  // A few labels and numbers fill thousands of cells.
  const option = memoize(checkOption);
  const [quantity, unitAfter] = [memoize(checkQuantity), memoize(splitUnit)];

  /** Among several, a price would mean nothing without its heading. */
  const needsTitle = (column: number): boolean =>
    columns.note.length > 1 &&
    Boolean(titles[column]) &&
    headings[column]?.ranks.note === undefined;

  return (cells) => {
    const at = (column = -1): string => withoutApostrophe(cells[column] ?? '');
    const name = at(columns.name[0]);
    const codes = columns.code
      .map(at)
      .filter((code) => code && !` ${fold(name)} `.includes(` ${fold(code)} `));
    const notes = columns.note
      .filter((column) => at(column) !== '')
      .map((column) => (needsTitle(column) ? `${titles[column]}: ${at(column)}` : at(column)));
    const texts: Record<CsvField, string> = {
      name: [name, ...codes].join(' '),
      category: at(columns.category[0]),
      color: at(columns.color[0]),
      size: columns.size
        .flatMap((column) => sizeOf(at(column), lengthUnits[column]) || [])
        .join('×'),
      quantity: at(columns.quantity[0]),
      note: notes.join('\n'),
      unit: at(columns.unit[0]),
    };
    const checked: { [Field in CsvField]: Checked<CsvPart[Field]> } = {
      name: checkName(texts.name),
      category: option(texts.category),
      color: option(texts.color),
      size: option(texts.size),
      quantity: quantity(texts.quantity),
      note: checkNote(texts.note),
      unit: checkUnit(texts.unit, unitAfter(texts.quantity).unit, unitOfHeading),
    };
    const part: Partial<Record<CsvField, unknown>> = {};
    for (const field of CSV_FIELDS) {
      const { problem, value } = checked[field];
      if (problem) return { fault: { field, cell: texts[field], problem } };
      part[field] = value;
    }
    return { part: part as CsvPart };
  };
}
