import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';
import memoize from 'lodash/memoize';
import truncate from 'lodash/truncate';

import type { CsvWords } from '@/core/csv/write';
import { stockAfter, stockBefore } from '@/core/ledger';
import type { FilePlace, Problem } from '@/core/problem';
import type { Movement, Stock, Unit } from '@/core/types';

export function withCommas(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "+10" or "−3", with a true minus sign, which screen readers speak. */
export function signed(delta: number): string {
  return `${delta < 0 ? '−' : '+'}${withCommas(Math.abs(delta))}`;
}

/** The word for a unit, after `count` of it. */
export function unitWord(t: TFunction, unit: Unit, count: number): string {
  return t(`units.${unit}`, { count });
}

/** The short word for a unit by itself, pieces too. */
export function unitName(t: TFunction, unit: Unit | null): string {
  return unit ? unitWord(t, unit, 2) : t('units.pieces');
}

/** "340", or "340 g". */
export function withUnit(t: TFunction, count: number, unit: Unit | null): string {
  return unit
    ? t('units.amount', { amount: count, unit: unitWord(t, unit, count) })
    : withCommas(count);
}

/** "340 → 334 g". */
export function fromTo(t: TFunction, before: number, after: number, unit: Unit | null): string {
  return `${withCommas(before)} → ${withUnit(t, after, unit)}`;
}

/** "340 → 334 g", or across units "9 m → 900 cm". */
export function describeChange(t: TFunction, before: Stock, after: Stock): string {
  if (before.unit === after.unit) return fromTo(t, before.quantity, after.quantity, after.unit);
  const named = ({ quantity, unit }: Stock): string =>
    unit
      ? withUnit(t, quantity, unit)
      : t('units.amount', { amount: quantity, unit: unitName(t, unit) });
  return `${named(before)} → ${named(after)}`;
}

/** "−6 g". A conversion has no difference, and reads "9 m → 900 cm". */
export function describeMovement(t: TFunction, movement: Movement): string {
  const { delta, unit, convertedFrom } = movement;
  if (convertedFrom) return describeChange(t, stockBefore(movement), stockAfter(movement));
  return (delta < 0 ? '−' : '+') + withUnit(t, Math.abs(delta), unit);
}

export function inStock(t: TFunction, { quantity, unit }: Stock): string {
  return t('stock.inStock', { quantity: withUnit(t, quantity, unit) });
}

export function csvWords(t: TFunction): CsvWords {
  return {
    headingOf: (field) => t(`fields.${field}`),
    unitOf: memoize((unit) => unitWord(t, unit, 1)),
  };
}

/** A, B … Z, AA, as a spreadsheet names its columns. */
export function columnLetter(column: number): string {
  const letter = String.fromCharCode(65 + (column % 26));
  return column < 26 ? letter : columnLetter(Math.floor(column / 26) - 1) + letter;
}

/** The start of a file's cell, which can be of any length. */
export function excerpt(cell: string, length = 30): string {
  return truncate(cell.slice(0, length * 2).replace(/\s+/g, ' '), { length, omission: '…' });
}

/** A day in local time, without the year when it is this one. */
export function formatDay(t: TFunction, iso: string): string {
  const date = new Date(iso);
  const isThisYear = date.getFullYear() === new Date().getFullYear();
  return format(date, t(isThisYear ? 'dates.thisYear' : 'dates.day'));
}

export function formatMoment(t: TFunction, iso: string): string {
  return format(new Date(iso), t('dates.moment'));
}

/** For a change of stock, whose limits are told in the part's unit. */
export function describeRefusal(
  t: TFunction,
  problem: Problem | undefined,
  unit: Unit | null,
): string | undefined {
  const { stock, room } = problem?.values ?? {};
  const amount = withUnit(t, Number(stock ?? room), unit);
  return (
    problem &&
    describeProblem(t, {
      ...problem,
      values: { ...problem.values, stock: amount, room: amount, unit: unitName(t, unit) },
    })
  );
}

function describePlace(t: TFunction, { section, position, title, field }: FilePlace): string {
  const place = t(`places.${section}`, { position });
  const record = title ? t('places.titled', { place, title }) : place;
  return field ? `${record} › ${field}` : record;
}

export function describeProblem(t: TFunction, problem: Problem): string;
export function describeProblem(t: TFunction, problem: Problem | undefined): string | undefined;
export function describeProblem(t: TFunction, problem: Problem | undefined): string | undefined {
  if (!problem) return undefined;
  const cause = t(`problems.${problem.code}`, { replace: problem.values });
  return problem.place ? `${describePlace(t, problem.place)}\n${cause}` : cause;
}
