import { UNSET, type PartFilter } from '@/core/filter';
import { labelKey, searchKey } from '@/core/folding';
import { ProblemError } from '@/core/problem';
import { OPTION_KINDS, type Part, type Sort } from '@/core/types';
import { firstValue, type Sql, type Bindable } from '@/db/connection';

import type { Namesakes } from './repository';
import { PART_COLUMNS } from './tables';

const NAMESAKES_SHOWN = 3;

const TIES = 'sortKey, createdAt, id';
const ORDERS: Record<Sort, string> = {
  custom: `customIndex, ${TIES}`,
  name: TIES,
  quantityAsc: `quantity, ${TIES}`,
  updatedDesc: `updatedAt DESC, ${TIES}`,
};

function matching(filter: PartFilter, sort: Sort): { source: string; params: Bindable[] } {
  const conditions = ['1'];
  const params: Bindable[] = [];
  const search = searchKey(filter.search);
  if (search !== '') {
    // instr, unlike LIKE, has no special characters.
    conditions.push('instr(searchKey, ?) > 0');
    params.push(search);
  }
  for (const kind of OPTION_KINDS) {
    const ids = filter[`${kind}Ids`];
    if (ids.length === 0) continue;
    conditions.push(`ifnull(${kind}Id, '${UNSET}') IN (SELECT value FROM json_each(?))`);
    params.push(JSON.stringify(ids));
  }
  if (filter.outOfStockOnly) conditions.push('quantity = 0');
  return {
    source: `FROM parts WHERE ${conditions.join(' AND ')} ORDER BY ${ORDERS[sort]}`,
    params,
  };
}

export function listParts(sql: Sql, filter: PartFilter, sort: Sort, limit = -1): Promise<Part[]> {
  const { source, params } = matching(filter, sort);
  return sql.rows<Part>(`SELECT ${PART_COLUMNS} ${source} LIMIT ?`, [...params, limit]);
}

export async function listPartIds(sql: Sql, filter: PartFilter, sort: Sort): Promise<string[]> {
  const { source, params } = matching(filter, sort);
  // One string crosses from SQLite many times faster than thousands of rows.
  const joined = await firstValue<string>(
    sql,
    `SELECT group_concat(id) FROM (SELECT id ${source})`,
    params,
  );
  return joined?.split(',') ?? [];
}

export function getParts(sql: Sql, ids: readonly string[]): Promise<Part[]> {
  return sql.rows<Part>(
    `SELECT ${PART_COLUMNS} FROM parts WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}

export async function requirePart(sql: Sql, id: string): Promise<Part> {
  const [part] = await getParts(sql, [id]);
  if (!part) throw new ProblemError({ code: 'partGone' });
  return part;
}

export async function findNamesakes(sql: Sql, name: string, exceptId = ''): Promise<Namesakes> {
  const source = 'FROM parts WHERE nameKey = ? AND id <> ?';
  const params = [labelKey(name), exceptId];
  const count = (await firstValue<number>(sql, `SELECT count(*) ${source}`, params)) ?? 0;
  if (count === 0) return { count, parts: [] };
  const parts = await sql.rows<Part>(
    `SELECT ${PART_COLUMNS} ${source} ORDER BY rowid LIMIT ${NAMESAKES_SHOWN}`,
    params,
  );
  return { count, parts };
}
