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

/** Component tests run twice: as on iOS and as on Android. */
module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.tsx'],
    // The slowest tests, and nothing in them differs by platform.
    ...(platform === 'android' && { testPathIgnorePatterns: ['everyWrite'] }),
    resolver: '<rootDir>/src/testing/resolveAsMetro.js',
    setupFilesAfterEnv: ['<rootDir>/src/testing/setupNative.ts', '<rootDir>/src/testing/quietConsole.ts'],
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
    transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join('|')})`],
  })),
};
