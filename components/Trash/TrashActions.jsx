import { useState } from "react";
import { View } from "react-native";
import { useRuntime } from "../../contexts/RuntimeContext";
import { countDaysUntilPurge, restoreEntry } from "../../features/diary/trash";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import Button from "../common/Button";
import IconAction from "../common/IconAction";
import { showToast } from "../common/toast";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";
import PurgeDialog from "./PurgeDialog";

function describeRetention(entry, now) {
  if (entry.trashReason === "conflict") return "Edited on two devices. Kept until you delete it.";
  const daysLeft = `${formatCount(countDaysUntilPurge(entry, now), "day")} left`;
  return entry.trashReason === "replaced" ? `Replaced by a backup. ${daysLeft}` : daysLeft;
}

/** How long a trashed `entry` is kept, with buttons to restore or purge it. */
export default function TrashActions({ entry, onPurged }) {
  const handleWriteError = useWriteErrorHandler("restoreEntry");
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleRestore() {
    restoreEntry(runtime, entry.id).then(
      () => showToast({ title: "Back in your diary" }),
      handleWriteError
    );
  }

  return (
    <View className="flex-row flex-wrap items-center justify-end pl-2.5">
      <AppText variant="secondary" face="italic" className="min-w-[40%] flex-1">
        {describeRetention(entry, runtime.clock.getNow())}
      </AppText>
      <Button label="Restore" variant="text" onPress={handleRestore} />
      <IconAction
        icon="delete-forever-outline"
        label="Delete for good"
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <PurgeDialog entries={[entry]} onPurged={onPurged} onClose={() => setIsConfirming(false)} />
      )}
    </View>
  );
}
