import type { TFunction } from 'i18next';
import maxBy from 'lodash/maxBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlannedRow } from '@/core/csv/plan';
import type { RowFault } from '@/core/csv/rowParts';
import type { CsvPart } from '@/core/types';
import { columnLetter, describeProblem, excerpt, inStock } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';

const COMPARED = ['color', 'size', 'category', 'unit'] as const;

const describePart = (t: TFunction, part: CsvPart): string =>
  [inStock(t, part), part.color, part.size, part.category, part.note].filter(Boolean).join(' · ');

/** These are worded for a form elsewhere, where the user can type again. */
const isAboutCell = (code: string): code is 'wholeNumber' | 'fraction' | 'nameBlank' =>
  ['wholeNumber', 'fraction', 'nameBlank'].includes(code);

function describeFault(t: TFunction, { field, cell, problem }: RowFault): string {
  const place = t(`fields.${field}`);
  const cause = isAboutCell(problem.code)
    ? t(`csv.causes.${problem.code}`)
    : describeProblem(t, problem);
  return cell.trim() ? `${t('places.titled', { place, title: excerpt(cell) })}\n${cause}` : cause;
}

function remarkOn(
  t: TFunction,
  { part, fault, owned, differsIn }: PlannedRow,
  titles: string[],
): string | undefined {
  if (fault) return describeFault(t, fault);
  const nearest = maxBy(
    owned,
    (one) => COMPARED.filter((field) => one[field] === part?.[field]).length,
  );
  if (nearest) return t('csv.owned', { part: describePart(t, nearest) });
  const columns = differsIn
    ?.map((column) => excerpt(titles[column] ?? '') || columnLetter(column))
    .join(', ');
  return columns && t('csv.differsIn', { columns });
}

/** A row as it would be stored, or as it stands in the file if it can't be. */
export function PlannedRowText({
  row,
  titles,
}: {
  row: PlannedRow;
  titles: string[];
}): ReactElement {
  const { t } = useTranslation();
  const { part, number, cells } = row;
  const remark = remarkOn(t, row, titles);
  return (
    <>
      <AppText bold={part !== undefined}>
        {part?.name ?? excerpt(cells.filter(Boolean).join(', '), 60)}
      </AppText>
      <AppText size="detail" tone="secondary">
        {[t('csv.row', { row: number }), part && describePart(t, part)].filter(Boolean).join(' · ')}
      </AppText>
      {remark ? (
        <AppText size="detail" tone={row.fault ? 'danger' : 'warning'}>
          {remark}
        </AppText>
      ) : null}
    </>
  );
}
