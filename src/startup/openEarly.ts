import { openInventory } from './openInventory';

// The database opens while the screens load. InventoryProvider awaits it, and shows a failure.
openInventory().catch(() => undefined);
