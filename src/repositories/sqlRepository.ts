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
  // In memory only: a tap never merges across a restart.
  const tapRuns = new Map<string, movements.TapRun>();

  return {
    listParts: (filter, sort, limit) =>
      queue.read((sql) => parts.listParts(sql, filter, sort, limit)),
    listPartIds: (filter, sort) => queue.read((sql) => parts.listPartIds(sql, filter, sort)),
    getParts: (ids) => queue.read((sql) => parts.getParts(sql, ids)),
    countParts: () => queue.read((sql) => wholeStore.countRows(sql, 'parts')),
    findNamesakes: (name, exceptId) =>
      queue.read((sql) => parts.findNamesakes(sql, name, exceptId)),
    savePart: (input) => queue.write((sql) => savePart(sql, environment, input)),
    deletePart: (id) => queue.write((sql) => sql.change('DELETE FROM parts WHERE id = ?', [id])),
    reorder: (move) => queue.write((sql) => reorderPart(sql, move)),

    adjustQuantity: (partId, delta, reason, note) =>
      queue.write((sql) =>
        movements.adjustQuantity(sql, environment, { partId, delta, reason, note }),
      ),
    async tapQuantity(partId, step) {
      // Timed now, not when its turn comes, so a slow write can't split a run of taps.
      const tap = { partId, step, tappedAt: environment.elapsed() };
      const { part } = await queue.write(
        (sql) => movements.tapQuantity(sql, environment, tap, tapRuns.get(partId)),
        ({ run }) => tapRuns.set(partId, run),
      );
      return part;
    },
    listMovements: (partId) => queue.read((sql) => movements.listMovements(sql, partId)),

    listOptions: () => queue.read(options.listOptions),
    countOptionUse: () => queue.read(options.countOptionUse),
    createOption: (kind, input) =>
      queue.write((sql) => options.createOption(sql, environment, kind, input)),
    updateOption: (id, input) => queue.write((sql) => options.updateOption(sql, id, input)),
    deleteOption: (id) => queue.write((sql) => options.deleteOption(sql, environment, id)),
    reorderOption: (move) => queue.write((sql) => options.reorderOption(sql, move)),

    getSettings: () => queue.read(getSettings),
    saveSettings: (changes) => queue.write((sql) => saveSettings(sql, changes)),

    countRecords: () => queue.read(wholeStore.countRecords),
    exportAll: () => queue.read(wholeStore.exportAll),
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
    await queue.write((sql) => ensureSettings(sql, firstLanguage));
    return createRepository(queue, environment);
  });
}
