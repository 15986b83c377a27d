import { createI18n } from '../createI18n';
import { en } from '../en';
import { describeProblem } from '../format';
import { ja } from '../ja';

const flatten = (messages, path = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );

test('Japanese has every message, with the same placeholders', () => {
  const placeholders = (messages) =>
    Object.fromEntries(
      flatten(messages)
        .filter(([key]) => !key.endsWith('_one'))
        .map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]),
    );
  expect(placeholders(ja)).toEqual(placeholders(en));
});

test.each(['<b>&"', '$t(common.save)', '$& $1', '{{quantity}}', '{{name}}'])(
  'the name %s stays text',
  (name) => {
    const { t } = createI18n('en');
    expect(t('stock.changed', { name, quantity: 3 })).toBe(`3 in stock, ${name}`);
  },
);

test('a refused record is named in the language of the app', () => {
  const place = { section: 'parts', position: 2, title: 'カニカン', field: 'quantity' };
  expect(
    describeProblem(createI18n('ja').t, { code: 'wholeNumber', values: { min: 0 }, place }),
  ).toBe('2件目のパーツ「カニカン」 › quantity\n0〜99,999の整数で入力してください');
});

test('numbers get thousands commas, and digits in a name do not', () => {
  expect(createI18n('en').t('stock.changed', { name: '5328', quantity: 1200 })).toBe(
    '1,200 in stock, 5328',
  );
});
