// Every quantity change goes through this file, which writes the part and its movement together.
import { checkCount, checkNote } from '@/core/fields';
import { canUndo, directionOf, quantityAfter, stockBefore } from '@/core/ledger';
import type { Tap, TapRun } from '@/core/ledger';
import { isStorageFailure, ProblemError, valueOrThrow } from '@/core/problem';
import type { Environment, Movement, Part, StockChange, Unit } from '@/core/types';
import type { Sql } from '@/db/connection';

import { requirePart } from './partQueries';
import type { History } from './repository';
import { MOVEMENTS } from './tables';

const HISTORY_LENGTH = 50;

/**
 * SQLite's form of a stored procedure. It makes a change one atomic statement, so a tap is handed
 * to the database in a single call, before the screen even paints. `shift` moves the quantity.
 * The movement replaces one with the same id, and is left out when its delta is 0. `writeId` is
 * for a change that is a transaction by itself.
 */
const STOCK_CHANGES = `
  CREATE TEMP VIEW IF NOT EXISTS stock_changes
    (partId, shift, id, delta, reason, note, at, convertedFrom, writeId)
  AS SELECT NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL;

  CREATE TEMP TRIGGER IF NOT EXISTS change_stock INSTEAD OF INSERT ON stock_changes BEGIN
    SELECT RAISE(ABORT, 'constraint failed: no such part') WHERE NEW.partId NOT IN (SELECT id FROM parts);
    UPDATE parts SET quantity = quantity + NEW.shift, updatedAt = NEW.at WHERE id = NEW.partId;
    DELETE FROM movements WHERE id = NEW.id;
    INSERT INTO movements (id, partId, delta, reason, note, at, quantityAfter, unit, convertedFrom)
    SELECT NEW.id, id, NEW.delta, NEW.reason, NEW.note, NEW.at, quantity, unit, NEW.convertedFrom
    FROM parts WHERE id = NEW.partId AND NEW.delta <> 0;
    UPDATE settings SET lastWriteId = NEW.writeId WHERE NEW.writeId NOT NULL;
  END;
`;
const CHANGE_STOCK = 'INSERT INTO stock_changes VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)';

type Entry = Omit<Movement, 'quantityAfter' | 'unit' | 'convertedFrom'> &
  Partial<Pick<Movement, 'convertedFrom'>>;

/** Once for each connection. Unprepared, a first tap is lost if the app is closed right after it. */
export async function prepareStockChanges(sql: Sql): Promise<void> {
  await sql.script(STOCK_CHANGES);
  await sql.prepare(CHANGE_STOCK);
}

function changeStock(
  sql: Sql,
  shift: number,
  entry: Entry,
  writeId: string | null = null,
): Promise<void> {
  const { partId, id, delta, reason, note, at, convertedFrom = null } = entry;
  return sql.change(CHANGE_STOCK, [
    partId,
    shift,
    id,
    delta,
    reason,
    note,
    at,
    convertedFrom,
    writeId,
  ]);
}

async function logMovement(
  sql: Sql,
  part: Part,
  entry: Omit<Entry, 'partId'>,
): Promise<StockChange> {
  const quantity = valueOrThrow(quantityAfter(part.quantity, entry.delta));
  const note = valueOrThrow(checkNote(entry.note));
  const movement = {
    convertedFrom: null,
    ...entry,
    partId: part.id,
    note,
    quantityAfter: quantity,
    unit: part.unit,
  };
  await changeStock(sql, movement.delta, movement);
  return { part: { ...part, quantity, updatedAt: entry.at }, movement };
}

function newestMovements(sql: Sql, partId: string, count: number): Promise<Movement[]> {
  return sql.rows<Movement>(
    `SELECT ${MOVEMENTS.columns} FROM movements WHERE partId = ? ORDER BY seq DESC LIMIT ?`,
    [partId, count],
  );
}

export async function readHistory(sql: Sql, partId: string): Promise<History> {
  const newest = await newestMovements(sql, partId, HISTORY_LENGTH + 1);
  return { movements: newest.slice(0, HISTORY_LENGTH), isCut: newest.length > HISTORY_LENGTH };
}

/** `part` must have been read in this transaction. */
export async function setQuantity(
  sql: Sql,
  part: Part,
  quantity: number,
  entry: Omit<Entry, 'partId' | 'delta'>,
): Promise<StockChange> {
  const delta = valueOrThrow(checkCount(quantity, 0)) - part.quantity;
  return delta === 0 ? { part, movement: null } : logMovement(sql, part, { ...entry, delta });
}

/** The part's unit was a mistake, and so was that of its entries since it got that unit. */
export function mendUnit(sql: Sql, part: Part, unit: Unit | null): Promise<void> {
  return sql.change(
    `UPDATE movements SET unit = ?, convertedFrom = nullif(convertedFrom, ?)
     WHERE partId = ? AND seq >= (
       SELECT max(CASE WHEN unit IS NOT ? THEN seq + 1 WHEN convertedFrom NOT NULL THEN seq ELSE 0 END)
       FROM movements WHERE partId = ?
     )`,
    [unit, unit ?? 'pieces', part.id, part.unit, part.id],
  );
}

type Request = Pick<Movement, 'partId' | 'reason' | 'note'>;

export async function countStock(
  sql: Sql,
  { makeUuid, now }: Environment,
  request: Request,
  quantity: number,
): Promise<StockChange> {
  const at = now();
  // A count that agrees logs nothing, and the date is its only sign.
  await sql.change('UPDATE parts SET updatedAt = ? WHERE id = ?', [at, request.partId]);
  const part = await requirePart(sql, request.partId);
  return setQuantity(sql, part, quantity, { ...request, id: makeUuid(), at });
}

export async function adjustQuantity(
  sql: Sql,
  { makeUuid, now }: Environment,
  request: Request,
  delta: number,
): Promise<StockChange> {
  if (delta !== 0 && request.reason !== 'correction' && request.reason !== directionOf(delta)) {
    throw new ProblemError({ code: 'reasonMismatch' });
  }
  const part = await requirePart(sql, request.partId);
  return logMovement(sql, part, { ...request, id: makeUuid(), delta, at: now() });
}

export async function undoMovement(
  sql: Sql,
  { now }: Environment,
  { id, partId }: Pick<Movement, 'id' | 'partId'>,
): Promise<Part> {
  const [newest] = await newestMovements(sql, partId, 1);
  if (newest?.id !== id) throw new ProblemError({ code: 'undoTooLate' });
  if (!canUndo(newest)) throw new ProblemError({ code: 'undoInitial' });
  await changeStock(sql, -newest.delta, { ...newest, delta: 0, at: now() });
  await sql.change('UPDATE parts SET unit = ? WHERE id = ?', [stockBefore(newest).unit, partId]);
  return requirePart(sql, partId);
}

/** `run` holds this tap already. */
export async function writeTap(
  sql: Sql,
  { partId, step }: Tap,
  { movementId: id, net: delta }: TapRun,
  at: string,
  writeId: string,
): Promise<void> {
  const entry = { partId, id, delta, reason: directionOf(delta), note: null, at };
  try {
    await changeStock(sql, step, entry, writeId);
  } catch (error) {
    // The schema refuses a change that leaves the range. Say so in the rules' own terms.
    if (!isStorageFailure(error)) {
      valueOrThrow(quantityAfter((await requirePart(sql, partId)).quantity, step));
    }
    throw error;
  }
}
