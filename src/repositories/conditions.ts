// The search rule and the filter, as SQL.
import { UNSET, type Choices } from '@/core/filter';
import type { Word } from '@/core/search';
import { OPTION_KINDS } from '@/core/types';
import type { Bindable } from '@/db/connection';

export interface Condition {
  source: string;
  params: Bindable[];
}

function combined(operator: 'AND' | 'OR', conditions: Condition[]): Condition {
  return {
    source: `(${conditions.map(({ source }) => source).join(` ${operator} `) || 1})`,
    params: conditions.flatMap(({ params }) => params),
  };
}

// instr, unlike LIKE, has no special characters.
const keyHolds = (word: Word): Condition =>
  combined(
    'OR',
    word.map((spelling) => ({ source: 'instr(searchKey, ?) > 0', params: [spelling] })),
  );

export function nameHolds(words: Word[]): Condition {
  return combined('AND', words.map(keyHolds));
}

/** Each word is in the name, or in the label of the colour, size or category. */
export function rowHolds(words: Word[]): Condition {
  const holds = (word: Word): Condition => {
    const { source, params } = keyHolds(word);
    const inLabels = OPTION_KINDS.map((kind) => ({
      source: `+${kind}Id IN (SELECT id FROM options WHERE kind = '${kind}' AND ${source})`,
      params,
    }));
    return combined('OR', [{ source, params }, ...inLabels]);
  };
  return combined('AND', words.map(holds));
}

export function passesChoices(choices: Choices): Condition {
  const conditions = OPTION_KINDS.filter((kind) => choices[`${kind}Ids`].length > 0).map(
    (kind): Condition => ({
      source: `ifnull(${kind}Id, '${UNSET}') IN (SELECT value FROM json_each(?))`,
      params: [JSON.stringify(choices[`${kind}Ids`])],
    }),
  );
  if (choices.outOfStockOnly) conditions.push({ source: 'quantity = 0', params: [] });
  return combined('AND', conditions);
}
