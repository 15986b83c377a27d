import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LeftOut } from '@/core/csv/plan';
import type { CsvPart } from '@/core/types';
import { useInventory } from '@/hooks/useInventory';
import { describeProblem, inStock } from '@/i18n/format';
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

function LeftOutRow({ row, title, field, problem }: LeftOut): ReactElement {
  const { t } = useTranslation();
  const place = t('csv.row', { row });
  const record = title ? t('places.titled', { place, title }) : place;
  return (
    <AppText testID="left-out" size="detail">
      {field ? `${record} › ${t(`fields.${field}`)}` : record}
      <AppText size="detail" tone="secondary">{`\n${describeProblem(t, problem)}`}</AppText>
    </AppText>
  );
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
  const { parts, newOptions, faulty, owned } = useMemo(
    () => preview.plan(layout),
    [preview, layout],
  );
  const hasNames = layout.columns.name !== undefined;
  const leftOut = hasNames ? [...faulty, ...owned] : [];
  const summary = [
    hasNames ? t('csv.adds', { parts: parts.length, options: newOptions }) : t('csv.chooseName'),
    leftOut.length > 0 && t('csv.leavesOut', { faulty: faulty.length, owned: owned.length }),
    // Without it every part would come in at 0, which is easy to miss.
    hasNames && layout.columns.quantity === undefined && t('csv.noQuantity'),
  ];

  return (
    <ConfirmDialog
      isHarmless
      title={t('csv.title', { name: preview.fileName })}
      header={<Live testID="csv-summary" size="detail" text={summary.filter(Boolean).join('\n')} />}
      confirmLabel={t('transfer.import')}
      canConfirm={parts.length > 0}
      onConfirm={(attemptId) => inventory.addCsvParts(parts, attemptId)}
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
    </ConfirmDialog>
  );
}
