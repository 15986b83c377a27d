import { expect, test } from './support/app';
import { backupOf, numbered, sampleBackup } from './support/data';
import { centreOf } from './support/gestures';
import { cutTexts } from './support/overflow';

test('rows hold still under taps, and settle on coming back', async ({ app, page }) => {
  await app.load(backupOf(['A', 1], ['B', 2]));
  await app.sortBy('quantityAsc');
  await app.calm();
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
  await app.startOnOwnClock();
  await app.filterBy('Out of stock only');
  await app.freeze();
  await app.row('A').getByTestId('plus').click();
  await expect(app.id('tap-net')).toHaveText('+1');
  await app.page.clock.resume();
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
  await compose('かにｋ');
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
  await expect(app.id('filter-count')).toHaveText(`${matches} of 600 parts`);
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

async function expectHeadingBetween(app, testId, above, below) {
  const { y } = await app.id(testId).boundingBox();
  expect(y).toBeGreaterThan((await above.boundingBox()).y);
  expect(y).toBeLessThan((await below.boundingBox()).y);
}

test('a search has exact, partial and closest answers, and says what a filter hides', async ({
  app,
}) => {
  await app.load(
    backupOf(
      ['丸カン', 1, '基礎金具', 'ピンクゴールド', '4mm'],
      ['丸カン 4mm ゴールド', 1],
      ['丸カン', 1, '基礎金具', 'シルバー', '4mm'],
    ),
  );
  await app.id('search').fill('丸カン シルバー 6mm');
  await expect(app.id('closest-parts')).toHaveText('Matches everything except “6mm”');
  await expectHeadingBetween(
    app,
    'closest-parts',
    app.text('No matching parts'),
    app.row('丸カン'),
  );
  await expect(app.id('match-count')).toHaveText('0 of 3 parts');

  await app.id('search').fill('丸カン 4mm ゴールド');
  await app.expectNames(['丸カン 4mm ゴールド', '丸カン']);
  await expectHeadingBetween(
    app,
    'partial-matches',
    app.row('丸カン 4mm ゴールド'),
    app.row('丸カン'),
  );

  await app.filterBy('シルバー');
  await expect(app.id('hidden-matches')).toContainText('The filter hides 2 matches');
  await expect(app.id('active-filter')).toHaveText(['シルバー ✕']);
  await app.id('active-filter').tap();
  await app.expectNames(['丸カン 4mm ゴールド', '丸カン']);
});

test('the Filter sheet draws a few of 2,000 colours, and has the sizes in view', async ({
  app,
  page,
}) => {
  await app.load(sampleBackup({ parts: 5, colors: 2000 }));
  await app.id('open-filter').tap();
  await expect(page.getByRole('group', { name: 'Size' }).getByText('Unset')).toBeInViewport();
  expect(await app.id('filter-choice').count()).toBeLessThan(30);
  await page.getByRole('group', { name: 'Color' }).getByTestId('show-more').tap();
  await expect(page.getByRole('checkbox', { name: 'Jet 2', exact: true })).toBeAttached();
});

for (const [width, height, rows] of [
  [390, 844, 7],
  [320, 568, 4],
]) {
  test(`${rows} ordinary rows show at ${width} × ${height}`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    const labels = ['Findings', 'ロジウムカラー', '0.6×20mm'];
    const backup = backupOf(...Array(9).fill(['Czech fire-polished', 99_999, ...labels]));
    [backup.parts[1].unit, backup.parts[2].unit] = ['cm', 'strand'];
    await app.load(backup);
    const heights = await app
      .id('part-row')
      .evaluateAll((all) => all.map((row) => row.offsetHeight));
    expect(new Set(heights).size).toBe(1);
    expect(await app.texts('unit')).toEqual(['cm', 'strands']);
    const bottom = (await app.id('tab-parts').boundingBox()).y;
    const edges = await app
      .id('part-row')
      .evaluateAll((all) => all.map((row) => row.getBoundingClientRect().bottom));
    expect(edges.filter((edge) => edge <= bottom)).toHaveLength(rows);
    expect(await cutTexts(app.id('part-row'))).toEqual([]);
    for (const id of ['minus', 'quantity', 'plus']) {
      const box = await app.id(id).first().boundingBox();
      expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(48);
    }
  });

  test(`at ${width} px no label is cut`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    const name = 'チェコビーズ ファイヤーポリッシュ ラウンドカット クリスタル ラスター AB No.60020';
    const [category, color] = ['Earring findings and ear wires', 'Transparent light sapphire AB'];
    await app.load(backupOf([name, 0, category, color, '線径0.7mm×外径4mm']));
    await expect(app.row(name)).toContainText(`${color} · 線径0.7mm×外径4mm`);
    expect(await cutTexts(app.id('part-row'))).toEqual([]);

    await app.id('tab-lists').tap();
    await app.id('segment-color').tap();
    await expect(app.id('option-row')).toContainText(color);
    expect(await cutTexts(app.id('option-row'))).toEqual([]);
    await app.id('tab-parts').tap();
    await app.id('add-part').tap();
    await app.id('field-name').fill('チェコ');
    await expect(app.id('name-suggestion')).toHaveText(name);
    await expect(app.id('name-suggestion')).toBeInViewport({ ratio: 1 });
    expect(await cutTexts(app.id('name-suggestion'))).toEqual([]);
    await app.id('field-color').tap();
    await expect(app.id('select-choice').last()).toHaveText(color);
    expect(await cutTexts(app.id('select-choice'))).toEqual([]);
  });
}

test('many active filters wrap, and a choice found by search stays in view', async ({
  app,
  page,
}) => {
  await app.load(sampleBackup({ parts: 5 }));
  await app.id('open-filter').tap();
  const colors = ['Jonquil', 'Emerald', 'Peridot', 'Aquamarine', 'Tanzanite'];
  for (const name of colors) {
    await app.id('filter-search').fill(name);
    await page.getByRole('checkbox', { name }).tap();
  }
  await app.id('filter-search').fill('');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(colors.length);
  await app.finishSheet('filter-apply');
  await expect(app.id('active-filter').last()).toBeInViewport({ ratio: 1 });
});

test('rows of several heights hold their places when the list scrolls back after a jump', async ({
  app,
}) => {
  const long = ' in a name that is long enough for a second line';
  await app.load(
    backupOf(...Array.from({ length: 300 }, (_, i) => [`Part ${i}${i % 3 ? '' : long}`, 5])),
  );
  await app.scrollToRow(150);
  const shifts = await (
    await app.scroller()
  ).evaluate(async (list) => {
    const rest = () => new Promise((resolve) => setTimeout(resolve, 150));
    const inView = (row) =>
      row.getBoundingClientRect().top > 200 && row.getBoundingClientRect().top < 500;
    const all = [];
    for (let step = 0; step < 20; step++) {
      await rest();
      const row = [...list.querySelectorAll('[data-testid=part-row]')].find(inView);
      const { top } = row.getBoundingClientRect();
      list.scrollTop -= 100;
      await rest();
      all.push(Math.round(row.getBoundingClientRect().top - top));
    }
    return all;
  });
  expect(shifts).toEqual(Array(20).fill(100));
});

test('a list at rest has rows ready below the screen, so a fling starts on no blank', async ({
  app,
}) => {
  const drawnBelow = async () =>
    (await app.scroller()).evaluate((list) => {
      const bottomOf = (element) => element.getBoundingClientRect().bottom;
      const rows = [...list.querySelectorAll('[data-testid=part-row]')];
      return Math.max(...rows.map(bottomOf)) - bottomOf(list);
    });
  await app.load(numbered(300));
  await expect.poll(drawnBelow).toBeGreaterThan(500);
  await app.id('search').fill('part 1');
  await expect(app.row('Part 0')).toBeHidden();
  await expect.poll(drawnBelow).toBeGreaterThan(500);
});
