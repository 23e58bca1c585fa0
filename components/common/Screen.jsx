import { useIsFocused } from "expo-router";
import { useDeferredValue } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppearanceContext, useAppearance } from "../../contexts/AppearanceContext";
import PaperTexture from "../Paper/PaperTexture";
import ThemedView from "./ThemedView";

/** A covered screen takes a new theme or paper only after the visible one has been painted. */
function ScreenAppearance({ children }) {
  const appearance = useAppearance();
  const deferredAppearance = useDeferredValue(appearance);
  const value = useIsFocused() ? appearance : deferredAppearance;
  return <AppearanceContext value={value}>{children}</AppearanceContext>;
}

/** The page behind every screen, with its content inside the safe area. */
export default function Screen({ children }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <ScreenAppearance>
      <ThemedView testID="screen" className="flex-1 bg-page">
        <PaperTexture />
        <View
          className="flex-1"
          style={{ marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }}
        >
          {children}
        </View>
      </ThemedView>
    </ScreenAppearance>
  );
}
