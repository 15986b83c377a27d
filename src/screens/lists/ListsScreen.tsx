import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { moveBetween } from '@/core/ordering';
import { OPTION_KINDS, type Option, type OptionKind } from '@/core/types';
import { useOptionActions, useOptions, useOptionsById, useOptionUse } from '@/hooks/useOptions';
import { Button } from '@/ui/components/Button';
import { ChipChoice } from '@/ui/components/Chip';
import { EmptyView } from '@/ui/components/EmptyView';
import { ReorderableList, type RowDrag } from '@/ui/components/ReorderableList';
import { nudgedIndex } from '@/ui/moveActions';
import { useTextScale } from '@/ui/textScale';
import { space } from '@/ui/theme';

import { ConfirmDialog } from '../shared/ConfirmDialog';
import { FLOATING_ADD_ROOM, FloatingAdd } from '../shared/FloatingAdd';
import { ReadFailure } from '../shared/ReadFailure';
import { OptionRow, optionRowPitch } from './OptionRow';
import { OptionSheet } from './OptionSheet';

export function ListsScreen(): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<OptionKind>('category');
  const [editing, setEditing] = useState<{ option?: Option }>();
  const [deleting, setDeleting] = useState<Option>();
  const options = useOptions(kind);
  const optionsById = useOptionsById();
  const ids = useMemo(() => options.map(({ id }) => id), [options]);
  const { value: use, problem, retry } = useOptionUse();
  const actions = useOptionActions();
  const pitch = optionRowPitch(useTextScale());
  const partCount = (option: Option): number | undefined => use && (use.get(option.id) ?? 0);

  function move(id: string, to: number): void {
    const step = moveBetween(ids, ids.indexOf(id), to);
    if (step) actions.move(step);
  }

  function renderRow(id: string, drag: RowDrag): ReactElement | undefined {
    const option = optionsById.get(id);
    return (
      option && (
        <OptionRow
          {...drag}
          option={option}
          partCount={partCount(option)}
          pitch={pitch}
          onRename={() => setEditing({ option })}
          onDelete={() => setDeleting(option)}
          onNudge={(nudge) => move(id, nudgedIndex(ids.indexOf(id), nudge))}
        />
      )
    );
  }

  function renderBody(): ReactElement {
    if (problem) return <ReadFailure problem={problem} onRetry={retry} />;
    const add = { testID: 'add-option', onPress: () => setEditing({}) };
    if (ids.length === 0) {
      return (
        <EmptyView glyph="🏷️" title={t(`lists.empty.${kind}`)} message={t('lists.emptyHint')}>
          <Button {...add} label={t(`lists.add.${kind}`)} />
        </EmptyView>
      );
    }
    return (
      <>
        <ReorderableList
          key={kind}
          ids={ids}
          rowHeight={pitch}
          renderRow={renderRow}
          onMove={move}
          footerHeight={FLOATING_ADD_ROOM}
        />
        <FloatingAdd {...add} aria-label={t(`lists.add.${kind}`)} />
      </>
    );
  }

  const usedBy = deleting && partCount(deleting);
  return (
    <View style={styles.screen}>
      <View style={styles.segments}>
        <ChipChoice
          testID="segment"
          label={t('tabs.lists')}
          values={OPTION_KINDS}
          value={kind}
          labelOf={(value) => t(`lists.segments.${value}`)}
          onChange={setKind}
        />
      </View>
      {renderBody()}
      {editing ? (
        <OptionSheet kind={kind} option={editing.option} onClosed={() => setEditing(undefined)} />
      ) : null}
      {deleting && usedBy !== undefined ? (
        <ConfirmDialog
          title={t('lists.deleteTitle', { label: deleting.label })}
          message={usedBy > 0 ? t('lists.used', { count: usedBy }) : t('lists.unused')}
          confirmLabel={t('common.delete')}
          onConfirm={() => actions.remove(deleting)}
          onClosed={() => setDeleting(undefined)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  segments: { padding: space.md },
});
