import { DarkTheme, DefaultTheme, router, Stack, ThemeProvider } from 'expo-router';
import { HeaderBackButton } from 'expo-router/react-navigation';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppProviders } from '@/providers/AppProviders';
import { StorageProvider } from '@/providers/StorageProvider';
import { Spinner } from '@/ui/components/EmptyView';
import { ToastHost } from '@/ui/components/ToastHost';
import { PALETTES } from '@/ui/palettes';
import { SchemeContext } from '@/ui/theme';

import { ReadFailure } from '../shared/ReadFailure';

const HEADING_FONT = { fontFamily: 'System', fontWeight: '600' } as const;

function Screens(): ReactElement {
  const { t } = useTranslation();
  return (
    <StorageProvider
      opening={<Spinner label={t('common.loading')} />}
      renderFailure={(problem, retry) => (
        <ReadFailure title={t('common.storageUnavailable')} problem={problem} onRetry={retry} />
      )}
    >
      {/* The back button's menu on iOS could skip past "Discard changes?". */}
      <Stack
        screenOptions={{
          headerBackTitle: t('common.back'),
          headerBackButtonMenuEnabled: false,
          // The browser's stock button is labelled in English whatever the language.
          headerLeft:
            Platform.OS === 'web'
              ? (props) => (
                  <HeaderBackButton
                    {...props}
                    accessibilityLabel={t('common.back')}
                    onPress={router.back}
                  />
                )
              : undefined,
        }}
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        <Stack.Screen name="add-part" options={{ title: t('form.addTitle') }} />
        <Stack.Screen name="part/[id]/index" options={{ title: t('detail.title') }} />
        <Stack.Screen name="part/[id]/edit" options={{ title: t('form.editTitle') }} />
        <Stack.Screen name="+not-found" options={{ title: '' }} />
      </Stack>
    </StorageProvider>
  );
}

export function RootLayout(): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { link, page, card, text, border } = PALETTES[scheme];
    return {
      ...base,
      fonts: { ...base.fonts, medium: HEADING_FONT },
      colors: { ...base.colors, primary: link, background: page, card, text, border },
    };
  }, [scheme]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: PALETTES[scheme].page }}>
      <SchemeContext value={scheme}>
        <ThemeProvider value={navigationTheme}>
          <AppProviders>
            <Screens />
            <ToastHost />
          </AppProviders>
        </ThemeProvider>
      </SchemeContext>
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}
