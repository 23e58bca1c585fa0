import { router, useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useDates } from "../../contexts/DateContext";
import { useRuntime, useStoreValue } from "../../contexts/RuntimeContext";
import { useTrashedEntries } from "../../contexts/useTrashedEntries";
import { isKeptCopy } from "../../features/diary/retention";
import { showToast } from "../common/toast";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";
import { describeConflicts } from "./conflictMessages";

const SEEN_IDS_NAME = "seenConflictIds";

/** The props of Index's card for new conflict copies, or null. Other screens get a toast. */
export function useConflictNotice() {
  const handleWriteError = useWriteErrorHandler("dismissConflictNotice");
  const { store } = useRuntime();
  const navigation = useNavigation();
  const dates = useDates();
  const seenIds = new Set(useStoreValue(() => store.getLocalValue(SEEN_IDS_NAME)));
  const copies = useTrashedEntries().filter(isKeptCopy);
  const unseenCopies = copies.filter((copy) => !seenIds.has(copy.id));
  const hasUnseenCopy = unseenCopies.length > 0;

  const announceConflicts = useEffectEvent(() => {
    if (!navigation.isFocused()) showToast(describeConflicts(unseenCopies, dates));
  });
  useEffect(() => {
    if (hasUnseenCopy) announceConflicts();
  }, [hasUnseenCopy]);

  function markAsSeen() {
    const copyIds = copies.map((copy) => copy.id);
    store.writeLocalValue(SEEN_IDS_NAME, copyIds).catch(handleWriteError);
  }

  function openTrash() {
    markAsSeen();
    router.navigate("/settings/trash");
  }

  if (!hasUnseenCopy) return null;
  return {
    ...describeConflicts(unseenCopies, dates),
    stamp: { icon: "call-split", tint: "gold" },
    onPress: openTrash,
    onDismiss: markAsSeen
  };
}
