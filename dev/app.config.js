const { expo } = require('../app.json');

// Icons and config plugins apply to native builds only, and their paths are relative to the root.
const { name, slug, version, orientation, userInterfaceStyle, backgroundColor } = expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: [...expo.platforms, 'web'],
  web: { favicon: '../assets/icon.png' },
};
