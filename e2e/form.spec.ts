import vocabulary from '../src/testing/fixtures/vocabulary.json';
import { expect, test } from './support/app';
import { backupOf, sampleBackup } from './support/data';

for (const locale of ['en', 'ja']) {
  test.describe(`a new user, in ${locale}`, () => {
    test.use({ locale });

    test('enters 30 parts with new options in one form, uses some, and moves to a new install', async ({
      app,
      page,
      browser,
    }) => {
      test.slow();
      const names = locale === 'ja' ? vocabulary.names.slice(0, 30) : vocabulary.names.slice(-30);
      await app.id('add-part').tap();
      for (const [index, name] of names.entries()) {
        await expect(app.id('field-name')).toBeFocused();
        await expect(app.id('field-name')).toHaveValue('');
        await page.keyboard.insertText(name);
        if (index < 10) {
          await app.startOption('category', vocabulary.categories[index][locale]);
          await app.id('option-save').tap();
          await expect(app.id('option-label')).toHaveCount(0);
          // These two are left typed: the next drop-down and Save must keep them.
          await app.startOption('color', vocabulary.colors[index][locale]);
          await app.id('option-hex').fill(vocabulary.colors[index].hex);
          await app.id('field-size').tap();
          await app.id('add-new-option').tap();
          await expect(app.id('option-hex')).toHaveCount(0);
          await app.id('option-label').fill(vocabulary.sizes[index]);
        }
        await app.id('field-quantity').tap();
        await page.keyboard.type(String(100 + index));
        await app.id('form-save-next').tap();
        await expect(app.id('toast')).toContainText(String(100 + index));
      }
      await app.id('form-cancel').tap();

      await app.id('search').fill(locale === 'ja' ? 'いただるま' : 'nothing');
      await app.id('clear-filters').waitFor();
      await app.id('search').fill(names[7]);
      await app.expectNames([names[7]]);
      await app.id('minus').tap();
      await app.id('minus').tap();

      const backup = await app.exported();
      const label = (id) => backup.options.find((option) => option.id === id).label;
      expect(
        backup.parts
          .toReversed()
          .map((p) => [p.name, p.quantity, label(p.categoryId), label(p.colorId), label(p.sizeId)]),
      ).toEqual(
        names.map((name, index) => {
          const option = Math.min(index, 9);
          return [
            name,
            index === 7 ? 105 : 100 + index,
            vocabulary.categories[option][locale],
            vocabulary.colors[option][locale],
            vocabulary.sizes[option],
          ];
        }),
      );

      const moved = new app.constructor(await browser.newPage());
      await moved.start();
      await moved.load(backup);
      expect(await moved.exported()).toEqual(backup);
      await moved.page.close();
    });
  });
}

test('tapping − and at once editing only the name logs no correction', async ({ app }) => {
  await app.addPart('Pin', 10);
  await app.open('Pin');
  await app.id('detail-minus').click();
  await app.id('edit-part').click();
  await expect(app.id('field-quantity')).toHaveValue('9');
  await app.id('field-name').fill('Head pin');
  await app.id('form-save').click();
  await expect(app.id('movement-row')).toHaveText([/^Consume/, /^Initial/]);
});

test('typing over the quantity replaces it', async ({ app, page }) => {
  await app.addPart('Pin', 40);
  await app.open('Pin');
  await app.id('edit-part').click();
  await app.id('field-quantity').tap();
  await page.keyboard.type('125');
  await expect(app.id('field-quantity')).toHaveValue('125');
});

test('a name composed by an IME arrives whole', async ({ app, page }) => {
  await app.id('add-part').click();
  await expect(app.id('field-name')).toBeFocused();
  const session = await page.context().newCDPSession(page);
  for (const text of ['m', 'ま', 'まr', 'まる', 'まるk', 'まるか', 'まるかん', '丸カン']) {
    const end = text.length;
    await session.send('Input.imeSetComposition', { text, selectionStart: end, selectionEnd: end });
    await expect(app.id('field-name')).toHaveValue(text);
  }
  await session.send('Input.insertText', { text: '丸カン' });
  await app.id('form-save').click();
  await app.expectNames(['丸カン']);
});

test('errors wait for Save, which moves the focus to the first', async ({ app }) => {
  await app.id('add-part').click();
  await app.id('field-quantity').fill('1.5');
  await expect(app.text('Enter a')).toHaveCount(0);
  await app.id('form-save').click();
  await expect(app.text('Enter a name')).toBeVisible();
  await expect(app.id('field-name')).toBeFocused();
  await app.id('field-name').fill('Pin');
  await app.id('form-save').click();
  await expect(app.text('Enter a whole number from 0 to 99,999')).toBeVisible();
  await expect(app.id('field-quantity')).toBeFocused();
  await app.id('field-quantity').fill('１，２００');
  await app.id('form-save').click();
  await expect(app.id('quantity')).toHaveText('1,200');
});

test('a long drop-down searches across kana, and an existing label is selected', async ({
  app,
  page,
}) => {
  await app.load(sampleBackup({ parts: 1, colors: 200, language: 'ja' }));
  await app.id('add-part').click();
  await app.id('field-color').click();
  await app.id('option-search').fill('ｼﾞｮﾝｷﾙ 8');
  await expect(page.getByRole('radio')).toHaveText(['ジョンキル 8']);
  await app.id('add-new-option').click();
  await expect(app.id('option-label')).toHaveValue('ｼﾞｮﾝｷﾙ 8');
  await expect(app.text('すでにある')).toBeVisible();
  await app.id('option-save').click();
  await expect(app.id('option-label')).toHaveCount(0);
  await expect(app.id('field-color')).toContainText('ジョンキル 8');
  await app.id('field-color').click();
  await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 1 });
  expect((await app.id('add-new-option').boundingBox()).y).toBeGreaterThan(844 / 4);
  await app.id('option-search').fill('ありえない');
  await expect(app.text('見つかりません')).toBeVisible();
});

test('a toast says when the search hides a new part', async ({ app }) => {
  await app.load(backupOf(['Pin', 1]));
  await app.id('search').fill('pin');
  await expect(app.id('match-count')).toHaveText('1 of 1 part');
  await app.addPart('Ring', 1);
  await expect(app.id('toast')).toHaveText(
    'RingSaved (1 in stock) Your search or filter hides “Ring”.',
  );
});

test('leaving asks only when something differs', async ({ app }) => {
  await app.id('add-part').click();
  await app.id('field-name').fill('Pin');
  await app.back();
  await expect(app.text('Discard changes?')).toBeVisible();
  await app.finishSheet('dialog-cancel');
  await expect(app.id('field-name')).toHaveValue('Pin');
  await app.id('form-cancel').click();
  await app.finishSheet('dialog-confirm');

  await app.id('add-part').click();
  await app.id('field-name').fill('Pin');
  await app.id('field-name').fill('');
  await app.id('form-cancel').click();
  await expect(app.text('No parts yet')).toBeVisible();
});

test("the browser's back button asks too", async ({ app, page }) => {
  await app.id('add-part').click();
  await app.id('field-name').fill('Pin');
  await page.goBack();
  await expect(app.text('Discard changes?')).toBeVisible();
  await app.finishSheet('dialog-confirm');
  await expect(app.text('No parts yet')).toBeVisible();
});

test('the active field and Save stay in view when a keyboard takes the room', async ({
  app,
  page,
}) => {
  await app.id('add-part').click();
  await app.id('field-quantity').tap();
  await page.setViewportSize({ width: 390, height: 380 });
  await expect(app.id('field-quantity')).toBeInViewport({ ratio: 1 });
  await expect(app.id('form-save')).toBeInViewport({ ratio: 1 });
});

test('a part that no longer exists gives a message and a way back', async ({ app, page }) => {
  for (const path of ['/part/gone', '/part/gone/edit']) {
    await page.goto(path);
    await expect(app.text('This part no longer exists')).toBeVisible();
    await app.text('Back to parts').click();
    await expect(app.text('No parts yet')).toBeVisible();
  }
});

test('a long name can be read whole while it is typed, and Return moves on', async ({ app }) => {
  await app.id('add-part').click();
  await app.id('field-name').fill('ファイヤーポリッシュ'.repeat(6));
  const hidden = await app
    .id('field-name')
    .evaluate(
      (field) => field.scrollHeight - field.clientHeight + field.scrollWidth - field.clientWidth,
    );
  expect(hidden).toBeLessThanOrEqual(1);
  await app.id('field-name').press('Enter');
  await expect(app.id('field-quantity')).toBeFocused();
  await expect(app.id('field-name')).toHaveValue('ファイヤーポリッシュ'.repeat(6));
});

test('the editor makes a common label in one tap, and previews and clears a swatch', async ({
  app,
}) => {
  await app.id('add-part').click();
  await app.startOption('color', '');
  await app.id('option-hex').fill('#102030');
  await expect(app.id('swatch-preview')).toHaveCSS('background-color', 'rgb(16, 32, 48)');
  await app.id('clear-hex').tap();
  await expect(app.id('option-hex')).toHaveValue('');
  await app.id('common-option').filter({ hasText: 'Antique gold' }).tap();
  await expect(app.id('option-label')).toHaveCount(0);
  await expect(app.id('field-color')).toContainText('Antique gold');
  await app.id('form-cancel').click();
  await app.finishSheet('dialog-confirm');
  expect((await app.exported()).options).toMatchObject([{ label: 'Antique gold', hex: '#8C7040' }]);
});

test('a bad swatch blocks no other "+ Add new…", and Save brings its error into view', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.id('add-part').click();
  await app.id('field-name').fill('Pin');
  await app.startOption('color', 'Green');
  await app.id('option-hex').fill('green');
  await app.startOption('size', '4mm');
  await expect(app.id('option-label')).toBeInViewport({ ratio: 1 });
  await app.id('form-save').click();
  await expect(app.text('Use the form #RRGGBB')).toBeInViewport({ ratio: 1 });
});

test("with a keyboard up, Save's message and the line being typed are in view", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 330 });
  await app.id('add-part').click();
  await expect(app.id('field-name')).toBeFocused();
  await app.id('field-note').scrollIntoViewIfNeeded();
  await app.id('form-save').tap();
  await expect(app.text('Enter a name')).toBeInViewport({ ratio: 1 });

  await app.id('field-name').fill('Pin');
  await app.id('field-note').fill('x '.repeat(249));
  await page.keyboard.type('end');
  await expect(app.id('field-note')).toBeInViewport({ ratio: 1 });
  const below = (field) => field.scrollHeight - field.scrollTop - field.clientHeight;
  expect(await app.id('field-note').evaluate(below)).toBeLessThan(16);
  await app.id('field-name').tap();
  await app.id('form-save').tap();
  await expect(app.text('Shorten this to 500')).toBeInViewport({ ratio: 1 });
});

test('every common swatch can be seen without a sideways scroll', async ({ app, page }) => {
  await app.id('tab-lists').tap();
  await app.id('segment-color').tap();
  await app.id('add-option').tap();
  await expect(page.getByRole('radio', { name: 'Lavender swatch' })).toBeInViewport({ ratio: 1 });
});
