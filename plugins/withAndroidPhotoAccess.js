const { withAndroidManifest } = require("expo/config-plugins");

const PERMISSION_ATTRIBUTES = {
  // expo-image-picker needs this for the camera up to Android 9 only.
  "android.permission.WRITE_EXTERNAL_STORAGE": { "android:maxSdkVersion": "28" },
  // expo-screen-capture caps this at API 33. Merged, that cap would deny photos on Android 14.
  "android.permission.READ_MEDIA_IMAGES": { "tools:remove": "android:maxSdkVersion" }
};

// The camera permission would otherwise hide the app from devices without a camera.
const OPTIONAL_FEATURES = ["android.hardware.camera", "android.hardware.camera.autofocus"];

function adjustManifest(config) {
  const { manifest } = config.modResults;
  for (const { $: attributes } of manifest["uses-permission"]) {
    Object.assign(attributes, PERMISSION_ATTRIBUTES[attributes["android:name"]]);
  }
  manifest["uses-feature"] = OPTIONAL_FEATURES.map((name) => ({
    $: { "android:name": name, "android:required": "false" }
  }));
  return config;
}

module.exports = function withAndroidPhotoAccess(config) {
  return withAndroidManifest(config, adjustManifest);
};
