import { useEffect } from "react";
import { Keyboard } from "react-native";
import { useOverlay } from "../../contexts/OverlayContext";
import { useAndroidBack } from "../../contexts/useAndroidBack";
import ThemedView from "./ThemedView";

/** A full-window modal layer, shown while mounted. Back and the escape gesture call `onClose`. */
export default function Overlay({ label, onClose, children }) {
  useAndroidBack(onClose);
  useEffect(() => Keyboard.dismiss(), []);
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
