// What should be true, worked out without any of the app's code.
import sortBy from 'lodash/sortBy';

import { LABELS, MESSAGES, NAMES, NONSENSE } from './words';

export const KINDS = ['category', 'color', 'size'];
export const SORTS = ['custom', 'name', 'quantityAsc', 'updatedDesc'];
export const PARTS = { least: 6, most: 20 };
export const OPTIONS = { least: 5, most: 10 };

export function emptyRecord() {
  return {
    /** In custom order. Names are unique, and an Unset label is null. */
    parts: [],
    options: { category: [], color: [], size: [] },
    language: 'en',
    defaultSort: 'custom',
    /** Counts changes, in place of their dates. */
    clock: 0,

    search: '',
    /** The chosen chips, each a { kind, label }. */
    filter: [],
    outOfStockOnly: false,
    sort: 'custom',
    /** The parts in the list. They hold still until it settles. */
    rows: [],
    /** The closest parts are rows, but no matches. */
    matchCount: 0,

    screen: 'parts',
    segment: 'category',
    /** The part on the detail screen. */
    opened: null,
    form: null,
    /** Adjust's last choice, while its run lasts. */
    adjustRun: null,
  };
}

export const messagesOf = (record) => MESSAGES[record.language];

export const freeNames = (record) =>
  NAMES.filter((name) => !record.parts.some((part) => part.name === name));

export const freeLabels = (record, kind) =>
  LABELS[kind].filter((label) => !record.options[kind].includes(label));

export const countChips = (record) => record.filter.length + Number(record.outOfStockOnly);
export const isNarrowed = (record) => record.search !== '' || countChips(record) > 0;
export const canReorder = (record) => record.sort === 'custom' && !isNarrowed(record);

function matches({ search, filter, outOfStockOnly }, part) {
  const passes = (kind) => {
    const chosen = filter.filter((chip) => chip.kind === kind);
    return chosen.length === 0 || chosen.some(({ label }) => label === part[kind]);
  };
  const words = [...part.name.split(' '), part.color, part.size, part.category, part.note];
  const isFound = search
    .split(' ')
    .every((word) => word === '' || words.some((whole) => whole?.startsWith(word)));
  return isFound && KINDS.every(passes) && !(outOfStockOnly && part.quantity);
}

export function unownedSearch({ search, parts }) {
  return parts.some((part) => matches({ ...NO_CHIPS, search }, part)) ? null : search;
}

const byName = (part) => NAMES.indexOf(part.name);
const ORDERS = {
  custom: [],
  name: [byName],
  quantityAsc: [(part) => part.quantity, byName],
  updatedDesc: [(part) => -part.updated, byName],
};

export function settle(record) {
  const found = record.parts.filter((part) => matches(record, part));
  record.matchCount = found.length;
  const [word, tooMany] = record.search.split(' ');
  const isClosest = tooMany === NONSENSE;
  const closest = () => record.parts.filter((part) => matches({ ...record, search: word }, part));
  record.rows = sortBy(isClosest ? closest() : found, ORDERS[record.sort]);
}

/** The list settles whenever its search, filter or sort changes. */
export function setQuery(record, changes) {
  settle(Object.assign(record, changes));
}

export const NO_CHIPS = { filter: [], outOfStockOnly: false };
export const NOT_NARROWED = { ...NO_CHIPS, search: '' };

/** It also settles when the user comes back to it. */
export function arrive(record, screen) {
  Object.assign(record, { screen, form: null });
  if (screen === 'lists' || screen === 'settings') record.adjustRun = null;
  if (screen === 'parts') settle(record);
}

export function touch(record, part) {
  part.updated = ++record.clock;
}

export function changeStock(record, part, reason, delta, note = null, unit = part.unit) {
  const { history } = part;
  if (delta !== 0) {
    history.push({ reason, delta, note, unit, unitBefore: part.unit });
  } else if (part.quantity > 0) {
    // The unit alone: the entries since the part got its last one follow.
    for (const entry of history.toReversed()) {
      if (entry.unit !== part.unit) break;
      entry.unit = unit;
      if (entry.unitBefore !== part.unit) break;
      entry.unitBefore = unit;
    }
  }
  Object.assign(part, { quantity: part.quantity + delta, unit });
  touch(record, part);
}

export function undoNewest(record, part) {
  const { delta, unitBefore } = part.history.pop();
  Object.assign(part, { quantity: part.quantity - delta, unit: unitBefore });
  touch(record, part);
}

/** They go on top, and share one date. */
export function addParts(record, drafts) {
  const updated = ++record.clock;
  const parts = drafts.map((draft) => ({
    ...draft,
    updated,
    history: draft.quantity
      ? [
          {
            reason: 'initial',
            delta: draft.quantity,
            note: null,
            unit: draft.unit,
            unitBefore: draft.unit,
          },
        ]
      : [],
  }));
  record.parts.unshift(...parts);
}

/** Renames an option, or deletes it when `next` is null. */
export function replaceOption(record, kind, label, next) {
  record.options[kind] = record.options[kind].flatMap((one) =>
    one === label ? (next ?? []) : one,
  );
  for (const part of record.parts) if (part[kind] === label) part[kind] = next;
  record.filter = record.filter.flatMap((chip) => {
    if (chip.kind !== kind || chip.label !== label) return chip;
    const isChosen = record.filter.some((other) => other.kind === kind && other.label === next);
    return next && !isChosen ? { kind, label: next } : [];
  });
}

export function move(items, from, to) {
  items.splice(to, 0, ...items.splice(from, 1));
}
