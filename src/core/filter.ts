import { isBlank } from './fields';
import { OPTION_KINDS, type OptionKind, type Sort } from './types';

/** Stands for "no option" among option ids. No id can hold a bracket. */
export const UNSET = '(unset)';

export type Choices = Record<`${OptionKind}Ids`, string[]> & { outOfStockOnly: boolean };
export type PartFilter = Choices & { search: string };

export interface ListQuery {
  filter: PartFilter;
  sort: Sort;
}

export const NO_CHOICES: Choices = {
  categoryIds: [],
  colorIds: [],
  sizeIds: [],
  outOfStockOnly: false,
};
export const NO_FILTER: PartFilter = { ...NO_CHOICES, search: '' };

export function countChoices(choices: Choices): number {
  const start = choices.outOfStockOnly ? 1 : 0;
  return OPTION_KINDS.reduce((sum, kind) => sum + choices[`${kind}Ids`].length, start);
}

export function isNarrowed(filter: PartFilter): boolean {
  return !isBlank(filter.search) || countChoices(filter) > 0;
}

export function canReorder({ filter, sort }: ListQuery): boolean {
  return sort === 'custom' && !isNarrowed(filter);
}
