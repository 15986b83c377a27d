// Which parts a search and a filter give, and in what order.
import range from 'lodash/range';

import type { PartFilter } from '@/core/filter';
import type { Search, Test } from '@/core/search/rule';
import type { Part, Sort } from '@/core/types';
import { firstValue, type Sql } from '@/db/connection';

import { conditionOf, passesChoices, rankOf } from './conditions';
import { ORDERS } from './partQueries';
import type { Matches } from './repository';
import { PARTS } from './tables';

interface Groups {
  /** For each rank, its ids with commas between. */
  groups: (string | null)[];
  hidden: number;
  total: number;
  parts: Part[];
}

interface Request {
  filter: PartFilter;
  sort: Sort;
  /** How many of the first parts to read whole. */
  firstParts: number;
}

/** One statement and one value, since each row and each call is a crossing from SQLite. */
async function readGroups(
  sql: Sql,
  { filter, sort, firstParts }: Request,
  test: Test,
  ranks: Test[],
): Promise<Groups> {
  const [found, rank, passes] = [conditionOf(test), rankOf(ranks), passesChoices(filter)];
  const groups = range(ranks.length + 1).map(
    (place) => `group_concat(id) FILTER (WHERE passes AND rank = ${place})`,
  );
  // A search is run once and kept. Without one, walking the sort's index twice is quicker.
  const answer = await firstValue<string>(
    sql,
    `WITH found AS ${ranks.length > 0 ? '' : 'NOT'} MATERIALIZED (
       SELECT id, ${rank.source} AS rank, ${passes.source} AS passes FROM parts
       WHERE ${found.source} ORDER BY ${ranks.length > 0 ? 'rank,' : ''} ${ORDERS[sort]}
     )
     SELECT json_object(
       'groups', json_array(${groups}),
       'hidden', count(*) FILTER (WHERE NOT passes),
       'total', (SELECT count(*) FROM parts),
       'parts', (
         SELECT json_group_array(${PARTS.json}) FROM parts
         WHERE id IN (SELECT id FROM found WHERE passes LIMIT ?)
       )
     ) FROM found`,
    [...rank.params, ...passes.params, ...found.params, firstParts],
  );
  return JSON.parse(answer ?? '');
}

const idsOf = (group: string | null | undefined): string[] => group?.split(',') ?? [];

export async function findMatches(
  sql: Sql,
  search: Search | undefined,
  request: Request,
): Promise<Matches> {
  const { groups, ...rest } = search
    ? await readGroups(sql, request, search.matches, [search.exact])
    : await readGroups(sql, request, { all: [] }, []);
  const [exact, partial] = [idsOf(groups[0]), idsOf(groups[1])];
  const matches = { ...rest, exact, partial, closest: [], hidden: search ? rest.hidden : 0 };
  if (!search?.closest.length || exact.length + partial.length + rest.hidden > 0) return matches;

  const tests = search.closest.map(({ test }) => test);
  const near = await readGroups(sql, request, { any: tests }, tests);
  const closest = search.closest
    .map(({ leftOut }, rank) => ({ leftOut, ids: idsOf(near.groups[rank]) }))
    .filter(({ ids }) => ids.length > 0);
  return { ...matches, closest, parts: near.parts };
}
