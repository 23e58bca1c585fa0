import { useEffect, useState } from "react";
import { View } from "react-native";
import { DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_SLOP, subscribeToGuardedTaps } from "./doubleTapGuard";

/**
 * Briefly covers the point of each tap, so that the second half of a double tap cannot reach what
 * is not a Touchable either, such as a text field on the next screen. It belongs in the root view.
 */
export default function DoubleTapBlocker() {
  const [tap, setTap] = useState(null);

  useEffect(() => subscribeToGuardedTaps(setTap), []);
  useEffect(() => {
    if (!tap) return undefined;
    const timerId = setTimeout(() => setTap(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timerId);
  }, [tap]);

  if (!tap) return null;
  return (
    <View
      aria-hidden
      collapsable={false}
      style={{
        position: "absolute",
        left: tap.x - DOUBLE_TAP_SLOP,
        top: tap.y - DOUBLE_TAP_SLOP,
        width: DOUBLE_TAP_SLOP * 2,
        height: DOUBLE_TAP_SLOP * 2
      }}
    />
  );
}
