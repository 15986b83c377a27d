import { isBlank } from '@/core/fields';
import type { PartFilter } from '@/core/filter';
import { extendRun, type TapRun } from '@/core/ledger';
import { searchFor, type KeyedLabel } from '@/core/search/rule';
import type { Environment, Language, Option, Sort, StockChange } from '@/core/types';
import type { Connection, Sql } from '@/db/connection';
import { openConnection } from '@/db/open';
import { DatabaseQueue, type WriteJob } from '@/db/queue';

import * as backups from './backupDates';
import { addCsvParts, listCsvParts } from './csvParts';
import { reorderPart } from './customOrder';
import { findMatches } from './matches';
import * as movements from './movements';
import * as options from './options';
import { findNamesakes, suggestNames } from './ownedNames';
import * as parts from './partQueries';
import type { Catalog, Matches, Repository, WithOptions } from './repository';
import { combineParts, countSameParts, findLookalikes, findSameParts } from './sameParts';
import { savePart } from './savePart';
import { ensureSettings, readCatalog, savePreferences } from './settings';
import * as wholeStore from './wholeStore';

/** Connects on first use, and again after a failure. `firstLanguage` is for a new database. */
export function createRepository(
  connect: () => Promise<Connection>,
  environment: Environment,
  firstLanguage: Language,
): Repository {
  // By part. Any other change to a part ends its run, and a new connection ends them all.
  const tapRuns = new Map<string, TapRun>();
  const queue = new DatabaseQueue(() => {
    tapRuns.clear();
    return openConnection(connect, async (sql) => {
      await movements.prepareStockChanges(sql);
      await ensureSettings(sql, firstLanguage);
    });
  }, environment);

  // Read for the first search after a write, so that the next ones take one statement.
  let labels: KeyedLabel[] | undefined;
  let lookalikes: Set<string> | undefined;
  const write = <T>(job: WriteJob<T>): Promise<T> =>
    queue.write((sql, writeId) => {
      labels = lookalikes = undefined;
      return job(sql, writeId);
    });

  async function match(
    sql: Sql,
    filter: PartFilter,
    sort: Sort,
    firstParts: number,
  ): Promise<Matches> {
    const search = isBlank(filter.search)
      ? undefined
      : searchFor(filter.search, (labels ??= await options.listKeyedLabels(sql)));
    lookalikes ??= await findLookalikes(sql);
    return { ...(await findMatches(sql, search, { filter, sort, firstParts })), lookalikes };
  }

  const changeStock = <T extends StockChange>(job: (sql: Sql) => Promise<T>): Promise<T> =>
    write(async (sql) => {
      const change = await job(sql);
      tapRuns.delete(change.part.id);
      return change;
    });
  const changeOption = (
    job: (sql: Sql) => Promise<Option>,
  ): Promise<WithOptions<{ option: Option }>> =>
    write(async (sql) => ({
      option: await job(sql),
      options: await options.listOptions(sql),
    }));
  const andCatalog =
    (job: WriteJob<void>): WriteJob<Catalog> =>
    async (sql, writeId) => {
      tapRuns.clear();
      await job(sql, writeId);
      return readCatalog(sql);
    };

  return {
    onDoubt: (listener) => void (queue.onDoubt = listener),
    findMatches: (filter, sort, firstParts = 0) =>
      queue.run((sql) => match(sql, filter, sort, firstParts)),
    listParts: (filter, sort) =>
      queue.run(async (sql) => {
        const { exact, partial } = await match(sql, filter, sort, 0);
        return parts.getParts(sql, [...exact, ...partial]);
      }),
    getParts: (ids) => queue.run((sql) => parts.getParts(sql, ids)),
    findNamesakes: (name) => queue.run((sql) => findNamesakes(sql, name)),
    findSameParts: (id) => queue.run((sql) => findSameParts(sql, id)),
    suggestNames: (typed) => queue.run((sql) => suggestNames(sql, typed)),
    savePart: (input) =>
      changeStock(async (sql) => ({
        ...(await savePart(sql, environment, input)),
        options: input.labelled && (await options.listOptions(sql)),
      })),
    deletePart: (id) => write((sql) => parts.deletePart(sql, id)),
    combineParts: (id, otherId) =>
      changeStock((sql) => combineParts(sql, environment, id, otherId)),
    reorder: (move) => write((sql) => reorderPart(sql, move)),

    adjustQuantity: (partId, delta, reason, note) =>
      changeStock((sql) =>
        movements.adjustQuantity(sql, environment, { partId, reason, note }, delta),
      ),
    countStock: (partId, quantity, note) =>
      changeStock((sql) =>
        movements.countStock(sql, environment, { partId, reason: 'correction', note }, quantity),
      ),
    tapQuantity(partId, step) {
      // Timed now, not when its turn comes, so a slow write can't split a run of taps.
      const tap = { partId, step, tappedAt: environment.elapsed() };
      return queue.commit(async (_, writeId) => {
        const run = extendRun(tapRuns.get(partId), tap, writeId);
        const at = environment.now();
        const send = (sql: Sql): Promise<void> =>
          movements.writeTap(sql, tap, run, at, writeId).then(() => void tapRuns.set(partId, run));
        return { send, result: at };
      });
    },
    undoMovement: (movement) =>
      write(async (sql) => {
        const part = await movements.undoMovement(sql, environment, movement);
        tapRuns.delete(part.id);
        return part;
      }),
    readHistory: (partId) => queue.run((sql) => movements.readHistory(sql, partId)),

    readCatalog: () => queue.run(readCatalog),
    countOptionUse: () => queue.run(options.countOptionUse),
    createOption: (kind, input) =>
      changeOption((sql) => options.createOption(sql, environment, kind, input)),
    ensureOption: (kind, input) =>
      changeOption((sql) => options.ensureOption(sql, environment, kind, input)),
    updateOption: (id, input) => changeOption((sql) => options.updateOption(sql, id, input)),
    mergeOption: (id, heirId, hex = null) =>
      write(async (sql) => {
        const option = await options.mergeOption(sql, id, heirId, hex);
        const sameParts = await countSameParts(sql, option);
        return { option, sameParts, options: await options.listOptions(sql) };
      }),
    deleteOption: (id) => write((sql) => options.deleteOption(sql, id)),
    reorderOption: (move) => write((sql) => options.reorderOption(sql, move)),

    savePreferences: (changes) => write((sql) => savePreferences(sql, changes)),
    recordExport: () => write((sql, id) => backups.recordExport(sql, environment.now(), id)),
    isBackupDue: () => queue.run((sql) => backups.isBackupDue(sql, environment.now())),
    postponeBackup: () => write((sql) => backups.postpone(sql, environment.now())),

    countRecords: () => queue.run(wholeStore.countRecords),
    exportAll: () => queue.run(wholeStore.exportAll),
    listCsvParts: () => queue.run(listCsvParts),
    importAll: (backup) =>
      write(andCatalog((sql, id) => wholeStore.importAll(sql, backup, environment.now(), id))),
    addCsvParts: (rows) => write(andCatalog((sql) => addCsvParts(sql, environment, rows))),
    deleteAll: () => write(andCatalog(wholeStore.deleteAll)),
    wipe: () => queue.run(wholeStore.wipe),
    close: () => queue.close(),
  };
}
