// Adds to app.json the settings that belong to whoever builds the app. See docs/stores.md.
module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID },
  android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
});
