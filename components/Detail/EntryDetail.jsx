import { AccessibilityInfo, View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { useStoreValue } from "../../contexts/RuntimeContext";
import { useEntryIndex, useUnindexedEntry } from "../../contexts/useEntryIndex";
import { describeEntry } from "../../features/diary/entrySummary";
import { hasContent } from "../../features/store/records";
import BackAction from "../common/BackAction";
import SwipeArea from "../common/SwipeArea";
import MissingEntry from "../Entry/MissingEntry";
import EntryActions from "./EntryActions";
import EntryScrollView from "./EntryScrollView";
import PageTurnFooter from "./PageTurnFooter";

const FILL_STYLE = { flex: 1 };

/** The entries on either side of `entryId`, also after an edit has taken it out of `entries`. */
function useNeighbors(entries, entryId) {
  const { index, isListed } = useEntryIndex(entries, entryId);
  const unindexedEntry = useUnindexedEntry();
  if (index === -1 || entryId === unindexedEntry?.id) return {};
  const earlierEntry = entries[isListed ? index + 1 : index];
  return {
    earlierEntry: earlierEntry === unindexedEntry ? undefined : earlierEntry,
    laterEntry: entries[index - 1]
  };
}

/**
 * Entry Detail, which calls `onTurn` with a neighbor from `entries` (newest first). `searchTerms`
 * says that those are search results. As a tablet's second pane it has no `onClose`.
 */
export default function EntryDetail({
  entryId,
  entries,
  searchTerms,
  startsAtLetter = false,
  onTurn,
  onClose
}) {
  const dates = useDates();
  const entry = useStoreValue((store) =>
    store.isEntryLoaded(entryId) ? store.getRecord("entries", entryId) : undefined
  );
  const { earlierEntry, laterEntry } = useNeighbors(entries, entryId);

  function turnPage(step) {
    const neighbor = step < 0 ? earlierEntry : laterEntry;
    onTurn(neighbor);
    AccessibilityInfo.announceForAccessibility(describeEntry(neighbor, dates));
  }

  return (
    <View className="flex-1 overflow-hidden">
      <View className="h-14 w-full max-w-page flex-row items-center self-center px-3">
        {onClose && <BackAction onPress={onClose} />}
        <View className="flex-1" />
        {hasContent(entry) && !entry.deleted && (
          <EntryActions
            // An open confirmation must not pass to another entry.
            key={entry.id}
            entry={entry}
            onDeleted={onClose}
          />
        )}
      </View>
      {hasContent(entry) ? (
        <>
          <SwipeArea
            contentKey={entry.entryDate + entry.createdAt + entry.id}
            hasEarlier={Boolean(earlierEntry)}
            hasLater={Boolean(laterEntry)}
            style={FILL_STYLE}
            onStep={turnPage}
          >
            <EntryScrollView
              key={entry.id}
              entry={entry}
              searchTerms={searchTerms}
              startsAtLetter={startsAtLetter}
              onPurged={onClose}
            />
          </SwipeArea>
          <PageTurnFooter
            entry={entry}
            earlierEntry={earlierEntry}
            laterEntry={laterEntry}
            isSearchResult={searchTerms !== undefined}
            onStep={turnPage}
          />
        </>
      ) : (
        <MissingEntry />
      )}
    </View>
  );
}
