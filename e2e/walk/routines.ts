// What several actions do on their way.
import { expect } from '../support/app';
import { checkScreen } from './checks';
import { arrive, messagesOf } from './record';
import { scrollTo } from './rows';

/** Taps a button that closes a sheet, and waits until the sheet has gone. */
export async function finishSheet({ app }, testId) {
  await app.id(testId).tap();
  await expect(app.id(testId)).toHaveCount(0);
}

export async function goBack({ page, record, dice, say }) {
  if (dice.oneIn(2)) {
    say('by the header');
    await page.getByRole('link', { name: messagesOf(record).common.back, exact: true }).tap();
  } else {
    say("by the browser's Back");
    await page.evaluate(() => history.back());
  }
}

/** Scrolls to one of the list's parts, and gives it with its row. */
export async function pickRow({ app, record, dice, say }) {
  const part = dice.pick(record.rows);
  say(part.name);
  await scrollTo(app.id('part-row'), record.rows.indexOf(part), record.rows.length);
  return { part, row: app.row(part.name) };
}

export async function openPart(walk) {
  const { part, row } = await pickRow(walk);
  await row.getByTestId('part-name').tap();
  walk.record.opened = part;
  arrive(walk.record, 'detail');
}

/** From any screen but the form. Only the list leads to a part's screen. */
export async function goTo(walk, screen) {
  const { app, record } = walk;
  if (record.screen === screen) return;
  if (record.screen === 'detail') {
    await goBack(walk);
    arrive(record, 'parts');
  } else if (record.screen === 'parts' && screen === 'detail') {
    await openPart(walk);
  } else {
    const tab = screen === 'detail' ? 'parts' : screen;
    await app.id(`tab-${tab}`).tap();
    arrive(record, tab);
  }
  await checkScreen(walk);
  await goTo(walk, screen);
}

export function setVisibility(page, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    Object.defineProperty(document, 'hidden', { value: value === 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}
