import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AS_TYPED } from '../keyboard';
import { cardStyle, corner, space, TARGET, themedStyles, usePalette } from '../theme';
import { Glyph, typeStyle } from './AppText';
import { GlyphButton } from './Button';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
  testID: string;
}

export function SearchField({
  label,
  value,
  onChangeText,
  onFocusChange,
  testID,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const [isFocused, setFocused] = useState(false);
  useEffect(() => {
    onFocusChange?.(isFocused);
    return () => onFocusChange?.(false);
  }, [onFocusChange, isFocused]);
  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      <Glyph size="detail">🔍</Glyph>
      <TextInput
        ref={input}
        testID={testID}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().secondary}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        {...AS_TYPED}
        enterKeyHint="search"
        style={styles.input}
      />
      {value === '' ? null : (
        <GlyphButton
          glyph="✕"
          label={t('common.clearSearch')}
          testID={`clear-${testID}`}
          staysPut
          onPress={() => {
            onChangeText('');
            input.current?.focus();
          }}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    ...cardStyle(palette, corner.md),
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
  },
  focused: { borderColor: palette.action },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: space.sm,
    fontSize: typeStyle('body').fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
