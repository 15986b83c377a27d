import { expect, test } from './support/app';
import { backupOf, numbered, sampleBackup } from './support/data';
import { centreOf, drag, drop, lift, pointerOf } from './support/gestures';
import { scrollerOf } from './walk/rows';

const numberOf = (name) => Number(name.replace('Part ', ''));

for (const pointer of ['mouse', 'touch']) {
  test(`dragging by ${pointer} lands right around row 2,500`, async ({ app, page }) => {
    await app.load(numbered(5000));
    await app.scrollToRow(2499);
    await drag(page, pointer, app.row('Part 2502'), app.row('Part 2500'));
    await drag(page, pointer, app.row('Part 2500'), app.row('Part 2500'));
    await drag(page, pointer, app.row('Part 2502'), app.row('Part 2500'));
    await drag(page, pointer, app.row('Part 2501'), app.row('Part 2500'));
    const { parts } = await app.exported();
    expect(parts.slice(2499, 2504).map(({ name }) => numberOf(name))).toEqual([
      2499, 2501, 2500, 2502, 2503,
    ]);
  });

  test(`a row held at the edge by ${pointer} scrolls a long way and drops where it is shown`, async ({
    app,
    page,
  }) => {
    await app.load(numbered(500));
    const scroller = await app.scroller();
    await app.scrollToRow(10);
    const held = await lift(page, pointer, app.row('Part 11'));
    await held.moveTo(770);
    await expect
      .poll(() => scroller.evaluate((list) => list.scrollTop), { timeout: 60_000 })
      .toBeGreaterThan(8000);
    await held.moveTo(400);
    await page.waitForTimeout(800);
    await expect(app.row('Part 11').last()).toBeInViewport({ ratio: 1 });
    await drop(page, held);
    expect(Math.abs((await centreOf(app.row('Part 11'))).y - 400)).toBeLessThan(130);

    const shown = (await app.names()).map(numberOf);
    const above = shown[shown.indexOf(11) - 1];
    expect(above).toBeGreaterThan(55);
    // The next long press lifts too.
    await drop(page, await lift(page, pointer, app.row(`Part ${above}`)));
    const stored = (await app.exported()).parts.map(({ name }) => numberOf(name));
    expect(stored[stored.indexOf(11) - 1]).toBe(above);
  });
}

for (const [edge, scrolledRows, from, to] of [
  ['bottom', 0, 6, 5],
  ['top', 4, 4, 5],
  ['bottom', 0, 6, 6],
]) {
  test(`a row at the ${edge} edge dragged from ${from} to ${to} scrolls nothing`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 390, height: 780 });
    await app.load(numbered(20));
    await app.start();
    await app.scrollToRow(scrolledRows);
    const { y } = await app.row(`Part ${to}`).boundingBox();
    const held = await lift(page, 'touch', app.row(`Part ${from}`));
    await page.waitForTimeout(1000);
    if (from !== to) await held.moveTo(y + 30);
    await drop(page, held);
    expect((await app.row(`Part ${from}`).boundingBox()).y).toBe(y);
    expect((await app.exported()).parts.findIndex(({ name }) => name === `Part ${from}`)).toBe(to);
  });
}

test("an option's handle drags with no long press", async ({ app, page }) => {
  await app.load({ ...numbered(0), options: sampleBackup({ parts: 0 }).options.slice(0, 3) });
  await app.id('tab-lists').click();
  const finger = await pointerOf(page, 'touch');
  const { y } = await centreOf(app.id('option-handle').first());
  await finger.down(await centreOf(app.id('option-handle').last()));
  await finger.moveTo(y);
  await page.waitForTimeout(200);
  await drop(page, finger);
  expect((await app.exported()).options.map(({ label }) => label)).toEqual([
    'Crystals',
    'Seed beads',
    'Czech glass',
  ]);
});

test('Move to top brings up a part that was found by search', async ({ app }) => {
  await app.load(numbered(300));
  await app.id('search').fill('part 250');
  await app.expectNames(['Part 250']);
  await app.open('Part 250');
  await app.id('move-to-top').tap();
  await app.back();
  await app.id('clear-search').tap();
  await expect.poll(async () => (await app.names()).slice(0, 2)).toEqual(['Part 250', 'Part 0']);
});

test('rows of different heights are dragged past each other', async ({ app, page }) => {
  const long = (letter) => `${letter} ${'ファイヤーポリッシュ'.repeat(5)}`;
  await app.load(backupOf([long('A'), 1], ['B', 1], [long('C'), 1], ['D', 1], ['E', 1]));
  await drag(page, 'touch', app.row('D'), app.row(long('A')));
  await app.expectNames(['D', long('A'), 'B', long('C'), 'E']);
  await drag(page, 'touch', app.row(long('A')), app.row(long('C')));
  await app.expectNames(['D', 'B', long('C'), long('A'), 'E']);
});

for (const [tab, rows] of [
  ['parts', 'part-row'],
  ['lists', 'option-row'],
]) {
  test(`in ${tab}, a row held past the list's top keeps scrolling`, async ({ app, page }) => {
    await app.load(
      backupOf(...Array.from({ length: 80 }, (_, i) => [`Part ${i}`, 5, `Label ${i}`])),
    );
    await app.id(`tab-${tab}`).tap();
    const scroller = await scrollerOf(app.id(rows));
    const top = await scroller.evaluate(
      (list) => ((list.scrollTop = 3000), list.getBoundingClientRect().top),
    );
    await page.waitForTimeout(500);
    const finger = await pointerOf(page, 'touch');
    const rowTop = await app
      .id(rows)
      .evaluateAll(
        (all, below) =>
          Math.min(...all.map((row) => row.getBoundingClientRect().top).filter((y) => y > below)),
        top + 250,
      );
    // By its very top, so that a row which trailed the finger would stop short of the edge.
    await finger.down({ x: 150, y: rowTop + 2 });
    await app.id('lifted-row').waitFor();
    await finger.moveTo(top - 22);
    await expect.poll(() => scroller.evaluate((list) => list.scrollTop)).toBe(0);
    await drop(page, finger);
    await expect.poll(async () => (await app.texts(rows))[1]).toContain('Label 0');
  });
}
