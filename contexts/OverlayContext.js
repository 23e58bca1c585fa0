import { createContext, useCallback, useContext, useId, useLayoutEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

const OverlayContext = createContext(null);
const HasOverlayContext = createContext(false);

/**
 * Renders overlays above `children` in the same view tree. A native Modal is a separate window,
 * which would stay above the lock screen and cannot open on iOS while another one is closing.
 */
export function OverlayProvider({ children }) {
  const [overlays, setOverlays] = useState(new Map());

  const setOverlay = useCallback((id, element) => {
    setOverlays((current) => {
      const next = new Map(current);
      if (element) next.set(id, element);
      else next.delete(id);
      return next;
    });
  }, []);

  const layers = [["content", children], ...overlays];
  return (
    <OverlayContext value={setOverlay}>
      <HasOverlayContext value={overlays.size > 0}>
        {layers.map(([id, element], index) => (
          <View
            key={id}
            collapsable={false}
            aria-hidden={index < layers.length - 1}
            style={StyleSheet.absoluteFill}
          >
            {element}
          </View>
        ))}
      </HasOverlayContext>
    </OverlayContext>
  );
}

export function useHasOverlay() {
  return useContext(HasOverlayContext);
}

/** Shows `element` above every screen while the caller is mounted. */
export function useOverlay(element) {
  const setOverlay = useContext(OverlayContext);
  const id = useId();
  useLayoutEffect(() => setOverlay(id, element), [setOverlay, id, element]);
  useLayoutEffect(() => () => setOverlay(id, null), [setOverlay, id]);
}
