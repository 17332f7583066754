const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { configs: typescriptConfigs } = require('typescript-eslint');

const PRODUCTION_FILES = ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** A layer may import the layers after it, and none before it. */
const LAYERS = ['screens', 'components', 'hooks', 'contexts', 'services', 'design-system'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((name) => `src/${name}`),
  message: `Imports point one way: ${LAYERS.join(' → ')}.`,
}));

// Node and Chromium have these, so no test would notice. PluralRules and Locale are polyfilled.
const HERMES_RESTRICTIONS = [
  ...['RelativeTimeFormat', 'DisplayNames', 'Segmenter', 'ListFormat', 'DurationFormat'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'coverage/',
    'playwright-report/',
    'test-results/',
    'src/services/api/endpoints/',
  ]),
  expoConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommended],
    languageOptions: {
      parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // React Navigation is typed by extending an interface in a global namespace.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      // TypeScript checks these, and each would parse every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            {
              target: 'src/services',
              from: 'src/design-system',
              message: 'Services draw nothing.',
            },
            {
              target: '.',
              from: ['dev', 'test', 'e2e'],
              message: 'The release contains no tooling.',
            },
          ],
        },
      ],
      'no-restricted-properties': ['error', ...HERMES_RESTRICTIONS],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'title',
              'subtitle',
              'message',
              'placeholder',
              'hint',
              'error',
              '.*[lL]abel',
              'accessibilityHint',
            ],
          },
        },
      ],
    },
  },
  {
    // These files load modules lazily, or inside a Jest mock factory.
    files: ['src/i18n/{localeData,translations}.ts', 'dev/index.tsx', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
