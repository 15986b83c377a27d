import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { moveBetween } from '@/core/ordering';
import { OPTION_KINDS, type Option, type OptionKind } from '@/core/types';
import { useInventory } from '@/hooks/useInventory';
import { useLookup } from '@/hooks/useLookup';
import { useOptions, useOptionsById } from '@/hooks/useOptions';
import { useReport } from '@/hooks/useSubmit';
import type { Lookups } from '@/repositories/repository';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { ChipChoice } from '@/ui/components/Chip';
import { EmptyView } from '@/ui/components/EmptyView';
import { FIRST_DOCK_ROOM, ListDock } from '@/ui/components/ListDock';
import { ReorderableList, type RowDrag } from '@/ui/list/ReorderableList';
import { nudgedIndex } from '@/ui/moveActions';
import { space } from '@/ui/theme';
import { showToast } from '@/ui/toasts';

import { ConfirmDialog } from '../messages/ConfirmDialog';
import { ReadFailure } from '../messages/ReadFailure';
import { OptionRow } from './OptionRow';
import { OptionSheet } from './OptionSheet';

const countUse = (lookups: Lookups): Promise<Map<string, number>> => lookups.countOptionUse();

export function ListsScreen(): ReactElement {
  const { t } = useTranslation();
  const inventory = useInventory();
  const report = useReport();
  const [kind, setKind] = useState<OptionKind>('category');
  const [editing, setEditing] = useState<{ option?: Option }>();
  const [deleting, setDeleting] = useState<Option>();
  const [added, setAdded] = useState<{ index: number }>();
  const [dockRoom, setDockRoom] = useState(FIRST_DOCK_ROOM);
  const options = useOptions(kind);
  const optionsById = useOptionsById();
  const ids = useMemo(() => options.map(({ id }) => id), [options]);
  const { value: use, problem, retry } = useLookup(countUse);
  const partCount = (option: Option): number | undefined => use && (use.get(option.id) ?? 0);

  function move(id: string, to: number): void {
    const step = moveBetween(ids, ids.indexOf(id), to);
    if (step) void report(() => inventory.options.move(step));
  }

  function showAdded({ id, label }: Option): void {
    const now = inventory.watch.catalog.get().options.filter((option) => option.kind === kind);
    setAdded({ index: now.findIndex((option) => option.id === id) });
    showToast({ message: t('lists.added', { label }) });
  }

  function renderRow(id: string, drag: RowDrag): ReactElement | undefined {
    const option = optionsById.get(id);
    return (
      option && (
        <OptionRow
          {...drag}
          option={option}
          partCount={partCount(option)}
          onRename={() => setEditing({ option })}
          onDelete={() => setDeleting(option)}
          onNudge={(nudge) => move(id, nudgedIndex(ids.indexOf(id), nudge))}
        />
      )
    );
  }

  const add = {
    testID: 'add-option',
    'aria-label': t(`lists.add.${kind}`),
    onPress: () => setEditing({}),
  };

  function renderBody(): ReactElement {
    if (problem) return <ReadFailure problem={problem} onRetry={retry} />;
    if (ids.length === 0) {
      return (
        <EmptyView glyph="🏷️" title={t(`lists.empty.${kind}`)} message={t('lists.emptyHint')}>
          <Button {...add} label={t(`lists.add.${kind}`)} />
        </EmptyView>
      );
    }
    return (
      <View style={styles.grow}>
        <AppText size="caption" tone="secondary" style={styles.hint}>
          {t('lists.dragHint')}
        </AppText>
        <ReorderableList
          ids={ids}
          renderRow={renderRow}
          onMove={move}
          topFor={kind}
          target={added}
          footerHeight={dockRoom}
        />
      </View>
    );
  }

  const usedBy = deleting && partCount(deleting);
  return (
    <View style={styles.grow}>
      <View style={styles.segments}>
        <ChipChoice
          testID="segment"
          label={t('tabs.lists')}
          values={OPTION_KINDS}
          value={kind}
          labelOf={(value) => t(`lists.segments.${value}`)}
          onChange={(next) => {
            setKind(next);
            setAdded(undefined);
          }}
        />
      </View>
      {renderBody()}
      <ListDock
        add={ids.length > 0 && !problem ? add : undefined}
        room={dockRoom}
        onNeedsRoom={setDockRoom}
      />
      {editing ? (
        <OptionSheet
          kind={kind}
          option={editing.option}
          partCount={editing.option && partCount(editing.option)}
          onAdded={showAdded}
          onClose={() => setEditing(undefined)}
        />
      ) : null}
      {deleting && usedBy !== undefined ? (
        <ConfirmDialog
          title={t('lists.deleteTitle', { label: deleting.label })}
          message={usedBy > 0 ? t('lists.used', { count: usedBy }) : t('lists.unused')}
          confirmLabel={t('common.delete')}
          onConfirm={() => inventory.options.delete(deleting)}
          onClose={() => setDeleting(undefined)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  segments: { padding: space.md, paddingBottom: space.sm },
  hint: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
