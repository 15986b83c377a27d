import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import { expect } from '../support/app';
import { checkScreen, labelOrUnset, signed } from './checks';
import { FIELDS, someQuantity } from './files';
import {
  addParts,
  arrive,
  changeStock,
  freeLabels,
  freeNames,
  KINDS,
  messagesOf,
  OPTIONS,
  PARTS,
  unownedSearch,
} from './record';
import { finishSheet, goBack } from './routines';
import { eventually, expectRows, scrollTo } from './rows';
import { NOTES, UNITS } from './words';

const BLANK = Object.fromEntries(FIELDS.map((field) => [field, null]));
/** A drop-down has a search from this many options on. */
const SEARCH_FROM = 8;

const hasRoom = (record) => record.parts.length < PARTS.most;
const valuesOf = (draft) => ({ ...draft, unit: draft.unit ?? null });
const isDirty = ({ form }) => !isEqual(valuesOf(form.draft), valuesOf(form.first));
const isNamed = ({ form, parts }) =>
  form.draft.name !== null &&
  parts.every((part) => part === form.edited || part.name !== form.draft.name);
const kindsWith = (record, test) => KINDS.filter((kind) => test(record.options[kind].length));
const searchable = (record) => kindsWith(record, (count) => count >= SEARCH_FROM);
const extendable = (record) => kindsWith(record, (count) => count < OPTIONS.most);

async function openForm(walk, button, first, edited = null) {
  const { app, record } = walk;
  await app.id(button).tap();
  record.form = { first, draft: { ...first }, edited, from: record.screen, isRun: false };
  Object.assign(record, { screen: 'form', adjustRun: null });
  await checkScreen(walk);
}

async function type({ app, record, say }, field, value) {
  say(`${field} ${value}`);
  await app.id(`field-${field}`).fill(String(value));
  record.form.draft[field] = value;
}

async function typeBag(walk) {
  const { app, record, dice } = walk;
  const { edited } = record.form;
  const quantity = someQuantity(dice);
  if (!edited || dice.oneIn(3)) await type(walk, 'name', dice.pick(freeNames(record)));
  await type(walk, 'quantity', quantity);
  if (edited && quantity !== edited.quantity && record.form.draft.unit === edited.unit) {
    await expect(app.text(signed(quantity - edited.quantity))).toBeVisible();
  }
  if (dice.oneIn(3)) await type(walk, 'note', dice.pick(NOTES));
}

async function save({ app, record, dice }, button) {
  const { draft, edited } = record.form;
  if (draft.unit === undefined) {
    draft.unit = dice.pick([null, record.form.lastUnit]);
    await app.id(`unit-${draft.unit ?? 'pieces'}`).tap();
  }
  await app.id(button).tap();
  if (!edited) return addParts(record, [{ ...draft }]);
  changeStock(record, edited, 'correction', draft.quantity - edited.quantity, null, draft.unit);
  Object.assign(edited, draft);
}

function expectChoices({ app, record }, kind, labels) {
  const expected = labels.map((label) => ({
    title: labelOrUnset(record, label),
    isChecked: label === record.form.draft[kind],
  }));
  const read = ({ lines, isChecked }) => ({ title: lines[0], isChecked });
  return eventually(() => expectRows(app.id('select-choice'), read, expected));
}

async function openMenu(walk, kind) {
  const labels = [null, ...walk.record.options[kind]];
  await walk.app.id(`field-${kind}`).tap();
  await expectChoices(walk, kind, labels);
  return labels;
}

async function tapChoice({ app, page, record, say }, kind, label) {
  say(`${kind} ${label ?? 'Unset'}`);
  await page.getByRole('radio', { name: labelOrUnset(record, label), exact: true }).tap();
  await expect(app.id('select-choice')).toHaveCount(0);
  record.form.draft[kind] = label;
}

async function choose(walk, kind) {
  const labels = await openMenu(walk, kind);
  const label = walk.dice.pickOther(labels, walk.record.form.draft[kind]);
  await scrollTo(walk.app.id('select-choice'), labels.indexOf(label), labels.length);
  await tapChoice(walk, kind, label);
}

export const formActions = {
  add: {
    on: 'parts',
    weight: 4,
    can: hasRoom,
    async run(walk) {
      await openForm(walk, 'add-part', { ...BLANK, name: unownedSearch(walk.record) });
      await typeBag(walk);
    },
  },
  edit: {
    on: 'detail',
    weight: 3,
    async run(walk) {
      const part = walk.record.opened;
      await openForm(walk, 'edit-part', pick(part, FIELDS), part);
      if (!walk.dice.oneIn(3)) await typeBag(walk);
    },
  },
  copy: {
    on: 'detail',
    weight: 2,
    can: hasRoom,
    async run(walk) {
      await openForm(walk, 'copy-part', {
        ...BLANK,
        ...pick(walk.record.opened, 'name', 'unit', KINDS),
      });
      await typeBag(walk);
    },
  },
  secondBag: {
    on: 'detail',
    weight: 2,
    async run(walk) {
      const { app, record, dice } = walk;
      const part = record.opened;
      await openForm(walk, 'copy-part', { ...BLANK, ...pick(part, 'name', 'unit', KINDS) });
      await type(walk, 'quantity', 1 + dice.below(100));
      if (dice.oneIn(2)) {
        await app.id('add-to-namesake').tap();
      } else {
        await app.id('form-save').tap();
        await finishSheet(walk, 'add-to-owned');
      }
      changeStock(record, part, 'replenish', record.form.draft.quantity);
      arrive(record, 'parts');
    },
  },
  combine: {
    on: 'detail',
    weight: 2,
    // The part has a history, which is then at least as long as the copy's.
    can: (record) => record.screen === 'detail' && record.opened.history.length > 0,
    async run(walk) {
      const { app, record, dice } = walk;
      const part = record.opened;
      await openForm(walk, 'copy-part', { ...BLANK, ...pick(part, 'name', 'unit', KINDS) });
      await type(walk, 'quantity', dice.below(100));
      await app.id('form-save-next').tap();
      await finishSheet(walk, 'save-separate');
      await expect(app.id('form-cancel')).toHaveText(messagesOf(record).form.done);
      await goBack(walk);
      await app.id('combine-part').tap();
      await finishSheet(walk, 'dialog-confirm');
      changeStock(record, part, 'initial', record.form.draft.quantity);
      arrive(record, 'detail');
    },
  },
  type: { on: 'form', weight: 2, run: typeBag },
  choose: {
    on: 'form',
    weight: 5,
    async run(walk) {
      const kind = walk.dice.pick(KINDS);
      await choose(walk, kind);
      if (walk.dice.oneIn(2)) await choose(walk, kind);
    },
  },
  chooseUnit: {
    on: 'form',
    weight: 3,
    async run(walk) {
      const { form } = walk.record;
      form.draft.unit = walk.dice.pickOther([null, ...UNITS], form.draft.unit);
      walk.say(form.draft.unit);
      await walk.app.id('field-unit').tap();
      await finishSheet(walk, `unit-${form.draft.unit ?? 'pieces'}`);
      // A length may have been converted.
      if (form.edited)
        await type(
          walk,
          'quantity',
          walk.dice.pick([form.edited.quantity, someQuantity(walk.dice)]),
        );
    },
  },
  chooseBySearch: {
    on: 'form',
    weight: 2,
    can: (record) => searchable(record).length > 0,
    async run(walk) {
      const { app, record, dice } = walk;
      const kind = dice.pick(searchable(record));
      const label = dice.pickOther(record.options[kind], record.form.draft[kind]);
      await openMenu(walk, kind);
      await app.id('option-search').fill(label);
      await expectChoices(walk, kind, [label]);
      await tapChoice(walk, kind, label);
    },
  },
  chooseNew: {
    on: 'form',
    weight: 1,
    can: (record) => extendable(record).length > 0,
    async run(walk) {
      const { app, record, dice, say } = walk;
      const kind = dice.pick(extendable(record));
      const label = dice.pick(freeLabels(record, kind));
      say(`${kind} ${label}`);
      await openMenu(walk, kind);
      await finishSheet(walk, 'add-new-option');
      await app.id('option-label').fill(label);
      await finishSheet(walk, 'option-save');
      record.options[kind].push(label);
      record.form.draft[kind] = label;
    },
  },
  save: {
    on: 'form',
    weight: 7,
    can: (record) => isNamed(record) && isDirty(record),
    async run(walk) {
      await save(walk, 'form-save');
      arrive(walk.record, walk.record.form.edited ? 'detail' : 'parts');
    },
  },
  saveAndNext: {
    on: 'form',
    weight: 3,
    can: (record) =>
      isNamed(record) && !record.form.edited && record.parts.length + 2 <= PARTS.most,
    async run(walk) {
      const { form } = walk.record;
      await save(walk, 'form-save-next');
      const lastUnit = form.draft.unit;
      // An open unit is undefined.
      const first = { ...BLANK, ...pick(form.draft, KINDS), unit: lastUnit ? undefined : null };
      Object.assign(form, { first, draft: { ...first }, isRun: true, lastUnit });
    },
  },
  done: {
    on: 'form',
    weight: 8,
    can: (record) => record.form.isRun && !isDirty(record),
    async run({ app, record }) {
      await app.id('form-cancel').tap();
      arrive(record, 'parts');
    },
  },
  leaveForm: {
    on: 'form',
    weight: 2,
    // Only Done and Save are promised to end a copy's run on the list.
    can: ({ form }) => !(form.isRun && form.from === 'detail'),
    async run(walk) {
      const { app, record, dice, say } = walk;
      await (dice.oneIn(3) ? app.id('form-cancel').tap() : goBack(walk));
      if (isDirty(record)) {
        const keeps = dice.oneIn(3);
        say(keeps ? 'keep editing' : 'discard');
        await finishSheet(walk, keeps ? 'dialog-cancel' : 'dialog-confirm');
        if (keeps) return;
      }
      arrive(record, record.form.from);
    },
  },
};
