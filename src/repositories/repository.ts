import type { CheckedBackup } from '@/core/backup/check';
import type { PartFilter } from '@/core/filter';
import type { Direction, Step } from '@/core/ledger';
import type { Move } from '@/core/ordering';
import type {
  Backup,
  Movement,
  Option,
  OptionInput,
  OptionKind,
  Part,
  PartInput,
  Preferences,
  RecordCounts,
  Settings,
  Sort,
} from '@/core/types';

export interface Namesakes {
  /** The first few, oldest first. */
  parts: Part[];
  count: number;
}

/**
 * Everything that the app stores. Calls take effect in the order in which they are made, each
 * write in one transaction. A failure rejects with a ProblemError and changes nothing.
 */
export interface Repository {
  listParts(filter: PartFilter, sort: Sort, limit?: number): Promise<Part[]>;
  /** The same list as ids alone, which is cheap enough to read whole. */
  listPartIds(filter: PartFilter, sort: Sort): Promise<string[]>;
  /** In no particular order, and without the ids that don't exist. */
  getParts(ids: readonly string[]): Promise<Part[]>;
  countParts(): Promise<number>;
  /** Other parts whose name differs only in letter case or width. */
  findNamesakes(name: string, exceptId?: string): Promise<Namesakes>;
  savePart(input: PartInput): Promise<Part>;
  deletePart(partId: string): Promise<void>;
  reorder(move: Move): Promise<void>;

  adjustQuantity(
    partId: string,
    delta: number,
    reason: Direction | 'correction',
    note: string | null,
  ): Promise<Part>;
  /** A − or + tap, which merges with the taps just before it. Gives the new `updatedAt`. */
  tapQuantity(partId: string, step: Step): Promise<string>;
  /** The 50 newest, newest first. */
  listMovements(partId: string): Promise<Movement[]>;

  listOptions(): Promise<Option[]>;
  /** How many parts use each option, by its id. */
  countOptionUse(): Promise<Map<string, number>>;
  createOption(kind: OptionKind, input: OptionInput): Promise<Option>;
  updateOption(optionId: string, input: OptionInput): Promise<Option>;
  deleteOption(optionId: string): Promise<void>;
  reorderOption(move: Move): Promise<void>;

  getSettings(): Promise<Settings>;
  saveSettings(changes: Partial<Preferences>): Promise<Settings>;

  countRecords(): Promise<RecordCounts>;
  exportAll(): Promise<Backup>;
  importAll(checked: CheckedBackup): Promise<void>;
  /** Keeps the language, and gives the settings that are left. */
  deleteAll(): Promise<Settings>;
  close(): Promise<void>;
}
