import { Platform, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

/** Covers the window. On iOS that includes an open share sheet or picker, which a View cannot. */
export default function LockLayer({ children }) {
  const layer = (
    <View accessibilityViewIsModal className="absolute inset-0">
      {children}
    </View>
  );
  return Platform.OS === "ios" ? <FullWindowOverlay>{layer}</FullWindowOverlay> : layer;
}
