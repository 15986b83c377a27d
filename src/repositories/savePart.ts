import { checkCount, checkName, checkNote } from '@/core/fields';
import { ProblemError, valueOrThrow } from '@/core/problem';
import { OPTION_KINDS, type Environment, type Part, type PartInput } from '@/core/types';
import type { Sql } from '@/db/connection';

import { topIndex } from './customOrder';
import { setQuantity } from './movements';
import { requireOption } from './options';
import { requirePart } from './partQueries';
import { insertParts, nameKeys } from './tables';

type Description = Omit<PartInput, 'id' | 'quantity'>;

async function checkDescription(sql: Sql, input: PartInput): Promise<Description> {
  for (const kind of OPTION_KINDS) {
    const optionId = input[`${kind}Id`];
    if (optionId !== null && (await requireOption(sql, optionId)).kind !== kind) {
      throw new ProblemError({ code: 'referenceKind' });
    }
  }
  return {
    name: valueOrThrow(checkName(input.name)),
    categoryId: input.categoryId,
    colorId: input.colorId,
    sizeId: input.sizeId,
    note: valueOrThrow(checkNote(input.note)),
  };
}

async function createEmpty(
  sql: Sql,
  id: string,
  described: Description,
  at: string,
): Promise<Part> {
  const customIndex = await topIndex(sql);
  const part: Part = { id, ...described, quantity: 0, customIndex, createdAt: at, updatedAt: at };
  await insertParts(sql, [part]);
  return part;
}

async function redescribe(sql: Sql, id: string, described: Description, at: string): Promise<Part> {
  const stored = await requirePart(sql, id);
  const fields = Object.keys(described) as (keyof Description)[];
  if (fields.every((field) => described[field] === stored[field])) return stored;
  const { name, categoryId, colorId, sizeId, note } = described;
  await sql.change(
    `UPDATE parts SET name = ?, categoryId = ?, colorId = ?, sizeId = ?, note = ?, updatedAt = ?,
       nameKey = ?, searchKey = ?, sortKey = ?
     WHERE id = ?`,
    [name, categoryId, colorId, sizeId, note, at, ...nameKeys(name), id],
  );
  return { ...stored, ...described, updatedAt: at };
}

export async function savePart(
  sql: Sql,
  environment: Environment,
  input: PartInput,
): Promise<{ part: Part; hasMovement: boolean }> {
  const described = await checkDescription(sql, input);
  const at = environment.now();
  const part =
    input.id === undefined
      ? await createEmpty(sql, environment.makeUuid(), described, at)
      : await redescribe(sql, input.id, described, at);
  const quantity = valueOrThrow(checkCount(input.quantity ?? part.quantity, 0));
  const reason = input.id === undefined ? 'initial' : 'correction';
  return {
    part: await setQuantity(sql, environment, part, { quantity, reason, at }),
    hasMovement: quantity !== part.quantity,
  };
}
