import { connect } from '@/db/expoConnection';
import { createRepository } from '@/repositories/sqlRepository';
import { deviceLanguage, environment } from '@/services/device';
import { Inventory } from '@/store/inventory';

let opening: Promise<Inventory> | undefined;

/** One for the life of the process, even when Android mounts the app again. */
export function openInventory(): Promise<Inventory> {
  return (opening ??= Inventory.open(createRepository(connect, environment, deviceLanguage())));
}

/** Lets the next `openInventory` start afresh. A failed one has closed its own connection. */
export function forgetInventory(): void {
  opening = undefined;
}
