// Mocks of the native modules that jest-expo leaves missing or inert. Import this before the
// release entry; the libraries' own JavaScript runs unmocked on top of them.
import { randomUUID } from "node:crypto";
import { NativeModules, Platform } from "react-native";
import { notificationModules } from "./nativeNotificationMocks";

// The first 30 bytes that libwebp writes for a picture with and without translucent pixels.
const WEBP_HEADERS = {
  transparent: "UklGRnAAAABXRUJQVlA4WAoAAAAQAAAAPwAAPwAA",
  opaque: "UklGRlIAAABXRUJQVlA4IEYAAADQAwCdASpAAEAA"
};

export const storedValues = new Map();

NativeModules.RNAsyncStorage = {
  getKeys: async () => [...storedValues.keys()],
  getValues: async (_database, keys) =>
    keys
      .filter((key) => storedValues.has(key))
      .map((key) => ({ key, value: storedValues.get(key) })),
  setValues: async (_database, rows) =>
    rows.forEach(({ key, value }) => storedValues.set(key, value)),
  removeValues: async (_database, keys) => keys.forEach((key) => storedValues.delete(key))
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

export function createCachedImage(directoryName, extension = "jpeg") {
  const { File, Paths } = require("expo-file-system");
  const file = new File(Paths.cache, directoryName, `${randomUUID()}.${extension}`);
  file.create({ intermediates: true });
  file.write("image");
  return file.uri;
}

/** A source has transparency if its URI says so. */
function createImageContext(sourceUri) {
  const base64 = WEBP_HEADERS[sourceUri.includes("transparent") ? "transparent" : "opaque"];
  let size = { width: 4000, height: 3000 };
  const release = () => {};
  const context = {
    release,
    resize(nextSize) {
      size = nextSize;
      return context;
    },
    async renderAsync() {
      const renderedSize = size;
      const saveAsync = async ({ format }) => ({
        ...renderedSize,
        base64,
        uri: createCachedImage("ImageManipulator", format)
      });
      return { ...renderedSize, release, saveAsync };
    }
  };
  return context;
}

export const expoModules = {
  ...notificationModules,
  ExpoBackgroundTask: { getStatusAsync: async () => 2, registerTaskAsync: jest.fn() },
  ExpoCrypto: { randomUUID },
  ExpoImageManipulator: { manipulate: createImageContext },
  ExpoLocalAuthentication: {
    isEnrolledAsync: async () => true,
    getEnrolledLevelAsync: jest.fn(),
    supportedAuthenticationTypesAsync: async () => [1],
    authenticateAsync: jest.fn(async () => ({ success: true }))
  },
  ExpoMediaLibraryNext: {
    Album: class {},
    Asset: class {},
    Query: class {},
    // Android refuses a permission that the manifest does not declare.
    requestPermissionsAsync: jest.fn(async () => ({ granted: Platform.OS === "ios" }))
  },
  ExponentImagePicker: {
    launchImageLibraryAsync: async () => ({ assets: [{ uri: createCachedImage("ImagePicker") }] }),
    getPendingResultAsync: async () => null
  },
  ExpoSecureStore: { getValueWithKeyAsync: async () => null, deleteValueWithKeyAsync: jest.fn() }
};

const expoModulesCore = require("expo-modules-core");
expoModulesCore.requireNativeModule = (name) => {
  // The app is its own build, whereas jest-expo imitates Expo Go.
  if (name === "ExpoGo") throw new Error(`Cannot find native module: name=${name}`);
  const presetMock = expoModulesCore.requireOptionalNativeModule(name);
  return Object.assign(presetMock ?? new expoModulesCore.NativeModule(), expoModules[name]);
};
