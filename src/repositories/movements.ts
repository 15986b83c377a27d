// Every quantity change goes through this file, which writes the part and its movement together.
import { checkNote } from '@/core/fields';
import { continuesTaps, directionOf, quantityAfter, type Step } from '@/core/ledger';
import { ProblemError, valueOrThrow } from '@/core/problem';
import type { Environment, Movement, Part, Reason } from '@/core/types';
import type { Sql } from '@/db/connection';

import { requirePart } from './partQueries';
import { insertMovements, MOVEMENT_COLUMNS } from './tables';

const HISTORY_LENGTH = 50;

/** The movement that a part's latest taps went into. */
export interface TapRun {
  movementId: string;
  lastTapAt: number;
}

export function listMovements(
  sql: Sql,
  partId: string,
  limit = HISTORY_LENGTH,
): Promise<Movement[]> {
  return sql.rows<Movement>(
    `SELECT ${MOVEMENT_COLUMNS} FROM movements WHERE partId = ? ORDER BY seq DESC LIMIT ?`,
    [partId, limit],
  );
}

/** Moves a stored part's quantity by `delta`, and logs `entry` unless its delta is 0. */
async function changeStock(
  sql: Sql,
  part: Part,
  delta: number,
  entry: Omit<Movement, 'partId' | 'quantityAfter'>,
): Promise<Part> {
  const quantity = valueOrThrow(quantityAfter(part.quantity, delta));
  await sql.change('UPDATE parts SET quantity = ?, updatedAt = ? WHERE id = ?', [
    quantity,
    entry.at,
    part.id,
  ]);
  if (entry.delta !== 0) {
    await insertMovements(sql, [{ ...entry, partId: part.id, quantityAfter: quantity }]);
  }
  return { ...part, quantity, updatedAt: entry.at };
}

export function setQuantity(
  sql: Sql,
  { newId }: Environment,
  part: Part,
  change: { quantity: number; reason: Reason; at: string },
): Promise<Part> {
  const { reason, at } = change;
  const delta = change.quantity - part.quantity;
  if (delta === 0) return Promise.resolve(part);
  return changeStock(sql, part, delta, { id: newId(), delta, reason, note: null, at });
}

export async function adjustQuantity(
  sql: Sql,
  { newId, now }: Environment,
  { partId, delta, reason, note }: Pick<Movement, 'partId' | 'delta' | 'reason' | 'note'>,
): Promise<Part> {
  const part = await requirePart(sql, partId);
  if (delta !== 0 && reason !== 'correction' && reason !== directionOf(delta)) {
    throw new ProblemError({ code: 'reasonMismatch' });
  }
  const entry = { id: newId(), delta, reason, note: valueOrThrow(checkNote(note)), at: now() };
  return changeStock(sql, part, delta, entry);
}

export async function tapQuantity(
  sql: Sql,
  { newId, now }: Environment,
  tap: { partId: string; step: Step; tappedAt: number },
  run: TapRun | undefined,
): Promise<{ part: Part; run: TapRun }> {
  const stored = await requirePart(sql, tap.partId);
  let id = newId();
  let delta: number = tap.step;
  if (run && continuesTaps(run.lastTapAt, tap.tappedAt)) {
    const [newest] = await listMovements(sql, tap.partId, 1);
    if (newest?.id === run.movementId) {
      id = newest.id;
      delta += newest.delta;
      await sql.change('DELETE FROM movements WHERE id = ?', [id]);
    }
  }
  const entry = { id, delta, reason: directionOf(delta), note: null, at: now() };
  const part = await changeStock(sql, stored, tap.step, entry);
  return { part, run: { movementId: id, lastTapAt: tap.tappedAt } };
}
