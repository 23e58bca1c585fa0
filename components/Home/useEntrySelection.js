import { useState } from "react";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import { openEntry } from "../common/navigation";

/**
 * With two panes, tracks which of `entries` the second pane shows, starting with the first.
 * With one, `selectedEntryId` is null and selecting an entry opens its screen.
 */
export function useEntrySelection(entries) {
  const { hasTwoPanes } = useWindowLayout();
  const [chosenId, setChosenId] = useState(null);
  if (!hasTwoPanes) return { selectedEntryId: null, selectEntry: openEntry };

  const isListed = chosenId !== null && entries.some((entry) => entry.id === chosenId);
  return {
    selectedEntryId: isListed ? chosenId : (entries[0]?.id ?? null),
    selectEntry: setChosenId
  };
}
