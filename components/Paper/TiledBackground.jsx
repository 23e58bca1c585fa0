import { useCallback, useContext, useEffect, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { createRange } from "../../utils/collections";
import { ScrollEventsContext } from "./PaperScrollView";

/**
 * Fills its parent with copies of `children`, each `tileHeight` tall. Android draws every SVG into
 * a bitmap of its own size, so only the tiles near the window exist, and scrolling reuses them.
 */
export default function TiledBackground({ tileHeight, children }) {
  const containerRef = useRef(null);
  const scrollEvents = useContext(ScrollEventsContext);
  const { height: windowHeight } = useWindowDimensions();
  const [totalCount, setTotalCount] = useState(1);
  const [firstIndex, setFirstIndex] = useState(0);
  // The window, one tile on either side of it, and one for misalignment.
  const poolSize = Math.ceil(windowHeight / tileHeight) + 3;

  const updateTiles = useCallback(() => {
    containerRef.current?.measureInWindow((_x, y, _width, height) => {
      if (height === 0) return;
      const count = Math.ceil(height / tileHeight);
      setTotalCount(count);
      setFirstIndex(Math.max(0, Math.min(Math.floor(-y / tileHeight) - 1, count - poolSize)));
    });
  }, [tileHeight, poolSize]);

  useEffect(() => scrollEvents?.subscribe(updateTiles), [scrollEvents, updateTiles]);

  return (
    <View
      ref={containerRef}
      aria-hidden
      className="pointer-events-none absolute inset-0 overflow-hidden"
      onLayout={updateTiles}
    >
      {createRange(Math.min(totalCount, poolSize)).map((slot) => {
        // The one tile index in the visible range that is congruent to `slot`.
        const tileIndex = slot + Math.ceil((firstIndex - slot) / poolSize) * poolSize;
        return (
          <View
            key={slot}
            className="absolute inset-x-0"
            style={{ top: tileIndex * tileHeight, height: tileHeight }}
          >
            {children}
          </View>
        );
      })}
    </View>
  );
}
