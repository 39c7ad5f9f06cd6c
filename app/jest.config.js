const { dirname, join } = require('node:path');

const COMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'react-error-boundary',
  'uqr',
  'react-redux',
  'immer',
  '@reduxjs',
  '@shopify',
  '@gorhom',
  'standard-navigation',
  'country-to-currency',
  '@formatjs',
  'intl-messageformat',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  // Its React Native build needs the phone's XMLHttpRequest.
  moduleNameMapper: {
    '^axios$': join(dirname(require.resolve('axios/package.json')), 'dist/node/axios.cjs'),
  },
  transformIgnorePatterns: [`/node_modules/(?!(${COMPILED.join('|')}))`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/deviceModules.js', '<rootDir>/test/support/timers.js'],
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/support/startServer.js',
  globalTeardown: '<rootDir>/test/support/stopServer.js',
  testTimeout: 180_000,
  maxWorkers: '100%',
};
