import "react-native-gesture-handler/jestSetup";
import { format } from "node:util";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";
import { setUpTests } from "react-native-reanimated";
import { inlineRem } from "../../nativewind.config";

// These mocks replace only what needs a native runtime or a layout engine.
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest")
);
jest.mock("@expo/metro-runtime", () => ({}));
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: require("../../app.config"), executionEnvironment: "standalone" }
}));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 })
}));

setUpTests();

const consoleMessages = [];

beforeEach(() => {
  jest.useFakeTimers();
  global.requestIdleCallback = (callback) => setTimeout(callback, 0);
  global.cancelIdleCallback = (callbackId) => clearTimeout(callbackId);

  setupAllComponents();
  registerCSS(process.env.NATIVE_CSS, { inlineRem });

  consoleMessages.length = 0;
  for (const level of ["log", "warn", "error"]) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
