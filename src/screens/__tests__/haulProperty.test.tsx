import { screen, within } from 'expo-router/testing-library';
import * as fc from 'fast-check';

import { press, renderApp, textOf, type } from '@/testing/jest/renderApp';
import { csvPart } from '@/testing/sampleData';

/** Each spelling, with what a crafter reads it as. */
const READINGS = {
  Delica: 'delica',
  delicas: 'delica',
  丸カン: 'ring',
  丸かん: 'ring',
  Chain: 'chain',
  Gold: 'gold',
  Red: 'red',
  '6mm': '6',
  '6 mm': '6',
  '8mm': '8',
};
const NAMES = Object.keys(READINGS).slice(0, 5);
const LABELS = {
  category: ['Beads', 'Findings'],
  color: ['Gold', 'Red'],
  size: ['6mm', '6 mm', '8mm'],
};
const KINDS = Object.keys(LABELS);

const orUntouched = (value) => fc.oneof(fc.constant(undefined), value);
const partOf = (wrap) =>
  fc.record({
    name: fc.constantFrom(...NAMES),
    unit: wrap(fc.constantFrom(null, 'g', 'm')),
    ...Object.fromEntries(
      KINDS.map((kind) => [kind, wrap(fc.constantFrom(null, ...LABELS[kind]))]),
    ),
    dice: fc.nat(5),
  });

test('no second row comes without the question, and no unit is guessed', async () => {
  const seen = { asked: 0, added: 0, unasked: 0, open: 0, followed: 0 };
  const owning = fc.array(
    partOf((value) => value),
    { maxLength: 3 },
  );
  const hauls = fc.array(partOf(orUntouched), { minLength: 5, maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(owning, hauls, async (owned, haul) => {
      const model = owned.map(({ dice: _, ...part }, place) => ({
        ...csvPart('', 20),
        ...part,
        note: `Drawer ${place}.`,
      }));
      const { repository } = await renderApp({}, async (_, stored) => {
        for (const kind of KINDS)
          for (const label of LABELS[kind]) await stored.createOption(kind, { label, hex: null });
        await stored.addCsvParts(model);
      });
      await press('add-part');
      const last = { category: null, color: null, size: null, unit: null };

      for (const [place, { name, dice, ...bag }] of haul.entries()) {
        const note = `Bag ${place}.`;
        await type('field-name', name);
        for (const kind of KINDS.filter((one) => bag[one] !== undefined)) {
          await press(`field-${kind}`);
          await press(screen.getByLabelText((last[kind] = bag[kind]) ?? 'Unset'));
        }
        await type('field-quantity', bag.unit === undefined ? '7' : `7${bag.unit ?? 'pcs'}`);
        await type('field-note', note);

        const namesakes = model.filter((part) => READINGS[part.name] === READINGS[name]);
        const units = new Set(namesakes.map((part) => part.unit));
        let { unit = units.size === 1 ? [...units][0] : null } = bag;
        if (bag.unit === undefined && unit) seen.followed++;
        const isOpen = bag.unit === undefined && units.size !== 1 && last.unit !== null;
        expect(screen.queryByTestId('unit-pieces') !== null).toBe(isOpen);
        await press('form-save-next');
        if (isOpen) {
          seen.open++;
          expect(await repository.listCsvParts()).toEqual(model);
          unit = bag.unit = dice % 2 ? last.unit : null;
          await press(`unit-${unit ?? 'pieces'}`);
          await press('form-save-next');
        }

        const fits = (part, kind) => !last[kind] || READINGS[last[kind]] === READINGS[part[kind]];
        const mayBe = namesakes.filter((part) => fits(part, 'color') && fits(part, 'size'));
        if (mayBe.length > 4) await press(screen.getAllByTestId('show-more').at(-1));
        const answers = screen.queryAllByTestId('owned-answer');
        const buttonOf = (part) =>
          within(answers.find((answer) => textOf(answer).includes(part.note))).getByTestId(
            'add-to-owned',
          );
        const takers = mayBe.filter((part) => bag.unit === undefined || part.unit === bag.unit);
        expect(answers).toHaveLength(mayBe.length);
        for (const part of mayBe.filter((one) => !takers.includes(one)))
          expect(buttonOf(part)).toBeDisabled();
        seen[mayBe.length > 0 ? 'asked' : 'unasked']++;

        const taker = takers[dice % 3];
        if (taker) {
          seen.added++;
          await press(buttonOf(taker));
          taker.quantity += 7;
        } else {
          if (mayBe.length > 0) await press('save-separate');
          model.unshift({ ...last, name, quantity: 7, note, unit });
        }
        last.unit = taker ? taker.unit : unit;
        expect(await repository.listCsvParts()).toEqual(model);
      }
      screen.unmount();
    }),
    { seed: 20270106, numRuns: 25, endOnFailure: true },
  );
  expect(Object.entries(seen).filter(([, count]) => count < 8)).toEqual([]);
});
