import { checkName, checkNote } from '@/core/fields';
import { conversionOf } from '@/core/ledger';
import { ProblemError, valueOrThrow } from '@/core/problem';
import type { Environment, OptionKind, Part, PartInput, StockChange } from '@/core/types';
import type { Sql } from '@/db/connection';

import { topIndex } from './customOrder';
import { mendUnit, setQuantity } from './movements';
import { ensureOption, requireOption } from './options';
import { requirePart } from './partQueries';
import { PARTS } from './tables';

type Description = Omit<Part, 'id' | 'quantity' | 'customIndex' | 'createdAt' | 'updatedAt'>;

async function checkDescription(
  sql: Sql,
  environment: Environment,
  input: PartInput,
): Promise<Description> {
  async function optionId(kind: OptionKind): Promise<string | null> {
    const labelled = input.labelled?.[kind];
    if (labelled) return (await ensureOption(sql, environment, kind, labelled)).id;
    const id = input[`${kind}Id`];
    if (id !== null && (await requireOption(sql, id)).kind !== kind) {
      throw new ProblemError({ code: 'referenceKind' });
    }
    return id;
  }
  return {
    name: valueOrThrow(checkName(input.name)),
    categoryId: await optionId('category'),
    colorId: await optionId('color'),
    sizeId: await optionId('size'),
    unit: input.unit,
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
  await PARTS.insert(sql, [part]);
  return part;
}

async function redescribe(
  sql: Sql,
  stored: Part,
  described: Description,
  at: string,
): Promise<Part> {
  const fields = Object.keys(described) as (keyof Description)[];
  if (fields.every((field) => described[field] === stored[field])) return stored;
  const part = { ...stored, ...described, updatedAt: at };
  await PARTS.update(sql, part);
  return part;
}

export async function savePart(
  sql: Sql,
  environment: Environment,
  input: PartInput,
): Promise<StockChange> {
  const described = await checkDescription(sql, environment, input);
  const at = environment.now();
  const entry = { id: environment.makeUuid(), note: null, at };
  if (!input.id) {
    const part = await createEmpty(sql, environment.makeUuid(), described, at);
    return setQuantity(sql, part, input.quantity ?? 0, { ...entry, reason: 'initial' });
  }
  const stored = await requirePart(sql, input.id);
  const part = await redescribe(sql, stored, described, at);
  const quantity = input.quantity ?? part.quantity;
  const convertedFrom = conversionOf(stored.unit, part.unit);
  if (convertedFrom && quantity === part.quantity && quantity > 0)
    await mendUnit(sql, stored, part.unit);
  return setQuantity(sql, part, quantity, { ...entry, reason: 'correction', convertedFrom });
}
