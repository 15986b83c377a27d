import { configureStore, createSlice, type PayloadAction, type Store } from '@reduxjs/toolkit';

import { NO_FILTER, UNSET, type Choices, type ListQuery } from '@/core/filter';
import { OPTION_KINDS, type Option, type Sort } from '@/core/types';

const unfiltered = (sort: Sort): ListQuery => ({ filter: NO_FILTER, sort });

const querySlice = createSlice({
  name: 'query',
  initialState: unfiltered('custom'),
  reducers: {
    searched({ filter }, { payload }: PayloadAction<string>) {
      filter.search = payload;
    },
    choicesApplied(query, { payload }: PayloadAction<Choices>) {
      query.filter = { ...payload, search: query.filter.search };
    },
    choiceRemoved({ filter }, { payload }: PayloadAction<Pick<Option, 'id' | 'kind'>>) {
      const ids = filter[`${payload.kind}Ids`];
      if (ids.includes(payload.id)) ids.splice(ids.indexOf(payload.id), 1);
    },
    /** An option that is gone leaves the filter, or it would hide parts with no chip to show it. */
    optionsKnown({ filter }, { payload }: PayloadAction<Option[]>) {
      const exists = (id: string): boolean => id === UNSET || payload.some((one) => one.id === id);
      for (const kind of OPTION_KINDS) {
        const ids = filter[`${kind}Ids`];
        if (!ids.every(exists)) filter[`${kind}Ids`] = ids.filter(exists);
      }
    },
    filtersCleared: ({ sort }) => unfiltered(sort),
    // A new object even for the same sort: choosing it again settles the list.
    sorted: ({ filter }, { payload }: PayloadAction<Sort>) => ({ filter, sort: payload }),
    restarted: (_, { payload }: PayloadAction<Sort>) => unfiltered(payload),
  },
});

export const {
  searched,
  choicesApplied,
  choiceRemoved,
  optionsKnown,
  filtersCleared,
  sorted,
  restarted,
} = querySlice.actions;

/** Search, filter and sort. */
export function createQueryStore(sort: Sort): Store<ListQuery> {
  return configureStore({ reducer: querySlice.reducer, preloadedState: unfiltered(sort) });
}
