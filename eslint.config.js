const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'src/testing/**'];
const inSrc = (...folders) => folders.map((folder) => `./src/${folder}`);

/** A layer imports only from those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'actions',
  'wording',
  'stores',
  'services',
  'db',
  'i18n',
  'theme',
  'config',
  'domain',
];

const importDirection = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inSrc(layer),
    from: inSrc(...LAYERS.slice(0, index + 1)),
  })),
  {
    target: inSrc('navigation', 'screens', 'components'),
    from: inSrc('services', 'db'),
    message: 'Screens reach storage and services through hooks and actions.',
  },
  { target: inSrc('wording'), from: inSrc('db') },
  { target: inSrc('domain/scan'), from: inSrc('domain/diary'), message: 'The diary builds on scans.' },
  { target: './src', from: ['./server', './scripts', './e2e', './src/testing'] },
  { target: './server', from: './src', except: ['./domain/api', './domain/language.ts'] },
];

const NOT_IN_HERMES = [
  ...['toSorted', 'groupBy', 'withResolvers', 'fromAsync', 'isSubsetOf'].map((property) => ({ property })),
  ...['Segmenter', 'ListFormat', 'RelativeTimeFormat', 'PluralRules', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((api) => ({ ...api, message: 'Hermes lacks it.' }));

const STALE_AFTER_TRAVEL = [
  'getTimezoneOffset',
  'getHours',
  'getMinutes',
  'setHours',
  'toLocaleTimeString',
].map((property) => ({ property, message: 'Hermes keeps its first time zone: use deviceClock.' }));

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'android', 'ios', 'test-results', 'expo-env.d.ts']),
  expo,
  prettier,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importDirection }],
    },
  },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES, ...STALE_AFTER_TRAVEL] },
  },
  {
    files: ['src/hooks/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: 'db/connection$', allowImportNames: ['read'], message: 'Writes are actions.' }],
        },
      ],
    },
  },
  {
    files: ['src/{actions,wording}/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', 'react', 'react-i18next', '@react-navigation/native'] },
  },
  {
    files: ['src/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(@?react|@?expo|node:)' }] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'The domain has no clock: pass the time in.',
        },
      ],
    },
  },
  // Playwright's fixtures call a function named `use`, and must destructure their first parameter.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  // Only the app's bundler rewrites `process.env`.
  {
    files: ['server/**', 'scripts/**', 'e2e/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
]);
