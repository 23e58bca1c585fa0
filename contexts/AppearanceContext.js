import { createContext, useContext, useMemo } from "react";
import { PAPERS } from "../constants/papers";
import { THEMES } from "../constants/themes";
import { TYPEFACES } from "../constants/typefaces";
import { useObservable, useRuntime, useSetting } from "./RuntimeContext";

const AppearanceContext = createContext(null);

function resolveTypeface(fontKind, loadedFont) {
  if (fontKind !== "custom") return TYPEFACES[fontKind];
  if (!loadedFont) return TYPEFACES.serif;
  // An imported file has one face. Asking Android for another weight would select a system font.
  const { fontFamily, ascent, descent } = loadedFont;
  const face = { fontFamily };
  return { ...TYPEFACES.serif, regular: face, semibold: face, italic: face, ascent, descent };
}

export function AppearanceProvider({ children }) {
  const themeName = useSetting("theme");
  const paperName = useSetting("paper");
  const fontKind = useSetting("fontKind");
  const { loadedFont } = useObservable(useRuntime().customFont);

  const appearance = useMemo(
    () => ({
      ...THEMES[themeName],
      paper: PAPERS[paperName],
      typeface: resolveTypeface(fontKind, loadedFont)
    }),
    [themeName, paperName, fontKind, loadedFont]
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

/** Returns `{ colors, moodColors, isDark, paper, typeface }`. */
export function useAppearance() {
  return useContext(AppearanceContext);
}
