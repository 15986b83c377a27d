import { backupFile, csvFile, expectExport, someInventory, someParts } from './files';
import {
  addParts,
  emptyRecord,
  freeLabels,
  KINDS,
  NOT_NARROWED,
  OPTIONS,
  PARTS,
  setQuery,
  SORTS,
} from './record';
import { finishSheet } from './routines';

export async function checkExport({ app, record }) {
  expectExport(await app.exported(), record);
}

export async function importBackup(walk) {
  const { app, record, dice, say } = walk;
  const next = someInventory(dice);
  say(`${next.parts.length} parts, ${next.language}, sorted by ${next.defaultSort}`);
  await app.pick('import-backup', backupFile(next));
  await finishSheet(walk, 'dialog-confirm');
  setQuery(record, { ...next, screen: record.screen, segment: record.segment });
}

async function deleteAll(walk) {
  walk.say('after deleting all data');
  await walk.app.id('delete-all').tap();
  await walk.app.id('delete-all-text').fill('DELETE');
  await finishSheet(walk, 'dialog-confirm');
  expectExport(await walk.app.exported(), { ...emptyRecord(), language: walk.record.language });
}

export const settingsActions = {
  changeLanguage: {
    on: 'settings',
    weight: 3,
    async run({ app, record, say }) {
      record.language = record.language === 'en' ? 'ja' : 'en';
      say(record.language);
      await app.id(`language-${record.language}`).tap();
    },
  },
  changeDefaultSort: {
    on: 'settings',
    weight: 1,
    async run({ app, record, dice, say }) {
      const sort = dice.pickOther(SORTS, record.defaultSort);
      say(sort);
      await app.id(`default-sort-${sort}`).tap();
      setQuery(record, { sort, defaultSort: sort });
    },
  },
  importCsv: {
    on: 'settings',
    weight: 2,
    can: (record) => record.parts.length + 3 <= PARTS.most,
    async run(walk) {
      const { app, record, dice, say } = walk;
      const parts = someParts(dice, record, 1 + dice.below(3));
      const kind = dice.pick(KINDS);
      if (record.options[kind].length < OPTIONS.most) {
        parts[0][kind] = dice.pick(freeLabels(record, kind));
        record.options[kind].push(parts[0][kind]);
      }
      say(parts.map(({ name }) => name).join(', '));
      const isUntidy = dice.oneIn(2);
      await app.pick('import-csv', csvFile(parts, isUntidy), 'stash.csv');
      if (isUntidy) await app.id('column-choice').filter({ hasText: 'quantity' }).tap();
      if (parts.length > 1 && dice.oneIn(2)) {
        say('without the last');
        await app.id('has-header').evaluate((chip) => chip.scrollIntoView());
        await app.id('csv-row').filter({ hasText: parts.pop().name }).tap();
      }
      await finishSheet(walk, 'dialog-confirm');
      addParts(record, parts);
      setQuery(record, NOT_NARROWED);
    },
  },
  importBackup: {
    on: 'settings',
    weight: 1,
    async run(walk) {
      // The last chance to see what the steps so far have stored.
      await checkExport(walk);
      if (walk.dice.oneIn(2)) await deleteAll(walk);
      await importBackup(walk);
    },
  },
};
