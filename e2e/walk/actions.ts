// An action is { on, weight, can(record), run(walk) }. The walk goes to the screen `on` (without
// one, any will do), runs it, and checks the screen. `run` touches the app and updates the record.
import sumBy from 'lodash/sumBy';

import { appActions } from './appActions';
import { formActions } from './formActions';
import { listActions } from './listActions';
import { optionActions } from './optionActions';
import { settle } from './record';
import { settingsActions } from './settingsActions';
import { stockActions } from './stockActions';

export const ACTIONS = {
  ...listActions,
  ...stockActions,
  ...formActions,
  ...optionActions,
  ...settingsActions,
  ...appActions,
};

/** People do a few things on a screen before they leave it. */
const STAYING = 3;

function weightOf({ on, weight, can = () => true }, record) {
  if (!on || on === record.screen) return can(record) ? weight * (on ? STAYING : 1) : 0;
  // Only the form's own actions lead into it and out of it.
  if (on === 'form' || record.screen === 'form') return 0;
  // The list will have settled by the time that the walk gets there.
  const there = { ...record };
  if (record.screen !== 'parts') settle(there);
  return can(there) && (on !== 'detail' || there.rows.length > 0) ? weight : 0;
}

export function pickAction({ record, dice }, names) {
  const weighed = names.map((name) => ({ name, weight: weightOf(ACTIONS[name], record) }));
  let roll = dice.below(sumBy(weighed, 'weight'));
  return weighed.find(({ weight }) => (roll -= weight) < 0).name;
}
