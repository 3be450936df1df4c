const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

/** Like Metro, prefers a package's "react-native" entry point. */
function preferReactNativeField(manifest) {
  return typeof manifest['react-native'] === 'string'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveReactNative(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
        packageFilter: preferReactNativeField,
      }),
  });
