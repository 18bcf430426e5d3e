// Adds to app.json the settings that belong to whoever builds the app. See docs/device-build.md.
module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID },
  android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
  plugins: [...config.plugins, './plugins/withRequiredGoogleServices'],
});
