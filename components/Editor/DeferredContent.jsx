import { startTransition, useEffect, useState } from "react";
import { View } from "react-native";

/** Mounts `children` a frame late, so that they do not delay a screen's first paint. */
export default function DeferredContent({ placeholderHeight, children }) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => {
    requestAnimationFrame(() => startTransition(() => setIsMounted(true)));
  }, []);
  return isMounted ? children : <View style={{ height: placeholderHeight }} />;
}
