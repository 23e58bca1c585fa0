import { execSync } from "node:child_process";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { dependencies } from "../../package.json";

let projectDirectory;
let appDelegate;

// Config introspection skips source files, so this generates the iOS project in a scratch copy.
beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(tmpdir(), "dear-morrow-"));
  for (const name of ["app.config.js", "assets", "package.json", "plugins"]) {
    fs.cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  fs.symlinkSync(
    path.resolve("node_modules"),
    path.join(projectDirectory, "node_modules"),
    "junction"
  );
  execSync(`npm run -s expo -- prebuild "${projectDirectory}" --platform ios --no-install`, {
    stdio: "pipe"
  });
  appDelegate = fs.readFileSync(
    path.join(projectDirectory, "ios/DearMorrow/AppDelegate.swift"),
    "utf8"
  );
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

test("React Native is started by the scene delegate only", () => {
  expect(appDelegate).toContain(
    "class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider"
  );
  expect(appDelegate).not.toContain("startReactNative");
});

test("the shared URL cache is disabled before React Native is created", () => {
  expect(appDelegate).toMatch(
    /didFinishLaunchingWithOptions.*URLCache\(memoryCapacity: 0, diskCapacity: 0.*= ExpoReactNativeFactory\(/s
  );
});

test("the database that the app opens is included in device backups", () => {
  const storageSource = fs.readFileSync("device/storage.js", "utf8");
  const [, databaseName] = storageSource.match(/createAsyncStorage\("(.+?)"\)/);

  expect(appDelegate).toContain(`"app.dearmorrow.diary/async-storage/databases/${databaseName}"`);
  expect(appDelegate).toContain("isExcludedFromBackup = false");
});

test("AsyncStorage is pinned to the version whose database path the plugin uses", () => {
  expect(dependencies["@react-native-async-storage/async-storage"]).toBe("3.2.1");
});
