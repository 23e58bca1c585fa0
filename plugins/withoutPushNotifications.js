const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist
} = require("expo/config-plugins");

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const FIREBASE_PROVIDER = "com.google.firebase.provider.FirebaseInitProvider";
const FIREBASE_FLAGS = [
  "firebase_messaging_auto_init_enabled",
  "firebase_analytics_collection_enabled",
  "firebase_data_collection_default_enabled"
];

function disableFirebase(config) {
  const application = getMainApplicationOrThrow(config.modResults);
  FIREBASE_FLAGS.forEach((name) => addMetaDataItemToMainApplication(application, name, "false"));
  application.provider = [
    ...(application.provider ?? []).filter(({ $ }) => $["android:name"] !== FIREBASE_PROVIDER),
    { $: { "android:name": FIREBASE_PROVIDER, "tools:node": "remove" } }
  ];
  return config;
}

function removePushEntitlement(config) {
  delete config.modResults["aps-environment"];
  return config;
}

/** expo-notifications prepares remote push, but the app only schedules local notifications. */
module.exports = function withoutPushNotifications(config) {
  return withEntitlementsPlist(withAndroidManifest(config, disableFirebase), removePushEntitlement);
};
