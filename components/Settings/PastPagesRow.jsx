import { useRuntime, useSetting } from "../../contexts/RuntimeContext";
import SettingsRow from "../common/SettingsRow";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";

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
