const { readdirSync, readFileSync } = require('node:fs');
const { basename, join } = require('node:path');

const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'gifted-charts-core',
  'nativewind',
];

/** Every component test runs as on iOS. One that reads `Platform.OS` runs as on Android too. */
const TEST_FILES = {
  ios: ['**/*.test.tsx'],
  android: readdirSync('src', { recursive: true })
    .filter(
      (file) => file.endsWith('.test.tsx') && readFileSync(join('src', file), 'utf8').includes('Platform.OS'),
    )
    .map((file) => `**/${basename(file)}`),
};

module.exports = {
  testTimeout: 60_000,
  // Each start of the app leaves memory behind, and a large worker is slow to run and to exit.
  workerIdleMemoryLimit: '700MB',
  projects: Object.entries(TEST_FILES).map(([platform, testMatch]) => ({
    // Names the cache's folder, which would otherwise follow the checkout's path.
    id: `fodmap-${platform}`,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch,
    resolver: '<rootDir>/src/testing/resolveAsMetro.js',
    setupFilesAfterEnv: ['<rootDir>/src/testing/setupNative.ts', '<rootDir>/src/testing/quietConsole.ts'],
    transform: { '\\.[jt]sx?$': ['<rootDir>/src/testing/transformAsMetro.js', { platform }] },
    transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join('|')})`],
  })),
};
