import type { Backup, Stock } from '@/core/types';

/** What breaks the ledger's promise in this data. Worked out apart from the app's own checks. */
export function ledgerFaults({ parts, movements }: Backup): string[] {
  const faults: string[] = [];
  const stocks = new Map<string, Stock>(parts.map(({ id }) => [id, { quantity: 0, unit: null }]));
  const isOtherUnit = (partId: string, unit: string | null): boolean =>
    Boolean(stocks.get(partId)?.quantity) &&
    (stocks.get(partId)?.unit ?? 'pieces') !== (unit ?? 'pieces');
  for (const { id, partId, delta, quantityAfter, unit, convertedFrom } of movements) {
    const quantity = (stocks.get(partId)?.quantity ?? NaN) + delta;
    if (delta === 0) faults.push(`movement ${id} has a delta of 0`);
    if (quantity !== quantityAfter) faults.push(`movement ${id} is not at the running total`);
    if (isOtherUnit(partId, convertedFrom ?? unit))
      faults.push(`movement ${id} starts in another unit`);
    stocks.set(partId, { quantity, unit });
  }
  for (const { id, quantity, unit } of parts) {
    if (stocks.get(id)?.quantity !== quantity)
      faults.push(`part ${id} is not the sum of its movements`);
    if (isOtherUnit(id, unit)) faults.push(`part ${id} is not in the unit of its movements`);
  }
  return faults;
}
