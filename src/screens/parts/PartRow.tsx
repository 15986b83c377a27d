import type { TFunction } from 'i18next';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { OptionKind } from '@/core/types';
import { useLivePart } from '@/hooks/useInventory';
import type { OptionsById } from '@/hooks/useOptions';
import type { TapHandler } from '@/hooks/useTap';
import { formatDay } from '@/i18n/format';
import { AppText, Glyph } from '@/ui/components/AppText';
import { Swatch } from '@/ui/components/Swatch';
import { Touchable } from '@/ui/components/Touchable';
import type { RowDrag } from '@/ui/list/ReorderableList';
import { LIFT_DELAY_MS, moveActions, type Nudge } from '@/ui/moveActions';

import { describeAttributes, optionOf } from '../stock/attributes';
import { Stepper } from '../stock/Stepper';
import { TapNet } from '../stock/TapNet';
import { SWATCH_SIZE, type RowLayout } from './rowLayout';

/** What all rows share. The list looks it up once, since rows are drawn many times a second. */
export interface RowKit {
  t: TFunction;
  options: OptionsById;
  layout: RowLayout;
  onOpen: (id: string) => void;
  onTap: TapHandler;
  onAdjust: (id: string) => void;
  onNudge: (id: string, nudge: Nudge) => void;
}

interface Props extends RowDrag {
  id: string;
  kit: RowKit;
}

const DOT = ' · ';

/** Keeps no state of its own: FlashList hands a row's state on to another part. */
export const PartRow = memo(function PartRow({ id, kit, onLift, isLifted }: Props): ReactElement {
  const part = useLivePart(id);
  const { t, options, layout } = kit;
  const { styles } = layout;
  const card = [styles.card, isLifted && styles.lifted];
  if (!part) return <View style={card} />;

  const labelOf = (kind: OptionKind): string | undefined => optionOf(options, part, kind)?.label;
  const orUnset = (kind: OptionKind): ReactNode =>
    labelOf(kind) ?? (
      <AppText size="caption" tone="secondary">
        {t('common.unset')}
      </AppText>
    );
  const day = formatDay(t, part.updatedAt);
  const outOfStock = part.quantity === 0 ? t('common.outOfStock') : null;
  // One line whatever it holds, so that a tap never changes the row's height.
  const facts = (
    <View style={styles.facts}>
      {outOfStock ? (
        <AppText size="fine" tone="danger" style={styles.fixed}>
          {outOfStock + DOT}
        </AppText>
      ) : null}
      <AppText size="fine" tone="secondary" numberOfLines={1} style={styles.category}>
        {labelOf('category') ?? t('common.unset')}
      </AppText>
      <AppText size="fine" tone="secondary" style={styles.fixed}>
        {DOT + day}
      </AppText>
    </View>
  );
  const spoken = [
    part.name,
    describeAttributes(t, options, part),
    outOfStock,
    `${t('parts.updated')} ${day}`,
  ];

  return (
    <View testID="part-row" style={card}>
      <Touchable
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => kit.onOpen(id)}
        onLongPress={onLift && (() => onLift(id))}
        delayLongPress={LIFT_DELAY_MS}
        {...(onLift && moveActions(t, (nudge) => kit.onNudge(id, nudge)))}
        style={styles.face}
      >
        <Swatch
          hex={optionOf(options, part, 'color')?.hex}
          size={SWATCH_SIZE}
          style={styles.swatch}
        />
        <AppText testID="part-name" bold style={styles.name}>
          {part.name}
        </AppText>
        <View style={styles.details}>
          <AppText size="caption">
            {orUnset('color')}
            {DOT}
            {orUnset('size')}
          </AppText>
          {layout.isNarrow ? null : facts}
        </View>
        {layout.isNarrow ? facts : null}
        {onLift || isLifted ? (
          <Glyph testID="drag-handle" tone="secondary" style={styles.handle}>
            ≡
          </Glyph>
        ) : null}
        <TapNet net={part.tapNet} style={styles.net} />
      </Touchable>
      {/* Beside the face, not in it, so that a tap on a disabled button can't open the part. */}
      <Stepper
        t={t}
        part={part}
        textScale={layout.textScale}
        onTap={kit.onTap}
        onAdjust={kit.onAdjust}
        style={styles.stepper}
      />
    </View>
  );
});
