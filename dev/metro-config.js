const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** The default configuration, which also watches the app's source at the repository root. */
function createMetroConfig(projectRoot) {
  return { ...getDefaultConfig(projectRoot), watchFolders: [path.resolve(__dirname, '..')] };
}

module.exports = { createMetroConfig };
