import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { AppText, Glyph } from './AppText';

interface Props {
  glyph: string;
  title: string;
  message: string;
  /** The buttons that lead on from here. */
  children: ReactNode;
}

/** Stands where there is nothing to show, and says what to do next. */
export function EmptyView({ glyph, title, message, children }: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
      <Glyph size="display">{glyph}</Glyph>
      <AppText role="heading" size="heading" bold style={styles.text}>
        {title}
      </AppText>
      <AppText tone="secondary" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  text: { textAlign: 'center' },
  actions: { gap: space.xs, marginTop: space.lg, minWidth: 200, maxWidth: '100%' },
});
