import { createContext, useRef, useState } from "react";
import { ScrollView } from "react-native";
import { createEmitter } from "../../utils/observable";

const NOTIFY_DISTANCE = 160;

export const ScrollEventsContext = createContext(null);

/** A scroll view (`as`) that tells each TiledBackground inside it when to move its tiles. */
export default function PaperScrollView({
  as: Component = ScrollView,
  onScroll,
  children,
  ...props
}) {
  const [scrollEvents] = useState(createEmitter);
  const notifiedOffsetRef = useRef(0);

  function handleScroll(event) {
    onScroll?.(event);
    const offset = event.nativeEvent.contentOffset.y;
    if (Math.abs(offset - notifiedOffsetRef.current) < NOTIFY_DISTANCE) return;
    notifiedOffsetRef.current = offset;
    scrollEvents.emitEvent();
  }

  return (
    <Component scrollEventThrottle={16} onScroll={handleScroll} {...props}>
      <ScrollEventsContext value={scrollEvents}>{children}</ScrollEventsContext>
    </Component>
  );
}
