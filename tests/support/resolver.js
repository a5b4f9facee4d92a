const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

const NODE_PACKAGES = /^(firebase|@firebase\/|@google-cloud\/|google-|@grpc\/|sharp|uuid|jose)/;
// Firestore uses the phone's build. Its Node build listens over gRPC, where the emulator
// sometimes corrupts a stream during concurrent writes.
const PHONE_PACKAGES = /^@firebase\/(firestore|webchannel-wrapper)/;

module.exports = (request, options) =>
  NODE_PACKAGES.test(request) && !PHONE_PACKAGES.test(request)
    ? options.defaultResolver(request, { ...options, conditions: ['node', 'require', 'default'] })
    : resolveForReactNative(request, options);
