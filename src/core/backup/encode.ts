import chunk from 'lodash/chunk';
import identity from 'lodash/identity';
import sumBy from 'lodash/sumBy';

import { ProblemError } from '../problem';
import type { Backup, Movement } from '../types';

const RECORDS_PER_PIECE = 2000;
/** A sum's delta can have four more digits than the delta that it replaces. */
const SUM_GROWTH = 4;

const encoder = new TextEncoder();

/** Only a conversion from no stock needs its old unit written: no earlier entry gives that. */
function inFile(movement: Movement): object {
  const { delta, quantityAfter, convertedFrom } = movement;
  return { ...movement, convertedFrom: (delta === quantityAfter && convertedFrom) || undefined };
}

/** The file in pieces, since a phone can't hold several whole copies of a large one. */
function piecesOf(backup: Backup): Uint8Array[] {
  const pieces: Uint8Array[] = [];
  const add = (text: string): number => pieces.push(encoder.encode(text));
  add(`{"schemaVersion":${backup.schemaVersion}`);
  function addSection<T>(name: string, all: T[], written: (record: T) => unknown = identity): void {
    add(`,"${name}":[`);
    chunk(all, RECORDS_PER_PIECE).forEach((records, index) =>
      add((index > 0 ? ',' : '') + JSON.stringify(records.map(written)).slice(1, -1)),
    );
    add(']');
  }
  addSection('parts', backup.parts);
  addSection('options', backup.options);
  addSection('movements', backup.movements, inFile);
  add(`,"settings":${JSON.stringify(backup.settings)}}`);
  return pieces;
}

/** For each movement, how many newer ones its part has. */
function depthsOf(movements: Movement[]): number[] {
  const seen = new Map<string, number>();
  const depths = [...movements].reverse().map(({ partId }) => {
    const depth = seen.get(partId) ?? 0;
    seen.set(partId, depth + 1);
    return depth;
  });
  return depths.reverse();
}

/** Saves at least `excess` bytes by summing each part's oldest movements into one. */
function shortened(
  { movements, parts }: Backup,
  excess: number,
): { kept: number; rest: Movement[] } {
  const depths = depthsOf(movements);
  const bytesAt: number[] = [];
  movements.forEach((movement, index) => {
    const depth = depths[index] ?? 0;
    bytesAt[depth] =
      (bytesAt[depth] ?? 0) + encoder.encode(JSON.stringify(inFile(movement))).length + 1;
  });
  let kept = bytesAt.length - 1;
  for (let saved = -parts.length * SUM_GROWTH; saved < excess && kept > 0; kept--) {
    saved += bytesAt[kept] ?? 0;
  }
  const rest = movements.flatMap((movement, index): Movement[] => {
    const depth = depths[index] ?? 0;
    const { delta, quantityAfter } = movement;
    if (depth < kept) return [movement];
    if (depth > kept || quantityAfter === 0) return [];
    const isOwnSum = delta === quantityAfter;
    return [
      isOwnSum
        ? movement
        : { ...movement, delta: quantityAfter, reason: 'initial', note: null, convertedFrom: null },
    ];
  });
  return { kept, rest };
}

export interface BackupFile {
  pieces: Uint8Array[];
  /** Set when the history had to be shortened: how many movements of each part are whole. */
  keptPerPart?: number;
}

/** A file of at most `limit` bytes, so that whatever is exported can be imported. */
export function encodeBackup(backup: Backup, limit: number): BackupFile {
  const whole = piecesOf(backup);
  const excess = sumBy(whole, 'length') - limit;
  if (excess <= 0) return { pieces: whole };
  const { kept, rest } = shortened(backup, excess);
  const pieces = piecesOf({ ...backup, movements: rest });
  if (sumBy(pieces, 'length') > limit) throw new ProblemError({ code: 'exportTooLarge' });
  return { pieces, keptPerPart: kept };
}
