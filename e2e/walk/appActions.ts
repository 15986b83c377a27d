import { arrive, NOT_NARROWED, setQuery, settle } from './record';
import { goBack, openPart, setVisibility } from './routines';

export const appActions = {
  openPart: { on: 'parts', weight: 3, can: (record) => record.rows.length > 0, run: openPart },
  goBack: {
    on: 'detail',
    weight: 2,
    can: (record) => record.screen === 'detail',
    async run(walk) {
      await goBack(walk);
      arrive(walk.record, 'parts');
    },
  },
  background: {
    weight: 2,
    async run({ page, record }) {
      await setVisibility(page, 'hidden');
      await setVisibility(page, 'visible');
      record.adjustRun = null;
      settle(record);
    },
  },
  restart: {
    weight: 1,
    async run({ app, record }) {
      await app.start();
      setQuery(record, {
        ...NOT_NARROWED,
        sort: record.defaultSort,
        segment: 'category',
        adjustRun: null,
      });
      arrive(record, 'parts');
    },
  },
};
