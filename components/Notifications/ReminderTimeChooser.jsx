import { useState } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { useRuntime } from "../../contexts/RuntimeContext";
import { shiftLocalTime } from "../../utils/localTime";
import AppText from "../common/AppText";
import ConfirmButtons from "../common/ConfirmButtons";
import IconAction from "../common/IconAction";
import InlineMessage from "../common/InlineMessage";
import Popup from "../common/Popup";
import Touchable from "../common/Touchable";
import PostmarkClock from "./PostmarkClock";

const EVENING_TIMES = ["18:00", "19:00", "20:00", "21:00", "22:00", "23:00"];
const STEP_MINUTES = 15;

/** Whole evening hours are one tap away; the stepper reaches every quarter of an hour. */
export default function ReminderTimeChooser({ initialTime, onChoose, onClose }) {
  const { haptics } = useRuntime();
  const { formatTimeOfDay } = useDates();
  const [time, setTime] = useState(initialTime);

  function selectTime(nextTime) {
    haptics.playSelection();
    setTime(nextTime);
  }

  function stepTime(minuteCount) {
    const nextTime = shiftLocalTime(time, minuteCount);
    AccessibilityInfo.announceForAccessibility(formatTimeOfDay(nextTime));
    selectTime(nextTime);
  }

  return (
    <Popup label="Evening reminder" onClose={onClose}>
      <View className="gap-4 pb-5 pt-7">
        <PostmarkClock time={time} />
        <InlineMessage
          title="When do you write?"
          message="One quiet note, and none on a day you have already written."
        />
        <View className="flex-row items-center gap-2 px-5">
          <IconAction
            allowsRepeat
            icon="minus"
            label={`${STEP_MINUTES} minutes earlier`}
            className="bg-well"
            onPress={() => stepTime(-STEP_MINUTES)}
          />
          <AppText testID="reminder-time" variant="coverTitle" className="flex-1 text-center">
            {formatTimeOfDay(time)}
          </AppText>
          <IconAction
            allowsRepeat
            icon="plus"
            label={`${STEP_MINUTES} minutes later`}
            className="bg-well"
            onPress={() => stepTime(STEP_MINUTES)}
          />
        </View>
        <View role="radiogroup" aria-label="Hour" className="flex-row flex-wrap gap-2 px-5">
          {EVENING_TIMES.map((eveningTime) => {
            const isSelected = eveningTime === time;
            return (
              <Touchable
                key={eveningTime}
                role="radio"
                aria-checked={isSelected}
                className={`min-h-11 min-w-[30%] grow items-center justify-center rounded-full border px-1 ${isSelected ? "border-accent bg-accentSoft" : "border-line bg-sheet"}`}
                onPress={() => selectTime(eveningTime)}
              >
                <AppText variant="secondary" color={isSelected ? "accent" : "ink"}>
                  {formatTimeOfDay(eveningTime)}
                </AppText>
              </Touchable>
            );
          })}
        </View>
        <ConfirmButtons
          confirmLabel="Remind me"
          className="mt-2 px-5"
          onCancel={onClose}
          onConfirm={() => onChoose(time)}
        />
      </View>
    </Popup>
  );
}
