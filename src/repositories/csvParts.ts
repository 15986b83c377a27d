// Parts as a spreadsheet holds them, with labels in place of ids.
import uniq from 'lodash/uniq';

import { commonSwatchOf } from '@/core/commonOptions';
import { CSV_FIELDS } from '@/core/csv/columns';
import { labelKey } from '@/core/folding';
import { OPTION_KINDS } from '@/core/types';
import type { Environment, Movement, OptionKind, Part, CsvPart } from '@/core/types';
import type { Sql } from '@/db/connection';

import { topIndex } from './customOrder';
import { ensureOptions, optionsOfKind } from './options';
import { ORDERS } from './partQueries';
import { MOVEMENTS, PARTS } from './tables';

export function listCsvParts(sql: Sql): Promise<CsvPart[]> {
  const columns = CSV_FIELDS.map((field) =>
    OPTION_KINDS.some((kind) => kind === field)
      ? `(SELECT label FROM options WHERE id = ${field}Id) AS ${field}`
      : field,
  );
  return sql.rows(`SELECT ${columns} FROM parts ORDER BY ${ORDERS.custom}`);
}

/** Adds the parts above all the others, in their own order. */
export async function addCsvParts(
  sql: Sql,
  environment: Environment,
  rows: readonly CsvPart[],
): Promise<void> {
  const ownedColors = new Set(
    (await optionsOfKind(sql, 'color')).map(({ label }) => labelKey(label)),
  );

  async function idsByLabel(kind: OptionKind): Promise<Map<string | null, string | undefined>> {
    const labels = uniq(rows.flatMap((row) => row[kind] ?? []));
    const isNew = (label: string): boolean => kind === 'color' && !ownedColors.has(labelKey(label));
    const inputs = labels.map((label) => ({
      label,
      hex: isNew(label) ? commonSwatchOf(label) : null,
    }));
    const ids = await ensureOptions(sql, environment, kind, inputs);
    return new Map(labels.map((label, index) => [label, ids[index]]));
  }
  const categories = await idsByLabel('category');
  const colors = await idsByLabel('color');
  const sizes = await idsByLabel('size');
  const firstIndex = (await topIndex(sql)) - rows.length + 1;
  const at = environment.now();

  const parts = rows.map(({ category, color, size, ...row }, index): Part => ({
    ...row,
    id: environment.makeUuid(),
    categoryId: categories.get(category) ?? null,
    colorId: colors.get(color) ?? null,
    sizeId: sizes.get(size) ?? null,
    customIndex: firstIndex + index,
    createdAt: at,
    updatedAt: at,
  }));
  const movements = parts
    .filter(({ quantity }) => quantity > 0)
    .map(({ id, quantity, unit }): Movement => ({
      id: environment.makeUuid(),
      partId: id,
      delta: quantity,
      reason: 'initial',
      note: null,
      at,
      quantityAfter: quantity,
      unit,
      convertedFrom: null,
    }));
  await PARTS.insert(sql, parts);
  await MOVEMENTS.insert(sql, movements);
}
