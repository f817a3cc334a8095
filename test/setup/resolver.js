const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForWorklets = require('react-native-worklets/jest/resolver');

// Jest accepts one resolver, and both libraries need their own.
module.exports = (request, options) =>
  resolveForWorklets(request, {
    ...options,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveForReactNative(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
