import { useMemo, useState } from "react";
import { useTimeline } from "../../contexts/RuntimeContext";
import { useSearchResults } from "../../contexts/useSearchResults";
import { listPastPages } from "../../features/browsing/pastPages";
import { parseQuery } from "../../features/search/parseQuery";
import { goBack } from "../common/navigation";
import EntryDetail from "./EntryDetail";

/** Entry Detail as a screen. Its pages turn through the scope that openEntry was given. */
export default function EntryReader({
  initialEntryId,
  startsAtLetter,
  query = "",
  moodList = "",
  anniversary
}) {
  const timeline = useTimeline();
  const { results, hasCriteria } = useSearchResults(query, moodList);
  const searchTerms = useMemo(() => parseQuery(query), [query]);
  const [turnedEntryId, setTurnedEntryId] = useState(null);

  function listEntries() {
    if (hasCriteria) return results?.entries ?? [];
    return anniversary ? listPastPages(timeline, anniversary) : timeline;
  }

  return (
    <EntryDetail
      entryId={turnedEntryId ?? initialEntryId}
      entries={listEntries()}
      searchTerms={hasCriteria ? searchTerms : undefined}
      startsAtLetter={startsAtLetter && turnedEntryId === null}
      onTurn={(entry) => setTurnedEntryId(entry.id)}
      onClose={goBack}
    />
  );
}
