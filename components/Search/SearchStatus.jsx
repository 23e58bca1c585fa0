import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import InlineMessage from "../common/InlineMessage";
import LoadingIndicator from "../common/LoadingIndicator";

const SEARCHING_TEXT = "Searching…";

function describeResults({ entries }) {
  return entries.length === 0 ? "Nothing found" : formatCount(entries.length, "entry", "entries");
}

export default function SearchStatus({ hasCriteria, results }) {
  const summary = results?.isFinal ? describeResults(results) : null;

  useEffect(() => {
    if (summary) AccessibilityInfo.announceForAccessibility(summary);
  }, [summary]);

  if (!hasCriteria) {
    return (
      <InlineMessage
        icon="book-search-outline"
        tint="mint"
        title="Look for a word or a mood."
        className="pt-14"
      />
    );
  }
  const hasEntries = results?.entries.length > 0;
  if (!hasEntries && !summary) return <LoadingIndicator label={SEARCHING_TEXT} />;
  if (!hasEntries) {
    return (
      <InlineMessage
        icon="weather-windy"
        tint="stone"
        title={summary}
        message="Try fewer words, or another mood."
        className="pt-14"
      />
    );
  }
  return (
    <AppText variant="secondary" className="pt-2.5">
      {summary ?? SEARCHING_TEXT}
    </AppText>
  );
}
