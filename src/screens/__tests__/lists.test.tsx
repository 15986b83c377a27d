import { names, press, renderApp, type } from '@/testing/jest/renderApp';
import { labelled, partInput } from '@/testing/sampleData';
import { screen } from 'expo-router/testing-library';

async function editColor(label) {
  await press('tab-lists');
  await press('segment-color');
  await press(screen.getByLabelText(`Edit ${label}`));
}

test('renaming a label to one that exists offers a merge, and the filter follows', async () => {
  await renderApp({}, async (_, repository) => {
    for (const [name, color] of Object.entries({ A: 'Gold', B: 'Gold', C: 'ゴールド', D: 'Red' }))
      await repository.savePart(partInput(name, 1, labelled({ color })));
  });
  await press('open-filter');
  await press(screen.getByRole('checkbox', { name: 'Gold' }));
  await press('filter-apply');
  await editColor('Gold');
  await type('option-label', 'ｺﾞｰﾙﾄﾞ');
  await press('option-save');
  expect(screen.getByTestId('merge-offer')).toHaveTextContent(/Merge “Gold” into it\? 2 parts/);
  expect(screen.getByTestId('option-save')).toBeDisabled();
  await press('dialog-confirm');
  await press('tab-parts');
  expect(screen.getByTestId('active-filter')).toHaveTextContent('ゴールド ✕');
  expect(names()).toEqual(['C', 'B', 'A']);
});

test('the offer to merge an unused label says that no parts change', async () => {
  await renderApp({}, async (_, repository) => {
    for (const label of ['Gold', 'Brass'])
      await repository.createOption('color', { label, hex: null });
  });
  await editColor('Gold');
  await type('option-label', 'Brass');
  await press('option-save');
  expect(screen.getByTestId('merge-offer')).toHaveTextContent(/into it\? No parts use “Gold”\.$/);
});

test.each([
  ['#111111', '#222222'],
  ['#333333', '#333333'],
])('a merge with %s in the sheet leaves the swatch %s', async (typed, hex) => {
  const { repository } = await renderApp({}, async (_, stored) => {
    await stored.createOption('color', { label: 'Gold', hex: '#111111' });
    await stored.createOption('color', { label: 'Brass', hex: '#222222' });
  });
  await editColor('Gold');
  expect(screen.getByText(/^To merge this/)).toBeOnTheScreen();
  await type('option-label', 'Brass');
  await type('option-hex', typed);
  await press('option-save');
  await press('dialog-confirm');
  expect((await repository.exportAll()).options).toMatchObject([{ label: 'Brass', hex }]);
});
