const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForWorklets = require('react-native-worklets/jest/resolver');

// The worklets plugin finds gesture-handler's callbacks only in its source,
// which is also what Metro bundles.
const selectSourceEntry = manifest => ({
  ...manifest,
  main: manifest['react-native'],
});

// Jest accepts one resolver, and both libraries need their own.
module.exports = (request, options) =>
  resolveForWorklets(request, {
    ...options,
    packageFilter: request.startsWith('react-native-gesture-handler')
      ? selectSourceEntry
      : undefined,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveForReactNative(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
