const expoPreset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = [
  '@exodus/bytes',
  '@shopify/flash-list',
  'd3-',
  'fast-check',
  'internmap',
  'lucide-react-native',
  'pure-rand',
].join('|');

const babelTransform = expoPreset.transform['\\.[jt]sx?$'];

const commonOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
  ),
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/corpus/'],
    },
    {
      ...commonOptions,
      displayName: 'screens',
      preset: 'jest-expo',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup-screens.ts'],
    },
    { ...commonOptions, displayName: 'corpus', testMatch: ['<rootDir>/test/corpus/**/*.test.ts'] },
  ],
};
