import { useState } from "react";
import { View } from "react-native";
import { useRuntime, useStoreValue } from "../../contexts/RuntimeContext";
import { countDaysLeft, getRetentionStart } from "../../features/diary/retention";
import { restoreEntry } from "../../features/diary/trash";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import Button from "../common/Button";
import IconAction from "../common/IconAction";
import { showToast } from "../common/toast";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";
import PurgeDialog from "./PurgeDialog";

const KEPT_COPY_MESSAGES = {
  conflict: "Edited on two devices. Kept until you delete it.",
  recovered: "From a page deleted on another device. Kept until you delete it."
};

function describeRetention({ trashReason }, dayCount) {
  const daysLeft = `${formatCount(dayCount, "day")} left`;
  if (trashReason === "replaced") return `Replaced by a backup. ${daysLeft}`;
  return KEPT_COPY_MESSAGES[trashReason] ?? daysLeft;
}

/** How long a trashed `entry` is kept, with buttons to restore or purge it. */
export default function TrashActions({ entry, onPurged }) {
  const handleWriteError = useWriteErrorHandler("restoreEntry");
  const { store, clock } = useRuntime();
  const dayCount = useStoreValue(() =>
    countDaysLeft(getRetentionStart(store, entry), clock.getNow())
  );
  const [isConfirming, setIsConfirming] = useState(false);

  function handleRestore() {
    restoreEntry({ store }, entry.id).then(
      () => showToast({ title: "Back in your diary" }),
      handleWriteError
    );
  }

  return (
    <View className="flex-row flex-wrap items-center justify-end pl-2.5">
      <AppText variant="secondary" face="italic" className="min-w-36 flex-1">
        {describeRetention(entry, dayCount)}
      </AppText>
      <View className="flex-row items-center">
        <Button label="Restore" variant="text" onPress={handleRestore} />
        <IconAction
          icon="delete-forever-outline"
          label="Delete for good"
          color="danger"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <PurgeDialog entries={[entry]} onPurged={onPurged} onClose={() => setIsConfirming(false)} />
      )}
    </View>
  );
}
