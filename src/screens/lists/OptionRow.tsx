import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Option } from '@/core/types';
import { AppText, Glyph } from '@/ui/components/AppText';
import { GlyphButton } from '@/ui/components/Button';
import { LIFT_DELAY_MS, type RowDrag } from '@/ui/components/ReorderableList';
import { Swatch } from '@/ui/components/Swatch';
import { Touchable } from '@/ui/components/Touchable';
import { moveActions, type Nudge } from '@/ui/moveActions';
import { ROW_GAP, rowCardStyles, space, themedStyles, TYPE } from '@/ui/theme';

const LABEL_LINES = 2;

export function optionRowPitch(textScale: number): number {
  const text = TYPE.body[1] * LABEL_LINES + TYPE.caption[1];
  return Math.ceil(text * Math.max(1, textScale)) + space.sm + ROW_GAP;
}

interface Props extends RowDrag {
  option: Option;
  /** Undefined until it has been counted. */
  partCount?: number;
  pitch: number;
  onRename: () => void;
  onDelete: () => void;
  onNudge: (nudge: Nudge) => void;
}

export function OptionRow({ option, partCount, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label } = option;
  return (
    <View
      testID="option-row"
      style={[
        styles.card,
        styles.row,
        props.look && styles[props.look],
        { height: props.pitch - ROW_GAP },
      ]}
    >
      <Touchable
        onPress={props.onRename}
        onLongPress={props.lift}
        delayLongPress={LIFT_DELAY_MS}
        {...moveActions(t, props.onNudge)}
        style={[styles.row, styles.face]}
      >
        <Glyph size="heading" tone="secondary">
          ≡
        </Glyph>
        {option.kind === 'color' ? <Swatch hex={option.hex} size={28} /> : null}
        <View style={styles.words}>
          <AppText bold numberOfLines={LABEL_LINES}>
            {label}
          </AppText>
          <AppText size="caption" tone="secondary">
            {partCount === undefined ? ' ' : t('parts.total', { count: partCount })}
          </AppText>
        </View>
      </Touchable>
      <GlyphButton
        glyph="✎"
        tone="link"
        label={t('lists.rename', { label })}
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
  face: { flex: 1, alignSelf: 'stretch', gap: space.md, paddingLeft: space.md },
  words: { flex: 1 },
}));
