import range from 'lodash/range';

import { changeInBatches } from '../connection';

/** A database that takes a moment over each batch. */
function slowDatabase() {
  const database = {
    written: [],
    running: 0,
    mostAtOnce: 0,
    async change(_, [batch]) {
      database.mostAtOnce = Math.max(database.mostAtOnce, ++database.running);
      await new Promise((resolve) => setTimeout(resolve));
      database.written.push(...JSON.parse(batch).flat());
      database.running--;
    },
  };
  return database;
}

test.each([0, 1, 500, 501, 1700])(
  '%i records are written in order, a batch at a time',
  async (count) => {
    const database = slowDatabase();
    await changeInBatches(database, '', range(count), (record) => [record]);
    expect(database).toMatchObject({ written: range(count), mostAtOnce: Math.min(count, 1) });
  },
);

test('a record that fails leaves no batch running behind the rollback', async () => {
  const database = slowDatabase();
  const rowOf = (record) => {
    if (record === 700) throw new Error('no row');
    return [record];
  };
  await expect(changeInBatches(database, '', range(1000), rowOf)).rejects.toThrow('no row');
  expect(database.running).toBe(0);
});
