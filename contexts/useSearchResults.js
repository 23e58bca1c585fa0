import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { parseQuery, prepareSearch, searchEntries } from "../features/search/searchEntries";
import { useTimeline } from "./RuntimeContext";

// Lets the tab finish opening before folding starts.
const PREPARE_DELAY_MS = 300;

/** `results` is `{ entries, terms }` of the latest finished search, or null before the first. */
export function useSearchResults(query, moods) {
  const timeline = useTimeline();
  const isFocused = useIsFocused();
  const [results, setResults] = useState(null);
  const hasCriteria = parseQuery(query).length > 0 || moods.length > 0;
  if (!hasCriteria && results) setResults(null);

  useEffect(() => {
    if (!hasCriteria) return undefined;
    const controller = new AbortController();
    const terms = parseQuery(query);
    searchEntries(timeline, { terms, moods }, controller.signal).then((entries) => {
      if (!controller.signal.aborted) setResults({ entries, terms });
    });
    return () => controller.abort();
  }, [timeline, query, moods, hasCriteria]);

  useEffect(() => {
    if (hasCriteria || !isFocused) return undefined;
    const controller = new AbortController();
    const timerId = setTimeout(() => prepareSearch(timeline, controller.signal), PREPARE_DELAY_MS);
    return () => {
      clearTimeout(timerId);
      controller.abort();
    };
  }, [timeline, hasCriteria, isFocused]);

  return { results, hasCriteria };
}
