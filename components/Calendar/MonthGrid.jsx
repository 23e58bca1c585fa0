import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { useTimeline } from "../../contexts/RuntimeContext";
import { summarizeMonth } from "../../features/diary/monthSummary";
import { isMonthAfter, listMonthWeeks, shiftMonthKey } from "../../utils/dates";
import AppText from "../common/AppText";
import SwipeArea from "../common/SwipeArea";
import DayCell from "./DayCell";

/**
 * The days of `monthKey`, tinted by mood; a swipe changes the month. Shared by Calendar and the
 * Editor's date picker. Days after the optional `maxDateKey` cannot be chosen.
 */
export default function MonthGrid({
  monthKey,
  maxDateKey,
  selectedDateKey,
  onSelectDate,
  onMonthChange
}) {
  const { firstWeekday, formatWeekday } = useDates();
  const summaries = summarizeMonth(useTimeline(), monthKey);
  const weeks = listMonthWeeks(monthKey, firstWeekday);
  // The second week of a month is never padded.
  const fullWeek = weeks[1];

  function renderCell(dateKey, columnIndex) {
    if (!dateKey) return <View key={columnIndex} className="flex-1" />;
    return (
      <DayCell
        key={columnIndex}
        dateKey={dateKey}
        {...summaries.get(dateKey)}
        isSelected={dateKey === selectedDateKey}
        isDisabled={Boolean(maxDateKey) && dateKey > maxDateKey}
        onSelect={onSelectDate}
      />
    );
  }

  return (
    <SwipeArea
      contentKey={monthKey}
      hasLater={!isMonthAfter(shiftMonthKey(monthKey, 1), maxDateKey)}
      onStep={(step) => onMonthChange(shiftMonthKey(monthKey, step))}
    >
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
            {week.map(renderCell)}
          </View>
        ))}
      </View>
    </SwipeArea>
  );
}
