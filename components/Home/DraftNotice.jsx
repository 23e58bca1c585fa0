import { useIsFocused } from "expo-router";
import { useDates } from "../../contexts/DateContext";
import { useStoreValue } from "../../contexts/RuntimeContext";
import { getDisplayTitle } from "../../features/diary/entrySummary";
import { listOfferedDrafts } from "../../features/diary/draftStorage";
import { openEditor } from "../common/navigation";
import NoticeCard from "../common/NoticeCard";

/** Offers a draft that was left when the app stopped. */
export default function DraftNotice() {
  const dates = useDates();
  const isFocused = useIsFocused();
  // While the Editor covers Index, its own autosaves must not render this list again.
  const draft = useStoreValue((store) => (isFocused ? listOfferedDrafts(store)[0] : undefined));
  if (!draft) return null;
  return (
    <NoticeCard
      stamp={{ icon: "fountain-pen-tip", mood: "grateful" }}
      title="An unfinished page"
      message={`Carry on with “${getDisplayTitle(draft.fields, dates)}”`}
      onPress={() => openEditor({ entryId: draft.entryId })}
    />
  );
}
