import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { applyMove, type Move } from '@/core/ordering';
import type { Option, OptionKind, Preferences } from '@/core/types';

/** A copy of the small tables, which nearly every screen needs. */
interface Catalog {
  options: Option[];
  preferences: Preferences;
  /** Counts the times that all data was loaded or replaced. */
  generation: number;
}

const initialState: Catalog = {
  options: [],
  preferences: { defaultSort: 'custom', language: 'en' },
  generation: 0,
};

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState,
  reducers: {
    dataLoaded: (state, { payload }: PayloadAction<Omit<Catalog, 'generation'>>) => ({
      ...payload,
      generation: state.generation + 1,
    }),
    preferencesChanged(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state.preferences, payload);
    },
    optionsRestored(state, { payload }: PayloadAction<Option[]>) {
      state.options = payload;
    },
    optionSaved(state, { payload }: PayloadAction<Option>) {
      const index = state.options.findIndex(({ id }) => id === payload.id);
      state.options[index < 0 ? state.options.length : index] = payload;
    },
    optionMoved(state, { payload }: PayloadAction<Move>) {
      const byId = new Map(state.options.map((option) => [option.id, option]));
      state.options = applyMove([...byId.keys()], payload).flatMap((id) => byId.get(id) ?? []);
    },
    optionDeleted(state, { payload }: PayloadAction<Option>) {
      state.options = state.options.filter(({ id }) => id !== payload.id);
    },
  },
  selectors: {
    selectOptionsById: createSelector(
      (state: Catalog) => state.options,
      (options) => new Map(options.map((option) => [option.id, option])),
    ),
    selectOptionsOfKind: createSelector(
      [(state: Catalog) => state.options, (_: Catalog, kind: OptionKind) => kind],
      (options, kind) => options.filter((option) => option.kind === kind),
    ),
  },
});

export const { dataLoaded, preferencesChanged } = catalogSlice.actions;
export const { optionsRestored, optionSaved, optionMoved, optionDeleted } = catalogSlice.actions;
export const { selectOptionsById, selectOptionsOfKind } = catalogSlice.selectors;
