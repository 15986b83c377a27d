import { checkHex, checkLabel } from '@/core/fields';
import { labelKey } from '@/core/folding';
import { applyMove, type Move } from '@/core/ordering';
import { ProblemError, valueOrThrow } from '@/core/problem';
import type { KeyedLabel } from '@/core/search/rule';
import { withNewSizes } from '@/core/sizeOrder';
import { OPTION_KINDS } from '@/core/types';
import type { Environment, Option, OptionInput, OptionKind } from '@/core/types';
import { firstValue, type Sql } from '@/db/connection';

import { OPTIONS, renumber } from './tables';

const SELECT = `SELECT ${OPTIONS.columns} FROM options`;
const IN_ORDER = 'ORDER BY sortIndex, rowid';

export function listOptions(sql: Sql): Promise<Option[]> {
  return sql.rows<Option>(`${SELECT} ${IN_ORDER}`);
}

export async function listKeyedLabels(sql: Sql): Promise<KeyedLabel[]> {
  const label = "json_object('id', id, 'kind', kind, 'nameKey', nameKey, 'searchKey', searchKey)";
  return JSON.parse(
    (await firstValue<string>(sql, `SELECT json_group_array(${label}) FROM options`)) ?? '',
  );
}

export function optionsOfKind(sql: Sql, kind: OptionKind): Promise<Option[]> {
  return sql.rows<Option>(`${SELECT} WHERE kind = ? ${IN_ORDER}`, [kind]);
}

export async function requireOption(sql: Sql, id: string): Promise<Option> {
  const [option] = await sql.rows<Option>(`${SELECT} WHERE id = ?`, [id]);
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

function checkInput(kind: OptionKind, { label, hex }: OptionInput): OptionInput {
  return {
    label: valueOrThrow(checkLabel(label)),
    hex: valueOrThrow(checkHex(hex, kind)),
  };
}

async function refuseTaken(sql: Sql, kind: OptionKind, label: string, id = ''): Promise<void> {
  const rivals = await sql.rows(
    'SELECT id FROM options WHERE kind = ? AND labelKey = ? AND id <> ?',
    [kind, labelKey(label), id],
  );
  if (rivals.length > 0) throw new ProblemError({ code: 'labelTaken' });
}

/**
 * The id of the option for each input. A missing one is created, and one that has no swatch takes
 * the input's.
 */
export async function ensureOptions(
  sql: Sql,
  { makeUuid, now }: Environment,
  kind: OptionKind,
  inputs: readonly OptionInput[],
): Promise<string[]> {
  const stored = await optionsOfKind(sql, kind);
  const byKey = new Map(stored.map((option) => [labelKey(option.label), option]));
  const added: Option[] = [];
  const ids: string[] = [];
  for (const input of inputs.map((one) => checkInput(kind, one))) {
    const key = labelKey(input.label);
    const found = byKey.get(key);
    const option = found ?? { id: makeUuid(), kind, ...input, sortIndex: 0, createdAt: now() };
    if (!found) added.push(option);
    else if (input.hex && !found.hex) await OPTIONS.update(sql, { ...found, hex: input.hex });
    byKey.set(key, option);
    ids.push(option.id);
  }
  if (added.length > 0) {
    const ordered = kind === 'size' ? withNewSizes(stored, added) : [...stored, ...added];
    await OPTIONS.insert(sql, added);
    await renumber(
      sql,
      'options',
      ordered.map(({ id }) => id),
    );
  }
  return ids;
}

export async function ensureOption(
  sql: Sql,
  environment: Environment,
  kind: OptionKind,
  input: OptionInput,
): Promise<Option> {
  const [id = ''] = await ensureOptions(sql, environment, kind, [input]);
  return requireOption(sql, id);
}

export async function createOption(
  sql: Sql,
  environment: Environment,
  kind: OptionKind,
  input: OptionInput,
): Promise<Option> {
  await refuseTaken(sql, kind, checkInput(kind, input).label);
  return ensureOption(sql, environment, kind, input);
}

export async function updateOption(sql: Sql, id: string, input: OptionInput): Promise<Option> {
  const stored = await requireOption(sql, id);
  const option = { ...stored, ...checkInput(stored.kind, input) };
  await refuseTaken(sql, option.kind, option.label, id);
  await OPTIONS.update(sql, option);
  return option;
}

/** Its parts take the option `heirId`, or become Unset. */
export async function deleteOption(
  sql: Sql,
  id: string,
  heirId: string | null = null,
): Promise<void> {
  const { kind } = await requireOption(sql, id);
  await sql.change(`UPDATE parts SET ${kind}Id = ? WHERE ${kind}Id = ?`, [heirId, id]);
  await sql.change('DELETE FROM options WHERE id = ?', [id]);
}

/** The one that stays takes the given swatch, or the other's if it has none. */
export async function mergeOption(
  sql: Sql,
  id: string,
  heirId: string,
  hex: string | null,
): Promise<Option> {
  const [merged, heir] = [await requireOption(sql, id), await requireOption(sql, heirId)];
  if (merged.kind !== heir.kind || id === heirId) throw new ProblemError({ code: 'referenceKind' });
  const option = { ...heir, hex: valueOrThrow(checkHex(hex, heir.kind)) ?? heir.hex ?? merged.hex };
  await OPTIONS.update(sql, option);
  await deleteOption(sql, id, heirId);
  return option;
}

export async function reorderOption(sql: Sql, move: Move): Promise<void> {
  const { kind } = await requireOption(sql, move.id);
  const ids = (await optionsOfKind(sql, kind)).map(({ id }) => id);
  if (move.afterId !== null && !ids.includes(move.afterId)) {
    throw new ProblemError({ code: 'optionGone' });
  }
  await renumber(sql, 'options', applyMove(ids, move));
}
