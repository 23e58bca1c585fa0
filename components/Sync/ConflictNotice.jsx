import { router, useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useRuntime, useStoreValue } from "../../contexts/RuntimeContext";
import { useTrashedEntries } from "../../contexts/useTrashedEntries";
import NoticeCard from "../common/NoticeCard";
import { showToast } from "../common/toast";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";

const SEEN_IDS_NAME = "seenConflictIds";
const TEXT = {
  title: "A page was changed in two places",
  message: "The other version is kept in Recently deleted."
};

/** Tells of conflict copies: with a card on Index, and with a toast when Index is not in front. */
export default function ConflictNotice() {
  const handleWriteError = useWriteErrorHandler("dismissConflictNotice");
  const { store } = useRuntime();
  const isFocused = useIsFocused();
  const seenIds = new Set(useStoreValue(() => store.getLocalValue(SEEN_IDS_NAME)));
  const conflictIds = useTrashedEntries()
    .filter((entry) => entry.trashReason === "conflict")
    .map((entry) => entry.id);
  const hasUnseenConflict = conflictIds.some((id) => !seenIds.has(id));

  const announceConflict = useEffectEvent(() => {
    if (!isFocused) showToast(TEXT);
  });
  useEffect(() => {
    if (hasUnseenConflict) announceConflict();
  }, [hasUnseenConflict]);

  const markAsSeen = () =>
    store.writeLocalValue(SEEN_IDS_NAME, conflictIds).catch(handleWriteError);

  function openTrash() {
    markAsSeen();
    router.navigate("/settings/trash");
  }

  if (!hasUnseenConflict) return null;
  return (
    <NoticeCard
      {...TEXT}
      stamp={{ icon: "call-split", mood: "happy" }}
      onPress={openTrash}
      onDismiss={markAsSeen}
    />
  );
}
