import { expect, test } from './support/app';
import { backupOf, sampleBackup } from './support/data';
import { centreOf, drag, lift } from './support/gestures';

const numbered = (count) => backupOf(...Array.from({ length: count }, (_, i) => [`Part ${i}`, 5]));
const numberOf = (name) => Number(name.replace('Part ', ''));

test('rows hold still under taps, and settle on coming back', async ({ app, page }) => {
  await app.load(backupOf(['A', 1], ['B', 2]));
  await app.sortBy('quantityAsc');
  const { x, y } = await centreOf(app.row('A').getByTestId('plus'));
  for (const pause of [0, 0, 2000, 0]) {
    await page.waitForTimeout(pause);
    await page.touchscreen.tap(x, y);
  }
  await expect(app.row('A').getByTestId('quantity')).toHaveText('5');
  await expect(app.row('B').getByTestId('quantity')).toHaveText('2');
  await app.expectNames(['A', 'B']);
  await app.open('A');
  await app.back();
  await app.expectNames(['B', 'A']);
});

test('a restocked part stays under "Out of stock only" until the list settles', async ({ app }) => {
  await app.load(backupOf(['A', 0], ['B', 0]));
  await app.filterBy('Out of stock only');
  await app.row('A').getByTestId('plus').click();
  await expect(app.id('tap-net')).toHaveText('+1');
  await expect(app.id('tap-net')).toHaveCount(0);
  await app.expectNames(['A', 'B']);
  await app.sortBy('name');
  await app.expectNames(['B']);
});

test('search follows an IME while it composes', async ({ app, page }) => {
  await app.load(backupOf(['カニカン', 1], ['パール', 1]));
  await app.id('search').focus();
  const session = await page.context().newCDPSession(page);
  const compose = (text) =>
    session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  await compose('かに');
  await app.expectNames(['カニカン']);
  await compose('かにかま');
  await expect(app.text('No matching parts')).toBeVisible();
  await expect(app.id('search')).toHaveValue('かにかま');
  await app.id('clear-filters').click();
  await expect(app.id('search')).toHaveValue('');
  await app.expectNames(['カニカン', 'パール']);
});

test('the Filter sheet finds one of 200 colours, and only Apply or Reset changes the list', async ({
  app,
  page,
}) => {
  const backup = sampleBackup({ parts: 600, colors: 200 });
  await app.load(backup);
  const color = backup.options.find(({ label }) => label === 'Jonquil 8');
  const matches = backup.parts.filter(({ colorId }) => [color.id, null].includes(colorId)).length;

  await app.id('open-filter').click();
  await app.id('filter-out-of-stock').click();
  await app.finishSheet('close-sheet');
  await expect(app.id('match-count')).toHaveText('600 parts');

  await app.id('open-filter').click();
  await page.getByRole('group', { name: 'Color' }).getByText('Unset').click();
  await app.id('filter-search').fill('ＪＯＮＱＵＩＬ 8');
  await app.id('filter-choice').click();
  await expect(app.id('filter-apply')).toBeInViewport();
  await app.finishSheet('filter-apply');
  await expect(app.id('match-count')).toHaveText(`${matches} of 600 parts`);
  await expect(app.id('open-filter')).toHaveText('Filter (2)');

  await app.id('open-filter').click();
  await app.finishSheet('filter-reset');
  await expect(app.id('match-count')).toHaveText('600 parts');
});

for (const sort of ['custom', 'name']) {
  test(`coming back from a part keeps the scroll position, in ${sort} order`, async ({ app }) => {
    await app.load(numbered(500));
    await app.sortBy(sort);
    await app.scrollToRow(300);
    const before = await app.row('Part 301').boundingBox();
    await app.open('Part 301');
    await app.id('detail-plus').click();
    await app.back();
    await expect(app.row('Part 301').getByTestId('quantity')).toHaveText('6');
    expect(await app.row('Part 301').boundingBox()).toEqual(before);
    await app.id('search').fill('part');
    await expect(app.row('Part 0')).toBeInViewport();
  });

  test(`a new part is brought into view, in ${sort} order`, async ({ app }) => {
    await app.load(numbered(500));
    await app.sortBy(sort);
    await app.scrollToRow(100);
    await app.addPart('Part 400b', 1);
    await expect(app.row('Part 400b')).toBeInViewport({ ratio: 1 });
  });
}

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
    await held.moveTo(810);
    await expect
      .poll(() => scroller.evaluate((list) => list.scrollTop), { timeout: 60_000 })
      .toBeGreaterThan(8000);
    await held.moveTo(400);
    await page.waitForTimeout(800);
    await expect(app.row('Part 11').last()).toBeInViewport({ ratio: 1 });
    await held.up();
    await expect(app.row('Part 11')).toHaveCount(1);
    await page.waitForTimeout(500);
    expect(Math.abs((await centreOf(app.row('Part 11'))).y - 400)).toBeLessThan(130);

    const shown = (await app.names()).map(numberOf);
    const above = shown[shown.indexOf(11) - 1];
    expect(above).toBeGreaterThan(55);
    const stored = (await app.exported()).parts.map(({ name }) => numberOf(name));
    expect(stored[stored.indexOf(11) - 1]).toBe(above);
  });
}
