const { withDangerousMod } = require('expo/config-plugins');

// Without Firebase's file the app builds and runs, but cannot get a push token. A dangerous mod runs
// only in an Android prebuild, so an iOS build and `expo config` do not need the file. Expo itself
// rejects a path that does not exist.
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      if (modConfig.android.googleServicesFile) return modConfig;
      throw new Error(
        "GOOGLE_SERVICES_FILE must be the path of Firebase's google-services.json. " +
          'Set it in .env; see docs/device-build.md.',
      );
    },
  ]);
