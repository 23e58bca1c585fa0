import { View } from "react-native";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { MOOD_LABELS, MOODS } from "../../constants/moods";
import { useTimeline } from "../../contexts/RuntimeContext";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import { summarizeYear } from "../../features/diary/monthSummary";
import { splitIntoChunks } from "../../utils/collections";
import { isMonthAfter } from "../../utils/dates";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import Card from "../common/Card";
import MoodSeal from "../Mood/MoodSeal";
import SmallMonth from "./SmallMonth";

/** Twelve small months, then the number of days written and of days in each mood. */
export default function YearSummary({ year, selectedMonthKey, maxDateKey, onChoose }) {
  const { isTablet, hasTwoPanes } = useWindowLayout();
  const { months, writtenDayCount, dayCountsByMood } = summarizeYear(useTimeline(), year);

  function renderMonth({ monthKey, days }, columnIndex) {
    return (
      <SmallMonth
        key={columnIndex}
        monthKey={monthKey}
        days={days}
        isSelected={monthKey === selectedMonthKey}
        isDisabled={isMonthAfter(monthKey, maxDateKey)}
        onChoose={onChoose}
      />
    );
  }

  function renderMoodCount(mood) {
    return (
      <View
        key={mood}
        accessible
        role="img"
        aria-label={`${MOOD_LABELS[mood]}, ${formatCount(dayCountsByMood[mood], "day")}`}
        className="flex-1 items-center"
      >
        <MoodSeal mood={mood} size={isTablet ? 48 : 34} />
        <AppText variant="label" maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
          {dayCountsByMood[mood]}
        </AppText>
      </View>
    );
  }

  return (
    <>
      <Card className={isTablet ? "gap-2 p-6" : "gap-1.5 px-2.5 pb-2 pt-3.5"}>
        {splitIntoChunks(months, hasTwoPanes ? 4 : 3).map((row, rowIndex) => (
          <View key={rowIndex} className={`flex-row ${isTablet ? "gap-3" : ""}`}>
            {row.map(renderMonth)}
          </View>
        ))}
      </Card>
      <AppText role="heading" variant="handwriting" className="pb-1.5 pl-1 pt-4">
        {writtenDayCount === 0
          ? "No days written"
          : `${formatCount(writtenDayCount, "day")} written`}
      </AppText>
      {writtenDayCount > 0 && <View className="-mx-1 flex-row">{MOODS.map(renderMoodCount)}</View>}
    </>
  );
}
