const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Limits Android's backup to the `backup` directory. The rules are resources of modules/system-integration. */
function withBackupRules(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$, {
      'android:fullBackupContent': '@xml/kithmail_backup_rules',
      'android:dataExtractionRules': '@xml/kithmail_data_extraction_rules',
    });
    return manifestConfig;
  });
}

module.exports = withBackupRules;
