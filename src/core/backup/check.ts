// Checks that a backup's records agree with each other.
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';

import { labelKey } from '../folding';
import { mendedLabels } from '../oldLabels';
import { ProblemError, type Problem } from '../problem';
import {
  OPTION_KINDS,
  type Backup,
  type Environment,
  type Movement,
  type Option,
  type RecordCounts,
} from '../types';
import { checkRecords, placeOf } from './records';
import { settleUnits } from './units';

type RecordList = keyof RecordCounts;

/** A backup that is safe to import. */
export interface CheckedBackup {
  backup: Backup;
  /** Parts whose quantity was edited in the file, and which got a movement to match. */
  reconciledParts: number;
}

function refusal(
  backup: Backup,
  [section, index, field]: [RecordList, number, string],
  problem: Problem,
): ProblemError {
  const place = { ...placeOf(section, index, backup[section][index]), field };
  return new ProblemError({ ...problem, place });
}

function firstRepeat(keys: string[]): number {
  const seen = new Set<string>();
  return keys.findIndex((key) => seen.size === seen.add(key).size);
}

function checkUnique(backup: Backup): void {
  for (const section of ['options', 'parts', 'movements'] as const) {
    const index = firstRepeat(backup[section].map((record) => record.id));
    if (index >= 0) throw refusal(backup, [section, index, 'id'], { code: 'idRepeated' });
  }
  const index = firstRepeat(backup.options.map(({ kind, label }) => `${kind} ${labelKey(label)}`));
  if (index >= 0) throw refusal(backup, ['options', index, 'label'], { code: 'labelTaken' });
}

function checkAttributes(backup: Backup): void {
  const kinds = new Map(backup.options.map((option) => [option.id, option.kind]));
  backup.parts.forEach((part, index) => {
    for (const kind of OPTION_KINDS) {
      const optionId = part[`${kind}Id`];
      if (optionId === null || kinds.get(optionId) === kind) continue;
      const code = kinds.has(optionId) ? 'referenceKind' : 'referenceMissing';
      throw refusal(backup, ['parts', index, `${kind}Id`], { code });
    }
  });
}

/** Where each part's history ends. A part with no history is left out. */
function historyTotals(backup: Backup): Map<string, number> {
  const partIds = new Set(backup.parts.map((part) => part.id));
  const totals = new Map<string, number>();
  backup.movements.forEach(({ partId, delta, quantityAfter }, index) => {
    if (!partIds.has(partId)) {
      throw refusal(backup, ['movements', index, 'partId'], { code: 'referenceMissing' });
    }
    const total = (totals.get(partId) ?? 0) + delta;
    if (total !== quantityAfter) {
      const problem: Problem = { code: 'runningTotal', values: { total, found: quantityAfter } };
      throw refusal(backup, ['movements', index, 'quantityAfter'], problem);
    }
    totals.set(partId, total);
  });
  return totals;
}

/** An index too large to count with keeps only its place in the order. */
function withSafeIndexes(options: Option[]): Option[] {
  if (options.every(({ sortIndex }) => Number.isSafeInteger(sortIndex))) return options;
  return sortBy(options, 'sortIndex').map((option, sortIndex) => ({ ...option, sortIndex }));
}

/** When the data last changed, which tells an old backup from the latest. */
export function newestChange({ parts, options, movements }: Backup): string | undefined {
  return max([
    max(parts.map(({ updatedAt }) => updatedAt)),
    max(options.map(({ createdAt }) => createdAt)),
    max(movements.map(({ at }) => at)),
  ]);
}

/** Throws the first problem found, or gives the data in its clean form. */
export function checkBackup(data: unknown, environment: Environment): CheckedBackup {
  const backup = checkRecords(data);
  checkUnique(backup);
  checkAttributes(backup);
  const totals = historyTotals(backup);

  const closing = backup.parts
    .filter((part) => part.quantity !== (totals.get(part.id) ?? 0))
    .map((part): Movement => ({
      id: environment.makeUuid(),
      partId: part.id,
      delta: part.quantity - (totals.get(part.id) ?? 0),
      reason: totals.has(part.id) ? 'correction' : 'initial',
      note: null,
      at: environment.now(),
      quantityAfter: part.quantity,
      unit: part.unit,
      convertedFrom: null,
    }));
  const movements = backup.movements.concat(closing);
  settleUnits(backup.parts, movements);
  const labels = mendedLabels(backup.options);
  const options = backup.options.map((one) => ({ ...one, label: labels.get(one.id) ?? one.label }));
  return {
    backup: { ...backup, options: withSafeIndexes(options), movements },
    reconciledParts: closing.length,
  };
}
