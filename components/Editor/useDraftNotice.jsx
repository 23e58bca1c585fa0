import { useState } from "react";
import { useDates } from "../../contexts/DateContext";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useFocusedStoreValue } from "../../contexts/useFocusedStoreValue";
import { listOfferedDrafts } from "../../features/diary/draftStorage";
import { getDraftTitle } from "../../features/editor/draft";
import { openEditor } from "../common/navigation";
import DraftChooser from "./DraftChooser";

const STAMP = { icon: "fountain-pen-tip", tint: "apricot" };

/** NoticeCard's props for the stored drafts, or null without any. */
export function useDraftNotice() {
  const { store } = useRuntime();
  const dates = useDates();
  // While the Editor covers Index, its own autosaves must not render this list again.
  const draftCount = useFocusedStoreValue((source) => listOfferedDrafts(source).length);
  const latestDraft = useFocusedStoreValue((source) => listOfferedDrafts(source)[0]);
  const [chooserDrafts, setChooserDrafts] = useState(null);
  if (chooserDrafts && draftCount < 2) setChooserDrafts(null);
  if (!latestDraft) return null;

  const latestTitle = `“${getDraftTitle(latestDraft, dates)}”`;
  if (draftCount === 1) {
    return {
      stamp: STAMP,
      title: "An unfinished page",
      message: `Carry on with ${latestTitle}`,
      onPress: () => openEditor({ entryId: latestDraft.entryId })
    };
  }
  return {
    stamp: STAMP,
    title: `${draftCount} unfinished pages`,
    message: `${latestTitle} and ${draftCount - 1} more`,
    onPress: () => setChooserDrafts(listOfferedDrafts(store)),
    children: chooserDrafts && (
      <DraftChooser drafts={chooserDrafts} onClose={() => setChooserDrafts(null)} />
    )
  };
}
