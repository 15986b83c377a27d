import { expect, test } from './support/app';
import { backupOf } from './support/data';
import { drag } from './support/gestures';

test('a rename shows at once, and options keep a dragged order', async ({ app, page }) => {
  await app.load(backupOf(['A', 1, 'beads'], ['B', 1, 'Chain'], ['C', 1, 'Pins']));
  await app.id('tab-lists').click();
  await app.id('rename-option').first().click();
  await app.id('option-label').fill('Beads');
  await app.finishSheet('option-save');
  await drag(page, 'touch', app.id('option-row').last(), app.id('option-row').first());
  await expect(app.id('option-row')).toContainText(['Pins', 'Beads', 'Chain']);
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
  await expect(app.text('Parts: 1 · Options: 0 · Movements: 1')).toBeVisible();
  await expect(app.text('Parts: 2 · Options: 0 · Movements: 1')).toBeVisible();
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
  await expect(app.id('export-backup')).toBeDisabled();
  await (await chooser).element().evaluate((input) => input.dispatchEvent(new Event('cancel')));
  await expect(app.id('import-backup')).toBeEnabled();
  await expect(app.id('toast').or(app.id('import-problem'))).toHaveCount(0);
});
