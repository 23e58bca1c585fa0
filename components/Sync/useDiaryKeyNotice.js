import { router } from "expo-router";
import { useObservable, useRuntime } from "../../contexts/RuntimeContext";

const NEW_KEY_MESSAGE = "Keep your new diary key";
const ENTER_KEY_MESSAGE = "Enter your diary key";
const MESSAGES = {
  newKeyNeeded: NEW_KEY_MESSAGE,
  upgradeKeyNeeded: NEW_KEY_MESSAGE,
  keyNeeded: ENTER_KEY_MESSAGE,
  keyChanged: ENTER_KEY_MESSAGE
};

/** The props of a NoticeCard while sync waits for a key step, otherwise null. */
export function useDiaryKeyNotice() {
  const { syncEngine } = useRuntime();
  const keyStep = useObservable(syncEngine, (state) => state.phase === "needsKey" && state.keyStep);
  if (!keyStep) return null;
  return {
    stamp: { icon: "key-variant", tint: "gold" },
    title: "Sync is waiting for you",
    message: MESSAGES[keyStep],
    onPress: () => router.navigate("/settings/sync")
  };
}
