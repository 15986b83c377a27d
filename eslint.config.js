const expoConfig = require('eslint-config-expo/flat');

/** The repository's types, without its SQL. */
const CONTRACT = 'repositories/repository.ts';

/** What each folder of src/ may import from the others. */
const LAYERS = {
  core: [],
  db: ['core'],
  i18n: ['core'],
  repositories: ['core', 'db'],
  services: ['core', CONTRACT],
  store: ['core', CONTRACT],
  ui: [],
  startup: ['core', 'db', 'repositories', 'services', 'store'],
  providers: ['core', 'i18n', 'services', 'startup', 'store'],
  hooks: ['core', 'i18n', 'providers', 'services', 'store', 'ui', CONTRACT],
  screens: ['core', 'hooks', 'i18n', 'providers', 'services', 'store', 'ui', CONTRACT],
};

const HEAVY_IMPORTS = ['lodash', 'date-fns', 'date-fns/locale', 'zod'].map((name) => ({
  name,
  message: 'Import the one module that you need: the bundler keeps all of this one.',
}));

// By the file that an import resolves to, so that a relative path is no way round.
const zones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [layer, ...allowed].map((folder) => `./${folder}`),
  message: `src/${layer} may import only from: ${[layer, ...allowed].join(', ')}.`,
}));
zones.push({ target: 'app', from: 'src', except: ['./screens'], message: 'Routes only.' });

const restrictImports = (folder, regex, message) => ({
  files: [`src/${folder}/**`],
  ignores: ['**/__tests__/**'],
  rules: {
    'no-restricted-imports': ['error', { paths: HEAVY_IMPORTS, patterns: [{ regex, message }] }],
  },
});

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: 'Hermes does not have this.' }));

module.exports = [
  { ignores: ['.expo/', 'android/', 'build/', 'dist/', 'ios/'] },
  ...expoConfig,
  {
    files: ['app/**', 'src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-restricted-imports': ['error', { paths: HEAVY_IMPORTS }],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES,
        { property: 'localeCompare', message: 'Slow in Hermes, and differs by platform.' },
        { property: 'withTransactionAsync', message: 'Use DatabaseQueue.write.' },
        { property: 'withExclusiveTransactionAsync', message: 'Use DatabaseQueue.write.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="maxLength"]',
          message: 'It breaks Japanese input. Show an error beside the field.',
        },
        {
          selector: 'JSXOpeningElement[name.name!="View"] > JSXAttribute[name.name="aria-live"]',
          message: 'On a phone, only a View can be a live region. Use Live.',
        },
      ],
    },
  },
  restrictImports('{core,store}', '^(react|expo)', 'No React or Expo here.'),
  restrictImports('{screens,hooks,ui}', '^expo-(sqlite|file-system)', 'Go through the store.'),
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'src/testing/jest/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['*.js', '**/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
];
