import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { Keyboard } from "react-native";
import { useOverlay } from "../../contexts/OverlayContext";
import { useAndroidBack } from "../../contexts/useAndroidBack";
import ThemedView from "./ThemedView";

/** A full-window modal layer, shown while mounted. Back and the escape gesture call `onClose`. */
export default function Overlay({ label, onClose, children }) {
  useAndroidBack(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  // A notification or a link can open another screen while this one's overlay shows.
  const isFocused = useIsFocused();
  const handleBlur = useEffectEvent(() => onClose?.());
  useEffect(() => {
    if (!isFocused) handleBlur();
  }, [isFocused]);

  useOverlay(
    <ThemedView
      role="dialog"
      aria-modal
      aria-label={label}
      className="flex-1"
      onAccessibilityEscape={onClose}
    >
      {children}
    </ThemedView>
  );
  return null;
}
