import { useContext, useRef, useState } from "react";
import { Text, View } from "react-native";
import { useAppearance } from "../../contexts/AppearanceContext";
import { SearchMarksContext } from "../../contexts/SearchMarksContext";
import { splitAtMatches } from "../../features/search/highlight";
import AppText from "./AppText";

function Mark({ text }) {
  const { colors, tints } = useAppearance();
  return (
    <Text testID="search-match" style={{ color: colors.onTint, backgroundColor: tints.gold }}>
      {text}
    </Text>
  );
}

/** Nested text has no layout of its own, so an invisible copy that ends at the mark is measured. */
function MarkLocator({ leadingText, textProps, onLocate, children }) {
  const viewRef = useRef(null);
  const [measuredText, setMeasuredText] = useState(null);

  function handleLayout(event) {
    setMeasuredText(leadingText);
    onLocate(viewRef.current, event.nativeEvent.layout.height);
  }

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
      {measuredText !== leadingText && (
        <View
          aria-hidden
          className="pointer-events-none absolute inset-x-0 top-0 opacity-0"
          onLayout={handleLayout}
        >
          <AppText {...textProps}>{leadingText}</AppText>
        </View>
      )}
    </View>
  );
}

/** An AppText that marks the search terms of the nearest SearchMarksContext. */
export default function MarkedText({ text, ...props }) {
  const marks = useContext(SearchMarksContext);
  const segments = marks ? splitAtMatches(text, marks) : [];
  const firstMatchIndex = segments.findIndex((segment) => segment.isMatch);
  if (firstMatchIndex === -1) return <AppText {...props}>{text}</AppText>;

  const markedText = (
    <AppText {...props}>
      {segments.map((segment, index) =>
        segment.isMatch ? <Mark key={index} text={segment.text} /> : segment.text
      )}
    </AppText>
  );
  if (!marks.onLocate) return markedText;

  const leadingSegments = segments.slice(0, firstMatchIndex + 1);
  return (
    <MarkLocator
      leadingText={leadingSegments.map((segment) => segment.text).join("")}
      textProps={props}
      onLocate={marks.onLocate}
    >
      {markedText}
    </MarkLocator>
  );
}
