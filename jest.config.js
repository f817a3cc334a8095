// Name prefixes of the packages that are published as ES modules or JSX.
const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@exodus/bytes',
  '@react-native',
  '@reduxjs/toolkit',
  '@shopify/react-native-skia',
  'fontkit',
  'immer',
  'plist',
  'react-native',
  'react-redux',
  'unicode-',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '<rootDir>/test/setup/environment.js',
  resolver: '<rootDir>/test/setup/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup/libraries.js'],
  testMatch: ['**/*.test.{js,ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/out/'],
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
  ],
  // The first test of a run also waits for Babel to transform React Native.
  testTimeout: 120000,
};
