const { AndroidConfig } = require('expo/config-plugins');

// AsyncStorage's database is limited to 6 MB by default, less than a large fleet's uptime history.
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '512' }],
  'withAndroidStorageLimit',
);
