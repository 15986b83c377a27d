import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';

import type { Lookups } from '@/repositories/repository';

import { useInventory } from './useInventory';
import { useRead, type Reading } from './useRead';

/** Asks again after each write, while the screen is in front. `ask` must be memoized. */
export function useLookup<T>(ask: (lookups: Lookups) => Promise<T>): Reading<T> {
  const { lookups, watch } = useInventory();
  const isFocused = useIsFocused();
  const revision = useSyncExternalStore(watch.revision.subscribe, () =>
    isFocused ? watch.revision.get() : null,
  );
  const read = useCallback(() => ask(lookups), [ask, lookups]);
  return useRead(revision === null ? null : read, revision);
}
