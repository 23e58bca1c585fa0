import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SHADOWS } from "../../constants/themes";
import FadeInView from "./FadeInView";
import Overlay from "./Overlay";
import Touchable from "./Touchable";

const CARD_FRAME = { width: "100%", maxWidth: 380, flexShrink: 1 };

/** A card over a dimmed page. `placement` is "center" or "bottom". */
export default function Popup({ label, placement = "center", onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={label} onClose={onClose}>
      <View
        className={`flex-1 items-center px-4 ${placement === "center" ? "justify-center" : "justify-end"}`}
        style={{ paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 }}
      >
        <FadeInView style={StyleSheet.absoluteFill}>
          <Touchable
            role="none"
            aria-hidden
            tabIndex={-1}
            feedbackClassName=""
            className="flex-1 bg-backdrop"
            onPress={onClose}
          />
        </FadeInView>
        <FadeInView offsetY={16} style={CARD_FRAME}>
          <View
            className="shrink overflow-hidden rounded-sheet border border-line bg-sheet"
            style={{ boxShadow: SHADOWS.raised }}
          >
            <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
          </View>
        </FadeInView>
      </View>
    </Overlay>
  );
}
