// After every step, the screen in front must agree with the record.
import escapeRegExp from 'lodash/escapeRegExp';

import { expect } from '../support/app';
import { canReorder, countChips, isNarrowed, KINDS, messagesOf } from './record';
import { eventually, expectRows } from './rows';
import { LABELS, unitWord } from './words';

const ALL_LABELS = Object.values(LABELS).flat();
const HISTORY_SHOWN = 50;

const figure = (count) => count.toLocaleString('en-US');
export const signed = (delta) => `${delta < 0 ? '−' : '+'}${figure(Math.abs(delta))}`;
const numbersIn = (text) => (text.match(/\d+/g) ?? []).map(Number).sort((a, b) => a - b);
export const labelOrUnset = (record, label) => label ?? messagesOf(record).common.unset;

async function parts({ app, record }) {
  const { rows } = record;
  await expect(app.id('search')).toHaveValue(record.search);
  await expect(app.id('open-sort')).toContainText(messagesOf(record).sorts[record.sort]);
  await expect(app.id('active-filter')).toHaveCount(countChips(record));
  const counts = [...(isNarrowed(record) ? [record.matchCount] : []), record.parts.length];
  const read = ({ spoken = '', quantity, unit, hasHandle }) => {
    const [title, ...words] = spoken.split(/, | · /);
    const labels = words.filter((word) => ALL_LABELS.includes(word)).sort();
    return { title, labels, quantity, unit, hasHandle };
  };
  const expected = rows.map((part) => ({
    title: part.name,
    labels: KINDS.flatMap((kind) => part[kind] ?? []).sort(),
    quantity: figure(part.quantity),
    unit: unitWord(record, part),
    hasHandle: canReorder(record),
  }));
  await eventually(async () => {
    expect(numbersIn(await app.id('match-count').innerText())).toEqual(counts);
    await expectRows(app.id('part-row'), read, expected);
  });
}

async function detail({ app, record }) {
  const part = record.opened;
  const { fields, reasons } = messagesOf(record);
  await expect(app.id('detail-quantity')).toHaveText(figure(part.quantity));
  await expect(app.text(part.name)).toBeVisible();
  for (const kind of KINDS) {
    await expect(app.text(fields[kind] + labelOrUnset(record, part[kind]))).toBeVisible();
  }
  if (part.note) await expect(app.text(fields.note + part.note)).toBeVisible();
  const entries = part.history
    .map((entry, turn) =>
      turn > 0 && entry.reason === 'initial' ? { ...entry, reason: 'combined' } : entry,
    )
    .slice(-HISTORY_SHOWN)
    .reverse();
  await expect(app.id('movement-row')).toHaveText(
    entries.map(({ reason, delta, note, unit, unitBefore }) => {
      const word = unitWord(record, { unit, quantity: Math.abs(delta) }) ?? '';
      const change = unit === unitBefore ? `${escapeRegExp(signed(delta))} ?${word}→` : '\\D → \\d';
      return new RegExp(`^${reasons[reason]}.*${note ?? ''}${change}`);
    }),
  );
}

async function form({ app, record }) {
  const { draft } = record.form;
  // Save & next clears the fields at once, but the form can't be left until the part is stored.
  await expect(app.id('form-save')).toBeEnabled();
  const { names, choose } = messagesOf(record).units;
  const unit = draft.unit === undefined ? choose : names[draft.unit ?? 'pieces'];
  await expect(app.id('field-unit')).toHaveAccessibleName(new RegExp(`: ${unit}$`));
  for (const field of ['name', 'quantity', 'note']) {
    await expect(app.id(`field-${field}`)).toHaveValue(String(draft[field] ?? ''));
  }
  for (const kind of KINDS) {
    await expect(app.id(`field-${kind}`)).toContainText(labelOrUnset(record, draft[kind]));
  }
}

async function lists({ app, record }) {
  const kind = record.segment;
  await expect(app.id(`segment-${kind}`)).toBeChecked();
  const read = ({ lines }) => ({
    title: lines.find((line) => ALL_LABELS.includes(line)),
    usedBy: numbersIn(lines.join(' ')),
  });
  const expected = record.options[kind].map((title) => ({
    title,
    usedBy: [record.parts.filter((part) => part[kind] === title).length],
  }));
  await eventually(() => expectRows(app.id('option-row'), read, expected));
}

async function settings({ app, record }) {
  await expect(app.id(`language-${record.language}`)).toBeChecked();
  await expect(app.id(`default-sort-${record.defaultSort}`)).toBeChecked();
  await expect(app.text(messagesOf(record).records.parts + record.parts.length)).toBeVisible();
}

const SCREENS = { parts, detail, form, lists, settings };

export async function checkScreen(walk) {
  const { app, record } = walk;
  const { tabs } = messagesOf(record);
  if (record.screen in tabs) {
    await expect(app.id(`tab-${record.screen}`)).toContainText(tabs[record.screen]);
  }
  if (record.screen === 'form' && !record.form.isRun) await expect(app.id('undo')).toHaveCount(0);
  await SCREENS[record.screen](walk);
}
