const js = require("@eslint/js");
const importPlugin = require("eslint-plugin-import");
const react = require("eslint-plugin-react");
const reactHooks = require("eslint-plugin-react-hooks");
const globals = require("globals");

// A layer may import only the layers after it.
const LAYERS = ["app", "components", "contexts", "features", "utils", "constants"];
const RELEASE_PATHS = [...LAYERS, "device", "adapters", "index.js", "launch.js"];

// Within these layers too, a folder may import only the folders after it.
const FOLDER_ORDERS = {
  components: `App Home Cover Gallery Search Import TextExport Detail Book Editor Calendar Trash Entry
    MonthList Year PenPal Settings Backup Sync Notifications Lock Support Letter Photo Page Mood
    common Paper`,
  features: `import textExport backup book browsing editor notifications sync photos diary letters
    support search fonts lock store errors`
};

function listFolderZones([layer, folderOrder]) {
  const paths = folderOrder.split(/\s+/).map((folder) => `${layer}/${folder}`);
  return paths.slice(1).map((target, index) => ({ target, from: paths.slice(0, index + 1) }));
}

const IMPORT_ZONES = [
  ...Object.entries(FOLDER_ORDERS).flatMap(listFolderZones),
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index), "device", "adapters"]
  })),
  { target: "device", from: ["app", "components", "contexts", "features", "adapters"] },
  { target: "launch.js", from: ["device", "adapters"] },
  { target: RELEASE_PATHS, from: ["dev", "test"] }
];

// Present in browsers and Node, absent from Hermes.
const UNSUPPORTED_PROPERTIES = [
  ...["Segmenter", "Locale", "PluralRules", "RelativeTimeFormat", "ListFormat"].map((property) => ({
    object: "Intl",
    property
  })),
  { property: "toSorted" },
  { property: "throwIfAborted" }
];

// NativeWind appends to a style array in place, and the React Compiler reuses that array.
const CLASSES_WITH_STYLE_ARRAY = {
  selector:
    'JSXOpeningElement:has(JSXAttribute[name.name="className"][value.type="JSXExpressionContainer"]) > JSXAttribute[name.name="style"][value.expression.type="ArrayExpression"]',
  message: "With a computed className, pass one style object instead of an array."
};

module.exports = [
  { ignores: ["**/dist/", "**/.expo/", "android/", "ios/", "test-results/", "coverage/"] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat["jsx-runtime"],
  reactHooks.configs.flat.recommended,
  {
    files: ["**/*.{js,jsx,mjs,cjs}"],
    languageOptions: {
      ecmaVersion: "latest",
      globals: {
        ...globals["shared-node-browser"],
        require: "readonly",
        requestAnimationFrame: "readonly",
        cancelAnimationFrame: "readonly",
        requestIdleCallback: "readonly",
        cancelIdleCallback: "readonly"
      }
    },
    plugins: { import: importPlugin },
    settings: {
      react: { version: "detect" },
      "import/extensions": [".js", ".jsx"],
      "import/ignore": ["node_modules"],
      "import/resolver": { node: { extensions: [".js", ".jsx"] } }
    },
    rules: {
      eqeqeq: "error",
      "prefer-const": "error",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_" }],
      "react/prop-types": "off",
      "react/no-unescaped-entities": "off",
      "import/named": "error",
      "import/no-duplicates": "error",
      "import/no-unresolved": ["error", { ignore: ["^[^.]"] }],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }]
    }
  },
  {
    files: RELEASE_PATHS.map((path) => (path.endsWith(".js") ? path : `${path}/**/*.{js,jsx}`)),
    rules: {
      // Diary text must never reach a log.
      "no-console": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "no-restricted-syntax": ["error", CLASSES_WITH_STYLE_ARRAY],
      "no-restricted-properties": ["error", ...UNSUPPORTED_PROPERTIES]
    }
  },
  {
    files: ["{features,utils,constants}/**/*.js"],
    rules: { "no-restricted-imports": ["error", { patterns: [{ regex: "^@?(react|expo)" }] }] }
  },
  {
    files: ["**/*.config.js", "plugins/*.js", "{dev,test}/**/*.{js,jsx,mjs,cjs}"],
    languageOptions: { globals: { ...globals.node, ...globals.browser } }
  },
  {
    files: ["test/{unit,screens,support}/**/*.js"],
    languageOptions: { globals: { ...globals.jest, setTimeZone: "readonly" } }
  }
];
