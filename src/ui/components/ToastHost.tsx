import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cardStyle, corner, FLOATING_SHADOW, space, themedStyles } from '../theme';
import { addToastHost, type Toast } from '../toasts';
import { AppText } from './AppText';

/** At the top, where no keyboard hides it. Touches pass through it. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => addToastHost(setToast), []);
  if (!toast) return null;
  return (
    <View testID="toast" style={[styles.toast, styles[toast.tone], { top: top + space.sm }]}>
      <AppText size="detail" bold>
        {toast.message}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  toast: {
    ...cardStyle(palette, corner.md),
    position: 'absolute',
    left: space.md,
    right: space.md,
    padding: space.md,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  success: { borderColor: palette.gain },
  warning: { borderColor: palette.warning, backgroundColor: palette.warningTint },
  danger: { borderColor: palette.danger, backgroundColor: palette.dangerTint },
}));
