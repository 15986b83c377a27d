// Every quantity change goes through this file, which writes the part and its movement together.
import { checkNote } from '@/core/fields';
import { directionOf, extendRun, quantityAfter, type Tap, type TapRun } from '@/core/ledger';
import { ProblemError, valueOrThrow } from '@/core/problem';
import type { Environment, Movement, Part, Reason } from '@/core/types';
import type { Sql } from '@/db/connection';

import { requirePart } from './partQueries';
import { MOVEMENT_COLUMNS } from './tables';

const HISTORY_LENGTH = 50;

/**
 * SQLite's form of a stored procedure. It makes a change one atomic statement, so a tap is handed
 * to the database in a single call, before the screen even paints. `shift` moves the quantity.
 * The movement replaces one with the same id, and is left out when its delta is 0.
 */
const STOCK_CHANGES = `
  CREATE TEMP VIEW IF NOT EXISTS stock_changes (partId, shift, id, delta, reason, note, at) AS
  SELECT NULL, NULL, NULL, NULL, NULL, NULL, NULL;

  CREATE TEMP TRIGGER IF NOT EXISTS change_stock INSTEAD OF INSERT ON stock_changes
  WHEN NEW.partId IS NOT NULL BEGIN
    SELECT RAISE(ABORT, 'no such part') WHERE NEW.partId NOT IN (SELECT id FROM parts);
    UPDATE parts SET quantity = quantity + NEW.shift, updatedAt = NEW.at WHERE id = NEW.partId;
    DELETE FROM movements WHERE id = NEW.id;
    INSERT INTO movements (${MOVEMENT_COLUMNS})
    SELECT NEW.id, id, NEW.delta, NEW.reason, NEW.note, NEW.at, quantity
    FROM parts WHERE id = NEW.partId AND NEW.delta <> 0;
  END;
`;
const CHANGE_STOCK = 'INSERT INTO stock_changes VALUES (?, ?, ?, ?, ?, ?, ?)';

type Entry = Omit<Movement, 'quantityAfter'>;

/** Once for each connection. The empty change leaves the statement ready for the first tap. */
export async function prepareStockChanges(sql: Sql): Promise<void> {
  await sql.script(STOCK_CHANGES);
  await sql.change(CHANGE_STOCK, new Array<null>(7).fill(null));
}

function changeStock(sql: Sql, shift: number, entry: Entry): Promise<void> {
  const { partId, id, delta, reason, note, at } = entry;
  return sql.change(CHANGE_STOCK, [partId, shift, id, delta, reason, note, at]);
}

async function logMovement(sql: Sql, part: Part, entry: Omit<Entry, 'partId'>): Promise<Part> {
  const quantity = valueOrThrow(quantityAfter(part.quantity, entry.delta));
  await changeStock(sql, entry.delta, { ...entry, partId: part.id });
  return { ...part, quantity, updatedAt: entry.at };
}

export function listMovements(sql: Sql, partId: string): Promise<Movement[]> {
  return sql.rows<Movement>(
    `SELECT ${MOVEMENT_COLUMNS} FROM movements
     WHERE partId = ? ORDER BY seq DESC LIMIT ${HISTORY_LENGTH}`,
    [partId],
  );
}

export async function setQuantity(
  sql: Sql,
  { makeUuid }: Environment,
  part: Part,
  { quantity, reason, at }: { quantity: number; reason: Reason; at: string },
): Promise<Part> {
  const delta = quantity - part.quantity;
  return delta === 0
    ? part
    : logMovement(sql, part, { id: makeUuid(), delta, reason, note: null, at });
}

export async function adjustQuantity(
  sql: Sql,
  { makeUuid, now }: Environment,
  { partId, delta, reason, note }: Pick<Movement, 'partId' | 'delta' | 'reason' | 'note'>,
): Promise<Part> {
  const part = await requirePart(sql, partId);
  if (delta !== 0 && reason !== 'correction' && reason !== directionOf(delta)) {
    throw new ProblemError({ code: 'reasonMismatch' });
  }
  const checkedNote = valueOrThrow(checkNote(note));
  return logMovement(sql, part, { id: makeUuid(), delta, reason, note: checkedNote, at: now() });
}

/** `open` is the run that the part's newest movement belongs to, if it came from taps. */
export async function tapQuantity(
  sql: Sql,
  { makeUuid, now }: Environment,
  tap: Tap,
  open: TapRun | undefined,
): Promise<{ run: TapRun; at: string }> {
  const run = extendRun(open, tap, makeUuid);
  const { partId, step } = tap;
  const { movementId: id, net: delta } = run;
  const at = now();
  try {
    await changeStock(sql, step, { partId, id, delta, reason: directionOf(delta), note: null, at });
  } catch (error) {
    // The schema refuses a change that leaves the range. Say so in the rules' own terms.
    valueOrThrow(quantityAfter((await requirePart(sql, partId)).quantity, step));
    throw error;
  }
  return { run, at };
}
