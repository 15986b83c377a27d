import { useIsFocused } from 'expo-router';
import { useEffect, useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { signal } from '../signal';
import { cardStyle, corner, FLOATING_SHADOW, space, themedStyles } from '../theme';
import { currentToast, dismissToast, leaveScreen } from '../toasts';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** The screen in front has a host, and so has a sheet over it. The newest shows the toast. */
const hosts = signal<string[]>([]);

const MARGINS = { marginHorizontal: space.md, marginVertical: space.xs };

/** A sheet shows failures only: news of the last part would be taken for news of this one. */
export function ToastHost({
  isInSheet,
  style = MARGINS,
}: {
  isInSheet?: boolean;
  style?: ViewStyle;
}): ReactElement | null {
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
    <View testID="toast" style={[styles.toast, styles[toast.tone ?? 'plain'], style]}>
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
          <AppText size="fine" tone={toast.tone ? 'link' : 'linkOnInverse'} bold>
            {t('common.undo')}
          </AppText>
        </Touchable>
      ) : null}
      <Touchable
        accessibilityHint={t('common.close')}
        onPress={() => dismissToast(toast)}
        style={styles.words}
      >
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
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  toast: {
    ...cardStyle(palette, corner.md),
    flexDirection: 'row',
    boxShadow: FLOATING_SHADOW,
    // It takes the taps on it, so that none reaches a row that it hides.
    pointerEvents: 'auto',
  },
  words: {
    flex: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  undo: {
    maxWidth: '40%',
    minWidth: '24%',
    alignItems: 'center',
    borderRightWidth: 1,
    borderColor: palette.secondary,
  },
  plain: { borderColor: palette.inverse, backgroundColor: palette.inverse },
  warning: { borderColor: palette.warning, backgroundColor: palette.warningTint },
  danger: { borderColor: palette.danger, backgroundColor: palette.dangerTint },
}));
