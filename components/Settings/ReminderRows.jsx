import { useState } from "react";
import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { useRuntime, useSetting } from "../../contexts/RuntimeContext";
import Button from "../common/Button";
import ErrorText from "../common/ErrorText";
import SettingsRow from "../common/SettingsRow";
import { useSettingsWriter } from "../common/useSettingsWriter";
import ReminderTimeChooser from "../Notifications/ReminderTimeChooser";
import { useNotificationPermission } from "../Notifications/useNotificationPermission";

const SUGGESTED_TIME = "21:00";

export default function ReminderRows() {
  const writeSettings = useSettingsWriter();
  const { errorReporter, systemSettings } = useRuntime();
  const { formatTimeOfDay } = useDates();
  const { isDenied, requestPermission } = useNotificationPermission();
  const reminderTime = useSetting("reminderTime");
  const [isChoosing, setIsChoosing] = useState(false);
  const isOn = reminderTime !== null;

  const saveTime = (time) => writeSettings({ reminderTime: time });

  async function turnReminderOn(time) {
    setIsChoosing(false);
    await requestPermission();
    await saveTime(time);
  }

  // A reminder that came from another phone has had no prompt on this one yet.
  async function allowNotifications() {
    if (await requestPermission()) return;
    await systemSettings.openSettings().catch(errorReporter.createHandler("openSettings"));
  }

  return (
    <>
      <SettingsRow
        icon="weather-night"
        label="Evening reminder"
        isOn={isOn}
        onToggle={() => (isOn ? saveTime(null) : setIsChoosing(true))}
      />
      {isOn && (
        <SettingsRow
          icon="clock-outline"
          label="Remind me at"
          detail={formatTimeOfDay(reminderTime)}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isOn && isDenied && (
        <View className="gap-3 border-t border-line py-3.5">
          <ErrorText message="Notifications are off for Dear Morrow, so the reminder can't reach you." />
          <Button label="Allow notifications" variant="secondary" onPress={allowNotifications} />
        </View>
      )}
      {isChoosing && (
        <ReminderTimeChooser
          initialTime={reminderTime ?? SUGGESTED_TIME}
          onChoose={turnReminderOn}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
