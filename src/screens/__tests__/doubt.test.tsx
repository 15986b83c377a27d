// Every kind of write that a screen can start, with a commit whose outcome can't be read.
import { fireEvent, screen } from 'expo-router/testing-library';

import * as files from '@/services/files';
import { openInventory } from '@/startup/openInventory';
import {
  press,
  renderApp,
  row,
  settle,
  startProcess,
  textOf,
  type,
} from '@/testing/jest/renderApp';
import { ledgerFaults } from '@/testing/ledgerFaults';
import { labelled, partInput, sampleBackup } from '@/testing/sampleData';

const nudge = (target) => async () => {
  fireEvent(target(), 'accessibilityAction', { nativeEvent: { actionName: 'moveToTop' } });
  await settle();
};
const inRow = (name, id) => () => press(row(name).getByTestId(id));
const byLabel = (label) => () => press(screen.getByLabelText(label));
const file = (text) => () =>
  jest
    .spyOn(files, 'pickFile')
    .mockResolvedValue({ name: 'file', size: 1, read: async () => Buffer.from(text) });
const bag = (name, quantity) => ({ 'field-name': name, 'field-quantity': quantity });

/** A step is a test id to press, fields to type into, or a function. */
async function take(steps) {
  for (const step of [steps].flat(2)) {
    if (typeof step === 'string') await press(step);
    else if (typeof step === 'function') await step();
    else for (const [id, text] of Object.entries(step)) await type(id, text);
  }
}

const BEFORE = {
  parts: 'Pin Gold 104-4, Ring 5',
  labels: 'Gold,Brass',
  sort: 'custom',
  isReminded: true,
};
const SAVED = /^Your change was saved/;
const PIN = inRow('Pin', 'part-name');
const ADJUST = inRow('Pin', 'quantity');
const COLORS = ['tab-lists', 'segment-color'];
const pin = (entries) => ({ parts: `Pin Gold 104${entries}, Ring 5` });
const onTop = (parts) => ({ parts: `${parts}, ${BEFORE.parts}` });
const EMPTY = { parts: '', labels: '', isReminded: false };
const CLASP = [bag('Clasp', '7'), 'form-save'];

/**
 * The steps, whose last one writes; what that changes; and its message. A write that takes typed
 * values also has the steps of an amended try, and what those change.
 */
const WRITES = {
  'a tap': [[inRow('Pin', 'plus')], pin('-4+1'), SAVED],
  'a tap on Part detail': [[PIN, 'detail-minus'], pin('-4-1'), SAVED],
  Consume: [
    [ADJUST, { 'adjust-amount': '60' }, 'adjust-save'],
    pin('-4-60'),
    /100 → 40/,
    [{ 'adjust-amount': '6' }, 'adjust-save'],
    pin('-4-6'),
  ],
  Count: [
    [ADJUST, 'adjust-count', { 'adjust-amount': '60' }, 'adjust-save'],
    pin('-4-40'),
    /100 → 60/,
    ['adjust-replenish', 'adjust-save'],
    pin('-4+60'),
  ],
  Undo: [[PIN, 'undo-movement', 'dialog-confirm'], pin(''), /Undone: 100 → 104/],
  Save: [
    ['add-part', bag('Hook', '50'), 'form-save'],
    onTop('Hook 50'),
    /Hook/,
    CLASP,
    onTop('Clasp 7'),
  ],
  'Save & next': [
    ['add-part', bag('Hook', '50'), 'form-save-next'],
    onTop('Hook 50'),
    /Hook/,
    CLASP,
    onTop('Clasp 7'),
  ],
  'Add to this one': [
    ['add-part', bag('Pin', '50'), 'add-to-namesake'],
    pin('-4+50'),
    /100 → 150/,
    [bag('Pin', '5'), 'add-to-namesake'],
    pin('-4+5'),
  ],
  'the answer Add': [
    ['add-part', bag('Ring', '50'), ['form-save', 'add-to-owned']],
    { parts: `${BEFORE.parts}+50` },
    /5 → 55/,
    ['form-save', 'save-separate'],
    onTop('Ring 50'),
  ],
  'the answer Separate': [
    ['add-part', bag('Ring', '50'), ['form-save', 'save-separate']],
    onTop('Ring 50'),
    /Ring/,
    ['form-save', 'add-to-owned'],
    { parts: `${BEFORE.parts}+50` },
  ],
  Edit: [
    [PIN, 'edit-part', { 'field-quantity': '90' }, 'form-save'],
    pin('-4-10'),
    /90 in stock/,
    [{ 'field-quantity': '80' }, 'form-save'],
    pin('-4-20'),
  ],
  Combine: [
    [
      ['add-part', bag('Ring', '3'), 'form-save', 'save-separate'],
      inRow('Ring', 'part-name'),
      'combine-part',
      'dialog-confirm',
    ],
    { parts: 'Ring 3+5, Pin Gold 104-4' },
    /Combined/,
  ],
  Delete: [[PIN, 'delete-part', 'dialog-confirm'], { parts: 'Ring 5' }, /Part deleted/],
  'moving a row': [
    [nudge(() => screen.getByLabelText(/^Ring,/))],
    { parts: 'Ring 5, Pin Gold 104-4' },
    SAVED,
  ],
  'Move to top': [
    [inRow('Ring', 'part-name'), 'move-to-top'],
    { parts: 'Ring 5, Pin Gold 104-4' },
    /Moved/,
  ],
  'a label in the form': [
    ['add-part', 'field-color', 'add-new-option', { 'option-label': 'Teal' }, 'option-save'],
    { labels: 'Gold,Brass,Teal' },
    SAVED,
    [{ 'option-label': 'Tan' }, 'option-save'],
    { labels: 'Gold,Brass,Tan' },
  ],
  'a new label': [
    [COLORS, 'add-option', { 'option-label': 'Teal' }, 'option-save'],
    { labels: 'Gold,Brass,Teal' },
    /Added/,
    [{ 'option-label': 'Tan' }, 'option-save'],
    { labels: 'Gold,Brass,Tan' },
  ],
  'a rename': [
    [COLORS, byLabel('Edit Brass'), { 'option-label': 'Teal' }, 'option-save'],
    { labels: 'Gold,Teal' },
    SAVED,
    [{ 'option-label': 'Tan' }, 'option-save'],
    { labels: 'Gold,Tan' },
  ],
  'a merge': [
    [COLORS, byLabel('Edit Gold'), { 'option-label': 'Brass' }, 'option-save', 'dialog-confirm'],
    { labels: 'Brass', parts: 'Pin Brass 104-4, Ring 5' },
    /^Merged/,
  ],
  'deleting a label': [
    [COLORS, byLabel('Delete Gold'), 'dialog-confirm'],
    { labels: 'Brass', parts: 'Pin 104-4, Ring 5' },
    SAVED,
  ],
  'moving a label': [
    [COLORS, nudge(() => screen.getByText('Brass'))],
    { labels: 'Brass,Gold' },
    SAVED,
  ],
  'a setting': [['tab-settings', 'default-sort-name'], { sort: 'name' }, SAVED],
  'putting the reminder off': [['reminder-dismiss'], { isReminded: false }, SAVED],
  "an export's date": [['tab-settings', 'export-backup'], { isReminded: false }, SAVED],
  'a backup': [
    [
      file(JSON.stringify({ ...sampleBackup({ parts: 0 }), options: [] })),
      'tab-settings',
      'import-backup',
      'dialog-confirm',
    ],
    EMPTY,
    /Backup imported/,
  ],
  'a CSV': [
    [file('Name,Qty\nHook,50'), 'tab-settings', 'import-csv', 'dialog-confirm'],
    onTop('Hook 50'),
    /Added 1 part/,
  ],
  'Delete all data': [
    ['tab-settings', 'delete-all', { 'delete-all-text': 'DELETE' }, 'dialog-confirm'],
    EMPTY,
    /All data deleted/,
  ],
};

let storage, repository;

const underHold = (id) => screen.queryByTestId(id, { includeHiddenElements: true });

async function expectStored(changes) {
  const backup = await repository.exportAll();
  const labelOf = (id) => backup.options.find((option) => option.id === id)?.label;
  const entriesOf = ({ id }) =>
    backup.movements
      .filter(({ partId }) => partId === id)
      .map(({ delta }) => delta)
      .join('+')
      .replaceAll('+-', '-');
  expect({
    parts: backup.parts
      .map((part) => [part.name, labelOf(part.colorId), entriesOf(part)].filter(Boolean).join(' '))
      .join(', '),
    labels: backup.options.map(({ label }) => label).join(),
    sort: backup.settings.defaultSort,
    isReminded: await repository.isBackupDue(),
  }).toEqual({ ...BEFORE, ...changes });
  expect(ledgerFaults(backup)).toEqual([]);
}

async function writeInDoubt(steps, lands) {
  jest.spyOn(files, 'shareFile').mockResolvedValue({ isKept: Promise.resolve(true) });
  ({ storage, repository } = await renderApp({ Ring: 5 }, async (_, stored) => {
    const { part } = await stored.savePart(partInput('Pin', 104, labelled({ color: 'Gold' })));
    await stored.adjustQuantity(part.id, -4, 'consume', null);
    await stored.createOption('color', { label: 'Brass', hex: null });
  }));
  storage.wallClock = Date.now();
  await take(steps.slice(0, -1));
  storage.failsAfterRunning = lands;
  storage.failCommit();
  await take(steps.at(-1));
  expect(screen.getAllByTestId('screen-hold').at(-1)).toHaveTextContent(
    /^This may not have been saved/,
  );
  expect(underHold('toast')).toBeNull();
}

async function storageReturns() {
  storage.heal();
  await settle(1000);
  return textOf(screen.queryByTestId('toast') ?? '');
}

describe.each(Object.entries(WRITES))(
  '%s',
  (name, [steps, changes, message, amending, amended]) => {
    const outcomes = [
      [true, changes, message],
      // The backup is out, with or without its date.
      [
        false,
        name === 'Combine' ? onTop('Ring 3') : {},
        name.includes('export') ? /^$/ : /^Couldn’t save/,
      ],
    ];

    test.each(outcomes)(
      'landed: %s. Another write waits until the outcome is told',
      async (lands, stored, told) => {
        await writeInDoubt(steps, lands);
        const other = (await openInventory()).savePreferences({ language: 'en' });
        const ended = jest.fn();
        other.then(ended, ended);
        await settle(2000);
        expect(ended).not.toHaveBeenCalled();
        expect(await storageReturns()).toMatch(told);
        await other;
        await expectStored(stored);
        // The same request is made again only by someone who was told that it failed.
        if (!lands) await take(steps.at(-1));
        await expectStored(changes);
        expect(screen.queryByText(/Couldn’t save/)).toBeNull();
      },
    );

    test.each(outcomes)('landed: %s. A restart shows what is stored', async (lands, stored) => {
      await writeInDoubt(steps, lands);
      // The first process is gone, and never asks again.
      storage.delay = () => new Promise(() => {});
      await settle(1000);
      screen.unmount();
      storage.delay = undefined;
      storage.heal();
      await startProcess();
      await expectStored(stored);
      for (const { name, quantity } of (await repository.exportAll()).parts)
        expect(screen.getByLabelText(`${quantity} in stock. Adjust ${name}`)).toBeOnTheScreen();
    });

    if (amending) {
      test('lost, an amended try is all that is stored', async () => {
        await writeInDoubt(steps, false);
        await storageReturns();
        await take(amending);
        await expectStored(amended);
      });
    }
  },
);

test.each([
  ['Consume', 'adjust-amount', '60'],
  ['Consume', 'adjust-amount', '6'],
  ['a new label', 'option-label', 'Tan'],
])(
  '%s has landed in doubt, and the keyboard, which the hold leaves free, sends %s %s to no effect',
  async (name, id, text) => {
    const [steps, changes, message] = WRITES[name];
    await writeInDoubt(steps, true);
    fireEvent.changeText(underHold(id), text);
    fireEvent(underHold(id), 'submitEditing');
    expect(await storageReturns()).toMatch(message);
    await expectStored(changes);
  },
);

test('a bag that is typed while the last one is in doubt becomes a part of its own', async () => {
  await writeInDoubt(WRITES['Save & next'][0], true);
  fireEvent.changeText(underHold('field-name'), 'Clasp');
  await storageReturns();
  await take([{ 'field-quantity': '7' }, 'form-save-next', bag('Cord', '2'), 'form-save']);
  await expectStored(onTop('Cord 2, Clasp 7, Hook 50'));
});
