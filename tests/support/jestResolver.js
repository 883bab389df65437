const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');
const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Makes Jest load the same entry point of a package as Metro does. */
function preferReactNativeEntry(manifest) {
  const entry = manifest['react-native'];
  return typeof entry === 'string' ? { ...manifest, main: entry } : manifest;
}

// Jest takes one resolver, and both React Native and Worklets need theirs.
module.exports = function resolveModule(request, options) {
  const { defaultResolver } = options;
  return resolveWithWorklets(request, {
    ...options,
    packageFilter: preferReactNativeEntry,
    defaultResolver: (path, innerOptions) =>
      resolveWithPreset(path, { ...innerOptions, defaultResolver }),
  });
};
