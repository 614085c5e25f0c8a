const { getConfig } = require('expo/config');
const path = require('node:path');

const { exp: releaseConfig } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

// Plugins and asset paths are left out: they apply only to native builds of the parent directory.
const { name, slug, scheme, version, orientation, userInterfaceStyle, extra } = releaseConfig;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  extra,
  platforms: [...releaseConfig.platforms, 'web'],
  ios: { bundleIdentifier: releaseConfig.ios.bundleIdentifier },
  android: { package: releaseConfig.android.package },
};
