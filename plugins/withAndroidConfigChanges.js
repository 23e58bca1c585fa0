const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const ATTRIBUTE_NAME = "android:configChanges";
const HANDLED_CHANGES = ["fontScale", "density", "fontWeightAdjustment", "colorMode"];

/** Keeps the activity through display changes. A recreated one can launch no picker. */
module.exports = function withAndroidConfigChanges(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(
      manifestConfig.modResults
    );
    const changes = new Set([...attributes[ATTRIBUTE_NAME].split("|"), ...HANDLED_CHANGES]);
    attributes[ATTRIBUTE_NAME] = [...changes].join("|");
    return manifestConfig;
  });
};
