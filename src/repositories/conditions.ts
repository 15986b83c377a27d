// The search rule's tests and the filter, as SQL.
import { UNSET, type Choices } from '@/core/filter';
import type { Test } from '@/core/search/tests';
import { OPTION_KINDS } from '@/core/types';
import type { Bindable } from '@/db/connection';

export interface Condition {
  source: string;
  params: Bindable[];
}

function combined(operator: 'AND' | 'OR', conditions: Condition[]): Condition {
  const sources = conditions.map(({ source }) => source);
  return {
    source: `(${sources.join(` ${operator} `) || Number(operator === 'AND')})`,
    params: conditions.flatMap(({ params }) => params),
  };
}

const isAmong = (value: string, ids: string[]): Condition => ({
  source: `${value} IN (SELECT value FROM json_each(?))`,
  params: [JSON.stringify(ids)],
});

export function conditionOf(test: Test): Condition {
  if ('all' in test) return combined('AND', test.all.map(conditionOf));
  if ('any' in test) return combined('OR', test.any.map(conditionOf));
  // The + keeps SQLite from trying an index for each branch of an OR.
  if ('ids' in test) return isAmong(`+${test.kind}Id`, test.ids);
  // instr, unlike LIKE, has no special characters.
  return { source: `instr(${test.key}, ?)`, params: [test.holds] };
}

/** The place of the first test that a part passes, or their number if it passes none. */
export function rankOf(tests: Test[]): Condition {
  const conditions = tests.map(conditionOf);
  const branches = conditions.map(({ source }, rank) => `WHEN ${source} THEN ${rank}`);
  return {
    source: tests.length > 0 ? `CASE ${branches.join(' ')} ELSE ${tests.length} END` : '0',
    params: conditions.flatMap(({ params }) => params),
  };
}

export function passesChoices(choices: Choices): Condition {
  const conditions = OPTION_KINDS.filter((kind) => choices[`${kind}Ids`].length > 0).map((kind) =>
    isAmong(`ifnull(${kind}Id, '${UNSET}')`, choices[`${kind}Ids`]),
  );
  if (choices.outOfStockOnly) conditions.push({ source: 'quantity = 0', params: [] });
  return combined('AND', conditions);
}
