const fs = require("node:fs");

const TTF_BYTES = fs.readFileSync(
  require.resolve("@expo-google-fonts/caveat/400Regular/Caveat_400Regular.ttf")
);

module.exports = { TTF_BYTES };
