const SOURCE_PATTERN = "\\.[jt]sx?$";
// Published as untranspiled modules, in addition to those that the preset lists.
const UNTRANSPILED_PACKAGES = ["@shopify/flash-list", "nativewind", "yoga-layout"];

function defineScreenProject(platform) {
  const nativePreset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = nativePreset.transform[SOURCE_PATTERN];
  const plugins = [require.resolve("./test/support/requireContextPlugin.cjs")];
  const caller = { ...babelOptions.caller, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/screens"],
    testMatch: ["**/*.test.js"],
    transform: { [SOURCE_PATTERN]: [transformer, { ...babelOptions, caller, plugins }] },
    globalSetup: "<rootDir>/test/support/compileNativeStyles.cjs",
    setupFilesAfterEnv: ["<rootDir>/test/support/nativeSetup.js"],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/support/emptyModule.js"
    },
    transformIgnorePatterns: nativePreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${UNTRANSPILED_PACKAGES.join("|")}|`)
    )
  };
}

module.exports = {
  // With a cold cache, the first screen test of a worker also transforms React Native.
  testTimeout: 300000,
  projects: [
    {
      displayName: "unit",
      roots: ["<rootDir>/test/unit"],
      testEnvironment: "<rootDir>/test/support/unitEnvironment.cjs",
      transform: {
        "\\.js$": [
          "babel-jest",
          { configFile: false, plugins: ["@babel/plugin-transform-modules-commonjs"] }
        ]
      }
    },
    defineScreenProject("ios"),
    defineScreenProject("android")
  ]
};
