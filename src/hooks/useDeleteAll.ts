import { removeCachedFiles } from '@/services/files';

import { useInventory } from './useInventory';

export function useDeleteAll(): () => Promise<void> {
  const inventory = useInventory();
  return async () => {
    await removeCachedFiles();
    await inventory.deleteAll();
  };
}
