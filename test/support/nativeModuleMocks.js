// Mocks of the native modules that jest-expo leaves missing or inert. Import this before the
// release entry; the libraries' own JavaScript runs unmocked on top of them.
import { randomUUID } from "node:crypto";
import { NativeModules, Platform } from "react-native";

export const storedValues = new Map();

NativeModules.RNAsyncStorage = {
  getKeys: async () => [...storedValues.keys()],
  getValues: async (_database, keys) =>
    keys
      .filter((key) => storedValues.has(key))
      .map((key) => ({ key, value: storedValues.get(key) })),
  setValues: async (_database, rows) =>
    rows.forEach(({ key, value }) => storedValues.set(key, value))
};

export const appleModel = {
  isAvailable: () => true,
  generateText: jest.fn(async () => [{ type: "text", text: "A letter from the model." }])
};

if (Platform.OS === "ios") {
  NativeModules.NativeAppleLLM = appleModel;
  for (const name of ["Embeddings", "Speech", "Transcription", "Utils"]) {
    NativeModules[`NativeApple${name}`] = {};
  }
}

function createCachedImage() {
  const { File, Paths } = require("expo-file-system");
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write("image");
  return file.uri;
}

function createImageContext() {
  let size = { width: 4000, height: 3000 };
  const release = () => {};
  const context = {
    release,
    resize(nextSize) {
      size = nextSize;
      return context;
    },
    renderAsync: async () => ({
      ...size,
      release,
      saveAsync: async () => ({ ...size, uri: createCachedImage() })
    })
  };
  return context;
}

const grantPermission = async () => ({ status: "granted", granted: true });

export const expoModules = {
  ExpoBackgroundTask: { getStatusAsync: async () => 2, registerTaskAsync: jest.fn() },
  ExpoCrypto: { randomUUID },
  ExpoImageManipulator: { manipulate: createImageContext },
  ExpoMediaLibraryNext: {
    Album: class {},
    Asset: class {},
    Query: class {},
    getPermissionsAsync: async () => ({ status: "undetermined", granted: false }),
    requestPermissionsAsync: grantPermission
  },
  ExponentImagePicker: {
    launchImageLibraryAsync: async () => ({ assets: [{ uri: createCachedImage() }] })
  },
  ExpoNotificationPermissionsModule: { getPermissionsAsync: grantPermission },
  ExpoNotificationScheduler: {
    cancelAllScheduledNotificationsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn()
  },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
  ExpoSecureStore: { getValueWithKeyAsync: async () => null, deleteValueWithKeyAsync: jest.fn() }
};

const expoModulesCore = require("expo-modules-core");
expoModulesCore.requireNativeModule = (name) => {
  // The app is its own build, whereas jest-expo imitates Expo Go.
  if (name === "ExpoGo") throw new Error(`Cannot find native module: name=${name}`);
  const presetMock = expoModulesCore.requireOptionalNativeModule(name);
  return Object.assign(presetMock ?? new expoModulesCore.NativeModule(), expoModules[name]);
};
