import { NOTHING_USED } from '@/core/lastUsed';
import { isStorageFailure } from '@/core/problem';
import type { Backup, CsvPart, Sort } from '@/core/types';
import type { Catalog } from '@/repositories/repository';

import { restarted } from './querySlice';
import { Shown } from './shown';
import type { ShownData } from './shownData';

/** Work on all of the data: imports, deletion, and keeping track of backups. */
export class WholeData {
  /** Counts the times that all data was replaced. */
  readonly generation = new Shown(0);
  /** Becomes true only as the user comes back to the list, never while they are using it. */
  readonly isBackupDue = new Shown(false);
  private readonly data: ShownData;

  constructor(data: ShownData) {
    this.data = data;
  }

  importBackup(backup: Backup): Promise<void> {
    return this.startAfresh(this.data.repository.importAll(backup));
  }

  addCsvParts(parts: readonly CsvPart[]): Promise<void> {
    const { repository, query } = this.data;
    return this.startAfresh(repository.addCsvParts(parts), query.getState().list.sort);
  }

  /** The catalog then says whether the wipe is still to be done. */
  async deleteAll(): Promise<void> {
    await this.startAfresh(this.data.repository.deleteAll());
    await this.finishWipe();
  }

  async recordExport(): Promise<void> {
    await this.data.write(this.data.repository.recordExport(), (lastExportAt) => {
      this.data.setCatalog({ lastExportAt });
      this.isBackupDue.update(() => false);
    });
  }

  postponeBackup(): Promise<void> {
    return this.data.write(this.data.repository.postponeBackup(), () =>
      this.isBackupDue.update(() => false),
    );
  }

  /** For when the user comes back: time has passed, and they may have freed some space. */
  async catchUp(): Promise<void> {
    await this.finishWipe();
    // If nothing can be read, the list is already saying so.
    const isDue = await this.data.repository.isBackupDue().catch(() => false);
    this.isBackupDue.update(() => isDue);
  }

  private async finishWipe(): Promise<void> {
    if (!this.data.catalog.get().needsWipe) return;
    try {
      await this.data.repository.wipe();
      this.data.setCatalog({ needsWipe: false });
    } catch (error) {
      // Nothing is lost, and the next return to the list tries again.
      if (!isStorageFailure(error)) throw error;
    }
  }

  private async startAfresh(written: Promise<Catalog>, sort?: Sort): Promise<void> {
    const { data } = this;
    await data.write(written, (catalog) => {
      data.listing.clear();
      data.cache.forget();
      data.lastUsed = NOTHING_USED;
      data.setCatalog(catalog);
      data.query.dispatch(restarted(sort ?? catalog.preferences.defaultSort));
      this.generation.update((count) => count + 1);
    });
  }
}
