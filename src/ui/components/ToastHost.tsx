import { useIsFocused } from 'expo-router';
import { useEffect, useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { signal } from '../signal';
import { cardStyle, corner, FLOATING_SHADOW, space, TARGET, themedStyles } from '../theme';
import { currentToast, dismissToast, leaveScreen } from '../toasts';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** The screen in front has a host, and so has a sheet over it. The newest shows the toast. */
const hosts = signal<string[]>([]);

/** A sheet shows failures only: news of the last part would be taken for news of this one. */
export function ToastHost({ isInSheet }: { isInSheet?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const id = useId();
  const isFocused = useIsFocused();
  const toast = currentToast.useValue();
  const isNewest = hosts.useValue().at(-1) === id;

  useEffect(() => {
    if (!isFocused) return;
    hosts.set([...hosts.get(), id]);
    return () => {
      hosts.set(hosts.get().filter((other) => other !== id));
      if (!isInSheet) leaveScreen();
    };
  }, [id, isFocused, isInSheet]);

  if (!toast || !isNewest || (isInSheet && toast.tone !== 'danger')) return null;
  const tone = toast.tone ? 'text' : 'onInverse';
  return (
    <View testID="toast" style={[styles.toast, styles[toast.tone ?? 'plain']]}>
      {/* On the left, so that a tap which comes too late can't land on a + beneath. */}
      {toast.onUndo ? (
        <Touchable
          testID="undo"
          onPress={() => {
            dismissToast(toast);
            toast.onUndo?.();
          }}
          style={styles.undo}
        >
          <AppText size="detail" tone={toast.tone ? 'link' : 'linkOnInverse'} bold>
            {t('common.undo')}
          </AppText>
        </Touchable>
      ) : null}
      <View style={styles.words}>
        {toast.title ? (
          <AppText size="caption" tone={tone} numberOfLines={1} ellipsizeMode="middle">
            {toast.title}
          </AppText>
        ) : null}
        <AppText size="detail" tone={tone} bold>
          {toast.message}
        </AppText>
        {toast.footnote ? (
          <AppText size="caption" tone={tone}>
            {toast.footnote}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  toast: {
    ...cardStyle(palette, corner.md),
    flexDirection: 'row',
    minHeight: TARGET,
    marginHorizontal: space.md,
    marginVertical: space.xs,
    boxShadow: FLOATING_SHADOW,
    // It takes the taps on it, so that none reaches a row that it hides.
    pointerEvents: 'auto',
  },
  words: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  undo: {
    maxWidth: '40%',
    paddingHorizontal: space.md,
    borderRightWidth: 1,
    borderColor: palette.secondary,
  },
  plain: { borderColor: palette.inverse, backgroundColor: palette.inverse },
  warning: { borderColor: palette.warning, backgroundColor: palette.warningTint },
  danger: { borderColor: palette.danger, backgroundColor: palette.dangerTint },
}));
