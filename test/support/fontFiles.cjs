const fs = require("node:fs");

const TTF_BYTES = fs.readFileSync(
  require.resolve("@expo-google-fonts/caveat/400Regular/Caveat_400Regular.ttf")
);

// It has icons and no letters.
const SYMBOL_FONT_BYTES = fs.readFileSync(
  require.resolve("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf")
);

module.exports = { SYMBOL_FONT_BYTES, TTF_BYTES };
