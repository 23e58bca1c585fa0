const { withAndroidManifest } = require("expo/config-plugins");

const STORAGE_PERMISSION = "android.permission.WRITE_EXTERNAL_STORAGE";
// The camera permission would otherwise hide the app from devices without a camera.
const OPTIONAL_FEATURES = ["android.hardware.camera", "android.hardware.camera.autofocus"];

function adjustManifest(config) {
  const { manifest } = config.modResults;
  const permission = manifest["uses-permission"].find(
    ({ $ }) => $["android:name"] === STORAGE_PERMISSION
  );
  // expo-image-picker needs it for the camera up to Android 9 only.
  permission.$["android:maxSdkVersion"] = "28";
  manifest["uses-feature"] = OPTIONAL_FEATURES.map((name) => ({
    $: { "android:name": name, "android:required": "false" }
  }));
  return config;
}

module.exports = function withAndroidCamera(config) {
  return withAndroidManifest(config, adjustManifest);
};
