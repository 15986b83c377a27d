import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { corner, space, themedStyles, usePalette } from '../theme';
import { AppText, Glyph, type Tone } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  primary: 'onAction',
  secondary: 'text',
  tinted: 'link',
  plain: 'link',
  quiet: 'secondary',
  gain: 'onAction',
  danger: 'onAction',
  plainDanger: 'danger',
} satisfies Record<string, Tone>;

interface Props extends TouchableProps {
  label: string;
  kind?: keyof typeof TONES;
  /** Its work is under way. It takes no press meanwhile. */
  isBusy?: boolean;
}

export function Button({ label, kind = 'primary', isBusy, style, ...rest }: Props): ReactElement {
  const grounds = useGrounds();
  const palette = usePalette();
  return (
    <Touchable
      {...rest}
      aria-busy={isBusy}
      staysReadable={isBusy}
      disabled={isBusy || rest.disabled}
      style={[styles.button, grounds[kind], style]}
    >
      <AppText
        tone={TONES[kind]}
        size={kind === 'quiet' ? 'detail' : 'body'}
        style={[styles.label, kind === 'quiet' && styles.quiet, isBusy && styles.behindSpinner]}
      >
        {label}
      </AppText>
      {isBusy ? (
        <ActivityIndicator
          aria-hidden
          color={TONES[kind] === 'onAction' ? palette.onAction : palette.action}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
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
  tinted: { backgroundColor: palette.actionTint },
  plain: {},
  quiet: {},
  gain: { backgroundColor: palette.gain },
  danger: { backgroundColor: palette.danger },
  plainDanger: {},
}));

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%', padding: space.sm, borderRadius: corner.md },
  label: { fontWeight: '600', textAlign: 'center' },
  quiet: { fontWeight: '400', textDecorationLine: 'underline' },
  // Still there, so that the button keeps its size and its name.
  behindSpinner: { opacity: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
