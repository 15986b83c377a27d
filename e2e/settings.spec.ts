import { expect, test } from './support/app';
import { backupOf, sampleBackup } from './support/data';
import { drag } from './support/gestures';
import { scrollerOf } from './walk/rows';

test('a rename shows at once, and options keep a dragged order', async ({ app, page }) => {
  await app.load(backupOf(['A', 1, 'beads'], ['B', 1, 'Chain'], ['C', 1, 'Pins']));
  await app.id('tab-lists').click();
  await app.id('rename-option').first().click();
  await app.id('option-label').fill('Beads');
  await app.finishSheet('option-save');
  await drag(page, 'touch', app.id('option-row').last(), app.id('option-row').first());
  expect((await app.texts('option-row')).join()).toMatch(/Pins.*Beads.*Chain/);
  await app.id('tab-parts').click();
  await expect(app.row('A')).toContainText('Beads');
  await app.start();
  await app.id('add-part').click();
  await app.id('field-category').click();
  await expect(page.getByRole('radio')).toContainText(['Unset', 'Pins', 'Beads', 'Chain']);
});

test('settings apply at once, and the database wins over a stale cache', async ({ app, page }) => {
  await app.load(backupOf(['B', 1], ['A', 1]));
  await app.id('tab-settings').click();
  await app.id('default-sort-name').click();
  await app.id('language-ja').click();
  await expect(app.id('tab-parts')).toContainText('パーツ');
  await app.id('tab-parts').click();
  await app.expectNames(['A', 'B']);
  await page.evaluate(() => Object.assign(localStorage, { language: 'en', defaultSort: 'custom' }));
  await app.start();
  await app.expectNames(['A', 'B']);
  await expect(app.id('open-sort')).toContainText('名前順');
});

test('a refused file is explained, and an import clears the search', async ({ app }) => {
  await app.load(backupOf(['Pin', 1]));
  await app.id('search').fill('zzz');
  await app.id('clear-filters').waitFor();
  for (const [bytes, message] of [
    [Buffer.from([0x7b, 0x22, 0x8b, 0xe0, 0x22, 0x7d]), 'isn’t UTF-8'],
    [Buffer.from('['.repeat(1e6) + ']'.repeat(1e6)), 'isn’t a backup'],
  ]) {
    await app.pickBackup(bytes);
    await expect(app.id('import-problem')).toContainText(message);
    await app.finishSheet('dialog-cancel');
  }
  await app.pickBackup(backupOf(['Ring', 1], ['Clasp', 0]));
  await expect(app.text('Parts: 1 · List entries: 0 · History entries: 1')).toBeVisible();
  await expect(app.text('Parts: 2 · List entries: 0 · History entries: 1')).toBeVisible();
  await expect(app.text('backup.json')).toBeVisible();
  await expect(app.text('Jan 1, 2026, 9:00 AM')).toBeVisible();
  await expect(app.text('For 1 part, the quantity differs')).toBeVisible();
  await app.finishSheet('dialog-confirm');
  await app.id('tab-parts').click();
  await expect(app.id('search')).toHaveValue('');
  await app.expectNames(['Ring', 'Clasp']);
});

test('cancelling the picker is no error', async ({ app, page }) => {
  await app.id('tab-settings').click();
  const chooser = page.waitForEvent('filechooser');
  await app.id('import-backup').click();
  await expect(app.id('screen-hold')).toBeVisible();
  await (await chooser).element().evaluate((input) => input.dispatchEvent(new Event('cancel')));
  await expect(app.id('screen-hold')).toHaveCount(0);
  await expect(app.id('toast').or(app.id('import-problem'))).toHaveCount(0);
});

test('a new option in a long list is brought into view, with a word', async ({ app }) => {
  await app.load(sampleBackup({ parts: 1, colors: 200 }));
  await app.id('tab-lists').click();
  await app.addOption('color', 'Moss');
  await expect(app.id('option-row').filter({ hasText: 'Moss' })).toBeInViewport({ ratio: 1 });
  await expect(app.id('toast')).toHaveText('Added “Moss”');
  const row = await app.id('option-row').filter({ hasText: 'Moss' }).boundingBox();
  expect(row.y + row.height).toBeLessThanOrEqual((await app.id('add-option').boundingBox()).y);
});

test('the empty app restores a backup without a warning, and Settings dates each export', async ({
  app,
}) => {
  await app.pick('empty-restore', 'src/testing/fixtures/backup-v1.json');
  await expect(app.text('Import this backup?')).toBeVisible();
  await expect(app.text(/replace/i)).toHaveCount(0);
  await app.finishSheet('dialog-confirm');
  await expect(app.id('part-row')).toHaveCount(3);
  await app.id('tab-settings').click();
  await expect(app.text('Never')).toBeVisible();
  await app.download();
  await expect(app.text('Never')).toHaveCount(0);
});

test('a spreadsheet with no header is mapped by hand, previewed, and exported again', async ({
  app,
}) => {
  await app.pick(
    'empty-import-csv',
    Buffer.from('DB0200\tWhite\t8.0\n=A1+1\tBlack\t3\nChain\tGold\t1.5\n'),
    'a.tsv',
  );
  for (const [field, column] of [
    ['quantity', 'C: 8.0'],
    ['color', 'B: White'],
  ]) {
    await app.id(`column-${field}`).tap();
    await app.id('column-choice').filter({ hasText: column }).tap();
  }
  await expect(app.id('csv-summary')).toHaveText('To add: 2 · Unticked: 0 · Can’t be added: 1');
  await expect
    .poll(() => app.texts('csv-row'))
    .toEqual([
      expect.stringContaining('Row 3Quantity “1.5”\nThis isn’t a whole number'),
      '✓DB0200Row 1 · 8 in stock · White',
      '✓=A1+1Row 2 · 3 in stock · Black',
    ]);
  await app.finishSheet('dialog-confirm');
  await app.expectNames(['DB0200', '=A1+1']);

  const file = await (await app.download('export-csv')).path();
  await app.pickCsv(file);
  await expect(app.id('csv-summary')).toContainText('Unticked: 2');
  await expect(app.id('dialog-confirm')).toBeDisabled();
});

test('the file readers load only when they are needed', async ({ app, page }) => {
  const loaded = () =>
    page.evaluate(() =>
      performance.getEntriesByType('resource').some(({ name }) => /fileFormats/.test(name)),
    );
  expect(await loaded()).toBe(false);
  await app.pickCsv('src/testing/fixtures/spreadsheets/ja-excel-shift_jis.csv');
  await app.id('encoding-shift_jis').tap();
  await expect(app.id('csv-row').filter({ hasText: 'ｶﾆｶﾝ' })).toBeChecked();
  expect(await loaded()).toBe(true);
});

test('a doubtful quantity is asked for, and the preview accounts for every row and column', async ({
  app,
}) => {
  await app.pickCsv(
    Buffer.from('在庫表\n品名,数量,使用数,残り\n丸カン,100,30,70\n合計,100,30,70\n'),
  );
  await expect(app.id('column-choice')).toHaveText([
    'None',
    'B: 数量 (100 / 100)',
    'C: 使用数 (30 / 30)',
    'D: 残り (70 / 70)',
  ]);
  await expect(app.id('dialog-confirm')).toBeDisabled();
  await app.id('column-choice').last().tap();
  await expect(app.id('unused-columns')).toHaveText('Not imported: B: 数量, C: 使用数');
  await expect
    .poll(() => app.texts('csv-row'))
    .toEqual(['合計Row 4 · 70 in stock', '在庫表Row 1', '✓丸カンRow 3 · 70 in stock']);
  await app.finishSheet('dialog-confirm');
  expect((await app.exported()).parts).toMatchObject([{ name: '丸カン', quantity: 70 }]);
});

test('the last of 50,000 rows can be reached and unticked, with few drawn', async ({ app }) => {
  const rows = Array.from({ length: 50_000 }, (_, index) => `Part ${index},1`);
  await app.pickCsv(Buffer.from(['Name,Qty', ...rows].join('\n')));
  const last = app.id('csv-row').filter({ hasText: 'Part 49999' });
  await expect(async () => {
    await (
      await scrollerOf(app.id('csv-row'))
    ).evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(last).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 10_000 });
  await last.tap();
  await expect(app.id('csv-summary')).toContainText('To add: 49,999');
  expect(await app.id('csv-row').count()).toBeLessThan(60);
});

test('an encoding that fails says so', async ({ app }) => {
  await app.pickCsv('src/testing/fixtures/spreadsheets/semicolons-windows-1252.csv');
  await app.id('encoding-shift_jis').tap();
  await expect(app.id('import-problem')).toContainText(
    'can’t be read as Japanese (Shift_JIS) either',
  );
});

test('an import says when it will change the language', async ({ app }) => {
  await app.pickBackup(sampleBackup({ parts: 1, language: 'ja' }));
  await expect(app.text('language will change to 日本語')).toBeVisible();
});

test('after 30 days a line offers a backup, moves no row, and can be put off', async ({
  app,
  page,
}) => {
  await app.addPart('Pin', 5);
  const place = await app.row('Pin').boundingBox();
  const startAfter = async (days) => {
    await page.clock.setSystemTime(Date.now() + days * 86_400_000);
    await app.start();
  };
  await startAfter(31);
  await expect(app.id('backup-reminder')).toBeVisible();
  expect(await app.row('Pin').boundingBox()).toEqual(place);
  await app.id('reminder-dismiss').tap();
  await expect(app.id('backup-reminder')).toHaveCount(0);
  await startAfter(62);
  const download = page.waitForEvent('download');
  await app.id('reminder-export').tap();
  expect((await download).suggestedFilename()).toMatch(/^parts-backup-/);
  await expect(app.id('backup-reminder')).toHaveCount(0);
});
