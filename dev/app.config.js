const { name, slug, scheme, version, orientation, userInterfaceStyle, experiments } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../frontend/assets/icon.png' },
};
