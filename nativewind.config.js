const path = require("node:path");

// Options of withNativeWind, shared by the release and dev Metro configurations.
module.exports = {
  input: path.join(__dirname, "global.css"),
  configPath: path.join(__dirname, "tailwind.config.js"),
  // The native default is 14, which would size spacing classes differently from the design.
  inlineRem: 16,
  disableTypeScriptGeneration: true
};
