import type { Store } from '@reduxjs/toolkit';

import { afterAdjustment, type LastUsed } from '@/core/lastUsed';
import { deltaOf, type Adjustment, type Step } from '@/core/ledger';
import type { Move } from '@/core/ordering';
import { ProblemError } from '@/core/problem';
import type { Movement, Part, PartInput, Preferences, StockChange } from '@/core/types';
import type { Catalog, Lookups, Repository } from '@/repositories/repository';

import { OptionWrites } from './optionWrites';
import type { LivePart } from './partCache';
import type { ListState } from './partListing';
import { sorted, type QueryState } from './querySlice';
import type { Watchable } from './shown';
import { ShownData } from './shownData';
import { WholeData } from './wholeData';

/** The one place that writes, and then updates what is on screen. Screens call it and watch it. */
export class Inventory {
  readonly query: Store<QueryState>;
  readonly lookups: Lookups;
  readonly onDoubt: Repository['onDoubt'];
  readonly options: OptionWrites;
  readonly all: WholeData;
  readonly watch: {
    catalog: Watchable<Catalog>;
    list: Watchable<ListState>;
    part(id: string): Watchable<LivePart | undefined>;
    revision: Watchable<number>;
    generation: Watchable<number>;
    isBackupDue: Watchable<boolean>;
  };

  private readonly repository: Repository;
  private readonly data: ShownData;

  static async open(repository: Repository): Promise<Inventory> {
    const inventory = new Inventory(new ShownData(repository, await repository.readCatalog()));
    await inventory.settleList();
    return inventory;
  }

  private constructor(data: ShownData) {
    this.data = data;
    this.repository = this.lookups = data.repository;
    this.onDoubt = data.repository.onDoubt;
    this.query = data.query;
    this.options = new OptionWrites(data);
    this.all = new WholeData(data);
    this.watch = {
      catalog: data.catalog,
      list: data.listing.state,
      part: (id) => data.cache.of(id),
      revision: data.revision,
      generation: this.all.generation,
      isBackupDue: this.all.isBackupDue,
    };
  }

  get lastUsed(): Readonly<LastUsed> {
    return this.data.lastUsed;
  }

  settleList(): Promise<void> {
    return this.data.listing.settle();
  }

  /** The user has come back to the list. */
  async resume(): Promise<void> {
    await this.settleList();
    await this.all.catchUp();
  }

  showRow(index: number): void {
    this.data.listing.showRow(index);
  }

  readSearchEarly(): void {
    this.data.listing.readEarly();
  }

  /** Reads the rows that a scroll would come to next. */
  readAhead(): void {
    this.data.listing.readAhead();
  }

  /** Reads a part after any writes that are under way. */
  async readPart(id: string): Promise<Part> {
    const [part] = await this.repository.getParts([id]);
    if (!part) throw new ProblemError({ code: 'partGone' });
    this.data.cache.put([part]);
    return part;
  }

  /** Adjust goes back to Consume. */
  endAdjustRun(): void {
    this.data.lastUsed = { ...this.data.lastUsed, run: undefined };
  }

  tap(id: string, step: Step): Promise<void> {
    this.endAdjustRun();
    return this.data.write(this.data.cache.tap(id, step));
  }

  adjust(id: string, adjustment: Adjustment): Promise<StockChange> {
    const { mode, amount, note } = adjustment;
    const written =
      mode === 'count'
        ? this.repository.countStock(id, amount, note)
        : this.repository.adjustQuantity(id, deltaOf(mode, amount), mode, note);
    return this.data.write(written, ({ part }) => {
      this.data.cache.put([part]);
      this.data.lastUsed = afterAdjustment(this.data.lastUsed, adjustment, part.updatedAt);
    });
  }

  /** Adds a bag that was entered in the form to a part that is already owned. */
  addToOwned(id: string, amount: number, note: string | null): Promise<StockChange> {
    const written = this.repository.adjustQuantity(id, amount, 'replenish', note);
    return this.data.write(written, ({ part }) => this.receive(part));
  }

  undo(movement: Movement): Promise<Part> {
    return this.data.write(this.repository.undoMovement(movement), (part) =>
      this.data.cache.put([part]),
    );
  }

  savePart(input: PartInput): Promise<StockChange> {
    return this.data.write(this.repository.savePart(input), ({ part, options }) => {
      if (options) this.data.setCatalog({ options });
      if (input.id) this.data.cache.put([part]);
      else this.receive(part);
    });
  }

  deletePart(id: string): Promise<void> {
    return this.data.write(this.repository.deletePart(id), () => this.drop(id));
  }

  combineParts(id: string, otherId: string): Promise<StockChange> {
    return this.data.write(this.repository.combineParts(id, otherId), ({ part }) => {
      this.data.cache.put([part]);
      this.drop(part.id === id ? otherId : id);
    });
  }

  movePart(move: Move): Promise<void> {
    return this.data.write(this.data.listing.move(move));
  }

  async moveToTop(part: Part): Promise<void> {
    await this.movePart({ id: part.id, afterId: null });
    if (this.query.getState().list.sort === 'custom') this.data.listing.expect(part);
  }

  savePreferences(changes: Partial<Preferences>): Promise<void> {
    return this.data.write(this.repository.savePreferences(changes), () => {
      this.data.catalog.update((old) => ({
        ...old,
        preferences: { ...old.preferences, ...changes },
      }));
      if (changes.defaultSort) this.query.dispatch(sorted(changes.defaultSort));
    });
  }

  private drop(id: string): void {
    this.data.cache.forget([id]);
    this.data.listing.expect(undefined);
    void this.settleList();
  }

  private receive(part: Part): void {
    this.data.cache.put([part]);
    this.data.listing.expect(part);
    this.data.lastUsed = { ...this.data.lastUsed, partId: part.id };
  }
}
