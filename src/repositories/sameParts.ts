// Rows that hold the same bag.
import { checkCombination, type PartWithHistory } from '@/core/combining';
import { ProblemError, valueOrThrow } from '@/core/problem';
import type { Environment, Option, Part, StockChange } from '@/core/types';
import { firstValue, type Sql } from '@/db/connection';

import { setQuantity } from './movements';
import { deletePart } from './partQueries';
import { PARTS } from './tables';

const IDENTITY = 'sameKey, unit, categoryId, colorId, sizeId';

export async function findSameParts(sql: Sql, id: string): Promise<PartWithHistory[]> {
  const rows = await sql.rows<Part & { entries: number }>(
    `SELECT ${PARTS.columns}, (SELECT count(*) FROM movements WHERE partId = parts.id) AS entries
     FROM parts INDEXED BY parts_by_same_key
     WHERE (${IDENTITY}) IS (SELECT ${IDENTITY} FROM parts WHERE id = ?)
     ORDER BY id = ? DESC, customIndex`,
    [id, id],
  );
  return rows.map(({ entries, ...part }) => ({ part, entries }));
}

/** Of the parts that use the option, how many are the same as another. */
export async function countSameParts(sql: Sql, { id, kind }: Option): Promise<number> {
  const groups = `SELECT count(*) AS size FROM parts WHERE ${kind}Id = ? GROUP BY ${IDENTITY}`;
  return (
    (await firstValue<number>(sql, `SELECT sum(size) FROM (${groups}) WHERE size > 1`, [id])) ?? 0
  );
}

export async function findLookalikes(sql: Sql): Promise<Set<string>> {
  const groups = `SELECT group_concat(id) FILTER (WHERE note NOT NULL) AS ids FROM parts
    WHERE sameKey IN (SELECT sameKey FROM parts WHERE note NOT NULL)
    GROUP BY ${IDENTITY} HAVING count(*) > 1`;
  return new Set(
    (await firstValue<string>(sql, `SELECT group_concat(ids) FROM (${groups})`))?.split(','),
  );
}

export async function combineParts(
  sql: Sql,
  { makeUuid, now }: Environment,
  id: string,
  otherId: string,
): Promise<StockChange> {
  const [one, ...twins] = await findSameParts(sql, id);
  const other = twins.find(({ part }) => part.id === otherId);
  if (!one || !other) throw new ProblemError({ code: 'notTheSame' });
  const { kept, dropped, quantity, note } = valueOrThrow(checkCombination(one, other));
  const at = now();
  const part = { ...kept, note, updatedAt: at };
  await PARTS.update(sql, part);
  await deletePart(sql, dropped.id);
  // 'initial' has no Undo, which would lose the stock without bringing its row back.
  return setQuantity(sql, part, quantity, { id: makeUuid(), reason: 'initial', note: null, at });
}
