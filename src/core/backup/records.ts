// Checks each record of a backup by itself: its types and its field rules.
import * as z from 'zod/mini';

import { checkCount, checkHex, checkLabel, checkName, checkNote } from '../fields';
import { ProblemError, refused, type Checked, type FilePlace, type Problem } from '../problem';
import { LANGUAGES, OPTION_KINDS, REASONS, SCHEMA_VERSION, SORTS } from '../types';
import type { Backup, Movement, Option, Part } from '../types';

const TITLE_LENGTH = 60;
const ISO_DATE = z.regexes.datetime({ offset: true });

// Ids appear in routes, so they are held to characters that need no escaping.
const id = z.string().check(z.regex(/^[\w-]{1,64}$/));
const date = z.string();
const optionalId = z.nullish(id);
const optionalText = z.nullish(z.string());

const versionShape = z.object({ schemaVersion: z.int().check(z.positive()) });
const fileShape = z.object({
  parts: z.array(z.unknown()),
  options: z.array(z.unknown()),
  movements: z.array(z.unknown()),
  settings: z.object({}),
});
const partShape = z.object({
  id,
  name: z.string(),
  categoryId: optionalId,
  colorId: optionalId,
  sizeId: optionalId,
  quantity: z.number(),
  note: optionalText,
  customIndex: z.number(),
  createdAt: date,
  updatedAt: date,
});
const optionShape = z.object({
  id,
  kind: z.enum(OPTION_KINDS),
  label: z.string(),
  hex: optionalText,
  sortIndex: z.int(),
  createdAt: date,
});
const movementShape = z.object({
  id,
  partId: id,
  delta: z.int(),
  reason: z.enum(REASONS),
  note: optionalText,
  at: date,
  quantityAfter: z.number(),
});
const settingsShape = z.object({
  defaultSort: z.enum(SORTS),
  language: z.enum(LANGUAGES),
  schemaVersion: z.optional(z.int()),
});

function problemOfIssue(issue: z.core.$ZodIssue | undefined): Problem {
  if (issue?.input === undefined) return { code: 'valueMissing' };
  switch (issue.code) {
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

function shaped<T>(shape: z.ZodMiniType<T>, data: unknown, place: FilePlace): T {
  const result = shape.safeParse(data, { reportInput: true });
  if (result.success) return result.data;
  const issue = result.error.issues[0];
  const field = issue?.path[0]?.toString();
  throw new ProblemError({ ...problemOfIssue(issue), place: { ...place, field } });
}

function ruled<T>(checked: Checked<T>, place: FilePlace, field: string): T {
  if (checked.problem) throw new ProblemError({ ...checked.problem, place: { ...place, field } });
  return checked.value;
}

/** Dates are stored in UTC, in one spelling, so that they sort as text. */
function checkDate(typed: string): Checked<string> {
  // Scripts that edit a backup often write a space for the T, or +0900 for +09:00.
  const text = typed.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
  if (!ISO_DATE.test(text)) return refused('dateFormat');
  // The app's own spelling, by far the commonest, needs no parsing.
  const value = text.length === 24 && text.endsWith('Z') ? text : new Date(text).toJSON();
  return /^\d{4}-/.test(value) ? { value } : refused('dateFormat');
}

function checkDelta(value: number): Checked<number> {
  return value === 0 ? refused('deltaZero') : { value };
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

function checkPart(record: unknown, index: number): Part {
  const place = placeOf('parts', index, record);
  const part = shaped(partShape, record, place);
  return {
    id: part.id,
    name: ruled(checkName(part.name), place, 'name'),
    categoryId: part.categoryId ?? null,
    colorId: part.colorId ?? null,
    sizeId: part.sizeId ?? null,
    quantity: ruled(checkCount(part.quantity, 0), place, 'quantity'),
    note: ruled(checkNote(part.note ?? null), place, 'note'),
    customIndex: part.customIndex,
    createdAt: ruled(checkDate(part.createdAt), place, 'createdAt'),
    updatedAt: ruled(checkDate(part.updatedAt), place, 'updatedAt'),
  };
}

function checkOption(record: unknown, index: number): Option {
  const place = placeOf('options', index, record);
  const option = shaped(optionShape, record, place);
  return {
    ...option,
    label: ruled(checkLabel(option.label), place, 'label'),
    hex: ruled(checkHex(option.hex ?? null, option.kind), place, 'hex'),
    createdAt: ruled(checkDate(option.createdAt), place, 'createdAt'),
  };
}

function checkMovement(record: unknown, index: number): Movement {
  const place = placeOf('movements', index, record);
  const movement = shaped(movementShape, record, place);
  return {
    ...movement,
    delta: ruled(checkDelta(movement.delta), place, 'delta'),
    note: ruled(checkNote(movement.note ?? null), place, 'note'),
    at: ruled(checkDate(movement.at), place, 'at'),
    quantityAfter: ruled(checkCount(movement.quantityAfter, 0), place, 'quantityAfter'),
  };
}

function refuseNewer(version = SCHEMA_VERSION): void {
  if (version > SCHEMA_VERSION) throw new ProblemError({ code: 'fileNewer', values: { version } });
}

export function checkRecords(data: unknown): Backup {
  const top = Object(data) as Record<string, unknown>;
  if (!('schemaVersion' in top || 'parts' in top)) {
    throw new ProblemError({ code: 'fileNotBackup' });
  }
  // The version comes first: a newer file may have any shape.
  refuseNewer(shaped(versionShape, top, { section: 'file' }).schemaVersion);
  const file = shaped(fileShape, top, { section: 'file' });
  const settings = shaped(settingsShape, top.settings, { section: 'settings' });
  refuseNewer(settings.schemaVersion);
  return {
    schemaVersion: SCHEMA_VERSION,
    options: file.options.map(checkOption),
    parts: file.parts.map(checkPart),
    movements: file.movements.map(checkMovement),
    settings: { ...settings, schemaVersion: SCHEMA_VERSION },
  };
}
