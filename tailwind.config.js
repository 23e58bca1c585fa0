const { COLOR_TOKENS } = require("./constants/themes");

module.exports = {
  content: { relative: true, files: ["./{app,components,adapters}/**/*.{js,jsx}"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      colors: Object.fromEntries(COLOR_TOKENS.map((token) => [token, `var(--color-${token})`])),
      borderRadius: { sheet: "28px", card: "22px", photo: "16px" },
      maxWidth: { page: "720px" }
    }
  }
};
