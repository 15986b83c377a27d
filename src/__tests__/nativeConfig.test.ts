import { execFileSync } from 'node:child_process';

function introspect(env) {
  const args = ['scripts/expo.mjs', 'config', '--type', 'introspect', '--json'];
  const config = JSON.parse(
    execFileSync(process.execPath, args, { env: { ...process.env, ...env }, stdio: 'pipe' }),
  );
  const { manifest } = config._internal.modResults.android.manifest;
  const named = (isRemoved) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  return { granted: named(false), removed: named(true), application: manifest.application[0].$ };
}

test('by default the Android build may only vibrate, and is not backed up', () => {
  const { granted, removed, application } = introspect({ ALLOW_DEV_SERVER: '' });
  expect(granted).toEqual(['VIBRATE']);
  expect(removed).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(application['android:allowBackup']).toBe('false');
  expect(application['android:enableOnBackInvokedCallback']).toBe('false');
});

test('a debug build can ask for the network', () => {
  expect(introspect({ ALLOW_DEV_SERVER: '1' }).granted).toEqual(['INTERNET', 'VIBRATE']);
});
