export type ProblemCode =
  | 'nameBlank'
  | 'labelBlank'
  | 'labelTaken'
  | 'labelReserved'
  | 'textTooLong'
  | 'textUnstorable'
  | 'hexFormat'
  | 'hexNotColor'
  | 'quantityBlank'
  | 'wholeNumber'
  | 'fraction'
  | 'unitUnknown'
  | 'unitOpen'
  | 'unitOther'
  | 'unitsDiffer'
  | 'notEnoughStock'
  | 'notEnoughRoom'
  | 'noRoom'
  | 'reasonMismatch'
  | 'undoTooLate'
  | 'undoInitial'
  | 'sumTooLarge'
  | 'notesTooLong'
  | 'notTheSame'
  | 'partGone'
  | 'optionGone'
  | 'storageFailed'
  | 'storageFull'
  | 'storageDamaged'
  | 'storageNewer'
  | 'programFault'
  | 'fileFailed'
  | 'fileTooLarge'
  | 'fileNotUtf8'
  | 'fileNotJson'
  | 'fileCutShort'
  | 'fileNotBackup'
  | 'fileIsCsv'
  | 'fileNeither'
  | 'fileNewer'
  | 'exportTooLarge'
  | 'csvTooLarge'
  | 'csvEncoding'
  | 'csvIsWorkbook'
  | 'csvIsBackup'
  | 'csvRowTooLong'
  | 'csvEmpty'
  | 'csvQuotes'
  | 'valueMissing'
  | 'valueType'
  | 'valueChoice'
  | 'valueInvalid'
  | 'idFormat'
  | 'idRepeated'
  | 'dateFormat'
  | 'deltaZero'
  | 'referenceMissing'
  | 'referenceKind'
  | 'runningTotal';

/** The place in a backup file that a problem is about. */
export interface FilePlace {
  section: 'parts' | 'options' | 'movements' | 'settings' | 'file';
  /** Counted from 1. */
  position?: number;
  title?: string;
  field?: string;
}

/** Why something was refused, in a form that either language can put into words. */
export interface Problem {
  code: ProblemCode;
  values?: Record<string, string | number>;
  place?: FilePlace;
}

export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(problem: Problem, cause?: unknown) {
    super(problem.code, { cause });
    this.problem = problem;
  }
}

/** For telling the user. An error that no rule or device raised is a fault of the app, and is logged. */
export function problemOf(error: unknown): Problem {
  if (error instanceof ProblemError) return error.problem;
  console.error(error);
  return { code: 'programFault' };
}

export function codeOf(error: unknown): ProblemCode | undefined {
  return error instanceof ProblemError ? error.problem.code : undefined;
}

export type Checked<T> =
  { value: T; problem?: undefined } | { value?: undefined; problem: Problem };

export interface DraftCheck<Field extends string, Input> {
  problems: Record<Field, Problem | undefined>;
  /** Null while any field has a problem. */
  input: Input | null;
}

export function refused(code: ProblemCode, values?: Problem['values']): { problem: Problem } {
  return { problem: values ? { code, values } : { code } };
}

export function valueOrThrow<T>(checked: Checked<T>): T {
  if (checked.problem) throw new ProblemError(checked.problem);
  return checked.value;
}

/** Whether the storage itself failed, as against a rule that refused something. */
export function isStorageFailure(error: unknown): boolean {
  return codeOf(error)?.startsWith('storage') ?? false;
}
