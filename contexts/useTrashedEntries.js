import { useMemo } from "react";
import { listTrashedEntries } from "../features/diary/trash";
import { useStoreValue } from "./RuntimeContext";

export function useTrashedEntries() {
  const entries = useStoreValue((store) => store.listRecords("entries"));
  return useMemo(() => listTrashedEntries(entries), [entries]);
}
