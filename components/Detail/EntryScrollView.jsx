import { useRef } from "react";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useStoreValue } from "../../contexts/RuntimeContext";
import { SearchMarksContext } from "../../contexts/SearchMarksContext";
import { usePageWidth } from "../../contexts/usePageWidth";
import EntryPage from "../Entry/EntryPage";
import EntryLetter from "../Letter/EntryLetter";
import PaperScrollView from "../Paper/PaperScrollView";
import SupportNote from "../Support/SupportNote";
import TrashActions from "../Trash/TrashActions";
import { useSearchMarks } from "./useSearchMarks";

// Leaves the end of the entry in view above its letter.
const LETTER_TOP_MARGIN = 120;

/** A page over its letter. It scrolls to the first of `searchTerms`, or to the letter on request. */
export default function EntryScrollView({ entry, searchTerms, startsAtLetter, onPurged }) {
  const photos = useStoreValue((store) => store.getEntryPhotos(entry.id));
  const width = usePageWidth();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const hasUserScrolledRef = useRef(false);

  function scrollToOffset(y) {
    scrollViewRef.current?.scrollTo({ y: Math.max(0, y), animated: !isMotionReduced });
  }

  function scrollToLetter(event) {
    if (!hasUserScrolledRef.current) scrollToOffset(event.nativeEvent.layout.y - LETTER_TOP_MARGIN);
  }

  function handleScrollBeginDrag() {
    hasUserScrolledRef.current = true;
  }

  const { pageMarks, letterMarks, isInUnreadLetter } = useSearchMarks({
    entry,
    terms: searchTerms,
    contentRef,
    onScrollTo: scrollToOffset
  });

  return (
    <PaperScrollView
      ref={scrollViewRef}
      tabIndex={0}
      contentContainerClassName="grow"
      onScrollBeginDrag={handleScrollBeginDrag}
    >
      <View
        ref={contentRef}
        collapsable={false}
        className="grow gap-3 self-center py-1"
        style={{ width }}
      >
        {entry.deleted && <TrashActions entry={entry} onPurged={onPurged} />}
        <SearchMarksContext value={pageMarks}>
          <EntryPage entry={entry} photos={photos} />
        </SearchMarksContext>
        <SupportNote entry={entry} />
        <View onLayout={startsAtLetter || isInUnreadLetter ? scrollToLetter : undefined}>
          <SearchMarksContext value={letterMarks}>
            <EntryLetter entryId={entry.id} />
          </SearchMarksContext>
        </View>
      </View>
    </PaperScrollView>
  );
}
