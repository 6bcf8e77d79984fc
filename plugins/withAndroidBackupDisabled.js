const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const { writeAndroidXmlResource } = require('./writeAndroidXmlResource');

const RESOURCE_NAME = 'data_extraction_rules';
/** Android traverses each domain separately, so excluding `root` does not exclude the others. */
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function withDataExtractionRules(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } }));
      await writeAndroidXmlResource(modConfig, RESOURCE_NAME, {
        'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { exclude } },
      });
      return modConfig;
    },
  ]);
}

/** Keeps all data on the phone. From Android 12, device transfer ignores `allowBackup`. */
module.exports = function withAndroidBackupDisabled(config) {
  return withAndroidManifest(withDataExtractionRules(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:allowBackup'] = 'false';
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};
