import { createContext, useContext, useMemo } from "react";
import { useColorScheme } from "react-native";
import { PAPERS } from "../constants/papers";
import { THEMES } from "../constants/themes";
import { resolveControlTypeface, resolveDiaryTypeface } from "../features/fonts/typeface";
import { useObservable, useRuntime, useSetting } from "./RuntimeContext";

export const AppearanceContext = createContext(null);
// Apart from the colors, so that a change of theme does not render every text again.
const TypefaceContext = createContext(null);

/** Whether Lamplight is replacing the chosen theme because the device is dark. */
export function useIsDarkOverride() {
  const followsDarkMode = useSetting("followsDarkMode");
  return useColorScheme() === "dark" && followsDarkMode;
}

export function AppearanceProvider({ children }) {
  const chosenThemeName = useSetting("theme");
  const themeName = useIsDarkOverride() ? "lamplight" : chosenThemeName;
  const paperName = useSetting("paper");
  const fontKind = useSetting("fontKind");
  const { loadedFont } = useObservable(useRuntime().customFont);

  const appearance = useMemo(
    () => ({ ...THEMES[themeName], themeName, paper: PAPERS[paperName] }),
    [themeName, paperName]
  );
  const typefaces = useMemo(
    () => ({
      control: resolveControlTypeface(fontKind),
      diary: resolveDiaryTypeface(fontKind, loadedFont)
    }),
    [fontKind, loadedFont]
  );
  return (
    <AppearanceContext value={appearance}>
      <TypefaceContext value={typefaces}>{children}</TypefaceContext>
    </AppearanceContext>
  );
}

/** Returns `{ themeName, colors, tints, moodColors, isDark, paper }`. */
export function useAppearance() {
  return useContext(AppearanceContext);
}

/** The typeface of controls or, if `isDiaryText`, of pages, titles and letters. */
export function useTypeface({ isDiaryText }) {
  const { control, diary } = useContext(TypefaceContext);
  return isDiaryText ? diary : control;
}
