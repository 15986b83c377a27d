import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Option } from '@/core/types';
import { AppText } from '@/ui/components/AppText';
import { GlyphButton } from '@/ui/components/Button';
import { Swatch } from '@/ui/components/Swatch';
import { Touchable } from '@/ui/components/Touchable';
import { DragHandle } from '@/ui/list/DragHandle';
import type { RowDrag } from '@/ui/list/ReorderableList';
import { LIFT_DELAY_MS, moveActions, type Nudge } from '@/ui/moveActions';
import { rowCardStyles, space, themedStyles } from '@/ui/theme';

const SWATCH = 24;

interface Props extends RowDrag {
  option: Option;
  /** Undefined until it has been counted. */
  partCount?: number;
  onRename: () => void;
  onDelete: () => void;
  onNudge: (nudge: Nudge) => void;
}

export function OptionRow({ option, partCount, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label } = option;
  const lift = (): void => props.onLift?.(option.id);
  return (
    <View testID="option-row" style={[styles.card, styles.row, props.isLifted && styles.lifted]}>
      <DragHandle onGrab={lift} />
      <Touchable
        onPress={props.onRename}
        onLongPress={lift}
        delayLongPress={LIFT_DELAY_MS}
        {...moveActions(t, props.onNudge)}
        style={[styles.row, styles.face]}
      >
        {option.kind === 'color' ? <Swatch hex={option.hex} size={SWATCH} /> : null}
        <View style={styles.words}>
          <AppText bold>{label}</AppText>
          <AppText size="caption" tone="secondary" numberOfLines={1}>
            {partCount === undefined ? ' ' : t('parts.total', { count: partCount })}
          </AppText>
        </View>
      </Touchable>
      <GlyphButton
        glyph="✎"
        tone="link"
        label={t('lists.edit', { label })}
        testID="rename-option"
        onPress={props.onRename}
      />
      <GlyphButton
        glyph="✕"
        tone="danger"
        label={t('lists.delete', { label })}
        testID="delete-option"
        onPress={props.onDelete}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  ...rowCardStyles(palette),
  row: { flexDirection: 'row', alignItems: 'center' },
  face: { flex: 1, alignSelf: 'stretch', gap: space.sm },
  words: { flex: 1, paddingVertical: space.sm },
}));
