import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { quantityAfter, type Step } from '@/core/ledger';
import type { TapHandler } from '@/hooks/useTap';
import { withCommas } from '@/i18n/format';
import type { LivePart } from '@/store/partCache';
import { AppText, Glyph } from '@/ui/components/AppText';
import { Touchable } from '@/ui/components/Touchable';
import { corner, space, TARGET, themedStyles } from '@/ui/theme';

interface Props {
  t: TFunction;
  part: LivePart;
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
export function Stepper({ t, part, onTap, onAdjust, isDetail, style }: Props): ReactElement {
  const styles = useStyles();
  const { id, name, quantity } = part;
  const prefix = isDetail ? 'detail-' : '';

  const stepButton = (step: Step, key: keyof typeof SIGNS): ReactElement => (
    <Touchable
      testID={prefix + key}
      aria-label={t(`stock.${key}`, { name })}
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
        aria-label={t('stock.adjust', { name, quantity })}
        onPress={() => onAdjust(id)}
        style={styles.quantity}
      >
        <AppText
          size={isDetail ? 'display' : 'body'}
          tone={quantity === 0 ? 'danger' : 'text'}
          bold
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_DIGIT_SCALE}
          style={styles.digits}
        >
          {withCommas(quantity)}
        </AppText>
      </Touchable>
      {stepButton(1, 'plus')}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stepper: { flexDirection: 'row', borderRadius: corner.pill, backgroundColor: palette.inset },
  empty: { backgroundColor: palette.dangerTint },
  step: { alignItems: 'center' },
  largeStep: { width: TARGET + space.md, minHeight: TARGET + space.lg },
  quantity: { flex: 1, paddingVertical: space.xs },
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
