// Checks each record of a backup by itself: its types and its field rules.
import * as z from 'zod/mini';

import { checkCount, checkHex, STORED_TEXT } from '../fields';
import { ProblemError, refused, type Checked, type FilePlace, type Problem } from '../problem';
import { LANGUAGES, OPTION_KINDS, REASONS, SCHEMA_VERSION, SORTS, UNITS } from '../types';
import type { Backup, Movement, Option, Part } from '../types';

const TITLE_LENGTH = 60;
const LONGEST_DATE = 64;
const ISO_DATE = z.regexes.datetime({ offset: true });

/** A shape whose value then passes through one of the app's own rules. */
function ruled<In, Out>(
  shape: z.ZodMiniType<In>,
  rule: (value: In) => Checked<Out>,
  path: string[] = [],
): z.ZodMiniType<Out> {
  const apply = z.transform((input: In, { issues }) => {
    const { value, problem } = rule(input);
    if (problem) issues.push({ code: 'custom', input, path: [...path], params: problem });
    return value as Out;
  });
  return z.pipe(shape, apply);
}

/** Dates are stored in UTC, in one spelling, so that they sort as text. */
function checkDate(typed: string): Checked<string> {
  if (typed.length > LONGEST_DATE) return refused('dateFormat');
  // Scripts that edit a backup often write a space for the T, or +0900 for +09:00.
  const text = typed.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
  if (!ISO_DATE.test(text)) return refused('dateFormat');
  // The app's own spelling, by far the commonest, needs no parsing.
  const value = text.length === 24 && text.endsWith('Z') ? text : new Date(text).toJSON();
  return /^\d{4}-/.test(value) ? { value } : refused('dateFormat');
}

const orNull = <T>(shape: z.ZodMiniType<T>): z.ZodMiniType<T | null> =>
  z.prefault(z.nullable(shape), null);

// Ids appear in routes, so they are held to characters that need no escaping.
const id = z.string().check(z.regex(/^[\w-]{1,64}$/));
const date = ruled(z.string(), checkDate);
const note = ruled(orNull(z.string()), STORED_TEXT.note);
const quantity = ruled(z.number(), (value) => checkCount(value, 0));
const unit = orNull(z.enum(UNITS));

const partFields = {
  id,
  name: ruled(z.string(), STORED_TEXT.name),
  categoryId: orNull(id),
  colorId: orNull(id),
  sizeId: orNull(id),
  quantity,
  note,
  customIndex: z.number(),
  createdAt: date,
  updatedAt: date,
};
const partShape: z.ZodMiniType<Part> = z.object({ ...partFields, unit });
// To version 1, "unit" is an unknown key like any other.
const partShapeOfVersion1: z.ZodMiniType<Part> = ruled(z.object(partFields), (part) => ({
  value: { ...part, unit: null },
}));

const optionShape: z.ZodMiniType<Option> = ruled(
  z.object({
    id,
    kind: z.enum(OPTION_KINDS),
    label: ruled(z.string(), STORED_TEXT.label),
    hex: orNull(z.string()),
    sortIndex: ruled(z.number(), (value) =>
      Number.isInteger(value) ? { value } : refused('valueType', { expected: 'int' }),
    ),
    createdAt: date,
  }),
  (option) => {
    const hex = checkHex(option.hex, option.kind);
    return hex.problem ? hex : { value: { ...option, hex: hex.value } };
  },
  ['hex'],
);

const movementFields = {
  id,
  partId: id,
  delta: ruled(z.int(), (value) => (value === 0 ? refused('deltaZero') : { value })),
  reason: z.enum(REASONS),
  note,
  at: date,
  quantityAfter: quantity,
};
const movementShape: z.ZodMiniType<Movement> = z.object({
  ...movementFields,
  unit,
  convertedFrom: orNull(z.enum([...UNITS, 'pieces'])),
});

/** Before version 3, a movement takes its part's unit. */
function earlierMovementShape(parts: Part[]): z.ZodMiniType<Movement> {
  const units = new Map(parts.map((part) => [part.id, part.unit]));
  return ruled(z.object(movementFields), (movement) => ({
    value: { ...movement, unit: units.get(movement.partId) ?? null, convertedFrom: null },
  }));
}

const settingsShape = z.object({
  defaultSort: z.enum(SORTS),
  language: z.enum(LANGUAGES),
  schemaVersion: z.optional(z.int()),
});
const versionShape = z.object({ schemaVersion: z.int().check(z.positive()) });
const records = z.array(z.unknown());
const fileShape = z.object({
  parts: records,
  options: records,
  movements: records,
  settings: z.object({}),
});

function problemOfIssue(issue: z.core.$ZodIssue | undefined): Problem {
  if (issue?.input === undefined) return { code: 'valueMissing' };
  switch (issue.code) {
    case 'custom':
      return issue.params as Problem;
    case 'invalid_type':
      return { code: 'valueType', values: { expected: issue.expected } };
    case 'invalid_value':
      return { code: 'valueChoice', values: { choices: issue.values.join(', ') } };
    case 'invalid_format':
      return { code: 'idFormat' };
    default:
      return { code: 'valueInvalid' };
  }
}

function shaped<T>(shape: z.ZodMiniType<T>, data: unknown, place: () => FilePlace): T {
  const result = shape.safeParse(data, { reportInput: true });
  if (result.success) return result.data;
  const issue = result.error.issues[0];
  const field = issue?.path[0]?.toString();
  throw new ProblemError({ ...problemOfIssue(issue), place: { ...place(), field } });
}

export function placeOf(section: FilePlace['section'], index: number, record: unknown): FilePlace {
  const { name, label, id: recordId } = Object(record) as Record<string, unknown>;
  const title = name || label || recordId;
  return {
    section,
    position: index + 1,
    title: typeof title === 'string' ? title.slice(0, TITLE_LENGTH) : undefined,
  };
}

function refuseNewer(version = SCHEMA_VERSION): void {
  if (version > SCHEMA_VERSION) throw new ProblemError({ code: 'fileNewer', values: { version } });
}

export function checkRecords(data: unknown): Backup {
  const top = Object(data) as Record<string, unknown>;
  // Other programs' files have a schemaVersion too.
  if (!('parts' in top || 'movements' in top)) throw new ProblemError({ code: 'fileNotBackup' });
  const inFile = (): FilePlace => ({ section: 'file' });
  // The version comes next: the rest of a newer file may have any shape.
  const { schemaVersion } = shaped(versionShape, top, inFile);
  refuseNewer(schemaVersion);
  const file = shaped(fileShape, top, inFile);
  const settings = shaped(settingsShape, top.settings, () => ({ section: 'settings' }));
  refuseNewer(settings.schemaVersion);

  const each = <T>(section: Exclude<keyof typeof file, 'settings'>, shape: z.ZodMiniType<T>): T[] =>
    file[section].map((one, index) => shaped(shape, one, () => placeOf(section, index, one)));
  const options = each('options', optionShape);
  const parts = each('parts', schemaVersion === 1 ? partShapeOfVersion1 : partShape);
  return {
    schemaVersion: SCHEMA_VERSION,
    options,
    parts,
    movements: each('movements', schemaVersion < 3 ? earlierMovementShape(parts) : movementShape),
    settings: { ...settings, schemaVersion: SCHEMA_VERSION },
  };
}
