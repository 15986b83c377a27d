// The files that a walk imports, and the check of the one that it exports.
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';

import { expect } from '../support/app';
import { addParts, emptyRecord, freeNames, KINDS, OPTIONS, PARTS, SORTS } from './record';
import { LABELS, NOTES, UNITS } from './words';

export const FIELDS = ['name', ...KINDS, 'quantity', 'note', 'unit'];

export const someQuantity = (dice) => (dice.oneIn(4) ? 0 : 1 + dice.below(dice.pick([5, 2000])));
export const someUnit = (dice) => (dice.oneIn(3) ? dice.pick(UNITS) : null);
export const someNote = (dice) => (dice.oneIn(3) ? dice.pick(NOTES) : null);

export function someParts(dice, record, count) {
  const labelOf = (kind) => [kind, dice.pick([null, ...record.options[kind]])];
  return dice
    .shuffle(freeNames(record))
    .slice(0, count)
    .map((name) => ({
      name,
      ...Object.fromEntries(KINDS.map(labelOf)),
      quantity: someQuantity(dice),
      note: someNote(dice),
      unit: someUnit(dice),
    }));
}

/** Another crafter's data, as a fresh record. */
export function someInventory(dice) {
  const record = emptyRecord();
  record.language = dice.pick(['en', 'ja']);
  record.sort = record.defaultSort = dice.oneIn(3) ? dice.pick(SORTS) : 'custom';
  for (const kind of KINDS) {
    const count = OPTIONS.least + dice.below(OPTIONS.most - OPTIONS.least);
    record.options[kind] = dice.shuffle(LABELS[kind]).slice(0, count);
  }
  for (const part of someParts(dice, record, PARTS.least + dice.below(8))) addParts(record, [part]);
  return record;
}

export function backupFile({ parts, options, language, defaultSort }) {
  // Long ago, so that whatever the walk changes is newer.
  const dateOf = (clock) => new Date(Date.UTC(2020, 0, 1, 0, clock)).toISOString();
  const idOf = (kind, label) => label && `${kind}-${options[kind].indexOf(label)}`;
  return {
    schemaVersion: 2,
    settings: { schemaVersion: 2, language, defaultSort },
    options: KINDS.flatMap((kind) =>
      options[kind].map((label, sortIndex) => ({
        id: idOf(kind, label),
        kind,
        label,
        sortIndex,
        createdAt: dateOf(0),
      })),
    ),
    parts: parts.map((part, index) => ({
      id: `part-${index}`,
      ...pick(part, 'name', 'quantity', 'note', 'unit'),
      ...Object.fromEntries(KINDS.map((kind) => [`${kind}Id`, idOf(kind, part[kind])])),
      customIndex: index + 1,
      createdAt: dateOf(0),
      updatedAt: dateOf(part.updated),
    })),
    movements: parts.flatMap(({ history, updated }, index) => {
      let total = 0;
      return history.map((entry, turn) => ({
        id: `movement-${index}-${turn}`,
        partId: `part-${index}`,
        ...entry,
        at: dateOf(updated),
        quantityAfter: (total += entry.delta),
      }));
    }),
  };
}

/** An untidy one has a title, a total, and a second column that could be the quantity. */
export function csvFile(parts, isUntidy) {
  const tidy = [FIELDS, ...parts.map((part) => FIELDS.map((field) => part[field]))];
  const withAmount = tidy.map((cells, index) => [...cells, index === 0 ? 'Amount' : 350]);
  const rows = isUntidy ? [['My stash'], ...withAmount, ['Total', '', '', '', 9]] : tidy;
  return Buffer.from(rows.map((cells) => cells.join(',')).join('\r\n'));
}

export function expectExport(file, record) {
  const options = sortBy(file.options, 'sortIndex');
  const labelsOf = (kind) => options.filter((one) => one.kind === kind).map(({ label }) => label);
  const labelOf = (id) => id && options.find((option) => option.id === id).label;
  const parts = sortBy(file.parts, 'customIndex').map((part) => ({
    ...pick(part, 'name', 'quantity', 'note', 'unit'),
    ...Object.fromEntries(KINDS.map((kind) => [kind, labelOf(part[`${kind}Id`])])),
    history: file.movements
      .filter(({ partId }) => partId === part.id)
      .map((movement) => pick(movement, 'reason', 'delta', 'note', 'unit')),
  }));
  expect({
    parts,
    options: Object.fromEntries(KINDS.map((kind) => [kind, labelsOf(kind)])),
    ...pick(file.settings, 'language', 'defaultSort'),
  }).toEqual({
    parts: record.parts.map((part) => ({
      ...pick(part, FIELDS),
      history: part.history.map(({ unitBefore: _, ...entry }) => entry),
    })),
    ...pick(record, 'options', 'language', 'defaultSort'),
  });
}
