import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useIsStoreComplete } from "../../contexts/RuntimeContext";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import InlineMessage from "../common/InlineMessage";
import LoadingIndicator from "../common/LoadingIndicator";

function describeResults({ entries }) {
  return entries.length === 0 ? "Nothing found" : formatCount(entries.length, "entry", "entries");
}

export default function SearchStatus({ hasCriteria, results }) {
  const isComplete = useIsStoreComplete();
  const summary = results && isComplete ? describeResults(results) : null;

  useEffect(() => {
    if (summary) AccessibilityInfo.announceForAccessibility(summary);
  }, [summary]);

  if (!hasCriteria) {
    return (
      <InlineMessage
        icon="book-search-outline"
        mood="calm"
        title="Look for a word or a mood."
        className="pt-14"
      />
    );
  }
  if (!summary) return <LoadingIndicator label="Searching…" />;
  if (results.entries.length === 0) {
    return (
      <InlineMessage
        icon="weather-windy"
        mood="neutral"
        title={summary}
        message="Try fewer words, or another mood."
        className="pt-14"
      />
    );
  }
  return (
    <AppText variant="secondary" className="pb-1 pt-2.5">
      {summary}
    </AppText>
  );
}
