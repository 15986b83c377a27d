import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { OptionKind } from '@/core/types';
import { useLivePart } from '@/hooks/useInventory';
import type { OptionsById } from '@/hooks/useOptions';
import type { TapHandler } from '@/hooks/useTap';
import { formatDay } from '@/i18n/format';
import { AppText, Glyph, type Tone } from '@/ui/components/AppText';
import { FittedTitle } from '@/ui/components/FittedTitle';
import { Swatch } from '@/ui/components/Swatch';
import { Touchable } from '@/ui/components/Touchable';
import type { RowDrag } from '@/ui/list/ReorderableList';
import { LIFT_DELAY_MS, moveActions, type Nudge } from '@/ui/moveActions';

import { describeAttributes, optionOf } from '../stock/attributes';
import { Stepper } from '../stock/Stepper';
import { stockWords } from '../stock/stockWords';
import { TapNet } from '../stock/TapNet';
import { detailLines, DOT, type Line, type Piece } from './rowDetails';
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

/** One Text where it can be, since each costs time in a fast scroll. */
function renderLine({ size, pieces }: Line, key: number): ReactElement {
  const tone = pieces.at(-1)?.tone;
  return (
    <AppText key={key} size={size} tone={tone} numberOfLines={1}>
      {pieces.map((piece, index) => {
        const text = index < pieces.length - 1 ? piece.text + DOT : piece.text;
        return piece.tone === tone ? (
          text
        ) : (
          <AppText key={index} size={size} tone={piece.tone}>
            {text}
          </AppText>
        );
      })}
    </AppText>
  );
}

/** Keeps no state of its own: FlashList hands a row's state on to another part. */
export const PartRow = memo(function PartRow({ id, kit, onLift, isLifted }: Props): ReactElement {
  const part = useLivePart(id);
  const { t, options, layout } = kit;
  const { styles } = layout;
  const card = [styles.card, isLifted && styles.lifted];
  if (!part) return <View style={card} />;

  const words = stockWords(t);
  const label = (kind: OptionKind, tone: Tone): Piece => {
    const text = optionOf(options, part, kind)?.label;
    return text ? { text, tone } : { text: words.unset, tone: 'secondary' };
  };
  const day = formatDay(t, part.updatedAt);
  const outOfStock = part.quantity === 0 ? words.outOfStock : null;
  const details = {
    color: label('color', 'text'),
    size: label('size', 'text'),
    category: label('category', 'secondary'),
    date: { text: day, tone: 'secondary' },
    status: outOfStock ? ({ text: outOfStock, tone: 'danger' } as const) : undefined,
  } as const;
  const spoken = [
    part.name,
    describeAttributes(t, options, part),
    outOfStock,
    `${words.updated} ${day}`,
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
        <FittedTitle testID="part-name" text={part.name} width={layout.nameWidth} />
        <View style={styles.details}>
          {detailLines(details, layout.detailsWidth, layout.isNarrow).map(renderLine)}
        </View>
        {onLift || isLifted ? (
          <Glyph testID="drag-handle" tone="secondary" style={styles.handle}>
            ≡
          </Glyph>
        ) : null}
        <TapNet net={part.tapNet} style={styles.net} />
      </Touchable>
      {/* Beside the face, not in it, so that a tap on a disabled button can't open the part. */}
      <Stepper t={t} part={part} onTap={kit.onTap} onAdjust={kit.onAdjust} style={styles.stepper} />
    </View>
  );
});
