import type { TapRun } from '@/core/ledger';
import type { Environment, Language } from '@/core/types';
import type { Connection } from '@/db/connection';
import { openDatabase } from '@/db/open';
import type { DatabaseQueue } from '@/db/queue';

import { reorderPart } from './customOrder';
import * as movements from './movements';
import * as options from './options';
import * as parts from './partQueries';
import type { Repository } from './repository';
import { savePart } from './savePart';
import { ensureSettings, getSettings, saveSettings } from './settings';
import * as wholeStore from './wholeStore';

function createRepository(queue: DatabaseQueue, environment: Environment): Repository {
  // By part. Any other movement ends a part's run, and so does a restart.
  const tapRuns = new Map<string, TapRun>();

  return {
    listParts: (filter, sort, limit) =>
      queue.run((sql) => parts.listParts(sql, filter, sort, limit)),
    listPartIds: (filter, sort) => queue.run((sql) => parts.listPartIds(sql, filter, sort)),
    getParts: (ids) => queue.run((sql) => parts.getParts(sql, ids)),
    countParts: () => queue.run((sql) => wholeStore.countRows(sql, 'parts')),
    findNamesakes: (name, exceptId) => queue.run((sql) => parts.findNamesakes(sql, name, exceptId)),
    async savePart(input) {
      const saved = await queue.write(
        (sql) => savePart(sql, environment, input),
        ({ part, hasMovement }) => hasMovement && tapRuns.delete(part.id),
      );
      return saved.part;
    },
    deletePart: (id) => queue.write((sql) => sql.change('DELETE FROM parts WHERE id = ?', [id])),
    reorder: (move) => queue.write((sql) => reorderPart(sql, move)),

    adjustQuantity: (partId, delta, reason, note) =>
      queue.write(
        (sql) => movements.adjustQuantity(sql, environment, { partId, delta, reason, note }),
        () => tapRuns.delete(partId),
      ),
    tapQuantity(partId, step) {
      // Timed now, not when its turn comes, so a slow write can't split a run of taps.
      const tap = { partId, step, tappedAt: environment.elapsed() };
      return queue.run(async (sql) => {
        const { run, at } = await movements.tapQuantity(sql, environment, tap, tapRuns.get(partId));
        tapRuns.set(partId, run);
        return at;
      });
    },
    listMovements: (partId) => queue.run((sql) => movements.listMovements(sql, partId)),

    listOptions: () => queue.run(options.listOptions),
    countOptionUse: () => queue.run(options.countOptionUse),
    createOption: (kind, input) =>
      queue.write((sql) => options.createOption(sql, environment, kind, input)),
    updateOption: (id, input) => queue.write((sql) => options.updateOption(sql, id, input)),
    deleteOption: (id) => queue.write((sql) => options.deleteOption(sql, environment, id)),
    reorderOption: (move) => queue.write((sql) => options.reorderOption(sql, move)),

    getSettings: () => queue.run(getSettings),
    saveSettings: (changes) => queue.write((sql) => saveSettings(sql, changes)),

    countRecords: () => queue.run(wholeStore.countRecords),
    exportAll: () => queue.run(wholeStore.exportAll),
    importAll: ({ backup }) =>
      queue.write(
        (sql) => wholeStore.importAll(sql, backup),
        () => tapRuns.clear(),
      ),
    deleteAll: () => queue.write(wholeStore.deleteAll),
    close: () => queue.close(),
  };
}

/** `firstLanguage` is used only when the database is new. */
export function openRepository(
  connect: () => Promise<Connection>,
  environment: Environment,
  firstLanguage: Language,
): Promise<Repository> {
  return openDatabase(connect, async (queue) => {
    await queue.run((sql) => ensureSettings(sql, firstLanguage));
    await queue.run(movements.prepareStockChanges);
    return createRepository(queue, environment);
  });
}
