import { useCallback, useState } from "react";

/** Returns `[size, onLayout]`. `size` is null before layout and keeps its value while hidden. */
export function useMeasuredSize() {
  const [size, setSize] = useState(null);
  const handleLayout = useCallback((event) => {
    const { width, height } = event.nativeEvent.layout;
    if (width === 0 || height === 0) return;
    setSize((current) =>
      current?.width === width && current?.height === height ? current : { width, height }
    );
  }, []);
  return [size, handleLayout];
}
