// Exports the Android and iOS Hermes bundles, and checks what went into them.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const OUTPUT = 'build/bundles';
const PLATFORMS = ['android', 'ios'];
const HERMES_MAGIC = 'c61fbc03c103191f';
const UNWANTED =
  /src\/testing\/|better-sqlite3|fixtures\/|\/lodash\/lodash\.js|\/date-fns\/index\.|^\/src\/.*\.web\.ts/;
const WANTED = ['src/db/expoConnection.ts', 'src/services/files.ts', 'intl-pluralrules'];

// Hermes's compiler has no build for Linux on Arm.
const hasCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
const args = ['scripts/expo.mjs', 'export', '--source-maps', '--output-dir', OUTPUT];
args.push(...PLATFORMS.flatMap((platform) => ['--platform', platform]));
if (!hasCompiler) {
  args.push('--no-bytecode');
  console.warn('SKIPPED: the bytecode step, as Hermes has no compiler for Linux on Arm.');
}
execFileSync(process.execPath, args, { stdio: ['ignore', 'ignore', 'inherit'] });
writeFileSync('build/bundles.json', JSON.stringify({ skipped: hasCompiler ? 0 : 1 }));

for (const platform of PLATFORMS) {
  const folder = `${OUTPUT}/_expo/static/js/${platform}`;
  const map = readdirSync(folder).find((name) => name.endsWith('.map'));
  const bundle = readFileSync(`${folder}/${map.slice(0, -'.map'.length)}`);
  const { sources } = JSON.parse(readFileSync(`${folder}/${map}`, 'utf8'));
  const faults = [
    ...sources.filter((source) => UNWANTED.test(source)).map((source) => `holds ${source}`),
    ...WANTED.filter((part) => !sources.some((source) => source.includes(part))).map(
      (part) => `lacks ${part}`,
    ),
  ];
  if (hasCompiler && bundle.toString('hex', 0, 8) !== HERMES_MAGIC) faults.push('is not bytecode');
  console.log(`${platform}: ${sources.length} modules, ${(bundle.length / 1e6).toFixed(1)} MB`);
  for (const fault of faults) console.error(`The ${platform} bundle ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
}
