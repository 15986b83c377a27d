import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glyph } from '@/ui/components/AppText';
import { usePalette } from '@/ui/theme';

import { withFaultBoundary } from '../messages/FaultBoundary';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { route: 'index', key: 'parts', glyph: '🧵' },
  { route: 'lists', key: 'lists', glyph: '🏷️' },
  { route: 'settings', key: 'settings', glyph: '⚙️' },
] as const;

export function BottomTabs(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenLayout={withFaultBoundary}
      screenOptions={{
        headerTitleAlign: 'left',
        tabBarInactiveTintColor: usePalette().secondary,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        tabBarLabelStyle: styles.label,
      }}
    >
      {TABS.map(({ route, key, glyph }) => (
        <Tabs.Screen
          key={key}
          name={route}
          options={{
            title: t(`tabs.${key}`),
            tabBarAccessibilityLabel: t(`tabs.${key}`),
            tabBarButtonTestID: `tab-${key}`,
            tabBarIcon: () => (
              <Glyph allowFontScaling={false} style={styles.glyph}>
                {glyph}
              </Glyph>
            ),
            // The list needs the room, and its search field says where the user is.
            headerShown: key !== 'parts',
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  glyph: { fontSize: 20, lineHeight: 26 },
});
