const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  roots: ['<rootDir>/src'],
};

const untranspiled = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@?expo[^/]*',
  'standard-navigation',
  '@shopify/flash-list',
  'react-redux',
  '@reduxjs',
  'immer',
  '@exodus',
  'intl-pluralrules',
];
const transformIgnorePatterns = [`node_modules/(?!(${untranspiled.join('|')})/)`];

const onPhone = (platform, testMatch) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // Without it, Reanimated loads its native half and reports itself too old.
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch,
  moduleNameMapper: {
    // The sources that the bundles take from these two, patches included.
    '^react-native-(element-dropdown|draggable-flatlist)$': '<rootDir>/node_modules/$0/src',
    ...shared.moduleNameMapper,
  },
  setupFilesAfterEnv: ['<rootDir>/src/testing/jest/setup.ts'],
  transformIgnorePatterns,
});

module.exports = {
  // With a cold cache, the first screen test compiles the whole app.
  testTimeout: 180_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/__tests__/*.test.ts'],
      transformIgnorePatterns,
    },
    onPhone('ios', ['**/__tests__/*.test.tsx']),
    onPhone('android', ['**/__tests__/*.phone.test.tsx']),
  ],
};
