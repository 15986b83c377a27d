// A debug build loads its code from the development server. Nothing else needs the network.
const { join } = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;
const INTERNET = 'android.permission.INTERNET';
const DEBUG_VARIANTS = ['debug', 'debugOptimized'];

async function grantInternet(path) {
  const file = await readAndroidManifestAsync(path);
  const others = (file.manifest['uses-permission'] ?? []).filter(
    ({ $ }) => $['android:name'] !== INTERNET,
  );
  // A variant's manifest outranks the main one, which removes the permission.
  const granted = { $: { 'android:name': INTERNET, 'tools:node': 'replace' } };
  file.manifest['uses-permission'] = [...others, granted];
  await writeAndroidManifestAsync(path, file);
}

module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const sources = join(mod.modRequest.platformProjectRoot, 'app/src');
      for (const variant of DEBUG_VARIANTS) {
        await grantInternet(join(sources, variant, 'AndroidManifest.xml'));
      }
      return mod;
    },
  ]);
