import { useState } from "react";
import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { useTimeline } from "../../contexts/RuntimeContext";
import { summarizeMonth } from "../../features/diary/monthSummary";
import { createRange } from "../../utils/collections";
import { shiftMonthKey } from "../../utils/dates";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Popup from "../common/Popup";
import Touchable from "../common/Touchable";
import Stepper from "./Stepper";

/** The year and month picker. Each month shows how many of its days are written. */
export default function MonthChooser({ monthKey, onChoose, onClose }) {
  const { formatShortMonth, formatMonthAndYear } = useDates();
  const timeline = useTimeline();
  const [januaryKey, setJanuaryKey] = useState(`${monthKey.slice(0, 4)}-01`);

  function renderMonth(monthIndex) {
    const key = shiftMonthKey(januaryKey, monthIndex);
    const writtenDayCount = summarizeMonth(timeline, key).size;
    return (
      <Touchable
        key={key}
        aria-label={formatMonthAndYear(key)}
        className={`min-h-14 min-w-[30%] grow items-center justify-center rounded-photo ${key === monthKey ? "bg-accentSoft" : "bg-page"}`}
        onPress={() => {
          onClose();
          onChoose(key);
        }}
      >
        <AppText face={key === monthKey ? "semibold" : "regular"}>{formatShortMonth(key)}</AppText>
        {writtenDayCount > 0 && (
          <AppText variant="label">{formatCount(writtenDayCount, "day")}</AppText>
        )}
      </Touchable>
    );
  }

  return (
    <Popup label="Choose a month" onClose={onClose}>
      <View className="gap-3 p-4">
        <Stepper
          unitLabel="year"
          onStep={(step) => setJanuaryKey(shiftMonthKey(januaryKey, step * 12))}
        >
          <AppText role="heading" variant="title" className="text-center">
            {januaryKey.slice(0, 4)}
          </AppText>
        </Stepper>
        <View className="flex-row flex-wrap gap-2">{createRange(12).map(renderMonth)}</View>
        <Button label="Close" variant="text" onPress={onClose} />
      </View>
    </Popup>
  );
}
