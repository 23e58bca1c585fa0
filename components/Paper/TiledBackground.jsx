import { useCallback, useContext, useEffect, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { createRange } from "../../utils/collections";
import { ScrollEventsContext } from "./PaperScrollView";

// One tile covers the sheet of a short page on a phone.
const MIN_TILE_HEIGHT = 720;
// How far beyond the window tiles exist, so that a fling does not outrun them.
const OVERSCAN_HEIGHT = 400;

/** A tile height that is a multiple of the pattern's `period`, so tiles join without a seam. */
export function computeTileHeight(period) {
  return Math.ceil(MIN_TILE_HEIGHT / period) * period;
}

/**
 * Fills its parent, from `top` down, with copies of `children`, each `tileHeight` tall. Android
 * draws every SVG into a bitmap of its own size, so only the tiles near the window exist, and
 * scrolling reuses them.
 */
export default function TiledBackground({ tileHeight, top = 0, children }) {
  const containerRef = useRef(null);
  const scrollEvents = useContext(ScrollEventsContext);
  const { height: windowHeight } = useWindowDimensions();
  const [totalCount, setTotalCount] = useState(1);
  const [firstIndex, setFirstIndex] = useState(0);
  // The extra tile covers the misalignment between the tiles and the window.
  const poolSize = Math.ceil((windowHeight + 2 * OVERSCAN_HEIGHT) / tileHeight) + 1;

  const updateTiles = useCallback(() => {
    containerRef.current?.measureInWindow((_x, y, _width, height) => {
      if (height === 0) return;
      const count = Math.ceil(height / tileHeight);
      const firstNeededIndex = Math.floor((-y - OVERSCAN_HEIGHT) / tileHeight);
      setTotalCount(count);
      setFirstIndex(Math.max(0, Math.min(firstNeededIndex, count - poolSize)));
    });
  }, [tileHeight, poolSize]);

  useEffect(() => scrollEvents?.subscribe(updateTiles), [scrollEvents, updateTiles]);

  return (
    <View
      ref={containerRef}
      aria-hidden
      className="pointer-events-none absolute inset-x-0 bottom-0 overflow-hidden"
      style={{ top }}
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
