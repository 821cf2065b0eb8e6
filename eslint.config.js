const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const boundaries = require('eslint-plugin-boundaries');

const SOURCE_FILES = ['index.ts', '{app,src,dev,scripts}/**/*.{ts,tsx}'];

/** Each layer and the layers that it may import. */
const ALLOWED_IMPORTS = {
  route: ['feature', 'shell'],
  shell: ['stores', 'components', 'db', 'services', 'domain', 'core'],
  feature: ['stores', 'components', 'db', 'services', 'domain', 'core'],
  stores: ['db', 'services', 'domain', 'core'],
  components: ['domain', 'core'],
  db: ['domain', 'core'],
  services: ['domain', 'core'],
  core: ['domain'],
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'src/db/migrations/', '**/*.generated.ts']),
  expoConfig,
  {
    rules: {
      'max-lines': ['error', 400],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
    settings: { 'import/resolver': { typescript: { project: 'test/tsconfig.json' } } },
  },
  {
    files: SOURCE_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-call': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    plugins: { boundaries },
    settings: {
      'boundaries/elements': [
        { type: 'feature', pattern: 'src/features/*' },
        ...['shell', 'stores', 'components', 'db', 'services', 'domain', 'core'].map((type) => ({
          type,
          pattern: `src/${type}`,
        })),
        { type: 'route', pattern: 'app' },
        { type: 'tooling', pattern: ['dev', 'test', 'scripts'] },
      ],
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: Object.entries(ALLOWED_IMPORTS).map(([type, allowedTypes]) => ({
            from: { element: { type } },
            allow: { to: { element: { type: allowedTypes } } },
          })),
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert'],
          message: 'Alert ignores the contrast setting; use ConfirmationDialog.',
        },
        {
          name: '@shopify/flash-list',
          importNames: ['FlashList'],
          message: 'FlashList can throw when its data shrinks; use VirtualList.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', 'node:*'] }],
    },
  },
  {
    // The worklet runtime has no block scoping, so a shadowing variable overwrites the outer one.
    files: [
      'src/domain/{chronology,crossdating,site-dating}/*.ts',
      'src/services/analysis-runner/*.ts',
    ],
    rules: { 'no-shadow': ['error', { hoist: 'all' }] },
  },
  { files: ['app/**/*.tsx'], rules: { 'max-lines': ['error', 30] } },
]);
