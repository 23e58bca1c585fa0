import { listTrashedEntries } from "../features/diary/trash";
import { useStoreValue } from "./RuntimeContext";

export function useTrashedEntries() {
  return listTrashedEntries(useStoreValue((store) => store.getTrash()));
}
