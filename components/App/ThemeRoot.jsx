import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import { useEffect, useMemo } from "react";
import { View } from "react-native";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useRuntime } from "../../contexts/RuntimeContext";
import DoubleTapBlocker from "../common/DoubleTapBlocker";

/** Applies the theme to NativeWind's variables, the navigators, the status bar and the window. */
export default function ThemeRoot({ children }) {
  const { appWindow } = useRuntime();
  const { colors, isDark } = useAppearance();

  const variables = useMemo(() => {
    const entries = Object.entries(colors).map(([token, value]) => [`--color-${token}`, value]);
    return vars(Object.fromEntries(entries));
  }, [colors]);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.page }
    }),
    [colors, isDark]
  );

  useEffect(() => {
    appWindow.setBackgroundColor(colors.page);
  }, [appWindow, colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <View className="flex-1" style={variables}>
        {children}
        <DoubleTapBlocker />
      </View>
    </ThemeProvider>
  );
}
