import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';

import type { FilePlace, Problem } from '@/core/problem';

export function withCommas(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "+10" or "−3", with a true minus sign, which screen readers speak. */
export function signed(delta: number): string {
  return `${delta < 0 ? '−' : '+'}${withCommas(Math.abs(delta))}`;
}

/** "340 → 334". */
export function fromTo(before: number, after: number): string {
  return `${withCommas(before)} → ${withCommas(after)}`;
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
