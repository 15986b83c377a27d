import type { PartWithHistory } from '@/core/combining';
import type { PartFilter } from '@/core/filter';
import type { Direction, Step } from '@/core/ledger';
import type { Move } from '@/core/ordering';
import type { Search } from '@/core/search/rule';
import type {
  Backup,
  Doubt,
  Movement,
  Option,
  OptionInput,
  OptionKind,
  Part,
  PartInput,
  Preferences,
  RecordCounts,
  CsvPart,
  Sort,
  StockChange,
} from '@/core/types';

export interface Matches {
  /** Without a search, all that pass the filter. */
  exact: string[];
  partial: string[];
  /** Counting those that the filter hides. */
  hasExact: boolean;
  /** Only when nothing is exact: the parts that would, but for one word. */
  closest: { leftOut: string; ids: string[] }[];
  /** The first few of all those, whole, if they were asked for. */
  parts: Part[];
  /** Matches of the search that the filter keeps out. */
  hidden: number;
  /** All parts, matching or not. */
  total: number;
  search?: Search;
  /** The parts that only their note tells from another. */
  lookalikes: ReadonlySet<string>;
}

export interface History {
  /** The 50 newest, newest first. */
  movements: Movement[];
  isCut: boolean;
}

/** The small tables, which nearly every screen needs. */
export interface Catalog {
  options: Option[];
  preferences: Preferences;
  lastExportAt: string | null;
  /** All data was deleted, and its traces are still in the files. */
  needsWipe: boolean;
}

/** A write that may add or move options gives them all, as they stood at its commit. */
export type WithOptions<T> = T & { options: Option[] };

/** Reads that no screen keeps a copy of: it asks again after a write. */
export interface Lookups {
  findMatches(filter: PartFilter, sort: Sort, firstParts?: number): Promise<Matches>;
  /** The parts whose names read like this one, newest first. */
  findNamesakes(name: string): Promise<Part[]>;
  /** The part, and then those that are the same as it. */
  findSameParts(partId: string): Promise<PartWithHistory[]>;
  suggestNames(typed: string): Promise<string[]>;
  readHistory(partId: string): Promise<History>;
  /** How many parts use each option, by its id. */
  countOptionUse(): Promise<Map<string, number>>;
  countRecords(): Promise<RecordCounts>;
  listCsvParts(): Promise<CsvPart[]>;
  exportAll(): Promise<Backup>;
}

/**
 * Everything that the app stores. Calls take effect in the order in which they are made, each
 * write in one transaction. A failure rejects with a ProblemError, and has changed nothing.
 */
export interface Repository extends Lookups {
  /** While a write's outcome is unknown, its call waits, and so does every later one. */
  onDoubt(listener: (doubt: Doubt) => void): void;
  listParts(filter: PartFilter, sort: Sort): Promise<Part[]>;
  /** Without the ids that don't exist. */
  getParts(ids: readonly string[]): Promise<Part[]>;
  savePart(input: PartInput): Promise<StockChange & { options?: Option[] }>;
  deletePart(partId: string): Promise<void>;
  /** Joins two parts that are the same, and gives the one that stays. */
  combineParts(partId: string, otherId: string): Promise<StockChange>;
  reorder(move: Move): Promise<void>;

  adjustQuantity(
    partId: string,
    delta: number,
    reason: Direction | 'correction',
    note: string | null,
  ): Promise<StockChange>;
  /** Sets the quantity to what was counted. The same number logs nothing. */
  countStock(partId: string, quantity: number, note: string | null): Promise<StockChange>;
  /** A − or + tap, which merges with the taps just before it. Gives the new `updatedAt`. */
  tapQuantity(partId: string, step: Step): Promise<string>;
  /** Takes a movement back, if it is still its part's newest. */
  undoMovement(movement: Pick<Movement, 'id' | 'partId'>): Promise<Part>;

  readCatalog(): Promise<Catalog>;
  createOption(kind: OptionKind, input: OptionInput): Promise<WithOptions<{ option: Option }>>;
  /** Like `createOption`, but gives the option that has this label already, if there is one. */
  ensureOption(kind: OptionKind, input: OptionInput): Promise<WithOptions<{ option: Option }>>;
  updateOption(optionId: string, input: OptionInput): Promise<WithOptions<{ option: Option }>>;
  /** The parts of one option take another, and the first is deleted. */
  mergeOption(
    optionId: string,
    heirId: string,
    hex?: string | null,
  ): Promise<WithOptions<{ option: Option; sameParts: number }>>;
  deleteOption(optionId: string): Promise<void>;
  reorderOption(move: Move): Promise<void>;

  savePreferences(changes: Partial<Preferences>): Promise<void>;
  /** Notes that a backup was exported, and gives the time. */
  recordExport(): Promise<string>;
  /** Whether there are changes that no backup holds, and it is time to say so. */
  isBackupDue(): Promise<boolean>;
  postponeBackup(): Promise<void>;

  /** Replaces everything. The backup must have passed `checkBackup`. */
  importAll(backup: Backup): Promise<Catalog>;
  addCsvParts(parts: readonly CsvPart[]): Promise<Catalog>;
  /** Keeps the language. */
  deleteAll(): Promise<Catalog>;
  /** Leaves nothing of deleted data in the database's files. It needs some free space. */
  wipe(): Promise<void>;
  close(): Promise<void>;
}
