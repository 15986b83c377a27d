import partition from 'lodash/partition';
import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { filledColumns, ROLES, takesSeveral, unusedColumns, withColumn } from '@/core/csv/columns';
import type { CsvLayout, CsvRow, Role } from '@/core/csv/columns';
import { columnLetter, excerpt } from '@/i18n/format';
import { ActionRow } from '@/ui/components/ActionRow';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { Chip, ChipGroup } from '@/ui/components/Chip';
import { ShowMore } from '@/ui/components/ShowMore';

const SAMPLE_ROWS = 20;
const SAMPLE_VALUES = 3;

interface Props {
  rows: CsvRow[];
  layout: CsvLayout;
  /** The row that is the header, if there is one. */
  headerRow: number;
  onChange: (layout: CsvLayout) => void;
}

/** Which column feeds which field. */
export function ColumnChoices({ rows, layout, headerRow, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Role>();
  const { header, columns, asksForQuantity } = layout;
  // The rest wait behind a button, so that the rows are in view too.
  const [[found, others]] = useState(() =>
    partition(ROLES, (role) => role === 'name' || role === 'quantity' || columns[role].length > 0),
  );
  const filled = useMemo(() => filledColumns(rows, header), [rows, header]);
  const unused = unusedColumns(filled, columns);
  const sample = rows.slice(header + 1, header + 1 + SAMPLE_ROWS);

  const valuesOf = (column: number): string[] =>
    sample
      .flatMap(({ cells }) => cells[column] || [])
      .slice(0, SAMPLE_VALUES)
      .map((cell) => excerpt(cell, 12));
  const titleOf = (column: number): string =>
    `${columnLetter(column)}: ${excerpt(rows[header]?.cells[column] || (valuesOf(column)[0] ?? ''))}`;
  /** With its first values, which tell a stock from a price better than a heading does. */
  function choiceOf(column: number): string {
    const values = valuesOf(column).slice(rows[header]?.cells[column] ? 0 : 1);
    return values.length > 0 ? `${titleOf(column)} (${values.join(' / ')})` : titleOf(column);
  }

  function renderRole(role: Role): ReactElement {
    const isAsked = role === 'quantity' && asksForQuantity;
    const isOpen = open === role || (isAsked && !open);
    const chosen = columns[role];
    return (
      <Fragment key={role}>
        <ActionRow
          testID={`column-${role}`}
          label={t(role === 'code' ? 'csv.code' : `fields.${role}`)}
          value={isAsked ? t('csv.choose') : chosen.map(titleOf).join(', ') || t('csv.noColumn')}
          aria-expanded={isOpen}
          onPress={() => setOpen(open === role ? undefined : role)}
        />
        {isOpen ? (
          <ChipGroup>
            <ShowMore items={[undefined, ...(isAsked ? unused : filled)]} first={SAMPLE_ROWS}>
              {(shown) =>
                shown.map((column) => {
                  const staysOpen = takesSeveral(role) && column !== undefined;
                  return (
                    <Chip
                      key={column ?? -1}
                      testID="column-choice"
                      label={column === undefined ? t('csv.noColumn') : choiceOf(column)}
                      checked={
                        column === undefined
                          ? !isAsked && chosen.length === 0
                          : chosen.includes(column)
                      }
                      staysPut={staysOpen}
                      onPress={() => {
                        onChange(withColumn(layout, role, column));
                        if (!staysOpen) setOpen(undefined);
                      }}
                    />
                  );
                })
              }
            </ShowMore>
          </ChipGroup>
        ) : null}
      </Fragment>
    );
  }

  return (
    <Card title={t('csv.columns')}>
      <ShowMore items={[...found, ...others]} first={header < 0 ? ROLES.length : found.length}>
        {(roles) => roles.map(renderRole)}
      </ShowMore>
      {unused.length > 0 ? (
        <AppText testID="unused-columns" size="detail" tone="warning">
          {t('csv.unused', { columns: unused.map(titleOf).join(', ') })}
        </AppText>
      ) : null}
      <ChipGroup>
        <Chip
          testID="has-header"
          label={t('csv.hasHeader', { row: rows[headerRow]?.number })}
          checked={header >= 0}
          onPress={() => onChange({ ...layout, header: header < 0 ? headerRow : -1 })}
        />
      </ChipGroup>
    </Card>
  );
}
