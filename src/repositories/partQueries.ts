import type { PartFilter } from '@/core/filter';
import { ProblemError } from '@/core/problem';
import { readingsOf, type Word } from '@/core/search';
import type { Part, Sort } from '@/core/types';
import type { Sql } from '@/db/connection';

import { nameHolds, passesChoices, rowHolds } from './conditions';
import type { Matches } from './repository';
import { PARTS } from './tables';

const TIES = 'sortKey, createdAt, id';
export const ORDERS: Record<Sort, string> = {
  custom: `customIndex, ${TIES}`,
  name: TIES,
  quantityAsc: `quantity, ${TIES}`,
  updatedDesc: `updatedAt DESC, ${TIES}`,
};

async function match(sql: Sql, words: Word[], filter: PartFilter, sort: Sort): Promise<Matches> {
  const [byName, passes, found] = [nameHolds(words), passesChoices(filter), rowHolds(words)];
  const isSearch = words.length > 0;
  // One string crosses from SQLite many times faster than thousands of rows.
  const [row] = await sql.rows<Omit<Matches, 'ids'> & { ids: string | null }>(
    `SELECT group_concat(id) FILTER (WHERE passes) AS ids,
       count(*) FILTER (WHERE passes AND byName) AS byName,
       count(*) FILTER (WHERE NOT passes AND ${Number(isSearch)}) AS hidden,
       (SELECT count(*) FROM parts) AS total
     FROM (
       SELECT id, ${byName.source} AS byName, ${passes.source} AS passes FROM parts
       WHERE ${found.source} ORDER BY ${isSearch ? 'byName DESC,' : ''} ${ORDERS[sort]}
     )`,
    [...byName.params, ...passes.params, ...found.params],
  );
  return { byName: 0, hidden: 0, total: 0, ...row, ids: row?.ids?.split(',') ?? [] };
}

export async function findMatches(sql: Sql, filter: PartFilter, sort: Sort): Promise<Matches> {
  const [typed = [], ...others] = readingsOf(filter.search);
  let matches = await match(sql, typed, filter, sort);
  for (const words of others) {
    if (matches.ids.length + matches.hidden > 0) break;
    matches = await match(sql, words, filter, sort);
  }
  return matches;
}

/** In the order of `ids`, without those that don't exist. */
export async function getParts(sql: Sql, ids: readonly string[]): Promise<Part[]> {
  const rows = await sql.rows<Part>(
    `SELECT ${PARTS.columns} FROM parts WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  const byId = new Map(rows.map((part) => [part.id, part]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

export async function listParts(sql: Sql, filter: PartFilter, sort: Sort): Promise<Part[]> {
  return getParts(sql, (await findMatches(sql, filter, sort)).ids);
}

export async function requirePart(sql: Sql, id: string): Promise<Part> {
  const [part] = await getParts(sql, [id]);
  if (!part) throw new ProblemError({ code: 'partGone' });
  return part;
}
