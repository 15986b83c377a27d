// One gesture does one thing. Time stands still, apart from the gap between the two taps.
import { expect, test } from './support/app';
import { backupOf } from './support/data';
import { centreOf } from './support/gestures';

const COLORS = ['Red', 'Blue', 'Green', 'Pink', 'Gold', 'Jet', 'Mint'];
const PARTS = COLORS.map((color, index) => [`Part ${index}`, 465, null, color]);

test.beforeEach(async ({ app }) => {
  await app.load(backupOf(...PARTS));
  await app.startOnOwnClock();
});

/** The second tap waits for `shown`, so that it lands on what the first has opened or uncovered. */
async function doubleTap(app, { x, y }, gap, shown, second = { x: x + 3, y: y + 4 }) {
  await app.freeze();
  await app.page.touchscreen.tap(x, y);
  await app.page.clock.runFor(gap);
  await shown();
  await app.page.touchscreen.tap(second.x, second.y);
  await app.page.clock.resume();
  await app.calm();
}

async function open(app, opener, target) {
  await app.id(opener).first().tap();
  await app.id(target).hover();
  return centreOf(app.id(target));
}

const gone = (app, testId) => () => expect(app.id(testId)).toHaveCount(0);
const stock = async (app) => (await app.exported()).parts.map(({ quantity }) => quantity);

/** Scrolls until a row's + is under the point. */
async function putPlusUnder(app, { y }) {
  const { y: plus } = await centreOf(app.id('plus').first());
  await (
    await app.scroller()
  ).evaluate((list, top) => (list.scrollTop = top), (((plus - y) % 94) + 94) % 94);
}

for (const gap of [120, 350]) {
  test(`on Adjust's ✕, ${gap} ms apart, it changes no other part`, async ({ app, page }) => {
    await page.setViewportSize({ width: 390, height: 700 });
    const point = await open(app, 'quantity', 'close-sheet');
    await putPlusUnder(app, point);
    await doubleTap(app, point, gap, gone(app, 'close-sheet'), {
      x: point.x - 10,
      y: point.y + 22,
    });
    expect(await stock(app)).toEqual(Array(7).fill(465));
    // The same spot is a + once the moment has passed.
    await app.id('tab-parts').tap();
    await page.touchscreen.tap(point.x, point.y);
    expect(await stock(app)).toContain(466);
  });

  test(`on a sort choice, ${gap} ms apart, it leaves the row beneath alone`, async ({ app }) => {
    await doubleTap(app, await open(app, 'open-sort', 'sort-name'), gap, gone(app, 'sort-name'));
    await expect(app.id('edit-part').or(app.id('adjust-save'))).toHaveCount(0);
    expect(await stock(app)).toEqual(Array(7).fill(465));
  });

  test(`on a row, ${gap} ms apart, it misses the detail screen's −`, async ({ app }) => {
    const minus = await open(app, 'part-name', 'detail-minus');
    await app.back();
    await doubleTap(app, minus, gap, () => app.id('detail-minus').waitFor());
    await expect(app.id('detail-quantity')).toHaveText('465');
  });

  test(`on a drop-down, ${gap} ms apart, it picks no value`, async ({ app }) => {
    await doubleTap(app, await open(app, 'add-part', 'field-size'), gap, () =>
      app.id('add-new-option').waitFor(),
    );
    await expect(app.id('add-new-option')).toBeVisible();
    await expect(app.id('field-size')).toContainText('Unset');
  });

  for (const button of ['form-save', 'form-save-next']) {
    test(`on ${button}, ${gap} ms apart, it makes one part`, async ({ app }) => {
      const point = await open(app, 'add-part', button);
      await app.id('field-name').fill('Pin');
      await doubleTap(app, point, gap, () => app.id('toast').waitFor());
      await expect(app.text('Enter a name')).toHaveCount(0);
      if (button === 'form-save-next') await app.id('form-cancel').tap();
      await expect(app.id('match-count')).toHaveText('8 parts');
    });
  }
}

test('on confirming an Undo in the history, it takes back one entry', async ({ app }) => {
  await app.adjust('consume', 5);
  await app.finishSheet('adjust-save');
  await app.open('Part 0');
  await doubleTap(app, await open(app, 'undo-movement', 'dialog-confirm'), 200, () =>
    expect(app.id('movement-row')).toHaveCount(1),
  );
  await expect(app.id('detail-quantity')).toHaveText('465');
});

test('Count, 450 ms after the sheet opened under the finger, is taken', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 700 });
  const count = await open(app, 'quantity', 'adjust-count');
  await app.finishSheet('close-sheet');
  await putPlusUnder(app, count);
  await app.calm();
  const opener = { x: (await centreOf(app.id('quantity').first())).x, y: count.y };
  await doubleTap(app, opener, 450, () => app.id('adjust-count').waitFor(), opener);
  await expect(page.getByTestId('adjust-count')).toBeChecked();
});

test('four quick taps on one spot remove four filters, and a fifth opens no part', async ({
  app,
  page,
}) => {
  await app.filterBy('Red', 'Blue', 'Green', 'Pink');
  await app.calm();
  const { x, y } = await centreOf(app.id('active-filter').first());
  await app.freeze();
  for (let left = 3; left >= -1; left--) {
    await page.touchscreen.tap(x, y);
    await page.clock.runFor(120);
    await expect(app.id('active-filter')).toHaveCount(Math.max(0, left));
  }
  await page.clock.resume();
  await expect(app.id('match-count')).toHaveText('7 parts');
});

test('repeated taps on a choice all count', async ({ app, page }) => {
  const first = await open(app, 'open-filter', 'filter-out-of-stock');
  await app.freeze();
  for (let tap = 0; tap < 3; tap++) await page.touchscreen.tap(first.x, first.y + tap);
  await expect(app.id('filter-out-of-stock')).toBeChecked();
  await page.touchscreen.tap(first.x, first.y);
  await expect(app.id('filter-out-of-stock')).not.toBeChecked();
});

test('Cancel and then Save in the option sheet saves nothing', async ({ app }) => {
  await app.id('tab-lists').tap();
  const save = await open(app, 'add-option', 'option-save');
  await app.id('option-label').fill('Beads');
  await doubleTap(app, await centreOf(app.id('dialog-cancel')), 0, async () => {}, save);
  expect((await app.exported()).options).toHaveLength(COLORS.length);
});

test('a quick tap elsewhere counts', async ({ app }) => {
  const plus = await centreOf(app.row('Part 1').getByTestId('plus'));
  await doubleTap(app, await open(app, 'quantity', 'close-sheet'), 120, async () => {}, plus);
  await expect(app.row('Part 1').getByTestId('quantity')).toHaveText('466');
});
