const { cp } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_DIRECTORY = path.join(__dirname, 'android-backup-rules');

function referenceRules(config) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  return config;
}

async function copyRules(config) {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(config.modRequest.projectRoot);
  await cp(RULES_DIRECTORY, resourceDirectory, { recursive: true });
  return config;
}

/** Excludes the app's data from Android's cloud backup, and includes the database in a device-to-device transfer. */
module.exports = function withAndroidBackupRules(config) {
  return withDangerousMod(withAndroidManifest(config, referenceRules), ['android', copyRules]);
};
