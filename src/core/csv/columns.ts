// A spreadsheet's rows, and which of its columns feeds which field.
import difference from 'lodash/difference';
import mapValues from 'lodash/mapValues';
import xor from 'lodash/xor';

import type { CsvPart } from '../types';

export type CsvField = keyof CsvPart;

/** In the order of the export's columns. The compiler wants every field of a part here. */
export const CSV_FIELDS = Object.keys({
  name: true,
  category: true,
  color: true,
  size: true,
  quantity: true,
  note: true,
  unit: true,
} satisfies Record<CsvField, true>) as CsvField[];

export const ENCODINGS = ['shift_jis', 'windows-1252', 'utf-16'] as const;
export type Encoding = (typeof ENCODINGS)[number] | 'utf-8';

/** A row that isn't empty. Its number is the one that a spreadsheet shows. */
export interface CsvRow {
  number: number;
  /** Trimmed, and without the empty ones at the end. */
  cells: string[];
}

export const countFilled = ({ cells }: CsvRow): number => cells.filter(Boolean).length;

/** What a column can feed. A code, such as a maker's number, is added to the name. */
export type Role = CsvField | 'code';
export const ROLES = [...new Set<Role>(['name', 'quantity', ...CSV_FIELDS, 'code'])];

export type Columns = Record<Role, number[]>;

export interface CsvLayout {
  /** The header's place among the rows, or -1 without one. Rows above it are titles. */
  header: number;
  columns: Columns;
  /** Nothing may be imported until the user has chosen the quantity's column, or none. */
  asksForQuantity: boolean;
  /** The file is this app's own export, whose cells mean just what they say. */
  isExport?: boolean;
}

export const takesSeveral = (role: Role): boolean => ['note', 'code', 'size'].includes(role);

/** A column feeds one field only. Undefined is None. */
export function withColumn(layout: CsvLayout, role: Role, column: number | undefined): CsvLayout {
  const own =
    column === undefined ? [] : xor(takesSeveral(role) ? layout.columns[role] : [], [column]);
  const others = mapValues(layout.columns, (used) => used.filter((one) => one !== column));
  // Taking its column for another field leaves the quantity open again.
  const losesQuantity = others.quantity.length < layout.columns.quantity.length;
  return {
    ...layout,
    columns: { ...others, [role]: own.sort((a, b) => a - b) },
    asksForQuantity: role !== 'quantity' && (layout.asksForQuantity || losesQuantity),
  };
}

/** The columns that hold anything, from the header down. */
export function filledColumns(rows: CsvRow[], header = -1): number[] {
  const filled = new Set<number>();
  for (const { cells } of rows.slice(Math.max(0, header))) {
    cells.forEach((cell, column) => cell !== '' && filled.add(column));
  }
  return [...filled].sort((a, b) => a - b);
}

export function unusedColumns(filled: number[], columns: Columns): number[] {
  return difference(filled, ...Object.values(columns));
}
