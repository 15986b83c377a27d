// Turns a CSV or TSV file into rows of cells.
import { TextDecoder } from '@exodus/bytes/encoding-browser.js';
import findLastIndex from 'lodash/findLastIndex';
import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import { parse } from 'papaparse';

import { isBlank } from '../fields';
import { fileKindOf, type FileKind } from '../fileKind';
import { readUpTo } from '../pickedFile';
import { ProblemError, type ProblemCode } from '../problem';
import type { PickedFile } from '../types';
import type { CsvLayout, CsvRow, Encoding } from './columns';
import { HEADER_DEPTH, headerScore } from './headerRow';
import { findLayout } from './layout';

const SIZE_LIMIT = 10 * 1024 * 1024;
const ROW_LIMIT = 50_000;
/** Room for a row of Excel's 16,384 cells, most of them empty. */
const ROW_LENGTH_LIMIT = 20_000;
const COLUMN_LIMIT = 200;
const SEPARATORS = [',', '\t', ';', '|'];
const SAMPLE_LENGTH = 65_536;
/** Comes along when a table is copied from a chat or a web page. */
const CODE_FENCE = /^```\w*\s*$/;

/** After a byte order mark, as every release has written it. */
const EXPORT_HEADER =
  /^(Name,Category,Color,Size,Quantity,Note(,Unit)?|パーツ名,カテゴリ,色,サイズ,在庫数,メモ(,単位)?)$/;

const WRONG_KINDS: Partial<Record<FileKind, ProblemCode>> = {
  workbook: 'csvIsWorkbook',
  backup: 'csvIsBackup',
  json: 'fileNeither',
  other: 'fileNeither',
};

export interface Csv {
  rows: CsvRow[];
  layout: CsvLayout;
}

function decode(bytes: Uint8Array, encoding: Encoding): string {
  try {
    const text = new TextDecoder(encoding, { fatal: true }).decode(bytes);
    // UTF-16 can pass for other encodings, with NULs, and the other byte order for it.
    if (!/\0|^\ufffe/.test(text.slice(0, 8))) return text;
  } catch {}
  throw new ProblemError({ code: 'csvEncoding' });
}

function rowOf(number: number, cells: string[]): CsvRow {
  const isFilled = (cell: string): boolean =>
    cell !== '' && !isBlank(cell) && !CODE_FENCE.test(cell);
  const filled = cells.slice(0, findLastIndex(cells, isFilled) + 1);
  return { number, cells: filled.map((cell) => cell.trim()) };
}

function rowTooLong(row: number): ProblemError {
  return new ProblemError({ code: 'csvRowTooLong', values: { row } });
}

/** Before any parsing, which takes many seconds on a line of millions of cells. */
function refuseLongLine(text: string, newline: string): void {
  for (let start = 0, line = 1; start < text.length; line++) {
    const end = text.indexOf(newline, start) + 1 || text.length;
    if (end - start > ROW_LENGTH_LIMIT) throw rowTooLong(line);
    start = end;
  }
}

/** The one under which a header appears. Title rows mislead the library's own choice. */
function dialectOf(text: string): { delimiter: string; newline: '\r' | '\n' } {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const options = { preview: HEADER_DEPTH * 2, skipEmptyLines: 'greedy' } as const;
  const guess = parse(sample, { ...options, delimitersToGuess: SEPARATORS }).meta;
  // A CR before the LF is trimmed with the cell, so files that mix the two read too.
  const newline = guess.linebreak === '\r' ? '\r' : '\n';
  const delimiter = maxBy([guess.delimiter, ...SEPARATORS], (candidate) => {
    const { data } = parse<string[]>(sample, { ...options, delimiter: candidate, newline });
    return max(data.map((cells) => headerScore(rowOf(0, cells.slice(0, COLUMN_LIMIT)))));
  });
  return { delimiter: delimiter ?? guess.delimiter, newline };
}

function rowsOf(text: string): CsvRow[] {
  const dialect = dialectOf(text);
  refuseLongLine(text, dialect.newline);
  // Typed by hand, a quoted cell often has a space before it, and would be split.
  const quotedCell = new RegExp(
    `(^|[\\r\\n${dialect.delimiter}])[ \u3000]*("[^"]*(?:""[^"]*){0,1000}")`,
    'g',
  );
  const rows: CsvRow[] = [];
  let [number, start] = [0, 0];
  parse<string[]>(text.replace(quotedCell, '$1$2').trimEnd(), {
    ...dialect,
    step({ data, errors, meta }) {
      number++;
      // An open quote swallows the rows after it, so none of them can be trusted.
      if (errors.length > 0) throw new ProblemError({ code: 'csvQuotes', values: { row: number } });
      const row = rowOf(number, data);
      if (meta.cursor - start > ROW_LENGTH_LIMIT || row.cells.length > COLUMN_LIMIT)
        throw rowTooLong(number);
      start = meta.cursor;
      if (row.cells.length > 0) rows.push(row);
      if (rows.length > ROW_LIMIT + HEADER_DEPTH) throw new ProblemError({ code: 'csvTooLarge' });
    },
  });
  return rows;
}

export async function readCsv(file: PickedFile, encoding: Encoding): Promise<Csv> {
  const bytes = await readUpTo(file, SIZE_LIMIT, 'csvTooLarge');
  const wrongKind = WRONG_KINDS[fileKindOf(bytes)];
  if (wrongKind) throw new ProblemError({ code: wrongKind });
  const rows = rowsOf(decode(bytes, encoding));
  const layout = findLayout(rows);
  const count = rows.length - layout.header - 1;
  if (count === 0) throw new ProblemError({ code: 'csvEmpty' });
  if (count > ROW_LIMIT) throw new ProblemError({ code: 'csvTooLarge' });
  const isExport = bytes[0] === 0xef && EXPORT_HEADER.test(rows[0]?.cells.join() ?? '');
  return { rows, layout: { ...layout, isExport } };
}
