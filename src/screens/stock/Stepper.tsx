import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { quantityAfter, type Step } from '@/core/ledger';
import type { TapHandler } from '@/hooks/useTap';
import { unitWord, withCommas, withUnit } from '@/i18n/format';
import type { LivePart } from '@/store/partCache';
import { AppText, Glyph } from '@/ui/components/AppText';
import { Touchable } from '@/ui/components/Touchable';
import { corner, space, TARGET, themedStyles, TYPE } from '@/ui/theme';

interface Props {
  t: TFunction;
  part: LivePart;
  textScale: number;
  onTap: TapHandler;
  onAdjust: (id: string) => void;
  /** The detail screen's is larger, and has its own test ids. */
  isDetail?: boolean;
  style?: ViewStyle;
}

/** Any larger and five digits would push a button off a small phone. */
export const MAX_DIGIT_SCALE = 2;

const SIGN = StyleSheet.create({ sign: { fontSize: 24, lineHeight: 28, fontWeight: '600' } }).sign;

const sign = (glyph: string): ReactElement => (
  <Glyph tone="link" style={SIGN} allowFontScaling={false}>
    {glyph}
  </Glyph>
);

// Made once, so that React skips them when it recycles a row.
const SIGNS = { minus: sign('−'), plus: sign('+') };

/** −, the quantity and +. The owner gives it a fixed width, so the buttons never move. */
export function Stepper({
  t,
  part,
  textScale,
  onTap,
  onAdjust,
  isDetail,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { id, name, quantity, unit } = part;
  const unitSize = isDetail ? 'body' : 'fine';
  const unitRoom = TYPE[unitSize][1] * Math.min(textScale, MAX_DIGIT_SCALE) + 2;
  const prefix = isDetail ? 'detail-' : '';

  const stepButton = (step: Step, key: keyof typeof SIGNS): ReactElement => (
    <Touchable
      testID={prefix + key}
      aria-label={
        unit
          ? t(`stock.${key}Unit`, { name, amount: withUnit(t, 1, unit) })
          : t(`stock.${key}`, { name })
      }
      disabled={quantityAfter(quantity, step).problem !== undefined}
      staysPut
      onPress={() => onTap(id, step)}
      style={[styles.step, isDetail && styles.largeStep]}
    >
      {SIGNS[key]}
    </Touchable>
  );

  return (
    <View style={[styles.stepper, quantity === 0 && styles.empty, style]}>
      {stepButton(-1, 'minus')}
      <Touchable
        testID={`${prefix}quantity`}
        aria-label={t('stock.adjust', { name, quantity: withUnit(t, quantity, unit) })}
        onPress={() => onAdjust(id)}
        style={styles.quantity}
      >
        <AppText
          size={isDetail ? 'display' : 'body'}
          tone={quantity === 0 ? 'danger' : 'text'}
          bold
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_DIGIT_SCALE}
          style={[styles.digits, unit && { paddingTop: 2, paddingBottom: unitRoom }]}
        >
          {withCommas(quantity)}
        </AppText>
      </Touchable>
      {stepButton(1, 'plus')}
      {/* Under the number, where five digits and the longest unit fit without moving a button. */}
      {unit ? (
        <View aria-hidden style={styles.unit}>
          <AppText
            testID={`${prefix}unit`}
            size={unitSize}
            tone="secondary"
            maxFontSizeMultiplier={MAX_DIGIT_SCALE}
          >
            {unitWord(t, unit, quantity)}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stepper: { flexDirection: 'row', borderRadius: corner.pill, backgroundColor: palette.inset },
  empty: { backgroundColor: palette.dangerTint },
  step: { alignItems: 'center' },
  largeStep: { width: TARGET + space.md, minHeight: TARGET + space.lg },
  quantity: { flex: 1, paddingVertical: space.xs },
  unit: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: space.xs,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  // Boxed like a field, so that it looks tappable.
  digits: {
    paddingVertical: space.sm,
    borderRadius: corner.sm,
    overflow: 'hidden',
    backgroundColor: palette.card,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
}));
