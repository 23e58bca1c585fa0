import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FIXED_COLORS } from "../../constants/themes";
import AppText from "../common/AppText";
import IconAction from "../common/IconAction";

const CONTROL_STYLE = { backgroundColor: FIXED_COLORS.viewerControl };
const CONTROL_PROPS = { color: FIXED_COLORS.viewerForeground, style: CONTROL_STYLE };

/** A button for each of the viewer's gestures. */
export default function ZoomControls({ index, count, onShowPage, onToggleZoom, onClose }) {
  const insets = useSafeAreaInsets();
  const top = insets.top + 10;
  return (
    <>
      <View className="absolute" style={{ top, left: insets.left + 12 }}>
        <IconAction icon="close" label="Close photo" onPress={onClose} {...CONTROL_PROPS} />
      </View>
      <View className="absolute" style={{ top, right: insets.right + 12 }}>
        <IconAction
          icon="magnify-plus-outline"
          label="Zoom in or out"
          onPress={onToggleZoom}
          {...CONTROL_PROPS}
        />
      </View>
      {count > 1 && (
        <View
          className="absolute flex-row items-center gap-2 self-center rounded-full"
          style={[CONTROL_STYLE, { bottom: insets.bottom + 16 }]}
        >
          <IconAction
            icon="chevron-left"
            label="Previous photo"
            allowsRepeat
            color={FIXED_COLORS.viewerForeground}
            onPress={() => onShowPage(index - 1)}
          />
          <AppText variant="secondary" style={{ color: FIXED_COLORS.viewerForeground }}>
            {`${index + 1} of ${count}`}
          </AppText>
          <IconAction
            icon="chevron-right"
            label="Next photo"
            allowsRepeat
            color={FIXED_COLORS.viewerForeground}
            onPress={() => onShowPage(index + 1)}
          />
        </View>
      )}
    </>
  );
}
