import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { scaleToFit } from "../../utils/geometry";
import PhotoImage from "./PhotoImage";

const PAGE_GAP = 24;
const CENTERED = { alignItems: "center", justifyContent: "center" };

export default function ZoomPage({ photo, pageIndex, isCurrent, viewport, transform }) {
  const { scale, offsetX, offsetY, pagePosition, dismissOffset } = transform;
  const animatedStyle = useAnimatedStyle(() => {
    const pageOffset = (pageIndex - pagePosition.get()) * (viewport.width + PAGE_GAP);
    return {
      transform: [
        { translateX: pageOffset + (isCurrent ? offsetX.get() : 0) },
        { translateY: isCurrent ? offsetY.get() + dismissOffset.get() : 0 },
        { scale: isCurrent ? scale.get() : 1 }
      ]
    };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, CENTERED, animatedStyle]}>
      <PhotoImage photo={photo} style={scaleToFit(photo, viewport)} />
    </Animated.View>
  );
}
