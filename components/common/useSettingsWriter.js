import { useRuntime } from "../../contexts/RuntimeContext";
import { useWriteErrorHandler } from "./useWriteErrorHandler";

/** Returns `writeSettings(changes)`, which shows and logs a failure. */
export function useSettingsWriter() {
  const { store } = useRuntime();
  const handleWriteError = useWriteErrorHandler("updateSettings");
  return (changes) => store.updateSettings(changes).catch(handleWriteError);
}
