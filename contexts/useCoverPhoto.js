import { findCoverPhoto } from "../features/diary/entrySummary";
import { useStoreValue } from "./RuntimeContext";

export function useCoverPhoto(entry) {
  return useStoreValue((store) => findCoverPhoto(entry, store.getEntryPhotos(entry.id)));
}
