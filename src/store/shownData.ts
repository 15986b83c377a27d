import type { Store } from '@reduxjs/toolkit';

import { NOTHING_USED, type LastUsed } from '@/core/lastUsed';
import { codeOf, problemOf, type Problem } from '@/core/problem';
import type { Catalog, Repository } from '@/repositories/repository';

import { PartCache } from './partCache';
import { PartListing } from './partListing';
import { createQueryStore, optionsKnown, type QueryState } from './querySlice';
import { Shown } from './shown';

/** What is on screen, and the one way by which a write changes it. */
export class ShownData {
  readonly repository: Repository;
  readonly query: Store<QueryState>;
  readonly catalog: Shown<Catalog>;
  readonly cache: PartCache;
  readonly listing: PartListing;
  /** Counts the writes that have ended. */
  readonly revision = new Shown(0);
  /** Why no quantity can be trusted: a write may have landed, and nothing can be read. */
  readonly doubt = new Shown<Problem | undefined>(undefined);
  lastUsed: LastUsed = NOTHING_USED;
  /** A write is unconfirmed, and what it left in the database is yet to be read. */
  private isUnsure = false;

  constructor(repository: Repository, catalog: Catalog) {
    this.repository = repository;
    this.catalog = new Shown(catalog);
    this.query = createQueryStore(catalog.preferences.defaultSort);
    this.cache = new PartCache(repository);
    this.listing = new PartListing(repository, this.cache, this.query);

    let settledOn = this.query.getState().list;
    this.query.subscribe(() => {
      if (settledOn === this.query.getState().list) return;
      settledOn = this.query.getState().list;
      void this.settleList();
    });
    this.catalog.subscribe(() => this.query.dispatch(optionsKnown(this.catalog.get().options)));
  }

  async settleList(): Promise<void> {
    await Promise.all([this.rereadIfUnsure(), this.listing.settle()]);
  }

  setCatalog(changes: Partial<Catalog>): void {
    this.catalog.update((old) => ({ ...old, ...changes }));
  }

  /** Every write ends here. `show` runs before the result of any later call is taken in. */
  async write<T>(written: Promise<T>, show?: (result: T) => void): Promise<T> {
    this.listing.dropEarlyRead();
    try {
      const result = await written;
      show?.(result);
      return result;
    } catch (error) {
      this.isUnsure ||= codeOf(error) === 'writeUnconfirmed';
      throw error;
    } finally {
      await this.rereadIfUnsure();
      this.revision.update((count) => count + 1);
    }
  }

  private async rereadIfUnsure(): Promise<void> {
    if (!this.isUnsure) return;
    this.isUnsure = false;
    try {
      this.setCatalog(await this.repository.readCatalog());
      await this.cache.reread();
      this.doubt.update(() => undefined);
    } catch (error) {
      this.isUnsure = true;
      this.doubt.update(() => problemOf(error));
    }
  }
}
