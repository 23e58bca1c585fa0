import { useRuntime, useSetting } from "../../contexts/RuntimeContext";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";
import SettingsRow from "./SettingsRow";

export default function PastPagesRow() {
  const handleWriteError = useWriteErrorHandler("togglePastPages");
  const { store } = useRuntime();
  return (
    <SettingsRow
      icon="timer-sand"
      label="From you, years ago"
      isOn={useSetting("showsPastPages")}
      onToggle={(showsPastPages) =>
        store.updateSettings({ showsPastPages }).catch(handleWriteError)
      }
    />
  );
}
