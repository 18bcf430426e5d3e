// Every production bundle uses this file: `expo export`, the Xcode and Gradle bundle steps, and EAS.
// The dev entry has its own, in dev/.
const { getDefaultConfig } = require('expo/metro-config');
const { isHttpsUrl } = require('./frontend/platform/isHttpsUrl');

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const supportEmail = process.env.EXPO_PUBLIC_SUPPORT_EMAIL;
const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// Metro calls this once per bundle. Without the check, the release would terminate at launch.
config.transformer.getTransformOptions = (entryFiles, options, getDependencies) => {
  if (!options.dev && !isHttpsUrl(serverUrl)) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must be an HTTPS URL, received ${JSON.stringify(serverUrl)}. ` +
        'Set it in .env; see docs/device-build.md.',
    );
  }
  return getTransformOptions(entryFiles, options, getDependencies);
};

// Babel inlines these values, and Metro would otherwise reuse the output cached for earlier ones.
config.cacheVersion = JSON.stringify([config.cacheVersion, serverUrl, supportEmail]);

module.exports = config;
