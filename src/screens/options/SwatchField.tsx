import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { commonOptions } from '@/core/commonOptions';
import { checkHex } from '@/core/fields';
import { useCatalog } from '@/hooks/useInventory';
import { GlyphButton } from '@/ui/components/Button';
import { Field, type FieldHandle } from '@/ui/components/Field';
import { Swatch } from '@/ui/components/Swatch';
import { Touchable } from '@/ui/components/Touchable';
import { corner, space, themedStyles } from '@/ui/theme';

interface Props {
  value: string;
  error?: string;
  onChange: (hex: string) => void;
  onSubmit: () => void;
  ref: Ref<FieldHandle>;
}

export function SwatchField({ value, error, onChange, onSubmit, ref }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = commonOptions('color', useCatalog('preferences').language);
  return (
    <View style={styles.frame}>
      <Field
        ref={ref}
        testID="option-hex"
        label={t('option.hex')}
        placeholder="#RRGGBB"
        autoCapitalize="characters"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        error={error}
        beside={
          <>
            <Swatch testID="swatch-preview" hex={checkHex(value, 'color').value} size={36} />
            <GlyphButton
              glyph="✕"
              label={t('option.clearHex')}
              testID="clear-hex"
              disabled={value === ''}
              staysPut
              onPress={() => onChange('')}
            />
          </>
        }
      />
      {/* Few crafters know a hex code by heart. */}
      <View role="radiogroup" aria-label={t('option.swatches')} style={styles.presets}>
        {colors.map(({ label, hex }) => (
          <Touchable
            key={label}
            role="radio"
            aria-label={t('option.swatch', { label })}
            aria-checked={value === hex}
            staysPut
            onPress={() => onChange(hex ?? '')}
            style={[styles.preset, value === hex && styles.chosen]}
          >
            <Swatch hex={hex} size={32} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { gap: space.xs },
  presets: { flexDirection: 'row', flexWrap: 'wrap' },
  preset: {
    alignItems: 'center',
    borderRadius: corner.lg,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.action },
}));
