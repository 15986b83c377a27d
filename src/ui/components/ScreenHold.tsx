import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, BackHandler, Platform, StyleSheet, View } from 'react-native';

import { announce } from '../announce';
import { heldFor } from '../screenHold';
import { cardStyle, space, themedStyles, usePalette } from '../theme';
import { AppText } from './AppText';

/** Covers its children while the screen is held. Not a modal: iOS shows no picker over one. */
export function ScreenHold({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { action } = usePalette();
  const label = heldFor.useValue();

  useEffect(() => {
    if (label === null) return;
    announce(label);
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => back.remove();
  }, [label]);

  return (
    <>
      <View aria-hidden={label !== null} collapsable={false} style={styles.app}>
        {children}
      </View>
      {label === null ? null : (
        <View testID="screen-hold" aria-busy style={styles.cover}>
          <View style={styles.card}>
            <ActivityIndicator aria-label={label} color={action} />
            <AppText bold>{label}</AppText>
          </View>
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  app: { flex: 1 },
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.scrim,
  },
  card: { ...cardStyle(palette), gap: space.md, padding: space.xl },
}));
