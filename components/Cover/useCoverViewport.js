import { useMeasuredSize } from "../../contexts/useMeasuredSize";
import { useTabContentSize } from "../../contexts/useTabContentSize";
import { COUNTER_HEIGHT } from "./CoverCounter";

/**
 * Returns `[size, onLayout]` for the area of the covers, in whole points. Until it is measured, the
 * size follows from the window, so the first cover needs no second render.
 */
export function useCoverViewport() {
  const tabSize = useTabContentSize();
  const [measuredSize, handleLayout] = useMeasuredSize();
  const { width, height } = measuredSize ?? { ...tabSize, height: tabSize.height - COUNTER_HEIGHT };
  return [{ width: Math.round(width), height: Math.round(height) }, handleLayout];
}
