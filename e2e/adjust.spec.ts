import { expect, test } from './support/app';
import { backupOf, numbered, sampleBackup } from './support/data';
import { countTaps } from './support/gestures';

const RINGS = backupOf(['丸カン', 340, 'Findings', 'Gold', '4mm'], ['Pin', 0]);

test('Adjust says which bag, shows the result, and keeps the keyboard and the amount', async ({
  app,
}) => {
  await app.load(RINGS);
  await app.adjust(null, '２５', '丸カン');
  await expect(app.id('bag')).toHaveText('Gold · 4mm · Findings');
  for (const [mode, result] of [
    ['consume', '340 → 315 (−25)'],
    ['replenish', '340 → 365 (+25)'],
    ['count', '340 → 25 (−315)'],
  ]) {
    await app.id(`adjust-${mode}`).tap();
    await expect(app.id('adjust-result')).toHaveText(result);
    await expect(app.id('adjust-amount')).toBeFocused();
  }
  await app.id('adjust-replenish').tap();
  await app.id('adjust-amount').fill('99999');
  await expect(app.text('You can add up to 99,659 more')).toBeVisible();
  await app.finishSheet('close-sheet');
  await app.open('丸カン');
  await app.id('delete-part').tap();
  await expect(app.id('bag')).toHaveText('Gold · 4mm · Findings');
});

test('it opens on the last choice, never Consume at 0, and only offers the last note', async ({
  app,
}) => {
  await app.load(RINGS);
  await app.adjust(null, 6, '丸カン');
  await expect(app.id('adjust-consume')).toBeChecked();
  await app.id('adjust-note').fill('<b>Earrings</b>');
  await app.finishSheet('adjust-save');

  await app.adjust(null, 6, 'Pin');
  await expect(app.id('adjust-replenish')).toBeChecked();
  await expect(app.id('adjust-note')).toHaveValue('');
  await app.id('last-note').tap();
  await app.finishSheet('adjust-save');
  await app.adjust(null, 1, '丸カン');
  await expect(app.id('adjust-replenish')).toBeChecked();
  await app.finishSheet('close-sheet');
  await app.open('Pin');
  await expect(app.id('movement-row')).toHaveText([/<b>Earrings<\/b>\+6/]);
});

test('counting 15 parts takes 31 taps', async ({ app, page }) => {
  await app.load(numbered(15));
  const taps = await countTaps(page);
  for (let index = 0; index < 15; index++) {
    await app.scrollToRow(Math.min(index, 8));
    await app.row(`Part ${index}`).getByTestId('quantity').tap();
    if (index === 0) await app.id('adjust-count').tap();
    await expect(app.id('adjust-amount')).toBeFocused();
    await page.keyboard.type(String(index));
    await app.finishSheet('adjust-save');
  }
  expect(await taps()).toBe(31);
  const { parts, movements } = await app.exported();
  expect(parts.map(({ quantity }) => quantity)).toEqual([...Array(15).keys()]);
  // The count of 5 agreed.
  expect(movements.filter(({ reason }) => reason === 'correction')).toHaveLength(14);
});

for (const [width, height] of [
  [390, 844],
  [320, 568],
]) {
  test(`at ${width} px the toast leaves Add still and the last row readable, and its Undo takes the change back`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await app.load(numbered(20));
    await app.startOnOwnClock();
    const add = await app.id('add-part').boundingBox();
    await app.adjust('consume', 2);
    await app.id('adjust-save').hover();
    await app.freeze();
    await app.finishSheet('adjust-save');
    await page.clock.runFor(5000);
    await expect(app.id('toast')).toContainText('Part 05 → 3 (−2)');
    const toast = await app.id('toast').boundingBox();
    expect(toast.x).toBeGreaterThan(add.x + add.width);
    expect(toast.y).toBeGreaterThan(add.y - 4);
    const undo = await app.id('undo').boundingBox();
    expect(undo.x + undo.width).toBeLessThan((await app.id('minus').first().boundingBox()).x);

    await (await app.scroller()).evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect
      .poll(async () => (await page.clock.runFor(50), app.row('Part 19').count()))
      .toBe(1);
    const last = await app.row('Part 19').boundingBox();
    expect(last.y + last.height).toBeLessThan(toast.y);
    expect(await app.id('add-part').boundingBox()).toEqual(add);
    await app.id('undo').tap();
    await expect(app.id('toast')).toContainText('Undone: 3 → 5');
    await page.clock.runFor(10_000);
    expect(await app.row('Part 19').boundingBox()).toEqual(last);
    await page.clock.resume();
    expect((await app.exported()).movements).toHaveLength(20);
  });
}

test('the newest entry can be undone after a restart, and a cut history says so', async ({
  app,
}) => {
  const backup = sampleBackup({ parts: 1, movementsPerPart: 51 });
  await app.load(backup);
  await app.start();
  await app.id('part-name').tap();
  await expect(app.text('Only the newest 50 entries')).toBeAttached();
  await app.id('undo-movement').tap();
  await app.finishSheet('dialog-confirm');
  await expect(app.id('detail-quantity')).toHaveText(
    backup.movements.at(-2).quantityAfter.toLocaleString('en'),
  );
  await expect(app.text('Only the newest')).toHaveCount(0);
});

test('a long note can be read whole before saving', async ({ app }) => {
  await app.load(RINGS);
  await app.adjust(null, 1);
  await app.id('adjust-note').fill('Pearl earrings for the spring fair. '.repeat(5));
  const hidden = await app
    .id('adjust-note')
    .evaluate((one) => one.scrollHeight - one.clientHeight + one.scrollWidth - one.clientWidth);
  expect(hidden).toBeLessThanOrEqual(1);
});

for (const [locale, width, textScale] of [
  ['ja', 320, 1],
  ['ja', 320, 1.15],
  ['en', 360, 2],
]) {
  test(`in ${locale} at ${width} px and ${textScale}× text, Undo is clear of −, and a tap dismisses the toast`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height: 640 });
    const session = await page.context().newCDPSession(page);
    await session.send('Page.setFontSizes', {
      fontSizes: { standard: Math.round(16 * textScale) },
    });
    const backup = numbered(20);
    await app.load({ ...backup, settings: { ...backup.settings, language: locale } });
    await app.start();
    await app.adjust('consume', 2, 'Part 0');
    await app.finishSheet('adjust-save');
    await app.calm();
    const [undo, minus] = [
      await app.id('undo').boundingBox(),
      await app.id('minus').first().boundingBox(),
    ];
    expect(undo.x + undo.width).toBeLessThanOrEqual(minus.x);
    await page.touchscreen.tap(width - 40, undo.y + undo.height / 2);
    await expect(app.id('toast')).toHaveCount(0, { timeout: 2000 });
    expect((await app.exported()).parts.map(({ quantity }) => quantity)).toEqual([
      3,
      ...Array(19).fill(5),
    ]);
  });
}
