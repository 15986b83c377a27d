import { useContext, useEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { announce } from '../announce';
import { selectOnFocus } from '../browserQuirks';
import { cardStyle, corner, space, TARGET, themedStyles, usePalette } from '../theme';
import { AppText, Overline, typeStyle } from './AppText';
import { KeepInViewContext } from './FieldScroller';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  /** Shown under the field while it has no error. */
  children?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  error,
  children,
  selectTextOnFocus,
  ...input
}: Props): ReactElement {
  const styles = useStyles();
  const frame = useRef<View>(null);
  const keepInView = useContext(KeepInViewContext);
  const [isFocused, setFocused] = useState(false);

  useEffect(() => {
    if (!isFocused) return;
    keepInView(frame.current);
    return () => keepInView(null);
  }, [isFocused, keepInView]);

  useEffect(() => {
    if (error) announce(error);
  }, [error]);

  return (
    <View ref={frame} onLayout={() => isFocused && keepInView(frame.current)} style={styles.frame}>
      <Overline aria-hidden>{label}</Overline>
      <TextInput
        {...input}
        aria-label={label}
        aria-invalid={error !== undefined}
        accessibilityHint={error}
        placeholderTextColor={usePalette().secondary}
        selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'web'}
        onFocus={(event) => {
          if (selectTextOnFocus) selectOnFocus(event.target);
          setFocused(true);
        }}
        onBlur={() => setFocused(false)}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      />
      {error === undefined ? (
        children
      ) : (
        <AppText size="detail" tone="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { gap: space.xs },
  input: {
    ...cardStyle(palette, corner.md),
    fontSize: typeStyle('body').fontSize,
    color: palette.text,
    minHeight: TARGET,
    padding: space.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: TARGET * 2, textAlignVertical: 'top' },
  focused: { borderColor: palette.action, outlineColor: palette.action, outlineWidth: 1 },
  invalid: { borderColor: palette.danger, outlineColor: palette.danger },
}));
