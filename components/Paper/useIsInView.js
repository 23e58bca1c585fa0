import { useCallback, useContext, useEffect, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import { ScrollEventsContext } from "./PaperScrollView";

/** Returns `[isInView, viewProps]` for a view in a PaperScrollView: true once it is scrolled to. */
export function useIsInView() {
  const viewRef = useRef(null);
  const scrollEvents = useContext(ScrollEventsContext);
  const { height: windowHeight } = useWindowDimensions();
  const [isInView, setIsInView] = useState(false);

  const measureView = useCallback(() => {
    viewRef.current?.measureInWindow((_x, y, _width, height) => {
      if (y + height / 4 < windowHeight) setIsInView(true);
    });
  }, [windowHeight]);

  useEffect(() => scrollEvents.subscribe(measureView), [scrollEvents, measureView]);
  return [isInView, { ref: viewRef, onLayout: measureView }];
}
