// What the form asks about a name while it is typed.
import { checkName } from '@/core/fields';
import { searchFor } from '@/core/search/rule';
import { nameKey } from '@/core/search/spelling';
import type { Part } from '@/core/types';
import { firstValue, type Sql } from '@/db/connection';

import { conditionOf } from './conditions';
import type { NamesakeQuery, Namesakes } from './repository';
import { PARTS } from './tables';

const SUGGESTIONS = 6;

export async function findNamesakes(sql: Sql, query: NamesakeQuery): Promise<Namesakes> {
  const name = checkName(query.name);
  if (name.problem) return { count: 0, parts: [] };
  const source = 'FROM parts WHERE nameKey = ? AND id <> ?';
  const params = [nameKey(name.value), query.exceptId ?? ''];
  const count = (await firstValue<number>(sql, `SELECT count(*) ${source}`, params)) ?? 0;
  if (count === 0) return { count, parts: [] };
  // Colour and size tell bags apart better than the category does.
  const parts = await sql.rows<Part>(
    `SELECT ${PARTS.columns} ${source}
     ORDER BY 2 * (colorId IS ?) + 2 * (sizeId IS ?) + (categoryId IS ?) DESC, createdAt DESC, id
     LIMIT ?`,
    [...params, query.colorId, query.sizeId, query.categoryId, query.limit],
  );
  return { count, parts };
}

export async function suggestNames(sql: Sql, typed: string): Promise<string[]> {
  const search = searchFor(typed, []);
  if (!search) return [];
  const { source, params } = conditionOf(search.matches);
  const rows = await sql.rows<Pick<Part, 'name'>>(
    `SELECT DISTINCT name FROM parts WHERE ${source} ORDER BY rowid DESC LIMIT ${SUGGESTIONS}`,
    params,
  );
  return rows.map(({ name }) => name).sort((a, b) => a.length - b.length);
}
