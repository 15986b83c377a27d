// Which parts a search and a filter give, and in what order.
import memoize from 'lodash/memoize';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import type { PartFilter } from '@/core/filter';
import { distanceFrom } from '@/core/search/measurements';
import type { Search } from '@/core/search/rule';
import { anyOf, type Test } from '@/core/search/tests';
import type { Part, Sort } from '@/core/types';
import { firstValue, type Sql } from '@/db/connection';

import { conditionOf, passesChoices, rankOf } from './conditions';
import { ORDERS } from './partQueries';
import type { Matches } from './repository';
import { PARTS } from './tables';

interface Groups {
  /** For each rank, its ids with commas between. */
  groups: (string | null)[];
  /** The best rank, among those that the filter hides too. */
  best: number | null;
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
       'best', min(rank),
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

/** By a part's size, or by the measurements in its name where its size has none. */
async function nearestFirst(sql: Sql, ids: string[], wanted: string): Promise<string[]> {
  const keys = await firstValue<string>(
    sql,
    `SELECT json_group_object(parts.id, json_array(ifnull(options.nameKey, ''), parts.nameKey))
     FROM parts LEFT JOIN options ON options.id = sizeId
     WHERE parts.id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  const keysById: Record<string, string[]> = JSON.parse(keys ?? '');
  const distanceOf = memoize((key: string) => distanceFrom(wanted, key));
  return sortBy(ids, (id) => keysById[id]?.map(distanceOf).find(Number.isFinite));
}

export async function findMatches(
  sql: Sql,
  search: Search | undefined,
  request: Request,
): Promise<Omit<Matches, 'lookalikes'>> {
  const { groups, best, ...rest } = search
    ? await readGroups(sql, request, search.matches, [search.exact])
    : await readGroups(sql, request, { all: [] }, []);
  const [exact, partial] = [idsOf(groups[0]), idsOf(groups[1])];
  const hasExact = best === 0;
  const matches = {
    ...rest,
    search,
    exact,
    partial,
    hasExact,
    closest: [],
    hidden: search ? rest.hidden : 0,
  };
  const tried = search?.closest.filter(({ omission }) => omission !== 'word' || best === null);
  if (!search || !tried?.length || hasExact) return matches;

  // The matches take the first rank, so that no part stands in two answers.
  const tests = tried.map(({ test }) => test);
  const near = await readGroups(sql, request, anyOf(tests), [search.matches, ...tests]);
  const closest: Matches['closest'] = [];
  for (const [place, { leftOut, omission }] of tried.entries()) {
    const ids = idsOf(near.groups[place + 1]);
    if (ids.length === 0) continue;
    const inOrder = omission === 'size' ? await nearestFirst(sql, ids, leftOut.spelled) : ids;
    closest.push({ leftOut: leftOut.typed, ids: inOrder });
  }
  return { ...matches, closest, parts: near.parts };
}
