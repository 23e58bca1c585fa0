import { useRef } from "react";
import { useLetter } from "../../contexts/useLetters";
import { isDelivered } from "../../features/letters/letterState";
import { matchEntry } from "../../features/search/searchEntries";

// Leaves a few lines in view above the first mark.
const MARK_TOP_MARGIN = 200;

/**
 * The SearchMarksContext values of `entry` and of its letter. Whichever made the entry match
 * reports its first mark, which is passed to `onScrollTo` as an offset in `contentRef`.
 */
export function useSearchMarks({ entry, terms, contentRef, onScrollTo }) {
  const letter = useLetter(entry.id);
  const firstMarkRef = useRef(null);
  const deliveredLetter = isDelivered(letter) ? letter : null;
  const match = terms?.length > 0 ? matchEntry(entry, deliveredLetter, terms) : null;
  if (!match) return { pageMarks: null, letterMarks: null, isInUnreadLetter: false };

  // The title and each block of text report a mark of their own, in any order.
  function handleLocate(view, offsetY) {
    view.measureLayout(contentRef.current, (_x, viewY) => {
      const y = viewY + offsetY;
      const firstMark = firstMarkRef.current;
      if (firstMark?.terms === terms && firstMark.y <= y) return;
      firstMarkRef.current = { terms, y };
      onScrollTo(y - MARK_TOP_MARGIN);
    });
  }

  const marks = { terms, isWholeWord: match.isWholeWord };
  const locatedMarks = { ...marks, onLocate: handleLocate };
  return {
    pageMarks: match.isInLetter ? marks : locatedMarks,
    letterMarks: match.isInLetter ? locatedMarks : marks,
    isInUnreadLetter: match.isInLetter && letter.readAt === null
  };
}
