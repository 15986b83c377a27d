import { screen } from 'expo-router/testing-library';
import * as fc from 'fast-check';

import * as files from '@/services/files';
import { press, renderApp, texts } from '@/testing/jest/renderApp';

async function preview(content, owned = {}) {
  const { repository } = await renderApp(owned);
  const file = { name: 'a.csv', size: 1, read: async () => Buffer.from(content) };
  jest.spyOn(files, 'pickFile').mockResolvedValue(file).mockClear();
  await press('tab-settings');
  await press('import-csv');
  return async () =>
    (await repository.listCsvParts()).map(({ name, quantity }) => `${name},${quantity}`);
}

const line = (name) => screen.getByRole('checkbox', { name });

test('rows with a reason stand first, an owned one with both stocks, and a tap ticks a group', async () => {
  const stored = await preview('Name,Qty\nRing,1\nPin,25\nHook,5g\nTotal,31\nSum,31\nCord,1.5', {
    Pin: 10,
    Hook: 3,
  });
  expect(texts('csv-row')).toEqual([
    'HookRow 4 · 5 g in stockYou own: 3 in stock',
    'PinRow 3 · 25 in stockYou own: 10 in stock',
    'TotalRow 5 · 31 in stock',
    'SumRow 6 · 31 in stock',
    'Cord, 1.5Row 7Quantity “1.5”\nThis isn’t a whole number, and nothing is rounded',
    '✓RingRow 2 · 1 in stock',
  ]);
  expect(line(/Row 7/)).toBeDisabled();
  await press(line(/total \(2\)/));
  await press('dialog-confirm');
  expect(await stored()).toEqual(['Ring,1', 'Total,31', 'Sum,31', 'Pin,10', 'Hook,3']);
});

test('after any taps, the counts add up to the file, and what is ticked is stored', async () => {
  /** Each row, with whether it starts ticked. Null can't be. */
  const ROWS = [
    ['Ring,1', true],
    ['Pin,7', true],
    ['Total,8', false],
    ['Hook,1,200', false],
    ['Cord,x', null],
  ];
  const rows = fc.array(fc.constantFrom(...ROWS), { minLength: 1, maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(rows, fc.array(fc.nat(), { maxLength: 5 }), async (some, taps) => {
      const all = [['Cap,2', true], ...some];
      const stored = await preview(['Name,Qty', ...all.map(([text]) => text)].join('\n'));
      const ticks = all.map(([, tick]) => tick);
      for (const place of taps.map((tap) => tap % all.length)) {
        await press(line(new RegExp(`Row ${place + 2}`)));
        ticks[place] = ticks[place] === null ? null : !ticks[place];
      }
      const counts = [true, false, null].map(
        (state) => ticks.filter((tick) => tick === state).length,
      );
      expect(screen.getByTestId('csv-summary')).toHaveTextContent(new RegExp(counts.join('\\D+')));
      await press('dialog-confirm');
      expect(await stored()).toEqual(
        all.filter((_, place) => ticks[place]).map(([text]) => text.split(',', 2).join()),
      );
      screen.unmount();
    }),
    { seed: 20270106, numRuns: 12, endOnFailure: true },
  );
});

test.each(['windows-1252', 'utf-16'])(
  'a wrong choice of %s can be changed without the picker',
  async (wrong) => {
    const stored = await preview(
      Buffer.concat([
        Buffer.from('Name,Qty\n'),
        Buffer.from('8be08bef', 'hex'),
        Buffer.from(',12'),
      ]),
    );
    await press(`encoding-${wrong}`);
    await press('change-encoding');
    await press('encoding-shift_jis');
    await press('dialog-confirm');
    expect([await stored(), files.pickFile.mock.calls.length]).toEqual([['金具,12'], 1]);
  },
);
