import { spawnSync } from 'node:child_process';

function brokenRules(path, source) {
  const args = ['node_modules/eslint/bin/eslint.js', '--stdin', '--stdin-filename', path];
  const { stdout } = spawnSync(process.execPath, [...args, '--format', 'json'], { input: source });
  return JSON.parse(stdout)[0].messages.map(({ line, ruleId }) => `${line} ${ruleId}`);
}

test('a screen cannot reach the database or the SQL, however it spells the path', () => {
  const imports = [
    '@/core/fields',
    '../../db/expoConnection',
    '@/repositories/sqlRepository',
    './../../startup/openInventory',
    'expo-sqlite',
    '@/repositories/repository',
    '@/store/querySlice',
  ];
  const source = imports.map((path) => `export * from '${path}';`).join('\n');
  expect(brokenRules('src/screens/parts/Probe.ts', source)).toEqual([
    '2 import/no-restricted-paths',
    '3 import/no-restricted-paths',
    '4 import/no-restricted-paths',
    '5 no-restricted-imports',
  ]);
});
