import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useStoreValue } from "./RuntimeContext";

/** The timeline, held still while the screen is hidden, so that Save does not render every list. */
export function useFocusedTimeline() {
  const isFocused = useIsFocused();
  const [cachedTimeline, setCachedTimeline] = useState(null);
  const timeline = useStoreValue((store) =>
    isFocused || cachedTimeline === null ? store.getTimeline() : cachedTimeline
  );
  if (timeline !== cachedTimeline) setCachedTimeline(timeline);
  return timeline;
}
