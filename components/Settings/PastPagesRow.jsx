import { useSetting } from "../../contexts/RuntimeContext";
import SettingsRow from "../common/SettingsRow";
import { useSettingsWriter } from "../common/useSettingsWriter";

export default function PastPagesRow() {
  const writeSettings = useSettingsWriter();
  return (
    <SettingsRow
      icon="timer-sand"
      label="From you, years ago"
      isOn={useSetting("showsPastPages")}
      onToggle={(showsPastPages) => writeSettings({ showsPastPages })}
    />
  );
}
