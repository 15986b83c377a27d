import { FlashList } from '@shopify/flash-list';
import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CsvLayout } from '@/core/csv/columns';
import type { PlannedRow } from '@/core/csv/plan';
import { useInventory } from '@/hooks/useInventory';
import type { CsvPreview } from '@/services/transfer';
import { AppText } from '@/ui/components/AppText';
import { Live } from '@/ui/components/Live';
import { TickRow } from '@/ui/components/TickRow';
import { LIST_PROPS } from '@/ui/list/listProps';
import { space } from '@/ui/theme';
import { showToast } from '@/ui/toasts';

import { ConfirmDialog } from '../messages/ConfirmDialog';
import { ColumnChoices } from './ColumnChoices';
import { PlannedRowText } from './PlannedRowText';
import { previewItems, startsTicked, type PreviewItem } from './previewItems';

const keyOf = (item: PreviewItem): string => ('group' in item ? item.group : String(item.number));

/** What must be answered before any row can be read. */
function openQuestion(t: TFunction, { columns, asksForQuantity }: CsvLayout): string | undefined {
  if (columns.name.length + columns.code.length === 0) return t('csv.chooseName');
  return asksForQuantity ? t('csv.chooseQuantity') : undefined;
}

interface Props {
  preview: CsvPreview;
  /** Stands over the columns. */
  children: ReactNode;
  onClose: () => void;
}

/** Every row of a spreadsheet. The app only sets the ticks, and what is ticked is imported. */
export function CsvConfirmation({ preview, children, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const inventory = useInventory();
  const [layout, setLayout] = useState(preview.layout);
  /** The user's own ticks, by row number. They outlast a change of columns. */
  const [chosen, setChosen] = useState<boolean[]>([]);
  const question = openQuestion(t, layout);
  const planned = useMemo(
    () => (question ? [] : preview.plan(layout)),
    [preview, layout, question],
  );
  const items = useMemo(() => previewItems(planned), [planned]);
  const isTicked = (row: PlannedRow): boolean =>
    row.part !== undefined && (chosen[row.number] ?? startsTicked(row));
  const ticked = planned.filter(isTicked);
  const refused = planned.filter(({ part }) => !part).length;
  const summary = [
    t('csv.summary', {
      ticked: ticked.length,
      unticked: planned.length - ticked.length - refused,
      refused,
    }),
    ...(layout.columns.quantity.length === 0 ? [t('csv.noQuantity')] : []),
  ].join('\n');

  function tick(rows: PlannedRow[], value: boolean): void {
    const next = chosen.slice();
    for (const { number } of rows) next[number] = value;
    setChosen(next);
  }

  function renderItem({ item }: { item: PreviewItem }): ReactElement {
    const isGroup = 'group' in item;
    const rows = isGroup ? item.rows : [item];
    return (
      <TickRow
        testID={isGroup ? 'csv-group' : 'csv-row'}
        isHeading={isGroup}
        isTicked={rows.every(isTicked)}
        onTick={rows[0]?.part && ((value) => tick(rows, value))}
      >
        {isGroup ? (
          <AppText size="detail" bold>
            {t(`csv.groups.${item.group}`, { rows: rows.length })}
          </AppText>
        ) : (
          <PlannedRowText row={item} titles={preview.rows[layout.header]?.cells ?? []} />
        )}
      </TickRow>
    );
  }

  return (
    <ConfirmDialog
      isHarmless
      isList
      title={t('csv.title', { name: preview.fileName })}
      header={<Live testID="csv-summary" size="detail" text={question ?? summary} />}
      confirmLabel={t('transfer.import')}
      canConfirm={ticked.length > 0}
      onConfirm={() => inventory.all.addCsvParts(ticked.flatMap(({ part }) => part ?? []))}
      onConfirmed={() => showToast({ message: t('csv.added', { count: ticked.length }) })}
      onClose={onClose}
    >
      <FlashList
        {...LIST_PROPS}
        drawDistance={400}
        data={items}
        keyExtractor={keyOf}
        renderItem={renderItem}
        ListHeaderComponent={
          <View style={styles.choices}>
            {children}
            <ColumnChoices
              rows={preview.rows}
              layout={layout}
              headerRow={Math.max(0, preview.layout.header)}
              onChange={setLayout}
            />
          </View>
        }
      />
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
