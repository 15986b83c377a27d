import { checkScreen } from './checks';
import { abandonDrag, dragRow } from './dragging';
import { freeLabels, KINDS, move, OPTIONS, replaceOption } from './record';
import { finishSheet } from './routines';
import { scrollTo } from './rows';

/** An action on one of the lists whose length passes `fits`. */
function onList(weight, fits, run) {
  const kinds = (record) => KINDS.filter((kind) => fits(record.options[kind].length));
  return {
    on: 'lists',
    weight,
    can: (record) => kinds(record).length > 0,
    async run(walk) {
      const { app, record, dice, say } = walk;
      const kind = dice.pick(kinds(record));
      say(kind);
      if (kind !== record.segment) {
        await app.id(`segment-${kind}`).tap();
        record.segment = kind;
        await checkScreen(walk);
      }
      const rows = app.id('option-row');
      const rowOf = (hasText) => rows.filter({ hasText });
      await run(walk, { kind, rows, titles: record.options[kind], rowOf });
    },
  };
}

async function tapInRow({ dice, say }, { rows, titles, rowOf }, button) {
  const label = dice.pick(titles);
  say(label);
  await scrollTo(rows, titles.indexOf(label), titles.length);
  await rowOf(label).getByTestId(button).tap();
  return label;
}

async function saveLabel(walk, kind) {
  const label = walk.dice.pick(freeLabels(walk.record, kind));
  walk.say(label);
  await walk.app.id('option-label').fill(label);
  await finishSheet(walk, 'option-save');
  return label;
}

const any = () => true;
const hasRoom = (count) => count < OPTIONS.most;
const hasSpare = (count) => count > OPTIONS.least;

export const optionActions = {
  addOption: onList(2, hasRoom, async (walk, { kind, titles }) => {
    await walk.app.id('add-option').tap();
    titles.push(await saveLabel(walk, kind));
  }),
  renameOption: onList(1, any, async (walk, list) => {
    const label = await tapInRow(walk, list, 'rename-option');
    replaceOption(walk.record, list.kind, label, await saveLabel(walk, list.kind));
  }),
  mergeOption: onList(1, hasSpare, async (walk, list) => {
    const label = await tapInRow(walk, list, 'rename-option');
    const heir = walk.dice.pickOther(list.titles, label);
    walk.say(`into ${heir}`);
    await walk.app.id('option-label').fill(heir);
    await walk.app.id('option-save').tap();
    await finishSheet(walk, 'dialog-confirm');
    list.titles.splice(list.titles.indexOf(label), 1);
    replaceOption(walk.record, list.kind, label, heir);
  }),
  deleteOption: onList(2, hasSpare, async (walk, list) => {
    const label = await tapInRow(walk, list, 'delete-option');
    await finishSheet(walk, 'dialog-confirm');
    replaceOption(walk.record, list.kind, label, null);
  }),
  dragOption: onList(2, any, async (walk, list) => {
    const { from, to } = await dragRow(walk, list);
    move(list.titles, from, to);
  }),
  abandonOptionDrag: onList(1, any, abandonDrag),
};
