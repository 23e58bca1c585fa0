import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { useObservable, useRuntime, useStoreValue } from "../../contexts/RuntimeContext";
import { toDateKey } from "../../utils/dates";
import { formatCount, formatNumber } from "../../utils/text";
import Button from "../common/Button";
import ErrorText from "../common/ErrorText";
import InlineMessage from "../common/InlineMessage";
import ProgressBar from "../common/ProgressBar";
import Sheet from "../Paper/Sheet";
import { PAUSE_MESSAGES, PHASE_LABELS } from "./syncMessages";

const OFF_MESSAGE = {
  icon: "cloud-outline",
  mood: "sad",
  title: "The same diary on every device",
  message: "Sync is off. It goes through a cloud of your own, never through us."
};

function describeProgress(progress) {
  if (!progress) return "Looking for changes.";
  const verb = progress.direction === "upload" ? "Sending" : "Fetching";
  return `${verb} photo ${formatNumber(progress.completedCount + 1)} of ${formatNumber(progress.totalCount)}.`;
}

function describeWaitingChanges(count) {
  if (count === 0) return "Nothing is lost.";
  return `${formatCount(count, "change is", "changes are")} waiting safely on this device.`;
}

export default function SyncStatusSheet() {
  const { syncEngine } = useRuntime();
  const { formatShortDate, formatTime } = useDates();
  const { phase, progress, pauseReason, syncedAt, unreadableCount } = useObservable(syncEngine);
  const unsentCount = useStoreValue((store) => store.countUnsentRecords());

  function describePhase() {
    if (phase === "syncing") {
      return { icon: "cloud-sync", mood: "sad", message: describeProgress(progress) };
    }
    if (phase === "paused") {
      const message = `${PAUSE_MESSAGES[pauseReason]} ${describeWaitingChanges(unsentCount)}`;
      return { icon: "cloud-alert", mood: "grateful", message };
    }
    const message = `Last synced on ${formatShortDate(toDateKey(syncedAt))} at ${formatTime(syncedAt)}.`;
    return { icon: "cloud-check", mood: "calm", message };
  }

  if (phase === "off" || phase === "starting") {
    return (
      <Sheet texture="laid">
        <InlineMessage {...OFF_MESSAGE} className="py-7" />
      </Sheet>
    );
  }
  return (
    <Sheet texture="laid">
      <InlineMessage title={PHASE_LABELS[phase]} {...describePhase()} className="pt-7" />
      <View className="gap-4 px-7 pb-6 pt-4">
        {progress && <ProgressBar label={PHASE_LABELS.syncing} progress={progress} />}
        {unreadableCount > 0 && (
          <ErrorText
            message={`${formatCount(unreadableCount, "damaged file")} in your cloud had to be passed over.`}
          />
        )}
        <Button label="Sync now" isBusy={phase === "syncing"} onPress={syncEngine.syncNow} />
      </View>
    </Sheet>
  );
}
