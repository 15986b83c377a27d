import { useHeaderHeight } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, themedStyles } from '../theme';
import { ButtonRow } from './Button';
import { FieldScroller } from './FieldScroller';
import { ToastHost } from './ToastHost';

/** Scrolling content over a pinned bar of buttons, both kept above the keyboard. */
export function Page({
  children,
  actions,
}: {
  children: ReactNode;
  actions: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the bar's padding for it may slide underneath.
      keyboardVerticalOffset={useHeaderHeight() - bottom}
      style={styles.page}
    >
      <FieldScroller>{children}</FieldScroller>
      <ToastHost />
      <View style={[styles.bar, { paddingBottom: space.sm + bottom }]}>
        <ButtonRow>{actions}</ButtonRow>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1 },
  bar: {
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
