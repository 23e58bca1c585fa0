import { useState } from "react";
import { useRuntime } from "../../contexts/RuntimeContext";
import { createBookEntry, omitLetter } from "../../features/book/bookEntries";
import ActionMenu from "../common/ActionMenu";
import { usePdfSharing } from "./usePdfSharing";

const LABEL = "Share this page";

/** Returns the `action` for an ActionMenu and the `dialog` to render beside it. */
export function useSharePageAction(entry) {
  const { store } = useRuntime();
  const { shareEntry, dialog } = usePdfSharing();
  const [entryWithLetter, setEntryWithLetter] = useState(null);

  // A letter can speak of other days, so it leaves the diary only when the user chooses so.
  function startSharing() {
    const bookEntry = createBookEntry(store, entry);
    if (bookEntry.letter) setEntryWithLetter(bookEntry);
    else shareEntry(bookEntry);
  }

  const letterMenu = entryWithLetter && (
    <ActionMenu
      label={LABEL}
      actions={[
        {
          icon: "file-outline",
          label: "Just the page",
          onPress: () => shareEntry(omitLetter(entryWithLetter))
        },
        {
          icon: "email-outline",
          label: "The page and its letter",
          onPress: () => shareEntry(entryWithLetter)
        }
      ]}
      onClose={() => setEntryWithLetter(null)}
    />
  );
  return {
    action: { icon: "export-variant", label: LABEL, onPress: startSharing },
    dialog: letterMenu ?? dialog
  };
}
