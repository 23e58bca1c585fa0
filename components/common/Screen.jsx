import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import PaperTexture from "../Paper/PaperTexture";

/** The page behind every screen, with its content inside the safe area. */
export default function Screen({ children }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page">
      <PaperTexture />
      <View
        className="flex-1"
        style={{ marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }}
      >
        {children}
      </View>
    </View>
  );
}
