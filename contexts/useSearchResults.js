import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { getDeliveredLetter } from "../features/letters/letterState";
import { parseQuery } from "../features/search/parseQuery";
import { prepareSearch, searchEntries } from "../features/search/searchEntries";
import { useIsStoreComplete, useRuntime, useTimeline } from "./RuntimeContext";
import { useMailbox } from "./useLetters";

// Lets the tab finish opening before folding starts.
const PREPARE_DELAY_MS = 300;

function createLetterGetter(store) {
  return (entry) => getDeliveredLetter(store, entry.id);
}

/**
 * Searches while the screen is focused. `moodList` is comma-separated. `results` is null before the
 * first, then `{ entries, wholeWordCount, terms, isFinal }`.
 */
export function useSearchResults(query, moodList) {
  const { store } = useRuntime();
  const timeline = useTimeline();
  const isComplete = useIsStoreComplete();
  // A delivery adds searchable text without changing the timeline.
  const newestLetterId = useMailbox((state) => state.unreadLetters[0]?.id);
  const isFocused = useIsFocused();
  const [results, setResults] = useState(null);
  const hasCriteria = parseQuery(query).length > 0 || moodList !== "";
  if (!hasCriteria && results) setResults(null);

  useEffect(() => {
    if (!hasCriteria || !isFocused) return undefined;
    const controller = new AbortController();
    const criteria = { terms: parseQuery(query), moods: moodList.split(",").filter(Boolean) };
    const criteriaKey = JSON.stringify(criteria);

    function publishMatches(matches, isFinal) {
      if (controller.signal.aborted) return;
      setResults((current) => {
        const isRepeat = current?.criteriaKey === criteriaKey;
        // The preview of a repeated search would shorten the list under the reader.
        if (isRepeat && current.isFinal && !isFinal) return current;
        const terms = isRepeat ? current.terms : criteria.terms;
        return { ...matches, terms, criteriaKey, isFinal };
      });
    }

    searchEntries(timeline, criteria, {
      getLetter: createLetterGetter(store),
      signal: controller.signal,
      onPreview: (matches) => publishMatches(matches, false)
    }).then((matches) => publishMatches(matches, isComplete));
    return () => controller.abort();
  }, [store, timeline, newestLetterId, isComplete, query, moodList, hasCriteria, isFocused]);

  return { results, hasCriteria };
}

/** Folds the diary in the background while `isIdle` and the screen is focused. */
export function useSearchPreparation(isIdle) {
  const { store } = useRuntime();
  const timeline = useTimeline();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isIdle || !isFocused) return undefined;
    const controller = new AbortController();
    const options = { getLetter: createLetterGetter(store), signal: controller.signal };
    const timerId = setTimeout(() => prepareSearch(timeline, options), PREPARE_DELAY_MS);
    return () => {
      clearTimeout(timerId);
      controller.abort();
    };
  }, [store, timeline, isIdle, isFocused]);
}
