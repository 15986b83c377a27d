export const OPTION_KINDS = ['category', 'color', 'size'] as const;
export type OptionKind = (typeof OPTION_KINDS)[number];

export const REASONS = ['replenish', 'consume', 'correction', 'initial'] as const;
export type Reason = (typeof REASONS)[number];

export const SORTS = ['custom', 'name', 'quantityAsc', 'updatedDesc'] as const;
export type Sort = (typeof SORTS)[number];

export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** What a quantity counts. A part without one is counted in pieces. */
export const UNITS = ['g', 'cm', 'm', 'pair', 'pack', 'strand'] as const;
export type Unit = (typeof UNITS)[number];

/** The version of the backup format and of the Settings row. */
export const SCHEMA_VERSION = 3;

export interface Part {
  id: string;
  name: string;
  categoryId: string | null;
  colorId: string | null;
  sizeId: string | null;
  quantity: number;
  unit: Unit | null;
  note: string | null;
  customIndex: number;
  createdAt: string;
  updatedAt: string;
}

export type Stock = Pick<Part, 'quantity' | 'unit'>;

export type Attributes = Pick<Part, `${OptionKind}Id`>;

export interface PartInput extends Attributes {
  /** Absent for a new part. */
  id?: string;
  name: string;
  /** Absent leaves the stored quantity alone. */
  quantity?: number;
  unit: Unit | null;
  note: string | null;
  /** Options given by their label, in place of an id. Missing ones are created with the part. */
  labelled?: LabelledOptions;
}

export interface Option {
  id: string;
  kind: OptionKind;
  label: string;
  hex: string | null;
  sortIndex: number;
  createdAt: string;
}

export type OptionInput = Pick<Option, 'label' | 'hex'>;

export type LabelledOptions = Partial<Record<OptionKind, OptionInput>>;

/** A part as a spreadsheet gives it: checked, with labels in place of ids. */
export type CsvPart = Omit<
  Part,
  'id' | keyof Attributes | 'customIndex' | 'createdAt' | 'updatedAt'
> &
  Record<OptionKind, string | null>;

export interface Movement {
  id: string;
  partId: string;
  delta: number;
  reason: Reason;
  note: string | null;
  at: string;
  quantityAfter: number;
  unit: Unit | null;
  /** Set on a conversion: the unit of the quantity before it. */
  convertedFrom: Unit | 'pieces' | null;
}

/** A part after a write, with the movement that it logged, if any. */
export interface StockChange {
  part: Part;
  movement: Movement | null;
}

export interface Preferences {
  defaultSort: Sort;
  language: Language;
}

export interface Settings extends Preferences {
  schemaVersion: number;
}

export interface Backup {
  schemaVersion: number;
  parts: Part[];
  options: Option[];
  movements: Movement[];
  settings: Settings;
}

/** A file that the user picked and that has not been read yet. */
export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

export type RecordCounts = Record<'parts' | 'options' | 'movements', number>;

/** What is known of a write whose outcome couldn't be read at once. */
export type Doubt = 'unknown' | 'stored' | 'lost';

/** What the rules need from the device. */
export interface Environment {
  makeUuid(): string;
  /** The wall clock, as an ISO date. It can be set back. */
  now(): string;
  /** Milliseconds on a clock that only runs forward. */
  elapsed(): number;
  pause(milliseconds: number): Promise<void>;
}
