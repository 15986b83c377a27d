import isEqual from 'lodash/isEqual';
import xorWith from 'lodash/xorWith';

import { expect } from '../support/app';
import { labelOrUnset } from './checks';
import { abandonDrag, dragRow, swipe } from './dragging';
import {
  canReorder,
  countChips,
  isNarrowed,
  KINDS,
  messagesOf,
  move,
  NO_CHIPS,
  NOT_NARROWED,
  setQuery,
  settle,
  SORTS,
} from './record';
import { finishSheet } from './routines';
import { NONSENSE } from './words';

const partList = ({ app, record }) => ({
  rows: app.id('part-row'),
  titles: record.rows.map(({ name }) => name),
  rowOf: (name) => app.row(name),
});

async function toggleChip({ page, record }, { kind, label }) {
  const name = messagesOf(record).fields[kind];
  const section = page.getByRole('group', { name, exact: true });
  const chip = section.getByRole('checkbox', { name: labelOrUnset(record, label), exact: true });
  await section.waitFor();
  if ((await chip.count()) === 0) await section.getByTestId('show-more').tap();
  await chip.tap();
}

export const listActions = {
  search: {
    on: 'parts',
    weight: 4,
    async run({ app, record, dice, say }) {
      const { name, color, note } = dice.pick(record.parts);
      const word = dice.pick(name.split(' '));
      const searches = [word, word.slice(0, 4), color ?? word, NONSENSE, `${word} ${NONSENSE}`];
      const search = dice.pickOther([...searches, ...(note ? [note] : [])], record.search);
      say(search);
      await app.id('search').tap();
      await app.id('search').fill(search);
      // The rows may be the same before and after, so only time tells that typing has paused.
      await app.page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 250)));
      setQuery(record, { search });
    },
  },
  clearSearch: {
    on: 'parts',
    weight: 12,
    can: (record) => record.search !== '',
    async run({ app, record }) {
      await app.id('clear-search').tap();
      setQuery(record, { search: '' });
    },
  },
  filter: {
    on: 'parts',
    weight: 3,
    async run(walk) {
      const { app, record, dice, say } = walk;
      await app.id('open-filter').tap();
      for (let turns = 1 + dice.below(2); turns > 0; turns--) {
        if (dice.oneIn(5)) {
          say('out of stock');
          await app.id('filter-out-of-stock').tap();
          record.outOfStockOnly = !record.outOfStockOnly;
        } else {
          const kind = dice.pick(KINDS);
          const chip = { kind, label: dice.pick(record.parts)[kind] };
          say(`${kind} ${chip.label ?? 'Unset'}`);
          await toggleChip(walk, chip);
          record.filter = xorWith(record.filter, [chip], isEqual);
        }
      }
      await finishSheet(walk, 'filter-apply');
      settle(record);
    },
  },
  removeChip: {
    on: 'parts',
    weight: 8,
    can: (record) => countChips(record) > 0,
    async run({ app, record, dice, say }) {
      const { filter, fields } = messagesOf(record);
      const chip = record.filter[dice.below(countChips(record))];
      const hasText = chip
        ? (chip.label ?? filter.unset.replace('{{kind}}', fields[chip.kind]))
        : filter.outOfStockOnly;
      say(hasText);
      await app.id('active-filter').filter({ hasText }).tap();
      const others = record.filter.filter((other) => other !== chip);
      setQuery(record, chip ? { filter: others } : { outOfStockOnly: false });
    },
  },
  resetFilter: {
    on: 'parts',
    weight: 6,
    can: (record) => countChips(record) > 0,
    async run(walk) {
      await walk.app.id('open-filter').tap();
      await finishSheet(walk, 'filter-reset');
      setQuery(walk.record, NO_CHIPS);
    },
  },
  clearFilters: {
    on: 'parts',
    weight: 12,
    can: (record) => isNarrowed(record) && record.rows.length === 0,
    async run({ app, record }) {
      await app.id('clear-filters').tap();
      setQuery(record, NOT_NARROWED);
    },
  },
  sort: {
    on: 'parts',
    weight: 2,
    run: (walk) => sortBy(walk, walk.dice.pickOther(SORTS, walk.record.sort)),
  },
  // An action of its own, or a walk would seldom be able to drag.
  sortByCustom: {
    on: 'parts',
    weight: 6,
    can: (record) => record.sort !== 'custom',
    run: (walk) => sortBy(walk, 'custom'),
  },
  dragPart: {
    on: 'parts',
    weight: 10,
    can: canReorder,
    async run(walk) {
      const { from, to } = await dragRow(walk, partList(walk));
      move(walk.record.parts, from, to);
      settle(walk.record);
    },
  },
  abandonPartDrag: {
    on: 'parts',
    weight: 3,
    can: canReorder,
    run: (walk) => abandonDrag(walk, partList(walk)),
  },
  scroll: {
    on: 'parts',
    weight: 2,
    can: (record) => record.rows.length > 8,
    run: (walk) => swipe(walk, partList(walk)),
  },
  moveToTop: {
    on: 'detail',
    weight: 1,
    async run({ app, record }) {
      await app.id('move-to-top').tap();
      await expect(app.id('toast')).toContainText(messagesOf(record).detail.movedToTop);
      move(record.parts, record.parts.indexOf(record.opened), 0);
    },
  },
};

async function sortBy(walk, sort) {
  walk.say(sort);
  await walk.app.id('open-sort').tap();
  await finishSheet(walk, `sort-${sort}`);
  setQuery(walk.record, { sort });
}
