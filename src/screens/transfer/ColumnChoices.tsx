import omitBy from 'lodash/omitBy';
import truncate from 'lodash/truncate';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CSV_FIELDS, type CsvField, type CsvLayout, type CsvRow } from '@/core/csv/columns';
import { ActionRow } from '@/ui/components/ActionRow';
import { Card } from '@/ui/components/Card';
import { Chip, ChipGroup } from '@/ui/components/Chip';
import { ShowMore } from '@/ui/components/ShowMore';

const SAMPLE_LENGTH = 20;
const SAMPLE_ROWS = 20;

/** A, B … Z, AA, as a spreadsheet names its columns. */
function letterOf(column: number): string {
  const letter = String.fromCharCode(65 + (column % 26));
  return column < 26 ? letter : letterOf(Math.floor(column / 26) - 1) + letter;
}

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
  const [open, setOpen] = useState<CsvField>();
  const top = rows.slice(Math.max(0, layout.header)).slice(0, SAMPLE_ROWS);
  const width = Math.max(...top.map(({ cells }) => cells.length));
  const choices = [undefined, ...Array.from({ length: width }, (_, column) => column)];

  function labelOf(column: number | undefined): string {
    if (column === undefined) return t('csv.noColumn');
    const sample = top.map(({ cells }) => cells[column]?.trim()).find(Boolean) ?? '';
    return `${letterOf(column)}: ${truncate(sample, { length: SAMPLE_LENGTH, omission: '…' })}`;
  }

  function choose(field: CsvField, column: number | undefined): void {
    const others = omitBy(layout.columns, (used) => used === column);
    onChange({ ...layout, columns: { ...others, [field]: column } });
    setOpen(undefined);
  }

  return (
    <Card title={t('csv.columns')}>
      {CSV_FIELDS.map((field) => (
        <Fragment key={field}>
          <ActionRow
            testID={`column-${field}`}
            label={t(`fields.${field}`)}
            value={labelOf(layout.columns[field])}
            aria-expanded={open === field}
            onPress={() => setOpen(open === field ? undefined : field)}
          />
          {open === field ? (
            <ChipGroup>
              <ShowMore items={choices} first={SAMPLE_ROWS}>
                {(shown) =>
                  shown.map((column) => (
                    <Chip
                      key={column ?? -1}
                      testID="column-choice"
                      label={labelOf(column)}
                      checked={column === layout.columns[field]}
                      staysPut={false}
                      onPress={() => choose(field, column)}
                    />
                  ))
                }
              </ShowMore>
            </ChipGroup>
          ) : null}
        </Fragment>
      ))}
      <ChipGroup>
        <Chip
          testID="has-header"
          label={t('csv.hasHeader', { row: rows[headerRow]?.number })}
          checked={layout.header >= 0}
          onPress={() => onChange({ ...layout, header: layout.header < 0 ? headerRow : -1 })}
        />
      </ChipGroup>
    </Card>
  );
}
