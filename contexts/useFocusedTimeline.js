import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useStoreValue } from "./RuntimeContext";

/** The timeline, held still while the screen is hidden, so that Save does not render every list. */
export function useFocusedTimeline() {
  const isFocused = useIsFocused();
  const [heldTimeline, setHeldTimeline] = useState(null);
  const timeline = useStoreValue((store) =>
    isFocused || heldTimeline === null ? store.getTimeline() : heldTimeline
  );
  if (timeline !== heldTimeline) setHeldTimeline(timeline);
  return timeline;
}
