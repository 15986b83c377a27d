import { useContext, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';

import { InventoryContext } from '@/providers/InventoryProvider';
import type { Catalog } from '@/repositories/repository';
import type { Inventory } from '@/store/inventory';
import type { LivePart } from '@/store/partCache';
import type { QueryState } from '@/store/querySlice';
import type { Watchable } from '@/store/shown';

export function useInventory(): Inventory {
  const inventory = useContext(InventoryContext);
  if (!inventory) throw new Error('useInventory needs an InventoryProvider');
  return inventory;
}

export function useWatched<T>({ subscribe, get }: Watchable<T>): T {
  return useSyncExternalStore(subscribe, get);
}

export function useCatalog<Key extends keyof Catalog>(key: Key): Catalog[Key] {
  const { catalog } = useInventory().watch;
  return useSyncExternalStore(catalog.subscribe, () => catalog.get()[key]);
}

/** A part that has been read, following every change to it. */
export function useLivePart(id: string): LivePart | undefined {
  return useWatched(useInventory().watch.part(id));
}

/** A key for a screen that must start afresh when all data is replaced. */
export function useGeneration(): number {
  return useWatched(useInventory().watch.generation);
}

export const useQuery = useSelector.withTypes<QueryState>();
