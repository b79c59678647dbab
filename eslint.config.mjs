import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'sessionStorage',
  'indexedDB',
  'crypto',
  'WebAssembly',
  'Buffer',
  'File',
  'FileReader',
  'DOMParser',
  'Notification',
  'Text',
  'Image',
  'alert',
  'confirm',
  'prompt',
  'open',
  'close',
  'print',
  'name',
  'status',
  'event',
  'length',
  'history',
  'screen',
  'origin',
  'top',
  'parent',
  'self',
];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const INTL_HERMES_LACKS = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
  'Segmenter',
  'DurationFormat',
  'supportedValuesOf',
];
// The last three are library methods that call what Hermes lacks.
const METHODS_HERMES_LACKS = [
  'toSorted',
  'formatToParts',
  'formatRange',
  'toHuman',
  'toRelative',
  'toRelativeCalendar',
];
const NOT_ON_HERMES = 'Hermes, the phone’s engine, lacks this.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'android', 'ios', 'test-results']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      // A service is asynchronous by contract, even where one implementation need not wait.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-deprecated': 'error',
    },
  },
  { files: ['src/**', 'dev/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    name: 'everything the phone entry reaches',
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...BROWSER_GLOBALS.map((name) => ({ name, message: 'A phone has no browser globals.' })),
        ...NETWORK_GLOBALS.map((name) => ({ name, message: 'The app makes no network calls.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...INTL_HERMES_LACKS.map((property) => ({
          object: 'Intl',
          property,
          message: NOT_ON_HERMES,
        })),
        ...METHODS_HERMES_LACKS.map((property) => ({ property, message: NOT_ON_HERMES })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: NOT_ON_HERMES },
      ],
    },
  },
  {
    name: 'tests and configuration are not typed',
    files: [
      '**/*.test.{ts,tsx}',
      'e2e/**',
      'phone-tests/**',
      '**/*.{js,cjs,mjs}',
      '*.config.{ts,mts}',
    ],
    extends: [tseslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', __filename: 'readonly', process: 'readonly' },
    },
  },
);
