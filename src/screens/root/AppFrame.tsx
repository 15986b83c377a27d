import { DarkTheme, DefaultTheme, router, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useColorScheme, View } from 'react-native';

import { useAdjustRunEnd } from '@/hooks/useAdjustRunEnd';
import { useDoubtNotice } from '@/hooks/useDoubtNotice';
import { InventoryProvider } from '@/providers/InventoryProvider';
import { LanguageProvider } from '@/providers/LanguageProvider';
import { GlyphButton } from '@/ui/components/Button';
import { ScreenHold } from '@/ui/components/ScreenHold';
import { Spinner } from '@/ui/components/Spinner';
import { TapShield } from '@/ui/components/TapShield';
import { PALETTES } from '@/ui/palettes';
import { SchemeContext } from '@/ui/theme';

import { FormCancel } from '../form/FormCancel';
import { withFaultBoundary } from '../messages/FaultBoundary';
import { ReadFailure } from '../messages/ReadFailure';

const HEADING_FONT = { fontFamily: 'System', fontWeight: '600' } as const;

const formCancel = (): ReactElement => <FormCancel />;

function Screens(): ReactElement {
  const { t } = useTranslation();
  useDoubtNotice();
  useAdjustRunEnd();
  return (
    <Stack
      screenLayout={withFaultBoundary}
      screenOptions={{
        headerBackTitle: t('common.back'),
        // That menu could skip past "Discard changes?".
        headerBackButtonMenuEnabled: false,
        // The browser's stock button is labelled in English whatever the language.
        headerLeft:
          Platform.OS === 'web'
            ? () => (
                <GlyphButton
                  glyph="←"
                  tone="text"
                  role="link"
                  label={t('common.back')}
                  onPress={() => router.back()}
                />
              )
            : undefined,
      }}
    >
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      <Stack.Screen
        name="add-part"
        options={{ title: t('form.addTitle'), headerRight: formCancel }}
      />
      <Stack.Screen name="part/[id]/index" options={{ title: t('detail.title') }} />
      <Stack.Screen
        name="part/[id]/edit"
        options={{ title: t('form.editTitle'), headerRight: formCancel }}
      />
      <Stack.Screen name="+not-found" options={{ title: '' }} />
    </Stack>
  );
}

function ScreensOnceOpen(): ReactElement {
  const { t } = useTranslation();
  return (
    <InventoryProvider
      opening={<Spinner label={t('common.loading')} />}
      renderFailure={(problem, retry) => (
        <ReadFailure title={t('common.storageUnavailable')} problem={problem} onRetry={retry} />
      )}
    >
      <Screens />
    </InventoryProvider>
  );
}

export function AppFrame(): ReactElement {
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
    <View style={{ flex: 1, backgroundColor: PALETTES[scheme].page }}>
      <SchemeContext value={scheme}>
        <ThemeProvider value={navigationTheme}>
          <LanguageProvider>
            <ScreenHold>
              <ScreensOnceOpen />
            </ScreenHold>
          </LanguageProvider>
        </ThemeProvider>
      </SchemeContext>
      <TapShield />
      <StatusBar style="auto" />
    </View>
  );
}
