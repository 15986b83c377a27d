import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { signal } from '@/ui/signal';

export const isSearchFocused = signal(false);

/** Phones resize no screen for a keyboard. A sheet's keyboard is left alone, or Add would move. */
export function AboveSearchKeyboard({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isSearchFocused.useValue()}
      style={styles.grow}
    >
      <View style={[styles.grow, { paddingTop: useSafeAreaInsets().top }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
