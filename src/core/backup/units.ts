// Makes the units in a backup's history agree with each other, and with their parts.
import { conversionOf, stockBefore } from '../ledger';
import type { Movement, Part, Unit } from '../types';

/** A part whose unit alone was edited in the file takes its latest entries along, as in the form. */
function followParts(parts: Part[], movements: Movement[]): void {
  const open = new Map(
    parts.filter(({ quantity }) => quantity > 0).map(({ id, unit }) => [id, unit]),
  );
  const lastUnits = new Map<string, Unit | null>();
  for (const movement of [...movements].reverse()) {
    const { partId } = movement;
    if (!lastUnits.has(partId)) lastUnits.set(partId, movement.unit);
    if (movement.unit !== lastUnits.get(partId)) open.delete(partId);
    const unit = open.get(partId);
    if (unit !== undefined) movement.unit = unit;
    if (movement.convertedFrom) open.delete(partId);
  }
}

/** The unit of any stock before a movement is that of the movement before it. */
function markConversions(movements: Movement[]): void {
  const newest = new Map<string, Movement>();
  for (const movement of movements) {
    const before = newest.get(movement.partId);
    const unit = before?.quantityAfter ? before.unit : stockBefore(movement).unit;
    movement.convertedFrom = conversionOf(unit, movement.unit);
    newest.set(movement.partId, movement);
  }
}

/** Changes the movements in place, as there may be half a million. */
export function settleUnits(parts: Part[], movements: Movement[]): void {
  followParts(parts, movements);
  markConversions(movements);
}
