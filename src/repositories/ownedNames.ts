// What the form asks about a name while it is typed.
import { fold } from '@/core/folding';
import { sameKey } from '@/core/sameness';
import { searchFor } from '@/core/search/rule';
import { nameKey } from '@/core/search/keys';
import type { Part } from '@/core/types';
import type { Sql } from '@/db/connection';

import { conditionOf } from './conditions';
import { PARTS } from './tables';

const SUGGESTIONS = 6;

export function findNamesakes(sql: Sql, name: string): Promise<Part[]> {
  return sql.rows<Part>(
    `SELECT ${PARTS.columns} FROM parts WHERE nameKey = ? OR sameKey = ?
     ORDER BY createdAt DESC, customIndex`,
    [nameKey(name), sameKey(name)],
  );
}

/** Those that start with what was typed come first, and the shortest of them before the longer. */
export async function suggestNames(sql: Sql, typed: string): Promise<string[]> {
  const search = searchFor(typed, []);
  if (!search) return [];
  const { source, params } = conditionOf(search.matches);
  const rows = await sql.rows<Pick<Part, 'name'>>(
    `SELECT name FROM (SELECT name, foldedName, searchKey, '' AS noteKey, createdAt FROM parts)
     WHERE ${source} GROUP BY name
     ORDER BY instr(foldedName, ?) = 1 DESC, length(name), max(createdAt) DESC LIMIT ${SUGGESTIONS}`,
    [...params, fold(typed)],
  );
  return rows.map(({ name }) => name);
}
