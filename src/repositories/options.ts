import { checkHex, checkLabel } from '@/core/fields';
import { labelKey } from '@/core/folding';
import { applyMove, type Move } from '@/core/ordering';
import { ProblemError, valueOrThrow } from '@/core/problem';
import { OPTION_KINDS } from '@/core/types';
import type { Environment, Option, OptionInput, OptionKind } from '@/core/types';
import { firstValue, type Sql } from '@/db/connection';

import { insertOptions, OPTION_COLUMNS, renumber } from './tables';

export function listOptions(sql: Sql): Promise<Option[]> {
  return sql.rows<Option>(`SELECT ${OPTION_COLUMNS} FROM options ORDER BY sortIndex, rowid`);
}

export async function requireOption(sql: Sql, id: string): Promise<Option> {
  const [option] = await sql.rows<Option>(`SELECT ${OPTION_COLUMNS} FROM options WHERE id = ?`, [
    id,
  ]);
  if (!option) throw new ProblemError({ code: 'optionGone' });
  return option;
}

export async function countOptionUse(sql: Sql): Promise<Map<string, number>> {
  const counts = OPTION_KINDS.map(
    (kind) => `(SELECT count(*) FROM parts WHERE ${kind}Id = options.id)`,
  );
  const rows = await sql.rows<{ id: string; parts: number }>(
    `SELECT id, ${counts.join(' + ')} AS parts FROM options`,
  );
  return new Map(rows.map(({ id, parts }) => [id, parts]));
}

async function checkInput(
  sql: Sql,
  { id, kind }: Pick<Option, 'id' | 'kind'>,
  input: OptionInput,
): Promise<OptionInput> {
  const label = valueOrThrow(checkLabel(input.label));
  const hex = valueOrThrow(checkHex(input.hex, kind));
  const rival = await firstValue(
    sql,
    'SELECT id FROM options WHERE kind = ? AND labelKey = ? AND id <> ?',
    [kind, labelKey(label), id],
  );
  if (rival !== null) throw new ProblemError({ code: 'labelTaken' });
  return { label, hex };
}

export async function createOption(
  sql: Sql,
  { makeUuid, now }: Environment,
  kind: OptionKind,
  input: OptionInput,
): Promise<Option> {
  const id = makeUuid();
  const checked = await checkInput(sql, { id, kind }, input);
  const last = await firstValue<number>(sql, 'SELECT max(sortIndex) FROM options WHERE kind = ?', [
    kind,
  ]);
  const option = { id, kind, ...checked, sortIndex: (last ?? 0) + 1, createdAt: now() };
  await insertOptions(sql, [option]);
  return option;
}

export async function updateOption(sql: Sql, id: string, input: OptionInput): Promise<Option> {
  const stored = await requireOption(sql, id);
  const { label, hex } = await checkInput(sql, stored, input);
  await sql.change('UPDATE options SET label = ?, labelKey = ?, hex = ? WHERE id = ?', [
    label,
    labelKey(label),
    hex,
    id,
  ]);
  return { ...stored, label, hex };
}

export async function deleteOption(sql: Sql, { now }: Environment, id: string): Promise<void> {
  const { kind } = await requireOption(sql, id);
  await sql.change(`UPDATE parts SET ${kind}Id = NULL, updatedAt = ? WHERE ${kind}Id = ?`, [
    now(),
    id,
  ]);
  await sql.change('DELETE FROM options WHERE id = ?', [id]);
}

export async function reorderOption(sql: Sql, move: Move): Promise<void> {
  const { kind } = await requireOption(sql, move.id);
  const ids = (await listOptions(sql)).filter((option) => option.kind === kind).map(({ id }) => id);
  if (move.afterId !== null && !ids.includes(move.afterId)) {
    throw new ProblemError({ code: 'optionGone' });
  }
  await renumber(sql, 'options', applyMove(ids, move));
}
