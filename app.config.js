const { version } = require("./package.json");

const APP_ID = "app.dearmorrow.diary";
// The page colors of the Cream and Lamplight themes in constants/themes.js.
const LIGHT_BACKGROUND = "#F9F3E8";
const DARK_BACKGROUND = "#1D1814";

module.exports = {
  name: "Dear Morrow",
  slug: "dear-morrow",
  scheme: "dearmorrow",
  version,
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  backgroundColor: LIGHT_BACKGROUND,
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: "#A34455"
    }
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: "./assets/splash.png", backgroundColor: DARK_BACKGROUND }
      }
    ]
  ]
};
