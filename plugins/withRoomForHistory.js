const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage caps its Android database at 6 MB. A Replace briefly holds two histories of up to
// 40 MB each. This is a ceiling: no space is reserved.
const DATABASE_MB = 256;

module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_MB),
    );
    return mod;
  });
