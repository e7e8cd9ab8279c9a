const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**', 'benchmarks/app/**'];

/** A layer imports only from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'services', 'utils', 'constants'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: `Imports go one way: ${LAYERS.join(', ')}.`,
}));

const storeZone = {
  target: 'stores',
  from: ['app', 'components', 'hooks'],
  message: 'A store does not import from the UI.',
};

const releaseZone = {
  target: [
    ...LAYERS,
    'stores',
    'translation',
    'types',
    'site',
    'config',
    'index.tsx',
    'appRoutes.ts',
  ],
  from: ['dev', 'test', 'e2e', 'scripts'],
  message: 'Release code does not import development or test code.',
};

module.exports = defineConfig([
  globalIgnores([
    'server',
    'android',
    'ios',
    '**/dist',
    '**/.expo',
    'test-results',
    'playwright-report',
    'types/api.ts',
  ]),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      'no-empty': 'error',
      // Playwright requires an object pattern as the first parameter of a fixture.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      // These rules parse every imported package, for checks that tsc already makes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: true } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'max-lines': ['error', 300],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, storeZone, releaseZone] }],
      'no-restricted-imports': [
        'error',
        {
          name: '@expo/vector-icons',
          message: "Import '@expo/vector-icons/Feather': the index bundles every family.",
        },
      ],
    },
  },
  {
    // The preset has no type declarations.
    files: ['tailwind.config.ts'],
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['nativewind/preset'] }] },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);
