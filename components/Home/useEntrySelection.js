import { useEntryCursor } from "../../contexts/useEntryIndex";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import { openEntry } from "../common/navigation";

/**
 * With two panes, tracks which of `entries` the second pane shows; `selectEntry(null)` returns to
 * the first. With one, `selectedEntryId` is null and `showEntry` opens Detail with `scope`.
 */
export function useEntrySelection(entries, scope) {
  const { hasTwoPanes } = useWindowLayout();
  const [index, selectEntry] = useEntryCursor(entries);

  function showEntry(entryId) {
    // Also with one pane, so that rotating to two shows the page that was last opened.
    selectEntry(entryId);
    if (!hasTwoPanes) openEntry(entryId, scope);
  }

  const selectedEntryId = hasTwoPanes ? (entries[index]?.id ?? null) : null;
  return { selectedEntryId, selectEntry, showEntry };
}
