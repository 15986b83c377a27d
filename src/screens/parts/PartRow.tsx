import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Option } from '@/core/types';
import { useLivePart } from '@/hooks/usePart';
import type { TapHandler } from '@/hooks/usePartActions';
import { formatDay } from '@/i18n/format';
import { AppText, Glyph } from '@/ui/components/AppText';
import { LIFT_DELAY_MS, type RowDrag } from '@/ui/components/ReorderableList';
import { Swatch } from '@/ui/components/Swatch';
import { Touchable } from '@/ui/components/Touchable';
import { moveActions, type Nudge } from '@/ui/moveActions';

import { describeAttributes, optionOf } from '../shared/attributes';
import { Stepper, TapNet } from '../shared/Stepper';
import { SWATCH_SIZE, type RowLayout } from './rowLayout';

/** What all rows share. The list looks it up once, since rows mount many times a second. */
export interface RowKit {
  t: TFunction;
  options: ReadonlyMap<string, Option>;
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

/** Keeps no state of its own: FlashList hands a row's state on to another part. */
export const PartRow = memo(function PartRow({
  id,
  kit,
  lift,
  look,
  isInFlight,
}: Props): ReactElement {
  const live = useLivePart(id);
  const { t, options, layout } = kit;
  const { styles } = layout;
  const card = [styles.card, look && styles[look]];
  if (!live) return <View style={card} />;

  const { stored } = live;
  const attributes = describeAttributes(t, options, stored);
  const summary = (
    <>
      <Swatch
        hex={optionOf(options, stored, 'color')?.hex}
        size={SWATCH_SIZE}
        style={styles.swatch}
      />
      <AppText testID="part-name" bold numberOfLines={layout.nameLines}>
        {stored.name}
      </AppText>
      <AppText size="detail" tone="secondary" numberOfLines={layout.attributeLines}>
        {attributes}
      </AppText>
    </>
  );
  // Mounting the buttons is most of a row's cost, and nobody taps one that is flying past.
  if (isInFlight) return <View style={[card, styles.sketch]}>{summary}</View>;

  const updated = t('parts.updated');
  const day = formatDay(t, stored.updatedAt);
  const outOfStock = live.quantity === 0 ? t('common.outOfStock') : null;

  return (
    <View testID="part-row" style={card}>
      <Touchable
        aria-label={[stored.name, attributes, outOfStock, `${updated} ${day}`]
          .filter(Boolean)
          .join(', ')}
        onPress={() => kit.onOpen(id)}
        onLongPress={lift}
        delayLongPress={LIFT_DELAY_MS}
        {...(lift && moveActions(t, (nudge) => kit.onNudge(id, nudge)))}
        style={styles.face}
      >
        {summary}
        {lift || look ? (
          <Glyph testID="drag-handle" size="heading" tone="secondary" style={styles.handle}>
            ≡
          </Glyph>
        ) : null}
        <AppText size="caption" tone="secondary" numberOfLines={2} style={styles.status}>
          {outOfStock ? (
            <AppText size="caption" tone="danger" bold>
              {outOfStock}
            </AppText>
          ) : (
            updated
          )}
          {`\n${day}`}
        </AppText>
        <TapNet net={live.tapNet} style={styles.net} />
      </Touchable>
      {/* Beside the face, not in it, so that a tap on a disabled button can't open the part. */}
      <Stepper t={t} live={live} onTap={kit.onTap} onAdjust={kit.onAdjust} style={styles.stepper} />
    </View>
  );
});
