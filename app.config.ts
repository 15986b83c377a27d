import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.handmadeparts.inventory';

const blocked = [
  'INTERNET',
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Handmade Parts',
  slug: 'handmade-parts-inventory',
  version,
  scheme: 'handmadeparts',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', ja: './locales/ja.json' },
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    // Left on, Android uploads the database to the user's Google account.
    allowBackup: false,
    blockedPermissions: blocked.map((name) => `android.permission.${name}`),
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: '#2F6FED',
    },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { typedRoutes: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    // Built with Xcode 27, an app without a scene manifest crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        // The theme's page colours.
        backgroundColor: '#F6F7F9',
        dark: { image: './assets/splash.png', backgroundColor: '#0F1115' },
      },
    ],
    './scripts/withDebugInternet.js',
  ],
};

export default config;
