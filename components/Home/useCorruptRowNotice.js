import { router } from "expo-router";
import { useRuntime, useStoreValue } from "../../contexts/RuntimeContext";
import { formatCount } from "../../utils/text";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";

const DISMISSED_COUNT_NAME = "dismissedCorruptRowCount";

export function useCorruptRowNotice() {
  const handleWriteError = useWriteErrorHandler("dismissCorruptRowNotice");
  const { store } = useRuntime();
  const count = useStoreValue(() => store.getCorruptRowCount());
  const dismissedCount = useStoreValue(() => store.getLocalValue(DISMISSED_COUNT_NAME));
  if (count === 0 || count === dismissedCount) return null;
  return {
    stamp: { icon: "file-alert-outline", tint: "coral" },
    title: `${formatCount(count, "item")} couldn't be read`,
    message:
      "Set aside, not erased. The rest of your diary is here, and a backup can fill the gap.",
    onPress: () => router.navigate("/settings/backup"),
    onDismiss: () => store.writeLocalValue(DISMISSED_COUNT_NAME, count).catch(handleWriteError)
  };
}
