import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, themedStyles } from '../theme';
import { AppText, Glyph, type Tone } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  primary: 'onAction',
  secondary: 'text',
  plain: 'link',
  danger: 'onAction',
  plainDanger: 'danger',
} satisfies Record<string, Tone>;

interface Props extends TouchableProps {
  label: string;
  kind?: keyof typeof TONES;
}

export function Button({ label, kind = 'primary', style, ...rest }: Props): ReactElement {
  const grounds = useGrounds();
  return (
    <Touchable {...rest} style={[styles.button, grounds[kind], style]}>
      <AppText tone={TONES[kind]} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function GlyphButton({
  glyph,
  label,
  tone = 'secondary',
  ...rest
}: TouchableProps & { glyph: string; label: string; tone?: Tone }): ReactElement {
  return (
    <Touchable aria-label={label} {...rest}>
      <Glyph size="heading" tone={tone} style={styles.label}>
        {glyph}
      </Glyph>
    </Touchable>
  );
}

/** Buttons side by side. They wrap when large text needs the room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const useGrounds = themedStyles((palette) => ({
  primary: { backgroundColor: palette.action },
  secondary: { backgroundColor: palette.inset },
  plain: {},
  danger: { backgroundColor: palette.danger },
  plainDanger: {},
}));

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%', padding: space.sm, borderRadius: corner.md },
  label: { fontWeight: '600', textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
