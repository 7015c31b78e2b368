const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const FIREBASE_FLAGS = ['firebase_messaging_auto_init_enabled', 'firebase_analytics_collection_enabled'];

function disableFlags(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const flag of FIREBASE_FLAGS) {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
  }
  return config;
}

/** expo-notifications links Firebase Messaging on Android even for local notifications. This keeps it inactive. */
module.exports = function withFirebaseDisabled(config) {
  return withAndroidManifest(config, disableFlags);
};
