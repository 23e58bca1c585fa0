import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useRuntime } from "../../contexts/RuntimeContext";
import DoubleTapBlocker from "../common/DoubleTapBlocker";

// The window's color shows through, so a change of theme does not render the navigators again.
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: "transparent" }
};

/** Applies the theme to the status bar and the window. */
export default function ThemeRoot({ children }) {
  const { appWindow } = useRuntime();
  const { colors, isDark } = useAppearance();

  useEffect(() => {
    appWindow.setBackgroundColor(colors.page);
  }, [appWindow, colors]);

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
      <DoubleTapBlocker />
    </ThemeProvider>
  );
}
