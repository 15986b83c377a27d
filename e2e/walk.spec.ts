// Random steps through the real app, so that each feature is tried after every other.
//   WALK_SEEDS=7,100-120  WALK_STEPS=500  WALK_SKIP=restart,dragPart  npx playwright test walk
import range from 'lodash/range';

import { expect, test } from './support/app';
import { ACTIONS, pickAction } from './walk/actions';
import { checkScreen } from './walk/checks';
import { diceOf } from './walk/dice';
import { emptyRecord } from './walk/record';
import { goTo } from './walk/routines';
import { checkExport, importBackup } from './walk/settingsActions';

const seeds = (process.env.WALK_SEEDS ?? '1-4').split(',').flatMap((span) => {
  const [first, last = first] = span.split('-').map(Number);
  return range(first, last + 1);
});
const length = Number(process.env.WALK_STEPS ?? 100);
const skipped = process.env.WALK_SKIP?.split(',').filter(Boolean) ?? [];
const names = Object.keys(ACTIONS).filter((name) => !skipped.includes(name));

function replayOf(seed, steps) {
  const skip = skipped.length > 0 ? ` WALK_SKIP=${skipped}` : '';
  return [
    ...steps.map(([name, ...details], number) => `${number}. ${name}  ${details.join(', ')}`),
    `Replay: WALK_SEEDS=${seed} WALK_STEPS=${length}${skip} npx playwright test walk`,
  ].join('\n');
}

for (const seed of seeds) {
  test(`a walk of ${length} steps from seed ${seed}`, async ({ app, page }) => {
    test.setTimeout(60_000 + length * 5000);
    expect(Object.keys(ACTIONS), 'WALK_SKIP names actions').toEqual(
      expect.arrayContaining(skipped),
    );
    const steps = [];
    const walk = {
      app,
      page,
      session: await page.context().newCDPSession(page),
      record: emptyRecord(),
      dice: diceOf(seed),
      say: (detail) => steps.at(-1).push(detail),
    };

    async function take(name, { on, run }) {
      steps.push([name]);
      if (on) await goTo(walk, on);
      await run(walk);
      await checkScreen(walk);
      // The fixture reports these too, but without the step.
      expect(await page.pageErrors()).toEqual([]);
    }

    try {
      await take('start', { on: 'settings', run: importBackup });
      while (steps.length <= length) {
        const name = pickAction(walk, names);
        await take(name, ACTIONS[name]);
      }
      // A form may be open, and what it holds isn't stored.
      if (walk.record.form) await take('restart', ACTIONS.restart);
      await take('export', { on: 'settings', run: checkExport });
    } catch (error) {
      throw new Error(`The last of these steps failed:\n${replayOf(seed, steps)}`, {
        cause: error,
      });
    }
  });
}
