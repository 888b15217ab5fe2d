const {
  AndroidConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');
const path = require('node:path');

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUDE_ALL = [{ exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) }];

// From Android 12, allowBackup="false" no longer stops the copy to a new phone. These rules do.
module.exports = (config) => {
  const withReference = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

  return withDangerousMod(withReference, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: path.join(
          mod.modRequest.platformProjectRoot,
          'app/src/main/res/xml/data_extraction_rules.xml',
        ),
        xml: {
          'data-extraction-rules': { 'cloud-backup': EXCLUDE_ALL, 'device-transfer': EXCLUDE_ALL },
        },
      });
      return mod;
    },
  ]);
};
