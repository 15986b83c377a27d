import { expect } from '../support/app';
import { checkScreen } from './checks';
import { someNote, someQuantity } from './files';
import { arrive, changeStock, PARTS, touch, undoNewest } from './record';
import { finishSheet, pickRow } from './routines';

const TAP_WINDOW_MS = 1500;
const lastTaps = new WeakMap();

const hasRows = (record) => record.rows.length > 0;

/** The part to change, and its minus, plus and quantity, on the list or on its own screen. */
async function pickStepper(walk) {
  const { app, record } = walk;
  if (record.screen === 'detail') {
    return { part: record.opened, button: (key) => app.id(`detail-${key}`) };
  }
  const { part, row } = await pickRow(walk);
  return { part, button: (key) => row.getByTestId(key) };
}

/** Makes one history entry however slow the machine is: the taps' clock stands still meanwhile. */
async function tapRun(walk) {
  const { page, record, dice, say } = walk;
  const { part, button } = await pickStepper(walk);
  const untilClosed = (lastTaps.get(part) ?? 0) + TAP_WINDOW_MS - Date.now();
  if (untilClosed > 0) await page.waitForTimeout(untilClosed);
  await page.evaluate(() => {
    const now = performance.now();
    performance.now = () => now;
  });
  record.adjustRun = null;
  let net = 0;
  for (let taps = 1 + dice.below(3); taps > 0; taps--) {
    const step = part.quantity + net > 0 && dice.oneIn(2) ? -1 : 1;
    say(step > 0 ? '+' : '−');
    await button(step > 0 ? 'plus' : 'minus').tap();
    net += step;
  }
  changeStock(record, part, net > 0 ? 'replenish' : 'consume', net);
  await checkScreen(walk);
  await page.evaluate(() => delete performance.now);
  lastTaps.set(part, Date.now());
}

async function adjust(walk) {
  const { app, record, dice, say } = walk;
  const { part, button } = await pickStepper(walk);
  const { quantity } = part;
  const counted = someQuantity(dice);
  const [mode, reason, delta] = dice.pick([
    ['replenish', 'replenish', 1 + dice.below(200)],
    ...(quantity > 0 ? [['consume', 'consume', -1 - dice.below(quantity)]] : []),
    ['count', 'correction', counted - quantity || 1],
  ]);
  const amount = mode === 'count' ? quantity + delta : Math.abs(delta);
  const note = someNote(dice);
  say(`${mode} ${amount}`);
  await button('quantity').tap();
  const opensOn = record.adjustRun ?? 'consume';
  await expect(
    app.id(`adjust-${opensOn === 'consume' && !quantity ? 'replenish' : opensOn}`),
  ).toBeChecked();
  record.adjustRun = mode;
  await app.id(`adjust-${mode}`).tap();
  await app.id('adjust-amount').fill(String(amount));
  if (note) await app.id('adjust-note').fill(note);
  await finishSheet(walk, 'adjust-save');
  changeStock(record, part, reason, delta, note);
  return part;
}

/** One step, because the toast goes by itself. */
async function adjustAndUndo(walk) {
  const part = await adjust(walk);
  await checkScreen(walk);
  await walk.app.id('undo').tap();
  undoNewest(walk.record, part);
}

export const stockActions = {
  tapInList: { on: 'parts', weight: 6, can: hasRows, run: tapRun },
  tapInDetail: { on: 'detail', weight: 2, run: tapRun },
  adjustInList: { on: 'parts', weight: 3, can: hasRows, run: adjust },
  adjustInDetail: { on: 'detail', weight: 2, run: adjust },
  undoToastInList: { on: 'parts', weight: 2, can: hasRows, run: adjustAndUndo },
  undoToastInDetail: { on: 'detail', weight: 1, run: adjustAndUndo },
  undoInHistory: {
    on: 'detail',
    weight: 6,
    can: ({ screen, opened }) =>
      screen === 'detail' && (opened.history.at(-1)?.reason ?? 'initial') !== 'initial',
    async run(walk) {
      const isMeant = !walk.dice.oneIn(4);
      await walk.app.id('undo-movement').tap();
      await finishSheet(walk, isMeant ? 'dialog-confirm' : 'dialog-cancel');
      if (isMeant) undoNewest(walk.record, walk.record.opened);
    },
  },
  slipAfterAdjust: {
    on: 'parts',
    weight: 1,
    can: hasRows,
    async run(walk) {
      await adjust(walk);
      await tapRun(walk);
      await expect(walk.app.id('undo')).toHaveCount(0);
    },
  },
  countThatAgrees: {
    on: 'parts',
    weight: 1,
    can: hasRows,
    async run(walk) {
      const { part, button } = await pickStepper(walk);
      await button('quantity').tap();
      await walk.app.id('adjust-count').tap();
      await walk.app.id('adjust-amount').fill(String(part.quantity));
      await finishSheet(walk, 'adjust-save');
      walk.record.adjustRun = 'count';
      touch(walk.record, part);
    },
  },
  deletePart: {
    on: 'detail',
    weight: 1,
    can: (record) => record.parts.length > PARTS.least,
    async run(walk) {
      const { app, record } = walk;
      await app.id('delete-part').tap();
      await finishSheet(walk, 'dialog-confirm');
      record.parts = record.parts.filter((part) => part !== record.opened);
      arrive(record, 'parts');
    },
  },
};
