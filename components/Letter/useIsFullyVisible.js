import { useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";

const MEASURE_INTERVAL_MS = 200;

/**
 * Whether all of the view in `viewRef` is inside the window. It measures on an interval, because
 * no single event covers a scroll, a page turn and a change of layout above the view.
 */
export function useIsFullyVisible(viewRef, isEnabled) {
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const intervalId = setInterval(() => {
      viewRef.current?.measureInWindow((x, y, width, height) => {
        const isInside = x >= 0 && y >= 0 && x + width <= windowWidth && y + height <= windowHeight;
        setIsVisible(height > 0 && isInside);
      });
    }, MEASURE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [viewRef, isEnabled, windowWidth, windowHeight]);

  return isEnabled && isVisible;
}
