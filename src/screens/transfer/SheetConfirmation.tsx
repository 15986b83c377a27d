import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LeftOut } from '@/core/sheet/plan';
import type { SheetPart } from '@/core/types';
import { useInventory } from '@/hooks/useInventory';
import type { SheetPreview } from '@/hooks/useTransfer';
import { describeProblem } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { Live } from '@/ui/components/Live';
import { ShowMore } from '@/ui/components/ShowMore';
import { showToast } from '@/ui/toasts';

import { ConfirmDialog } from '../shared/ConfirmDialog';
import { ColumnChoices } from './ColumnChoices';

const FIRST_PARTS = 3;
const FIRST_LEFT_OUT = 10;

function StoredRow({ part }: { part: SheetPart }): ReactElement {
  const { t } = useTranslation();
  const labels = [part.color, part.size, part.category].map((label) => label ?? t('common.unset'));
  return (
    <View testID="preview-part" accessible>
      <AppText bold>{part.name}</AppText>
      <AppText size="detail" tone="secondary">
        {[t('stock.inStock', { quantity: part.quantity }), ...labels, part.note]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
    </View>
  );
}

function LeftOutRow({ row, title, field, problem }: LeftOut): ReactElement {
  const { t } = useTranslation();
  const place = t('sheet.row', { row });
  const record = title ? t('places.titled', { place, title }) : place;
  return (
    <AppText testID="left-out" size="detail">
      {field ? `${record} › ${t(`fields.${field}`)}` : record}
      <AppText size="detail" tone="secondary">{`\n${describeProblem(t, problem)}`}</AppText>
    </AppText>
  );
}

/** What a spreadsheet would add. Nothing is written until it is confirmed. */
export function SheetConfirmation({
  preview,
  onClose,
}: {
  preview: SheetPreview;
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
    hasNames
      ? t('sheet.adds', { parts: parts.length, options: newOptions })
      : t('sheet.chooseName'),
    leftOut.length > 0 && t('sheet.leavesOut', { faulty: faulty.length, owned: owned.length }),
    // Without it every part would come in at 0, which is easy to miss.
    hasNames && layout.columns.quantity === undefined && t('sheet.noQuantity'),
  ];

  return (
    <ConfirmDialog
      isHarmless
      title={t('sheet.title', { name: preview.fileName })}
      header={
        <Live testID="sheet-summary" size="detail" text={summary.filter(Boolean).join('\n')} />
      }
      confirmLabel={t('transfer.import')}
      canConfirm={parts.length > 0}
      onConfirm={() => inventory.addSheetParts(parts)}
      onConfirmed={() => showToast({ message: t('sheet.added', { count: parts.length }) })}
      onClose={onClose}
    >
      <ColumnChoices
        rows={preview.rows}
        layout={layout}
        headerRow={Math.max(0, preview.layout.header)}
        onChange={setLayout}
      />
      {parts.length > 0 ? (
        <Card title={t('sheet.firstRows')}>
          {parts.slice(0, FIRST_PARTS).map((part, index) => (
            <StoredRow key={index} part={part} />
          ))}
        </Card>
      ) : null}
      {leftOut.length > 0 ? (
        <Card title={t('sheet.leftOut')}>
          <ShowMore items={leftOut} first={FIRST_LEFT_OUT}>
            {(shown) => shown.map((one) => <LeftOutRow key={one.row} {...one} />)}
          </ShowMore>
        </Card>
      ) : null}
    </ConfirmDialog>
  );
}
