const { version } = require("./package.json");

const APP_ID = "app.dearmorrow.diary";
// Raise this for every upload to a store.
const BUILD_NUMBER = 2;

// From the Cream and Lamplight themes in constants/themes.js.
const LIGHT_BACKGROUND = "#F9F3E8";
const DARK_BACKGROUND = "#1D1814";
const ACCENT = "#A34455";

const PHOTOS_TEXT = "Choose pictures to keep beside your words. They stay with your diary.";

// The reason codes for the system APIs that React Native and the Expo modules call.
const ACCESSED_API_REASONS = {
  UserDefaults: "CA92.1",
  FileTimestamp: "C617.1",
  DiskSpace: "E174.1",
  SystemBootTime: "35F9.1"
};

module.exports = {
  name: "Dear Morrow",
  slug: "dear-morrow",
  scheme: "dearmorrow",
  version,
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  backgroundColor: LIGHT_BACKGROUND,
  userInterfaceStyle: "automatic",
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // iPads have their own key, which Expo sets to every orientation.
      UISupportedInterfaceOrientations: ["UIInterfaceOrientationPortrait"],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: "Reach your own server at home to keep your diary in sync."
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason]
      }))
    }
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: ACCENT
    },
    blockedPermissions: [
      // The system's photo picker needs none of these, and Google Play rejects them for such use.
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "com.google.android.c2dm.permission.RECEIVE"
    ]
  },
  plugins: [
    // Plugins change the native files in reverse order, so these come first in order to run last.
    "./plugins/withAndroidBackupRules",
    "./plugins/withAndroidCamera",
    "./plugins/withAndroidConfigChanges",
    "./plugins/withIosDatabaseBackup",
    "./plugins/withoutPushNotifications",
    "./plugins/withoutUrlCache",
    "expo-background-task",
    // Built with Xcode 27, an app without a scene manifest stops at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-image-picker",
      {
        photosPermission: PHOTOS_TEXT,
        cameraPermission: "Take a picture for today's page. It stays with your diary.",
        microphonePermission: false
      }
    ],
    ["expo-local-authentication", { faceIDPermission: "Open your locked diary with a glance." }],
    // The interface is in English; each paragraph of an entry sets its own direction.
    ["expo-localization", { supportsRTL: false }],
    [
      "expo-media-library",
      {
        photosPermission: PHOTOS_TEXT,
        savePhotosPermission: false,
        granularPermissions: [],
        preventAutomaticLimitedAccessAlert: true
      }
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: ACCENT }],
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
