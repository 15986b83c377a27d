// What the form asks about a name while it is typed.
import { checkName } from '@/core/fields';
import { fold } from '@/core/folding';
import { searchFor } from '@/core/search/rule';
import { nameKey } from '@/core/search/spelling';
import type { Part } from '@/core/types';
import type { Sql } from '@/db/connection';

import { conditionOf } from './conditions';
import type { NamesakeQuery, Namesakes } from './repository';
import { PARTS } from './tables';

const SUGGESTIONS = 6;

const ALIKE = 'ifnull(colorId = ?, 1) AND ifnull(sizeId = ?, 1) AND unit IS ifnull(?, unit)';

export async function findNamesakes(sql: Sql, query: NamesakeQuery): Promise<Namesakes> {
  const { colorId, sizeId, categoryId, unit } = query;
  const source = 'FROM parts WHERE nameKey = ? AND id <> ?';
  const params = [nameKey(checkName(query.name).value ?? ''), query.exceptId ?? ''];
  const [counts = { count: 0, alikeCount: 0 }] = await sql.rows<Omit<Namesakes, 'alike'>>(
    `SELECT count(*) AS count, count(*) FILTER (WHERE ${ALIKE}) AS alikeCount ${source}`,
    [colorId, sizeId, unit, ...params],
  );
  if (counts.alikeCount === 0) return { ...counts, alike: [] };
  // Colour and size tell bags apart better than the category does.
  const alike = await sql.rows<Part>(
    `SELECT ${PARTS.columns} ${source} AND ${ALIKE}
     ORDER BY unit IS ? DESC, 2 * (colorId IS ?) + 2 * (sizeId IS ?) + (categoryId IS ?) DESC, createdAt DESC, id
     LIMIT ?`,
    [...params, colorId, sizeId, unit, unit, colorId, sizeId, categoryId, query.limit],
  );
  return { ...counts, alike };
}

/** Those that start with what was typed come first, and the shortest of them before the longer. */
export async function suggestNames(sql: Sql, typed: string): Promise<string[]> {
  const search = searchFor(typed, []);
  if (!search) return [];
  const { source, params } = conditionOf(search.matches);
  const rows = await sql.rows<Pick<Part, 'name'>>(
    `SELECT name FROM (SELECT name, foldedName, nameKey, searchKey, '' AS noteKey, createdAt FROM parts)
     WHERE ${source} GROUP BY name
     ORDER BY instr(foldedName, ?) = 1 DESC, length(name), max(createdAt) DESC LIMIT ${SUGGESTIONS}`,
    [...params, fold(typed)],
  );
  return rows.map(({ name }) => name);
}
