import { ProblemError } from '@/core/problem';
import type { Part, Sort } from '@/core/types';
import type { Sql } from '@/db/connection';

import { PARTS } from './tables';

const BY_NAME = 'sortKey, createdAt, customIndex, id';
export const ORDERS: Record<Sort, string> = {
  custom: 'customIndex, sortKey, createdAt, id',
  name: BY_NAME,
  quantityAsc: `quantity, ${BY_NAME}`,
  updatedDesc: `updatedAt DESC, ${BY_NAME}`,
};

/** In the order of `ids`, without those that don't exist. */
export async function getParts(sql: Sql, ids: readonly string[]): Promise<Part[]> {
  const rows = await sql.rows<Part>(
    `SELECT ${PARTS.columns} FROM parts WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  const byId = new Map(rows.map((part) => [part.id, part]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

export async function requirePart(sql: Sql, id: string): Promise<Part> {
  const [part] = await getParts(sql, [id]);
  if (!part) throw new ProblemError({ code: 'partGone' });
  return part;
}

export function deletePart(sql: Sql, id: string): Promise<void> {
  return sql.change('DELETE FROM parts WHERE id = ?', [id]);
}
