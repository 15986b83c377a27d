// Features that are used after another.
import { expect, test } from './support/app';
import { backupOf, numbered, sampleBackup } from './support/data';
import { drag, drop, lift, pointerOf } from './support/gestures';

const ABC = backupOf(['A', 1, 'Beads'], ['B', 1], ['C', 1]);

for (const [before, act] of Object.entries({
  async 'a search'(app) {
    await app.id('search').fill('b');
    await expect(app.id('drag-handle')).toHaveCount(0);
    await app.id('clear-search').tap();
  },
  async 'a filter'(app) {
    await app.filterBy('Beads');
    await app.id('active-filter').tap();
  },
  async 'a default sort of Name'(app) {
    await app.load({ ...ABC, settings: { ...ABC.settings, defaultSort: 'name' } });
    await app.start();
    await app.sortBy('custom');
  },
})) {
  test(`a row can be dragged after ${before}`, async ({ app, page }) => {
    await app.load(ABC);
    await act(app);
    await expect(app.id('drag-handle')).toHaveCount(3);
    await drag(page, 'touch', app.row('C'), app.row('A'));
    await app.expectNames(['C', 'A', 'B']);
  });
}

test('after a cancelled touch the row goes back, and the next swipe scrolls', async ({
  app,
  page,
}) => {
  await app.load(numbered(30));
  const scroller = await app.scroller();
  await (await lift(page, 'touch', app.row('Part 2'))).cancel();
  await expect(app.id('lifted-row')).toHaveCount(0);
  const finger = await pointerOf(page, 'touch');
  await finger.down({ x: 100, y: 600 });
  await finger.moveTo(300);
  await finger.up();
  expect(await scroller.evaluate((list) => list.scrollTop)).toBeGreaterThan(150);
  expect((await app.exported()).parts).toMatchObject(numbered(30).parts);
});

test('a long press straight after a drop starts a drag of its own', async ({ app, page }) => {
  await app.load(numbered(6));
  const tops = [];
  for (const name of ['Part 0', 'Part 4']) tops.push((await app.row(name).boundingBox()).y + 30);
  const finger = await lift(page, 'touch', app.row('Part 1'));
  await finger.moveTo(tops[0] + 20);
  await finger.up();
  await finger.down({ x: 100, y: tops[1] });
  await expect(app.id('lifted-row')).toContainText('Part 4');
  await finger.moveTo(tops[0]);
  await drop(page, finger);
  await app.expectNames([4, 1, 0, 2, 3, 5].map((number) => `Part ${number}`));
});

test('the language changes there and back, also by a backup', async ({ app }) => {
  await app.id('tab-settings').tap();
  for (const [change, word] of [
    [() => app.id('language-ja').tap(), 'パーツ'],
    [() => app.id('language-en').tap(), 'Parts'],
    [() => app.load(sampleBackup({ parts: 1, language: 'ja' })), 'パーツ'],
    [() => app.load(sampleBackup({ parts: 1, language: 'en' })), 'Parts'],
  ]) {
    await change();
    await expect(app.id('tab-parts')).toContainText(word);
  }
});

test('a short drop-down with its last size chosen still offers them all', async ({ app, page }) => {
  const sizes = ['2mm', '3mm', '4mm', '5mm', '6mm', '8mm'];
  await app.load(backupOf(...sizes.map((size) => ['Pin', 1, null, null, size])));
  await app.id('add-part').tap();
  await app.choose('size', '8mm');
  await app.id('field-size').tap();
  await expect(page.getByRole('radio')).toContainText(['Unset', ...sizes]);
});

test("a drop-down's search starts at its first match", async ({ app, page }) => {
  await app.load(sampleBackup({ parts: 1, colors: 200 }));
  await app.id('add-part').tap();
  await app.id('field-color').tap();
  await app.id('option-search').fill('Jonquil 8');
  await page.getByRole('radio', { name: 'Jonquil 8' }).tap();
  await app.id('field-color').tap();
  await expect(page.getByRole('radio', { checked: true })).toBeInViewport();
  await app.id('option-search').fill('gold');
  await expect(page.getByRole('radio', { name: 'Gold', exact: true })).toBeInViewport();
});

test('a CSV import keeps the sort', async ({ app }) => {
  await app.load(backupOf(['A', 1]));
  await app.sortBy('name');
  await app.pickCsv(Buffer.from('Name,Qty\nB,1\n'));
  await app.finishSheet('dialog-confirm');
  await app.id('tab-parts').tap();
  await app.expectNames(['A', 'B']);
});

test('Copy, Save & next and Done end on the list', async ({ app }) => {
  await app.load(backupOf(['Pin', 1]));
  await app.open('Pin');
  await app.id('copy-part').tap();
  await app.id('field-name').fill('Ring');
  await app.id('form-save-next').tap();
  await app.text('Done').tap();
  await app.expectNames(['Ring', 'Pin']);
});
