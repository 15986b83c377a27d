import { useIsFocused } from 'expo-router';
import { useEffect, useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { signal } from '../signal';
import { cardStyle, corner, FLOATING_SHADOW, space, themedStyles } from '../theme';
import { currentToast, dismissToast } from '../toasts';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** The screen in front has a host, and so has a sheet over it. The newest shows the toast. */
const hosts = signal<string[]>([]);

interface Props {
  style?: StyleProp<ViewStyle>;
  /** For a sheet, where news of the last part would be taken for news of this one. */
  failuresOnly?: boolean;
}

/** Takes its place in the layout, so that it covers nothing unless its owner floats it. */
export function ToastHost({ style, failuresOnly }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const id = useId();
  const isFocused = useIsFocused();
  const toast = currentToast.useValue();
  const isNewest = hosts.useValue().at(-1) === id;

  useEffect(() => {
    if (!isFocused) return;
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((other) => other !== id));
  }, [id, isFocused]);

  if (!toast || !isNewest || (failuresOnly && toast.tone !== 'danger')) return null;
  const tone = toast.tone ? 'text' : 'onInverse';
  return (
    <View testID="toast" style={[styles.toast, styles[toast.tone ?? 'plain'], style]}>
      {toast.title ? (
        <AppText size="caption" tone={tone} style={[styles.title, toast.onUndo && styles.overUndo]}>
          {toast.title}
        </AppText>
      ) : null}
      <AppText size="detail" tone={tone} bold style={styles.message}>
        {toast.message}
      </AppText>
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
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  toast: {
    ...cardStyle(palette, corner.md),
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: space.md,
    marginVertical: space.xs,
    boxShadow: FLOATING_SHADOW,
    // Only Undo takes a tap.
    pointerEvents: 'box-none',
  },
  title: {
    width: '100%',
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    pointerEvents: 'none',
  },
  // Into the empty top of Undo's target.
  overUndo: { marginBottom: -space.sm },
  message: {
    flexGrow: 1,
    flexBasis: 120,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    pointerEvents: 'none',
  },
  undo: { paddingLeft: space.xs, paddingRight: space.md },
  plain: { borderColor: palette.inverse, backgroundColor: palette.inverse },
  warning: { borderColor: palette.warning, backgroundColor: palette.warningTint },
  danger: { borderColor: palette.danger, backgroundColor: palette.dangerTint },
}));
