import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { NO_FILTER, type Choices, type PartFilter } from '@/core/filter';
import type { Part, Sort } from '@/core/types';

import { dataLoaded, optionDeleted, preferencesChanged } from './catalogSlice';

export interface ListQuery {
  filter: PartFilter;
  sort: Sort;
}

/** A part that was just added, which the list has yet to show the user. */
export interface Arrival extends Pick<Part, 'id' | 'name'> {
  isDuplicate: boolean;
}

const initialState: { query: ListQuery; arrival: Arrival | null } = {
  query: { filter: NO_FILTER, sort: 'custom' },
  arrival: null,
};

export const listSlice = createSlice({
  name: 'list',
  initialState,
  reducers: {
    searched({ query }, { payload }: PayloadAction<string>) {
      query.filter.search = payload;
    },
    choicesApplied({ query }, { payload }: PayloadAction<Choices>) {
      query.filter = { ...payload, search: query.filter.search };
    },
    filtersCleared({ query }) {
      query.filter = NO_FILTER;
    },
    sorted(state, { payload }: PayloadAction<Sort>) {
      // A new object even for the same sort: choosing it again settles the list.
      state.query = { filter: state.query.filter, sort: payload };
    },
    arrivalChanged(state, { payload }: PayloadAction<Arrival | null>) {
      state.arrival = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(dataLoaded, (_, { payload }) => ({
        query: { filter: NO_FILTER, sort: payload.preferences.defaultSort },
        arrival: null,
      }))
      .addCase(preferencesChanged, ({ query }, { payload }) => {
        query.sort = payload.defaultSort ?? query.sort;
      })
      .addCase(optionDeleted, ({ query }, { payload }) => {
        const ids = query.filter[`${payload.kind}Ids`];
        if (ids.includes(payload.id)) ids.splice(ids.indexOf(payload.id), 1);
      }),
});

export const { searched, choicesApplied, filtersCleared, sorted, arrivalChanged } =
  listSlice.actions;
