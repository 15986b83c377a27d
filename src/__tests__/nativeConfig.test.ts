// Generates both native projects in a scratch folder, and reads what a build would be given.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { PALETTES } from '@/ui/palettes';

const SOURCES = ['app.config.ts', 'package.json', 'assets', 'locales', 'scripts'];
let folder;

beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'parts-native-'));
  for (const name of SOURCES) cpSync(name, join(folder, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  const template = resolve('node_modules/expo/template.tgz');
  const args = ['scripts/expo.mjs', 'prebuild', '--no-install', '--template', template];
  execFileSync(process.execPath, args, { cwd: folder, stdio: 'pipe' });
}, 120_000);
afterAll(() => rmSync(folder, { recursive: true }));

const read = (path) => readFileSync(join(folder, path), 'utf8');
const android = (path) => read(`android/app/src/${path}`);

function permissions(variant, isRemoved) {
  return android(`${variant}/AndroidManifest.xml`)
    .match(/<uses-permission[^>]*>/g)
    .filter((tag) => tag.includes('tools:node="remove"') === isRemoved)
    .map((tag) => tag.match(/permission\.(\w+)/)[1])
    .sort();
}

test('an Android release build may only vibrate, and is not backed up', () => {
  expect(permissions('main', false)).toEqual(['VIBRATE']);
  expect(permissions('main', true)).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(android('main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
  expect(android('main/AndroidManifest.xml')).toContain('enableOnBackInvokedCallback="false"');
});

test.each(['debug', 'debugOptimized'])('the %s variant may use the network', (variant) => {
  expect(permissions(variant, false)).toContain('INTERNET');
});

test.each([
  ['values', 'drawable', PALETTES.light.page],
  ['values-night', 'drawable-night', PALETTES.dark.page],
])("Android's launch screen in %s is the icon on the page colour", (values, drawable, page) => {
  expect(android(`main/res/${values}/colors.xml`)).toContain(`"splashscreen_background">${page}<`);
  expect(android(`main/res/${drawable}-xxhdpi/splashscreen_logo.png`)).toContain('PNG');
  expect(android('main/res/values/styles.xml')).toContain(
    '"windowSplashScreenAnimatedIcon">@drawable/splashscreen_logo<',
  );
});

test('the iPhone app has a scene manifest, and a delegate that serves it', () => {
  expect(read('ios/HandmadeParts/Info.plist')).toContain('<key>UIApplicationSceneManifest</key>');
  expect(read('ios/HandmadeParts/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
});
