import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { useObservable, useRuntime, useStoreValue } from "../../contexts/RuntimeContext";
import { needsPassword } from "../../features/sync/syncEngine";
import { countUnsentEntries } from "../../features/sync/unsentMarks";
import Button from "../common/Button";
import InlineMessage from "../common/InlineMessage";
import ProgressBar from "../common/ProgressBar";
import Sheet from "../Paper/Sheet";
import {
  describePendingCounts,
  describeProgress,
  describeUnsentEntries,
  PAUSE_MESSAGES,
  PHASE_LABELS
} from "./syncMessages";
import { useSyncPhase } from "./useSyncPhase";

const OFF_MESSAGE = {
  icon: "cloud-outline",
  tint: "sky",
  title: "The same diary on every device",
  message: "Sync is off. It goes through a cloud of your own, sealed so that only you can read it."
};

const STAMPS = {
  syncing: { icon: "cloud-sync", tint: "sky" },
  incomplete: { icon: "cloud-clock", tint: "gold" },
  paused: { icon: "cloud-alert", tint: "apricot" },
  upToDate: { icon: "cloud-check", tint: "mint" }
};

export default function SyncStatusSheet() {
  const { syncEngine } = useRuntime();
  const { formatShortDate, formatTime, toDateKey } = useDates();
  const state = useObservable(syncEngine);
  const phase = useSyncPhase();
  const unsentEntryCount = useStoreValue((store) =>
    phase === "paused" ? countUnsentEntries(store) : 0
  );

  function describePhase({ progress, pendingCounts, pauseReason, syncedAt }) {
    if (phase === "syncing") return describeProgress(progress);
    if (phase === "incomplete") return describePendingCounts(pendingCounts);
    if (phase === "paused") {
      return `${PAUSE_MESSAGES[pauseReason]} ${describeUnsentEntries(unsentEntryCount)}`;
    }
    return `Last synced on ${formatShortDate(toDateKey(syncedAt))} at ${formatTime(syncedAt)}.`;
  }

  if (!STAMPS[phase]) {
    return (
      <Sheet texture="laid">
        <InlineMessage {...OFF_MESSAGE} className="py-7" />
      </Sheet>
    );
  }
  return (
    <Sheet texture="laid">
      <InlineMessage
        {...STAMPS[phase]}
        title={PHASE_LABELS[phase]}
        message={describePhase(state)}
        className="pt-7"
      />
      <View className="gap-4 px-7 pb-6 pt-4">
        {state.progress && <ProgressBar label={PHASE_LABELS.syncing} progress={state.progress} />}
        <Button
          label="Sync now"
          variant={needsPassword(state) ? "secondary" : "primary"}
          isBusy={state.phase === "syncing"}
          onPress={syncEngine.runFullSync}
        />
      </View>
    </Sheet>
  );
}
