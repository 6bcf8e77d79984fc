const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];
const FEATURES = readdirSync(join(__dirname, 'src/features'));

/** Maps each directory of src/ to the other directories of src/ that it may import. */
const ALLOWED_LAYER_IMPORTS = {
  domain: [],
  storage: ['domain'],
  i18n: ['domain'],
  services: ['storage', 'domain', 'i18n'],
  shared: ['services', 'domain', 'i18n'],
  navigation: ['features', 'shared', 'services', 'domain', 'i18n'],
  platform: ['services/ports', 'shared', 'domain', 'i18n'],
  ...Object.fromEntries(
    FEATURES.map((feature) => [
      `features/${feature}`,
      ['navigation/types.ts', 'shared', 'services', 'domain', 'i18n'],
    ]),
  ),
};

const importZones = [
  ...Object.entries(ALLOWED_LAYER_IMPORTS).map(([layer, allowedImports]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedImports].map((path) => `./${path}`),
  })),
  {
    target: ['./src', './modules', './App.tsx', './index.ts'],
    from: ['./dev', './bench', './e2e', './scripts'],
  },
  { target: ['./src', './modules'], from: ['./App.tsx', './index.ts'] },
  { target: ['./App.tsx', './dev', './bench', './modules'], from: './src/platform' },
  { target: ['./src/!(platform)/**', './App.tsx', './dev/**'], from: './modules' },
];

module.exports = defineConfig([
  globalIgnores(['ios', 'android', '**/dist', '**/.expo', '**/.build', 'test-results']),
  expoConfig,
  {
    // The type checker covers these rules, and each parses all of node_modules again.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.source.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['src/{domain,storage,services,i18n}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|date-fns/|zod/v3$|zustand/vanilla$)',
              message:
                'This layer runs in Node and Hermes: import only date-fns/*, zod/v3 and zustand/vanilla.',
            },
          ],
        },
      ],
    },
  },
  {
    // The inferred types of the English strings define the types of all translations.
    files: ['src/i18n/en/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
