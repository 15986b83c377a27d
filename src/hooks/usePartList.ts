import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import type { ListState } from '@/store/partListing';

import { useInventory, useWatched } from './useInventory';

/** The listing, which settles each time that the user comes back to it. */
export function usePartList(): ListState {
  const inventory = useInventory();
  useFocusEffect(
    useCallback(() => {
      void inventory.resume();
      const returns = AppState.addEventListener('change', (state) => {
        if (state === 'active') void inventory.resume();
      });
      return () => returns.remove();
    }, [inventory]),
  );
  return useWatched(inventory.watch.list);
}
