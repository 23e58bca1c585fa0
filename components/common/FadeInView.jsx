import { useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { MOTION_DURATION_MS } from "../../constants/layout";

/** Fades in from an offset on mount. Reanimated skips the animation under "reduce motion". */
export default function FadeInView({ offsetY = 0, style, children }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: MOTION_DURATION_MS }));
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => {
    const remaining = 1 - progress.get();
    return {
      opacity: progress.get(),
      transform: [{ translateY: offsetY * remaining }]
    };
  });
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
