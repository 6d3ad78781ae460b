// Jest cannot load these packages as they are. Babel is slow, so it gets only those with Flow, worklets or Expo's macros.
const FOR_BABEL = ['react-native', '@react-native', 'expo', '@expo'];
const FOR_ESBUILD = [
  '@reduxjs',
  '@shopify/flash-list',
  'd3-',
  'expo-router/build',
  'i18n-js',
  'immer',
  'internmap',
  'lucide-react-native',
  'make-plural',
  'react-hook-form',
  'react-native-chart-kit',
  'react-native-reanimated',
  'react-redux',
  'standard-navigation',
  'typebox',
];

// Every test runs as on iOS. These reach code that differs by platform, so they run as on Android too.
const ALSO_ON_ANDROID = ['app', 'back', 'day-picker', 'push', 'session', 'sheets'];

module.exports = {
  // The first test of a file waits for the app to be transpiled.
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    ...(platform === 'android' && { testMatch: ALSO_ON_ANDROID.map((name) => `**/${name}.test.ts?(x)`) }),
    resolver: '<rootDir>/jest.resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transform: {
      [`/node_modules/(${FOR_ESBUILD.join('|')}).*\\.m?[jt]sx?$`]: ['<rootDir>/jest.esbuild.js', { platform }],
      '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${[...FOR_BABEL, ...FOR_ESBUILD].join('|')}))`,
      '<rootDir>/generated/',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['<rootDir>/test/support/native-modules.ts'],
  })),
};
