const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/**', 'src/testing/**'];
const inSrc = (...folders) => folders.map((folder) => `./src/${folder}`);

const VIEW = ['navigation', 'screens', 'components'];
const OUTSIDE = ['db', 'services'];

/** screens -> hooks -> db, services, stores -> domain */
const importDirection = [
  { target: inSrc('domain'), from: './src', except: ['./domain'] },
  { target: inSrc(...OUTSIDE, 'stores', 'i18n', 'theme', 'config'), from: inSrc(...VIEW, 'hooks') },
  { target: inSrc('hooks'), from: inSrc(...VIEW) },
  { target: inSrc('components'), from: inSrc('screens', 'navigation') },
  { target: inSrc('screens'), from: inSrc('navigation') },
  {
    target: inSrc(...VIEW),
    from: inSrc(...OUTSIDE),
    message: 'Screens reach storage and services through hooks.',
  },
  { target: './src', from: ['./server', './scripts', './e2e', './src/testing'] },
  { target: './server', from: './src', except: ['./domain'] },
];

const NOT_IN_HERMES = [
  ...['toSorted', 'groupBy', 'withResolvers', 'fromAsync', 'isSubsetOf'].map((property) => ({ property })),
  ...['Segmenter', 'ListFormat', 'RelativeTimeFormat', 'PluralRules', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((api) => ({ ...api, message: 'Hermes lacks it.' }));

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
  { files: ['src/**'], ignores: TESTS, rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] } },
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
