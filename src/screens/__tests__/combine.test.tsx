import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { names, press, renderApp, settle, textOf, type } from '@/testing/jest/renderApp';
import { ledgerFaults } from '@/testing/ledgerFaults';
import { labelled, partInput } from '@/testing/sampleData';

let repository;

/** The first has the longer history. Opens the one with this note. */
async function openAmong(bags, note) {
  const ids = {};
  ({ repository } = await renderApp({}, async (_, stored) => {
    for (const bag of bags)
      ids[bag.note] = (
        await stored.savePart({ ...partInput('Spacer', 0, { unit: 'g' }), ...bag })
      ).part.id;
    await stored.tapQuantity(ids[bags[0].note], 1);
  }));
  act(() => router.navigate(`/part/${ids[note]}`));
  await settle();
  return Object.values(ids);
}

const DRAWER = { quantity: 49, note: 'Drawer A' };
const KIT = { quantity: 30, note: 'Travel kit' };

test.each([
  ['Drawer A', '50 g + 30 g = 80 g', /other part and its history are deleted/],
  ['Travel kit', '30 g + 50 g = 80 g', /this part’s history is deleted/],
])('from %s, Combine keeps the longer history, the sum and both notes', async (note, sum, told) => {
  const [keptId] = await openAmong([DRAWER, KIT], note);
  await press('combine-part');
  expect(screen.getByText(sum)).toBeOnTheScreen();
  expect(screen.getByText(told)).toBeOnTheScreen();
  await press('dialog-confirm');
  expect(screen.getByTestId('detail-quantity')).toHaveTextContent('80');
  expect(textOf(screen.getAllByTestId('movement-row')[0])).toMatch(/^Combined.*\+30/);
  expect(screen.queryByTestId('undo-movement') ?? screen.queryByTestId('combine-part')).toBeNull();
  const backup = await repository.exportAll();
  expect(backup.parts).toMatchObject([{ id: keptId, quantity: 80, note: 'Drawer A\nTravel kit' }]);
  expect(ledgerFaults(backup)).toEqual([]);
  act(() => router.back());
  await settle();
  expect(names()).toEqual(['Spacer']);
});

test('of several twins, the chosen one is combined', async () => {
  await openAmong([DRAWER, KIT, { quantity: 7, note: 'Bench' }], 'Drawer A');
  await press('combine-part');
  await press(screen.getByRole('radio', { name: /Travel kit/ }));
  await press('dialog-confirm');
  expect((await repository.exportAll()).parts).toMatchObject([{ quantity: 7 }, { quantity: 80 }]);
});

test.each([
  [{ quantity: 99_950 }, 'sumTooLarge', /would be 100,000/],
  [{ note: 'x'.repeat(492) }, 'notesTooLong', /501 characters/],
  [{ unit: null }, 'notTheSame', undefined],
  [{ name: 'Spacers' }, 'notTheSame', undefined],
])('a part that differs by %j is refused whole', async (difference, code, told) => {
  const ids = await openAmong([DRAWER, { ...KIT, ...difference }], 'Drawer A');
  if (told) {
    await press('combine-part');
    expect(screen.getByText(told)).toBeOnTheScreen();
    expect(screen.getByTestId('dialog-confirm')).toBeDisabled();
  } else {
    expect(screen.queryByTestId('combine-part')).toBeNull();
  }
  const before = await repository.exportAll();
  await expect(repository.combineParts(...ids)).rejects.toThrow(code);
  expect(await repository.exportAll()).toEqual(before);
});

test('a merge is confirmed, and says how many parts are now the same as another', async () => {
  await renderApp({}, async (_, stored) => {
    for (const [name, color] of [
      ['Pin', '金'],
      ['Pin', 'Gold'],
      ['Ring', '金'],
      ['Cap', 'Red'],
      ['Cap', 'Red'],
    ])
      await stored.savePart(partInput(name, 1, labelled({ color })));
  });
  await press('tab-lists');
  await press('segment-color');
  await press(screen.getByLabelText('Edit 金'));
  await type('option-label', 'Gold');
  await press('option-save');
  await press('dialog-confirm');
  expect(screen.getByTestId('toast')).toHaveTextContent(
    /^Merged “金” into “Gold”2 parts are now the same/,
  );
});
