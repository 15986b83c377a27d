import type { Store } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

import { canReorder, type ListQuery } from '@/core/filter';
import { applyMove, type Move } from '@/core/ordering';
import { problemOf, type Problem } from '@/core/problem';
import type { Part } from '@/core/types';
import type { Matches, Repository } from '@/repositories/repository';

import type { PartCache } from './partCache';
import { Shown } from './shown';

/** What a list draws before it is scrolled, on a large phone. */
const SCREENFUL = 14;
/** Further rows are read a block at a time, ahead of the scroll. */
const BLOCK = 40;

/** The order of the rows. It changes only when the list settles, so rows hold still under taps. */
export interface Listing extends Matches {
  query: ListQuery;
}

export interface ListState {
  listing?: Listing;
  problem?: Problem;
  /** A part to bring into view. Its index is -1 when the search or filter hides it. */
  arrival?: { name: string; index: number };
}

export class PartListing {
  readonly state = new Shown<ListState>({});
  private readonly repository: Repository;
  private readonly cache: PartCache;
  private readonly query: Store<ListQuery>;
  private arriving: Part | undefined;
  private topRow = 0;
  private requests = 0;

  constructor(repository: Repository, cache: PartCache, query: Store<ListQuery>) {
    this.repository = repository;
    this.cache = cache;
    this.query = query;
  }

  /** Reads the order again. A failure is shown in place of the list. */
  async settle(): Promise<void> {
    const request = ++this.requests;
    const query = this.query.getState();
    const { arriving } = this;
    if (this.state.get().listing?.query !== query) this.topRow = 0;
    try {
      const { parts, ...matches } = await this.repository.readList(
        query.filter,
        query.sort,
        (ids) => {
          const index = arriving ? ids.indexOf(arriving.id) : -1;
          const first = Math.max(0, (index < 0 ? this.topRow : index) - 1);
          return ids.slice(first, first + SCREENFUL);
        },
      );
      this.cache.put(parts);
      if (request !== this.requests) return;
      if (this.arriving === arriving) this.arriving = undefined;
      const arrival = arriving && { name: arriving.name, index: matches.ids.indexOf(arriving.id) };
      this.state.update((old) => {
        // The same array for the same order: a new one would end a drag.
        const ids = isEqual(old.listing?.ids, matches.ids) ? old.listing?.ids : undefined;
        const listing = { ...matches, ids: ids ?? matches.ids, query };
        const isSame = old.listing?.query === query && isEqual(old.listing, listing);
        return isSame && !arrival ? old : { listing, arrival };
      });
    } catch (error) {
      if (request === this.requests) this.fail(error);
    }
  }

  /** Tells the listing which row is at the top, so that it can read the rows around it. */
  showRow(index: number): void {
    const row = Math.max(0, Math.floor(index));
    if (row === this.topRow) return;
    this.topRow = row;
    this.readAhead();
  }

  readAhead(): void {
    const block = Math.round(this.topRow / BLOCK);
    const near = this.state
      .get()
      .listing?.ids.slice(Math.max(0, block - 1) * BLOCK, (block + 1) * BLOCK);
    this.cache.load(near ?? []).catch((error: unknown) => this.fail(error));
  }

  /** The next time that it settles, the list brings this part into view. */
  expect(part: Part | undefined): void {
    this.arriving = part;
  }

  clear(): void {
    this.arriving = undefined;
    this.state.update(() => ({}));
  }

  move(move: Move): Promise<void> {
    return this.state.attempt(this.repository.reorder(move), (state) => {
      const { listing } = state;
      if (!listing || !canReorder(listing.query) || !listing.ids.includes(move.id)) return state;
      return { ...state, listing: { ...listing, ids: applyMove(listing.ids, move) } };
    });
  }

  private fail(error: unknown): void {
    this.state.update(() => ({ problem: problemOf(error) }));
  }
}
