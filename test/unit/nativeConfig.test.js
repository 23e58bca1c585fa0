import { execSync } from "node:child_process";

let config;
let infoPlist;
let entitlements;
let manifest;
let application;

beforeAll(() => {
  config = JSON.parse(execSync("npm run -s expo -- config --type introspect --json"));
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
  ({ manifest } = config._internal.modResults.android.manifest);
  [application] = manifest.application;
});

describe("Android", () => {
  test("declares only the permissions in use", () => {
    const names = manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

    expect(names.sort()).toEqual([
      "INTERNET",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE"
    ]);
  });

  test.each(["READ_EXTERNAL_STORAGE", "READ_MEDIA_IMAGES", "READ_MEDIA_VISUAL_USER_SELECTED"])(
    "removes %s, which libraries declare",
    (name) => {
      expect(manifest["uses-permission"]).toContainEqual({
        $: { "android:name": `android.permission.${name}`, "tools:node": "remove" }
      });
    }
  );

  test("keeps the activity when the text or display size changes", () => {
    const changes = application.activity[0].$["android:configChanges"].split("|");

    expect(changes).toEqual(expect.arrayContaining(["orientation", "fontScale", "density"]));
  });

  test("does not start Firebase", () => {
    expect(application.provider).toContainEqual({
      $: {
        "android:name": "com.google.firebase.provider.FirebaseInitProvider",
        "tools:node": "remove"
      }
    });
    expect(application["meta-data"]).toContainEqual({
      $: { "android:name": "firebase_messaging_auto_init_enabled", "android:value": "false" }
    });
  });

  test("uses the app's own backup rules", () => {
    expect(application.$).toMatchObject({
      "android:fullBackupContent": "@xml/backup_rules",
      "android:dataExtractionRules": "@xml/data_extraction_rules"
    });
  });
});

describe("iOS", () => {
  test("asks only for the permissions in use", () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(keys.sort()).toEqual([
      "NSCameraUsageDescription",
      "NSFaceIDUsageDescription",
      "NSLocalNetworkUsageDescription",
      "NSPhotoLibraryUsageDescription"
    ]);
  });

  test("uses no default permission text", () => {
    expect(JSON.stringify(infoPlist)).not.toMatch(/Allow \$\(PRODUCT_NAME\)|Expo Dev Launcher/);
  });

  test("has a scene manifest, without which iOS 27 stops the app", () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: "EXExpoAppSceneDelegate" }
    ]);
  });

  test("has no entitlement", () => {
    expect(entitlements).toEqual({});
  });

  test("declares no tracking and no collected data", () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: []
    });
  });

  test("rotates on iPads only", () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toHaveLength(1);
    expect(infoPlist["UISupportedInterfaceOrientations~ipad"]).toHaveLength(4);
  });
});
