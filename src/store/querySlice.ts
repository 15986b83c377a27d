import { configureStore, createSlice, type PayloadAction, type Store } from '@reduxjs/toolkit';

import { NO_FILTER, UNSET, type Choices, type ListQuery } from '@/core/filter';
import { OPTION_KINDS, type Option, type Sort } from '@/core/types';

export interface QueryState {
  /** The text in the search field. It becomes the filter's search once typing pauses. */
  typed: string;
  list: ListQuery;
}

const unfiltered = (sort: Sort): QueryState => ({ typed: '', list: { filter: NO_FILTER, sort } });

const querySlice = createSlice({
  name: 'query',
  initialState: unfiltered('custom'),
  reducers: {
    searchTyped(state, { payload }: PayloadAction<string>) {
      state.typed = payload;
    },
    typingPaused({ typed, list }) {
      list.filter.search = typed;
    },
    choicesApplied({ list: query }, { payload }: PayloadAction<Choices>) {
      query.filter = { ...payload, search: query.filter.search };
    },
    choiceRemoved({ list: { filter } }, { payload }: PayloadAction<Pick<Option, 'id' | 'kind'>>) {
      const ids = filter[`${payload.kind}Ids`];
      if (ids.includes(payload.id)) ids.splice(ids.indexOf(payload.id), 1);
    },
    choiceMerged(
      { list: { filter } },
      { payload }: PayloadAction<Pick<Option, 'id' | 'kind'> & { heirId: string }>,
    ) {
      const ids = filter[`${payload.kind}Ids`];
      if (ids.includes(payload.id) && !ids.includes(payload.heirId)) ids.push(payload.heirId);
    },
    /** An option that is gone leaves the filter, or it would hide parts with no chip to show it. */
    optionsKnown({ list: { filter } }, { payload }: PayloadAction<Option[]>) {
      const exists = (id: string): boolean => id === UNSET || payload.some((one) => one.id === id);
      for (const kind of OPTION_KINDS) {
        const ids = filter[`${kind}Ids`];
        if (!ids.every(exists)) filter[`${kind}Ids`] = ids.filter(exists);
      }
    },
    filtersCleared: ({ list }) => unfiltered(list.sort),
    // A new object even for the same sort: choosing it again settles the list.
    sorted: ({ typed, list }, { payload }: PayloadAction<Sort>) => ({
      typed,
      list: { ...list, sort: payload },
    }),
    restarted: (_, { payload }: PayloadAction<Sort>) => unfiltered(payload),
  },
});

export const {
  searchTyped,
  typingPaused,
  choicesApplied,
  choiceRemoved,
  choiceMerged,
  optionsKnown,
  filtersCleared,
  sorted,
  restarted,
} = querySlice.actions;

/** Search, filter and sort. */
export function createQueryStore(sort: Sort): Store<QueryState> {
  return configureStore({ reducer: querySlice.reducer, preloadedState: unfiltered(sort) });
}
