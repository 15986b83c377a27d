import type { Store } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

import { canReorder, type ListQuery } from '@/core/filter';
import { applyMove, type Move } from '@/core/ordering';
import { problemOf, type Problem } from '@/core/problem';
import type { Part } from '@/core/types';
import type { Matches, Repository } from '@/repositories/repository';

import { countMatches, isPartRow, rowsOf } from './listRows';
import type { PartCache } from './partCache';
import type { QueryState } from './querySlice';
import { Shown } from './shown';

/** What a list draws before it is scrolled, on a large phone. */
const SCREENFUL = 14;
/** Further rows are read a block at a time, ahead of the scroll. */
const BLOCK = 40;

/** The order of the rows. It changes only when the list settles, so rows hold still under taps. */
export interface Listing extends Pick<Matches, 'hidden' | 'total' | 'search' | 'lookalikes'> {
  query: ListQuery;
  /** Of parts and of headings. */
  ids: string[];
  matchCount: number;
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
  private readonly query: Store<QueryState>;
  private arriving: Part | undefined;
  private topRow = 0;
  private requests = 0;
  private early: { query: ListQuery; matches: Promise<Matches> } | undefined;

  constructor(repository: Repository, cache: PartCache, query: Store<QueryState>) {
    this.repository = repository;
    this.cache = cache;
    this.query = query;
  }

  /** Reads the order again. A failure is shown in place of the list. */
  async settle(): Promise<void> {
    const request = ++this.requests;
    const query = this.query.getState().list;
    const { arriving, early } = this;
    this.dropEarlyRead();
    if (this.state.get().listing?.query !== query) this.topRow = 0;
    try {
      const matches = await (early && isEqual(early.query, query)
        ? early.matches
        : this.read(query));
      const rows = rowsOf(matches);
      const arrival = arriving && { name: arriving.name, index: rows.indexOf(arriving.id) };
      const top = arrival && arrival.index >= 0 ? arrival.index : this.topRow;
      const first = Math.max(0, top - 1);
      await this.cache.load(rows.slice(first, first + SCREENFUL).filter(isPartRow));
      if (request !== this.requests) return;
      if (this.arriving === arriving) this.arriving = undefined;
      const { hidden, total, search, lookalikes } = matches;
      this.state.update((old) => {
        // The same array for the same order: a new one would end a drag.
        const ids = old.listing && isEqual(old.listing.ids, rows) ? old.listing.ids : rows;
        const listing = {
          query,
          ids,
          hidden,
          total,
          search,
          lookalikes,
          matchCount: countMatches(matches),
        };
        const isSame = old.listing?.query === query && isEqual(old.listing, listing);
        return isSame && !arrival ? old : { listing, arrival };
      });
    } catch (error) {
      if (request === this.requests) this.fail(error);
    }
  }

  /** Reads what is being typed, so that its answer is ready when the pause has run out. */
  readEarly(): void {
    const { typed, list } = this.query.getState();
    const query = { ...list, filter: { ...list.filter, search: typed } };
    this.early = { query, matches: this.read(query) };
    // If the answer is wanted, `settle` shows its failure.
    this.early.matches.catch(() => undefined);
  }

  dropEarlyRead(): void {
    this.early = undefined;
  }

  /** Tells the listing which row is at the top, so that it can read the rows around it. */
  showRow(index: number): void {
    if (index < 0 || index === this.topRow) return;
    this.topRow = index;
    this.readAhead();
  }

  readAhead(): void {
    const block = Math.round(this.topRow / BLOCK);
    const near = this.state
      .get()
      .listing?.ids.slice(Math.max(0, block - 1) * BLOCK, (block + 1) * BLOCK);
    this.cache.load(near?.filter(isPartRow) ?? []).catch((error: unknown) => this.fail(error));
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

  private async read({ filter, sort }: ListQuery): Promise<Matches> {
    const matches = await this.repository.findMatches(filter, sort, SCREENFUL);
    this.cache.put(matches.parts);
    return matches;
  }

  private fail(error: unknown): void {
    this.state.update(() => ({ problem: problemOf(error) }));
  }
}
