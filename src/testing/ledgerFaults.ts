import type { Backup } from '@/core/types';

/** What breaks the ledger's promise in this data. Worked out apart from the app's own checks. */
export function ledgerFaults({ parts, movements }: Backup): string[] {
  const faults: string[] = [];
  const totals = new Map(parts.map((part) => [part.id, 0]));
  for (const { id, partId, delta, quantityAfter } of movements) {
    const total = (totals.get(partId) ?? NaN) + delta;
    if (delta === 0) faults.push(`movement ${id} has a delta of 0`);
    if (total !== quantityAfter) faults.push(`movement ${id} is not at the running total`);
    totals.set(partId, total);
  }
  for (const { id, quantity } of parts) {
    if (totals.get(id) !== quantity) faults.push(`part ${id} is not the sum of its movements`);
  }
  return faults;
}
