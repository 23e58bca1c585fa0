import { useNavigation } from "expo-router";
import { useEffectEvent, useImperativeHandle, useLayoutEffect, useRef, useState } from "react";
import { useWindowDimensions } from "react-native";
import MonthListWindow from "./MonthListWindow";

/**
 * `entries` under month headings, with the current month pinned. `renderRow({ entries, index })`
 * draws up to `columnCount` of them, and `section` is `{ startIndex, caption }` for a second run of
 * months. `ref` has `showIndex(index)`, which puts an entry at the top, and `revealEntry(entryId)`,
 * which brings one into view.
 */
export default function MonthList({ ref, entries, ...props }) {
  const { width } = useWindowDimensions();
  const navigation = useNavigation();
  const windowRef = useRef(null);
  const topEntryIdRef = useRef(null);
  // Each jump mounts a new window, which is laid out for one width.
  const [jump, setJump] = useState({ id: 0, index: 0, width });
  const isLayoutStale = jump.width !== width;

  function showIndex(index) {
    topEntryIdRef.current = index > 0 ? entries[index].id : null;
    const isInWindow = index === 0 && jump.index === 0;
    if (isInWindow) windowRef.current.scrollToTop();
    setJump({ id: isInWindow ? jump.id : jump.id + 1, index, width });
  }

  function showEntry(entryId, precedingCount = 0) {
    const index = entries.findIndex((entry) => entry.id === entryId);
    showIndex(Math.max(0, index - precedingCount));
  }

  function revealEntry(entryId) {
    if (windowRef.current.hasEntry(entryId)) windowRef.current.revealEntry(entryId);
    // The pinned heading covers the first row.
    else showEntry(entryId, 1);
  }

  useImperativeHandle(ref, () => ({ showIndex, revealEntry }));

  // A new width changes the height of rows, so the same offset would show other entries.
  const restorePosition = useEffectEvent(() => showEntry(topEntryIdRef.current));
  useLayoutEffect(() => {
    if (!isLayoutStale) return undefined;
    // A hidden list cannot be measured.
    if (navigation.isFocused()) restorePosition();
    return navigation.addListener("focus", () => restorePosition());
  }, [isLayoutStale, navigation]);

  function handleTopEntryChange(entryId) {
    if (navigation.isFocused() && !isLayoutStale) topEntryIdRef.current = entryId;
  }

  return (
    <MonthListWindow
      key={jump.id}
      ref={windowRef}
      entries={entries}
      initialIndex={jump.index}
      onTopEntryChange={handleTopEntryChange}
      {...props}
    />
  );
}
