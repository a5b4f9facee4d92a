// Resolves Firebase to its Node build, whose gRPC streams reach the emulators and close cleanly.
const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

const NODE_PACKAGES =
  /^(firebase|@firebase\/|firebase-admin|firebase-functions|@google-cloud\/|google-|@grpc\/|sharp|uuid|jose)/;

module.exports = (request, options) =>
  NODE_PACKAGES.test(request)
    ? options.defaultResolver(request, { ...options, conditions: ['node', 'require', 'default'] })
    : resolveForReactNative(request, options);
