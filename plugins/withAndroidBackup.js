const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const { join } = require('node:path');

/** Tells Android what its encrypted backup and its phone-to-phone transfer may carry. */
module.exports = function withAndroidBackup(config) {
  const withRules = withDangerousMod(config, [
    'android',
    async (mod) => {
      const resources = join(mod.modRequest.platformProjectRoot, 'app/src/main/res');
      await cp(join(__dirname, 'androidBackup'), resources, { recursive: true });
      return mod;
    },
  ]);
  return withAndroidManifest(withRules, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });
};
