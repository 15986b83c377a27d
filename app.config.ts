import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.handmadeparts.inventory';

// A debug build loads its code from the development server. Nothing else needs the network.
const network = process.env.ALLOW_DEV_SERVER === '1' ? [] : ['INTERNET'];
const blocked = [
  ...network,
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Handmade Parts',
  slug: 'handmade-parts-inventory',
  version: '1.0.0',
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
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-sqlite',
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
  ],
};

export default config;
