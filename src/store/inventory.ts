import type { Store } from '@reduxjs/toolkit';

import { afterAdjustment, NOTHING_USED, type LastUsed } from '@/core/lastUsed';
import { deltaOf, type Adjustment, type Step } from '@/core/ledger';
import { applyMove, type Move } from '@/core/ordering';
import { codeOf, isStorageFailure, ProblemError, problemOf, type Problem } from '@/core/problem';
import type {
  Backup,
  Movement,
  Option,
  OptionInput,
  OptionKind,
  Part,
  PartInput,
  Preferences,
  CsvPart,
  Sort,
  StockChange,
} from '@/core/types';
import type { Catalog, Lookups, Repository, WithOptions } from '@/repositories/repository';

import { PartCache, type LivePart } from './partCache';
import { PartListing, type ListState } from './partListing';
import {
  choiceMerged,
  createQueryStore,
  optionsKnown,
  restarted,
  sorted,
  type QueryState,
} from './querySlice';
import { Shown, type Watchable } from './shown';

/** The one place that writes, and then updates what is on screen. Screens only watch it. */
export class Inventory {
  readonly query: Store<QueryState>;
  readonly lookups: Lookups;
  readonly watch: {
    catalog: Watchable<Catalog>;
    list: Watchable<ListState>;
    part(id: string): Watchable<LivePart | undefined>;
    /** Counts the writes that have ended. */
    revision: Watchable<number>;
    /** Counts the times that all data was replaced. */
    generation: Watchable<number>;
    /** Why no quantity can be trusted: a write may have landed, and nothing can be read. */
    doubt: Watchable<Problem | undefined>;
    /** Becomes true only as the user comes back to the list, never while they are using it. */
    isBackupDue: Watchable<boolean>;
  };
  lastUsed: Readonly<LastUsed> = NOTHING_USED;

  private readonly repository: Repository;
  private readonly catalog: Shown<Catalog>;
  private readonly cache: PartCache;
  private readonly listing: PartListing;
  private readonly revision = new Shown(0);
  private readonly generation = new Shown(0);
  private readonly isBackupDue = new Shown(false);
  private readonly doubt = new Shown<Problem | undefined>(undefined);
  /** A write is unconfirmed, and what it left in the database is yet to be read. */
  private isUnsure = false;

  static async open(repository: Repository): Promise<Inventory> {
    const inventory = new Inventory(repository, await repository.readCatalog());
    await inventory.settleList();
    return inventory;
  }

  private constructor(repository: Repository, catalog: Catalog) {
    this.repository = this.lookups = repository;
    this.catalog = new Shown(catalog);
    this.query = createQueryStore(catalog.preferences.defaultSort);
    this.cache = new PartCache(repository);
    this.listing = new PartListing(repository, this.cache, this.query);
    this.watch = {
      catalog: this.catalog,
      list: this.listing.state,
      part: (id) => this.cache.of(id),
      revision: this.revision,
      generation: this.generation,
      doubt: this.doubt,
      isBackupDue: this.isBackupDue,
    };
    let query = this.query.getState().list;
    this.query.subscribe(() => {
      if (query === this.query.getState().list) return;
      query = this.query.getState().list;
      void this.settleList();
    });
    this.catalog.subscribe(() => this.query.dispatch(optionsKnown(this.catalog.get().options)));
  }

  async settleList(): Promise<void> {
    await Promise.all([this.rereadAfterFailure(), this.listing.settle()]);
  }

  /** The user has come back to the list, perhaps after freeing some space. */
  async resume(): Promise<void> {
    await this.settleList();
    await this.finishWipe();
    // If nothing can be read, the list is already saying so.
    const isDue = await this.repository.isBackupDue().catch(() => false);
    this.isBackupDue.update(() => isDue);
  }

  showRow(index: number): void {
    this.listing.showRow(index);
  }

  readSearchEarly(): void {
    this.listing.readEarly();
  }

  /** Reads the rows that a scroll would come to next. */
  readAhead(): void {
    this.listing.readAhead();
  }

  /** Reads a part after any writes that are under way. */
  async readPart(id: string): Promise<Part> {
    const [part] = await this.repository.getParts([id]);
    if (!part) throw new ProblemError({ code: 'partGone' });
    this.cache.put([part]);
    return part;
  }

  tap(id: string, step: Step): Promise<void> {
    return this.write(this.cache.tap(id, step));
  }

  adjust(id: string, adjustment: Adjustment, attemptId?: string): Promise<StockChange> {
    const { mode, amount, note } = adjustment;
    const written =
      mode === 'count'
        ? this.repository.countStock(id, amount, note, attemptId)
        : this.repository.adjustQuantity(id, deltaOf(mode, amount), mode, note, attemptId);
    return this.write(written, ({ part }) => {
      this.cache.put([part]);
      this.lastUsed = afterAdjustment(this.lastUsed, adjustment, part.updatedAt);
    });
  }

  /** Adds a bag that was entered in the form to a part that is already owned. */
  addToOwned(
    id: string,
    amount: number,
    note: string | null,
    attemptId?: string,
  ): Promise<StockChange> {
    const written = this.repository.adjustQuantity(id, amount, 'replenish', note, attemptId);
    return this.write(written, ({ part }) => this.receive(part));
  }

  undo(movement: Movement): Promise<Part> {
    return this.write(this.repository.undoMovement(movement), (part) => this.cache.put([part]));
  }

  savePart(input: PartInput, attemptId?: string): Promise<StockChange> {
    return this.write(this.repository.savePart(input, attemptId), ({ part, options }) => {
      if (options) this.setCatalog({ options });
      if (input.id) this.cache.put([part]);
      else this.receive(part);
    });
  }

  deletePart(id: string): Promise<void> {
    return this.write(this.repository.deletePart(id), () => {
      this.cache.forget([id]);
      this.listing.expect(undefined);
      void this.settleList();
    });
  }

  async movePart(move: Move): Promise<void> {
    try {
      await this.write(this.listing.move(move));
    } catch (error) {
      await this.settleList();
      throw error;
    }
  }

  async moveToTop(part: Part): Promise<void> {
    await this.movePart({ id: part.id, afterId: null });
    if (this.query.getState().list.sort === 'custom') this.listing.expect(part);
  }

  createOption(kind: OptionKind, input: OptionInput): Promise<Option> {
    return this.writeOption(this.repository.createOption(kind, input));
  }

  /** Gives the option that has this label already, if there is one. */
  ensureOption(kind: OptionKind, input: OptionInput): Promise<Option> {
    return this.writeOption(this.repository.ensureOption(kind, input));
  }

  updateOption(id: string, input: OptionInput): Promise<Option> {
    return this.writeOption(this.repository.updateOption(id, input));
  }

  deleteOption(option: Option): Promise<void> {
    return this.write(this.repository.deleteOption(option.id), () => {
      this.replaceInParts(option, null);
      this.catalog.update((old) => ({
        ...old,
        options: old.options.filter(({ id }) => id !== option.id),
      }));
    });
  }

  async mergeOption(option: Option, heirId: string): Promise<void> {
    await this.write(this.repository.mergeOption(option.id, heirId), ({ options }) => {
      this.replaceInParts(option, heirId);
      this.query.dispatch(choiceMerged({ id: option.id, kind: option.kind, heirId }));
      this.setCatalog({ options });
    });
  }

  moveOption(move: Move): Promise<void> {
    const moved = (old: Catalog): Catalog => {
      const byId = new Map(old.options.map((option) => [option.id, option]));
      return {
        ...old,
        options: applyMove([...byId.keys()], move).flatMap((id) => byId.get(id) ?? []),
      };
    };
    return this.write(this.catalog.attempt(this.repository.reorderOption(move), moved));
  }

  savePreferences(changes: Partial<Preferences>): Promise<void> {
    return this.write(this.repository.savePreferences(changes), () => {
      this.catalog.update((old) => ({ ...old, preferences: { ...old.preferences, ...changes } }));
      if (changes.defaultSort) this.query.dispatch(sorted(changes.defaultSort));
    });
  }

  async recordExport(): Promise<void> {
    await this.write(this.repository.recordExport(), (lastExportAt) => {
      this.setCatalog({ lastExportAt });
      this.isBackupDue.update(() => false);
    });
  }

  postponeBackup(): Promise<void> {
    return this.write(this.repository.postponeBackup(), () => this.isBackupDue.update(() => false));
  }

  importBackup(backup: Backup): Promise<void> {
    return this.startAfresh(this.repository.importAll(backup));
  }

  addCsvParts(parts: readonly CsvPart[], attemptId?: string): Promise<void> {
    return this.startAfresh(
      this.repository.addCsvParts(parts, attemptId),
      this.query.getState().list.sort,
    );
  }

  /** The catalog then says whether the wipe is still to be done. */
  async deleteAll(): Promise<void> {
    await this.startAfresh(this.repository.deleteAll());
    await this.finishWipe();
  }

  /** Every write ends here. `show` runs before the result of any later call is taken in. */
  private async write<T>(written: Promise<T>, show?: (result: T) => void): Promise<T> {
    this.listing.dropEarlyRead();
    try {
      const result = await written;
      show?.(result);
      return result;
    } catch (error) {
      this.isUnsure ||= codeOf(error) === 'writeUnconfirmed';
      throw error;
    } finally {
      await this.rereadAfterFailure();
      this.revision.update((count) => count + 1);
    }
  }

  private async rereadAfterFailure(): Promise<void> {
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

  private async finishWipe(): Promise<void> {
    if (!this.catalog.get().needsWipe) return;
    try {
      await this.repository.wipe();
      this.setCatalog({ needsWipe: false });
    } catch (error) {
      // Nothing is lost, and the next return to the list tries again.
      if (!isStorageFailure(error)) throw error;
    }
  }

  private async writeOption(written: Promise<WithOptions<{ option: Option }>>): Promise<Option> {
    return (await this.write(written, ({ options }) => this.setCatalog({ options }))).option;
  }

  private async startAfresh(written: Promise<Catalog>, sort?: Sort): Promise<void> {
    await this.write(written, (catalog) => {
      this.listing.clear();
      this.cache.forget();
      this.lastUsed = NOTHING_USED;
      this.setCatalog(catalog);
      this.query.dispatch(restarted(sort ?? catalog.preferences.defaultSort));
      this.generation.update((count) => count + 1);
    });
  }

  private replaceInParts({ id, kind }: Option, heirId: string | null): void {
    const field = `${kind}Id` as const;
    this.cache.updateAll((part) => (part[field] === id ? { ...part, [field]: heirId } : part));
  }

  private receive(part: Part): void {
    this.cache.put([part]);
    this.listing.expect(part);
    this.lastUsed = { ...this.lastUsed, partId: part.id };
  }

  private setCatalog(changes: Partial<Catalog>): void {
    this.catalog.update((old) => ({ ...old, ...changes }));
  }
}
