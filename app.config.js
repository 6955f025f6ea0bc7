const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Firebase otherwise registers every Android device with Google at launch, a child's included. */
function disableFirebaseAutoInit(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return manifestConfig;
  });
}

/** Extends app.json. Android receives no pushes without the file at GOOGLE_SERVICES_JSON. */
module.exports = ({ config }) =>
  disableFirebaseAutoInit({
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
  });
