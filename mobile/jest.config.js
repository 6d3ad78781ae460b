// These packages ship ES modules or untranspiled source, which Jest cannot load as they are.
const TRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'immer',
  '@reduxjs',
  'react-redux',
  'typebox',
  'd3-',
  'internmap',
  'lucide-react-native',
  'i18n-js',
  'make-plural',
  'react-hook-form',
];

module.exports = {
  // The first test of a file waits for the app to be transpiled.
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    resolver: '<rootDir>/jest.resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    // Without the engine Babel targets an older one, and writes calls that typebox's own `Object` intercepts.
    transform: {
      '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSPILED.join('|')}))`,
      '<rootDir>/generated/',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['<rootDir>/test/support/native-modules.ts'],
  })),
};
