import { useIsStoreComplete } from "../../contexts/RuntimeContext";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import InlineMessage from "../common/InlineMessage";
import LoadingIndicator from "../common/LoadingIndicator";

export default function SearchStatus({ hasCriteria, results }) {
  const isComplete = useIsStoreComplete();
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
  if (!results || !isComplete) return <LoadingIndicator label="Searching…" />;
  if (results.entries.length === 0) {
    return (
      <InlineMessage
        icon="weather-windy"
        mood="neutral"
        title="Nothing found"
        message="Try fewer words, or another mood."
        className="pt-14"
      />
    );
  }
  return (
    <AppText aria-live="polite" variant="secondary" className="pb-1 pt-2.5">
      {formatCount(results.entries.length, "entry", "entries")}
    </AppText>
  );
}
