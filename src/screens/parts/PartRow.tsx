import type { TFunction } from 'i18next';
import { createContext, memo, use, type ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';

import type { Part } from '@/core/types';
import { useLivePart } from '@/hooks/useInventory';
import type { OptionsById } from '@/hooks/useOptions';
import type { TapHandler } from '@/hooks/useTap';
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
  dayOf: (iso: string) => { shown: string; spoken: string };
  onOpen: (id: string) => void;
  onTap: TapHandler;
  onAdjust: (id: string) => void;
  onNudge: (id: string, nudge: Nudge) => void;
}

interface Props extends RowDrag {
  id: string;
  kit: RowKit;
}

/** What a row shows of its note. Only rows that have one read it, so a search redraws no other. */
export const ShownNoteContext = createContext<(part: Part) => string>(() => '');

const Handle = memo(function Handle({ style }: { style: TextStyle }): ReactElement {
  return (
    <Glyph testID="drag-handle" tone="secondary" style={style}>
      ≡
    </Glyph>
  );
});

/** Keeps no state of its own: FlashList hands a row's state on to another part. */
export const PartRow = memo(function PartRow({ id, kit, onLift, isLifted }: Props): ReactElement {
  const part = useLivePart(id);
  const { t, options, layout } = kit;
  const { styles } = layout;
  const card = [styles.card, isLifted && styles.lifted];
  if (!part) return <View style={card} />;

  const labels = describeAttributes(t, options, part);
  const note = part.note && use(ShownNoteContext)(part);
  const day = kit.dayOf(part.updatedAt);
  const outOfStock = part.quantity === 0 ? t('common.outOfStock') : null;
  const spoken = [part.name, labels.join(' · '), note, outOfStock, day.spoken];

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
        {note ? (
          <AppText testID="row-note" size="caption" tone="secondary" style={styles.note}>
            {note}
          </AppText>
        ) : null}
        <View style={styles.labels}>
          <AppText size="caption">{labels[0]}</AppText>
          {labels[1] ? (
            <AppText size="fine" tone="secondary">
              {labels[1]}
            </AppText>
          ) : null}
        </View>
        {/* Its height is fixed, since a tap changes it and must not change the row's. */}
        <AppText
          size="fine"
          tone={outOfStock ? 'danger' : 'secondary'}
          numberOfLines={layout.isNarrow ? undefined : 1}
          style={styles.status}
        >
          {outOfStock ? outOfStock + (layout.isNarrow ? '\n' : ' · ') + day.shown : day.shown}
        </AppText>
        {onLift || isLifted ? <Handle style={styles.handle} /> : null}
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
