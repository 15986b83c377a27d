import { openRepository } from '@/services/storage';
import { Inventory } from '@/store/inventory';

let opening: Promise<Inventory> | undefined;

/** One for the life of the process, even when Android mounts the app again. */
export function openInventory(): Promise<Inventory> {
  return (opening ??= Inventory.open(openRepository()));
}

/** Lets the next `openInventory` start afresh. A failed one has closed its own connection. */
export function forgetInventory(): void {
  opening = undefined;
}
