import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CsvLayout } from '@/core/csv/columns';
import type { CsvPlan, LeftOut } from '@/core/csv/plan';
import type { CsvPart } from '@/core/types';
import { useInventory } from '@/hooks/useInventory';
import { describeProblem, excerpt, inStock } from '@/i18n/format';
import type { CsvPreview } from '@/services/transfer';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { Live } from '@/ui/components/Live';
import { ShowMore } from '@/ui/components/ShowMore';
import { showToast } from '@/ui/toasts';

import { ConfirmDialog } from '../messages/ConfirmDialog';
import { ColumnChoices } from './ColumnChoices';

const FIRST_PARTS = 3;
const FIRST_LEFT_OUT = 10;

function StoredRow({ part }: { part: CsvPart }): ReactElement {
  const { t } = useTranslation();
  const labels = [part.color, part.size, part.category].map((label) => label ?? t('common.unset'));
  return (
    <View testID="preview-part" accessible>
      <AppText bold>{part.name}</AppText>
      <AppText size="detail" tone="secondary">
        {[inStock(t, part), ...labels, part.note].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

/** These are worded for a form elsewhere, where the user can type again. */
const isAboutCell = (code: string): code is 'wholeNumber' | 'fraction' | 'nameBlank' =>
  ['wholeNumber', 'fraction', 'nameBlank'].includes(code);

function LeftOutRow({ row, title, field, cell, problem }: LeftOut): ReactElement {
  const { t } = useTranslation();
  const record = t('places.titled', { place: t('csv.row', { row }), title: excerpt(title) });
  const place = field && t(`fields.${field}`);
  const quoted =
    place && cell?.trim() ? t('places.titled', { place, title: excerpt(cell) }) : place;
  const cause = isAboutCell(problem.code)
    ? t(`csv.causes.${problem.code}`)
    : describeProblem(t, problem);
  return (
    <AppText testID="left-out" size="detail">
      {quoted ? `${record} › ${quoted}` : record}
      <AppText size="detail" tone="secondary">{`\n${cause}`}</AppText>
    </AppText>
  );
}

function summaryOf(t: TFunction, { columns, asksForQuantity }: CsvLayout, plan: CsvPlan): string {
  if (columns.name.length + columns.code.length === 0) return t('csv.chooseName');
  if (asksForQuantity) return t('csv.chooseQuantity');
  const { parts, newOptions, faulty, owned, namesakes, repeats } = plan;
  return [
    t('csv.adds', { parts: parts.length, options: newOptions }),
    faulty.length + owned.length > 0 &&
      t('csv.leavesOut', { faulty: faulty.length, owned: owned.length }),
    columns.quantity.length === 0 && t('csv.noQuantity'),
    namesakes > 0 && t('csv.namesakes', { count: namesakes }),
    repeats > 0 && t('csv.repeats', { count: repeats }),
  ]
    .filter(Boolean)
    .join('\n');
}

/** What a spreadsheet would add. Nothing is written until it is confirmed. */
export function CsvConfirmation({
  preview,
  onClose,
}: {
  preview: CsvPreview;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const inventory = useInventory();
  const [layout, setLayout] = useState(preview.layout);
  const plan = useMemo(() => preview.plan(layout), [preview, layout]);
  const { name, code } = layout.columns;
  const isDecided = name.length + code.length > 0 && !layout.asksForQuantity;
  const parts = isDecided ? plan.parts : [];
  const leftOut = isDecided ? [...plan.faulty, ...plan.owned] : [];

  return (
    <ConfirmDialog
      isHarmless
      title={t('csv.title', { name: preview.fileName })}
      header={<Live testID="csv-summary" size="detail" text={summaryOf(t, layout, plan)} />}
      confirmLabel={t('transfer.import')}
      canConfirm={parts.length > 0}
      onConfirm={() => inventory.all.addCsvParts(parts)}
      onConfirmed={() => showToast({ message: t('csv.added', { count: parts.length }) })}
      onClose={onClose}
    >
      <ColumnChoices
        rows={preview.rows}
        layout={layout}
        headerRow={Math.max(0, preview.layout.header)}
        onChange={setLayout}
      />
      {parts.length > 0 ? (
        <Card title={t('csv.firstRows')}>
          {parts.slice(0, FIRST_PARTS).map((part, index) => (
            <StoredRow key={index} part={part} />
          ))}
        </Card>
      ) : null}
      {leftOut.length > 0 ? (
        <Card title={t('csv.leftOut')}>
          <ShowMore items={leftOut} first={FIRST_LEFT_OUT}>
            {(shown) => shown.map((one) => <LeftOutRow key={one.row} {...one} />)}
          </ShowMore>
        </Card>
      ) : null}
      {plan.aboveHeader.length > 0 ? (
        <Card title={t('csv.aboveHeader')}>
          {plan.aboveHeader.map(({ number, cells }) => (
            <AppText key={number} testID="above-header" size="detail">
              {t('places.titled', {
                place: t('csv.row', { row: number }),
                title: excerpt(cells.filter(Boolean).join(', ')),
              })}
            </AppText>
          ))}
        </Card>
      ) : null}
    </ConfirmDialog>
  );
}
