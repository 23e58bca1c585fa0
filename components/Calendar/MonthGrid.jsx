import { useMemo } from "react";
import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { useTimeline } from "../../contexts/RuntimeContext";
import { summarizeMonth } from "../../features/diary/monthSummary";
import { listMonthWeeks } from "../../utils/dates";
import AppText from "../common/AppText";
import DayCell from "./DayCell";

/** The days of `monthKey`, tinted by mood. Shared by Calendar and the Editor's date picker. */
export default function MonthGrid({ monthKey, selectedDateKey, onSelectDate }) {
  const { firstWeekday, formatWeekday } = useDates();
  const timeline = useTimeline();
  const summaries = useMemo(() => summarizeMonth(timeline, monthKey), [timeline, monthKey]);
  const weeks = listMonthWeeks(monthKey, firstWeekday);
  // The second week of a month is never padded.
  const fullWeek = weeks[1];

  return (
    <View role="radiogroup" aria-label="Days">
      <View aria-hidden className="flex-row pb-1">
        {fullWeek.map((dateKey, columnIndex) => (
          <AppText
            key={columnIndex}
            variant="smallHandwriting"
            className="flex-1 text-center"
            numberOfLines={1}
            allowFontScaling={false}
          >
            {formatWeekday(dateKey)}
          </AppText>
        ))}
      </View>
      {weeks.map((week, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {week.map((dateKey, columnIndex) =>
            dateKey ? (
              <DayCell
                key={columnIndex}
                dateKey={dateKey}
                {...summaries.get(dateKey)}
                isSelected={dateKey === selectedDateKey}
                onSelect={onSelectDate}
              />
            ) : (
              <View key={columnIndex} className="flex-1" />
            )
          )}
        </View>
      ))}
    </View>
  );
}
