const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Firebase otherwise requests a push token at launch, before the user has enabled alerts.
module.exports = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return manifestConfig;
  });
