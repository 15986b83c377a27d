// What is stored beside a record, by column, since it is slow to work out on a phone.
import { labelKey } from './folding';
import { sameKey } from './sameness';
import { nameKey, PART_KEYS, searchKey } from './search/keys';
import { sortKey } from './sortKey';
import type { Option, Part } from './types';

export type StoredKeys<T> = Record<string, (record: T) => string>;

export const KEYS_OF_PART: StoredKeys<Pick<Part, 'name' | 'note'>> = {
  ...PART_KEYS,
  nameKey: ({ name }) => nameKey(name),
  sameKey: ({ name }) => sameKey(name),
  sortKey: ({ name }) => sortKey(name),
};

export const KEYS_OF_OPTION: StoredKeys<Pick<Option, 'label'>> = {
  labelKey: ({ label }) => labelKey(label),
  nameKey: ({ label }) => nameKey(label),
  searchKey: ({ label }) => searchKey(label),
};
