const MOOD_TINTS = {
  happy: "gold",
  calm: "mint",
  grateful: "apricot",
  loved: "rose",
  neutral: "stone",
  tired: "lilac",
  sad: "sky",
  angry: "coral"
};

const PALETTES = {
  cream: {
    label: "Cream",
    isDark: false,
    colors: {
      page: "#F9F3E8",
      sheet: "#FFFCF5",
      well: "#F0E7D8",
      line: "#E3D6C3",
      ink: "#3A2C24",
      inkSoft: "#75604F",
      accent: "#A34455",
      onAccent: "#FFFCF5",
      onTint: "#3A2C24",
      accentSoft: "#F6E0DF",
      danger: "#A93226",
      backdrop: "#3A2C2466"
    },
    tints: {
      gold: "#F7D974",
      mint: "#9ADBC1",
      apricot: "#F9B786",
      rose: "#F6B5CD",
      stone: "#DCD7CD",
      lilac: "#BEAAD6",
      sky: "#95C0E5",
      coral: "#E88478"
    }
  },
  blush: {
    label: "Blush",
    isDark: false,
    colors: {
      page: "#FAEDEA",
      sheet: "#FFFAF7",
      well: "#F3DFDB",
      line: "#E9CFCA",
      ink: "#40272C",
      inkSoft: "#7A585C",
      accent: "#963F6B",
      onAccent: "#FFFAF7",
      onTint: "#40272C",
      accentSoft: "#F5DCE6",
      danger: "#A93226",
      backdrop: "#40272C66"
    },
    tints: {
      gold: "#FCD87C",
      mint: "#A1DBBF",
      apricot: "#FAB88D",
      rose: "#F3B8D2",
      stone: "#DDD8CF",
      lilac: "#BCADD7",
      sky: "#96C2E3",
      coral: "#E78781"
    }
  },
  sage: {
    label: "Sage",
    isDark: false,
    colors: {
      page: "#EFF1E4",
      sheet: "#FCFCF3",
      well: "#E2E7D4",
      line: "#D2D9C1",
      ink: "#28322A",
      inkSoft: "#586551",
      accent: "#436B4B",
      onAccent: "#FCFCF3",
      onTint: "#28322A",
      accentSoft: "#DBE8D4",
      danger: "#A93226",
      backdrop: "#28322A66"
    },
    tints: {
      gold: "#EFDA80",
      mint: "#9DD8C3",
      apricot: "#F1B98A",
      rose: "#F1B6C9",
      stone: "#D9D6CD",
      lilac: "#BDAAD0",
      sky: "#9ABEE0",
      coral: "#E18878"
    }
  },
  kraft: {
    label: "Kraft",
    isDark: false,
    colors: {
      page: "#EDDFC6",
      sheet: "#FAF1DE",
      well: "#E3D2B3",
      line: "#D6C19C",
      ink: "#33261A",
      inkSoft: "#68523A",
      accent: "#2F5276",
      onAccent: "#FAF1DE",
      onTint: "#33261A",
      accentSoft: "#DADFDD",
      danger: "#9C2C20",
      backdrop: "#33261A66"
    },
    tints: {
      gold: "#F0D26E",
      mint: "#94D4BB",
      apricot: "#F2B17F",
      rose: "#EFAFC7",
      stone: "#D5D0C7",
      lilac: "#B7A4D0",
      sky: "#8FBADE",
      coral: "#E17E72"
    }
  },
  lamplight: {
    label: "Lamplight",
    isDark: true,
    colors: {
      page: "#1D1814",
      sheet: "#29221C",
      well: "#352C24",
      line: "#463A2F",
      ink: "#F6ECDB",
      inkSoft: "#BFAD97",
      accent: "#E8B06A",
      onAccent: "#241A10",
      onTint: "#241A10",
      accentSoft: "#453321",
      danger: "#F29A8C",
      backdrop: "#000000A6"
    },
    tints: {
      gold: "#DDBF62",
      mint: "#82BFA6",
      apricot: "#DE9F70",
      rose: "#D99CB3",
      stone: "#B9B3A7",
      lilac: "#A893C2",
      sky: "#7FA8CC",
      coral: "#D87A6E"
    }
  }
};

function createTheme(palette) {
  const moodColors = Object.entries(MOOD_TINTS).map(([mood, tint]) => [mood, palette.tints[tint]]);
  return { ...palette, moodColors: Object.fromEntries(moodColors) };
}

/** Text and icons on a tint or a mood's color use `colors.onTint`, which is dark in every theme. */
export const THEMES = Object.fromEntries(
  Object.entries(PALETTES).map(([name, palette]) => [name, createTheme(palette)])
);

export const THEME_NAMES = Object.keys(THEMES);

export const COLOR_TOKENS = Object.keys(THEMES.cream.colors);

/** Colors that are the same in every theme. */
export const FIXED_COLORS = {
  viewerBackground: "#14100D",
  viewerForeground: "#FFFCF5",
  viewerControl: "#14100DB3",
  shade: "#2A1A0E",
  highlight: "#FFFFFF"
};

export const SHADOWS = {
  sheet: "0px 2px 6px rgba(42, 26, 14, 0.07)",
  button: "0px 5px 12px rgba(42, 26, 14, 0.24)",
  raised: "0px 14px 28px rgba(42, 26, 14, 0.18)"
};
