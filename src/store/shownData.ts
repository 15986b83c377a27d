import type { Store } from '@reduxjs/toolkit';

import { NOTHING_USED, type LastUsed } from '@/core/lastUsed';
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
  lastUsed: LastUsed = NOTHING_USED;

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
      void this.listing.settle();
    });
    this.catalog.subscribe(() => this.query.dispatch(optionsKnown(this.catalog.get().options)));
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
    } finally {
      this.revision.update((count) => count + 1);
    }
  }
}
