import { unparse } from 'papaparse';

import type { CsvPart, Unit } from '../types';
import { NEEDS_APOSTROPHE } from './apostrophes';
import { CSV_FIELDS, type CsvField } from './columns';

/** Without it, Excel reads the file in the system's own encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** In the app's language. */
export interface CsvWords {
  headingOf(field: CsvField): string;
  unitOf(unit: Unit): string;
}

export function writeCsv(parts: CsvPart[], { headingOf, unitOf }: CsvWords): Uint8Array {
  const rows = parts.map((part) => {
    const cells = { ...part, unit: part.unit && unitOf(part.unit) };
    return CSV_FIELDS.map((field) => cells[field]);
  });
  const text = unparse([CSV_FIELDS.map(headingOf), ...rows], {
    newline: '\r\n',
    escapeFormulae: NEEDS_APOSTROPHE,
    // Where the semicolon is Excel's separator, one in a bare cell could start a formula.
    quotes: (cell: unknown) => /[;\t]/.test(String(cell)),
  });
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}
