/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'RackyieldWidgets',
  displayName: 'Rackyield',
  bundleIdentifier: '.widgets',
  // The first version with containerBackground, which later versions require.
  deploymentTarget: '17.0',
  entitlements: {
    'com.apple.security.application-groups':
      config.ios.entitlements['com.apple.security.application-groups'],
  },
});
