export const THEMES = {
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
      accentSoft: "#F6E0DF",
      danger: "#A93226",
      backdrop: "#3A2C2466"
    },
    moodColors: {
      happy: "#F7D974",
      calm: "#9ADBC1",
      grateful: "#F9B786",
      loved: "#F6B5CD",
      neutral: "#DCD7CD",
      tired: "#BEAAD6",
      sad: "#95C0E5",
      angry: "#E88478"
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
      accentSoft: "#F5DCE6",
      danger: "#A93226",
      backdrop: "#40272C66"
    },
    moodColors: {
      happy: "#FCD87C",
      calm: "#A1DBBF",
      grateful: "#FAB88D",
      loved: "#F3B8D2",
      neutral: "#DDD8CF",
      tired: "#BCADD7",
      sad: "#96C2E3",
      angry: "#E78781"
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
      accentSoft: "#DBE8D4",
      danger: "#A93226",
      backdrop: "#28322A66"
    },
    moodColors: {
      happy: "#EFDA80",
      calm: "#9DD8C3",
      grateful: "#F1B98A",
      loved: "#F1B6C9",
      neutral: "#D9D6CD",
      tired: "#BDAAD0",
      sad: "#9ABEE0",
      angry: "#E18878"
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
      accentSoft: "#DADFDD",
      danger: "#9C2C20",
      backdrop: "#33261A66"
    },
    moodColors: {
      happy: "#F0D26E",
      calm: "#94D4BB",
      grateful: "#F2B17F",
      loved: "#EFAFC7",
      neutral: "#D5D0C7",
      tired: "#B7A4D0",
      sad: "#8FBADE",
      angry: "#E17E72"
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
      accentSoft: "#453321",
      danger: "#F29A8C",
      backdrop: "#000000A6"
    },
    moodColors: {
      happy: "#7D6909",
      calm: "#2E6E58",
      grateful: "#95521D",
      loved: "#994B6C",
      neutral: "#5B5851",
      tired: "#594878",
      sad: "#32658D",
      angry: "#8D2523"
    }
  }
};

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
