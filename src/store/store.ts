import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import type { Language } from '@/core/types';

import { catalogSlice, preferencesChanged } from './catalogSlice';
import { listSlice } from './listSlice';

const reducer = combineSlices(catalogSlice, listSlice);

export type AppState = ReturnType<typeof reducer>;

export function createStore(language: Language): Store<AppState> {
  const store = configureStore({ reducer });
  store.dispatch(preferencesChanged({ language }));
  return store;
}

export const useAppSelector = useSelector.withTypes<AppState>();
