import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { textUnits } from '../textScale';
import { themedStyles, TYPE } from '../theme';

export type Tone = keyof ReturnType<typeof useTones>;

interface Props extends TextProps {
  size?: keyof typeof TYPE;
  tone?: Tone;
  bold?: boolean;
}

export function AppText({
  size = 'body',
  tone = 'text',
  bold = false,
  style,
  ...rest
}: Props): ReactElement {
  const tones = useTones();
  return (
    <Text
      allowFontScaling={size !== 'display'}
      {...rest}
      style={[sizes[size], tones[tone], bold && styles.bold, style]}
    />
  );
}

/** A character that stands in for an icon. Screen readers skip it. */
export function Glyph(props: Props): ReactElement {
  return <AppText aria-hidden maxFontSizeMultiplier={1.4} selectable={false} {...props} />;
}

/** The small upper-case label over a field or a section. */
export function Overline(props: Props): ReactElement {
  return (
    <AppText size="caption" tone="secondary" {...props} style={[styles.overline, props.style]} />
  );
}

export function typeStyle(size: keyof typeof TYPE): TextStyle {
  const [fontSize, lineHeight] = TYPE[size];
  return { fontSize: textUnits(fontSize), lineHeight: textUnits(lineHeight) };
}

const sizes = StyleSheet.create({
  // Large already. Scaled up, five digits would not fit a small phone.
  display: { fontSize: TYPE.display[0], lineHeight: TYPE.display[1] },
  heading: typeStyle('heading'),
  body: typeStyle('body'),
  detail: typeStyle('detail'),
  caption: typeStyle('caption'),
  fine: typeStyle('fine'),
});

const useTones = themedStyles((palette) => ({
  text: { color: palette.text },
  secondary: { color: palette.secondary },
  onAction: { color: palette.onAction },
  onInverse: { color: palette.onInverse },
  linkOnInverse: { color: palette.linkOnInverse },
  link: { color: palette.link },
  gain: { color: palette.gain },
  danger: { color: palette.danger },
  warning: { color: palette.warning },
}));

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  overline: { fontWeight: '600', letterSpacing: 0.5, textTransform: 'uppercase' },
});
