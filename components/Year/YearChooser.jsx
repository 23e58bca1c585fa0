import { View } from "react-native";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { useDates } from "../../contexts/DateContext";
import { useTimeline } from "../../contexts/RuntimeContext";
import { listWrittenYears } from "../../features/diary/monthSummary";
import { createRange } from "../../utils/collections";
import { getYear } from "../../utils/dates";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Touchable from "../common/Touchable";

// Covers any lifetime, in full rows. The arrows reach the years before.
const LISTED_YEAR_COUNT = 120;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: FIXED_CELL_FONT_SCALE };

/** The years that have entries and, with `listsEveryYear`, all recent years below them. */
export default function YearChooser({ selectedYear, listsEveryYear, onChoose }) {
  const { formatYear, todayKey } = useDates();
  const writtenYears = listWrittenYears(useTimeline());
  const otherYears = createRange(LISTED_YEAR_COUNT + writtenYears.length)
    .map((index) => ({ year: getYear(todayKey) - index, entryCount: 0 }))
    .filter(({ year }) => !writtenYears.some((written) => written.year === year))
    .slice(0, LISTED_YEAR_COUNT);

  function renderYear({ year, entryCount }) {
    const isWritten = entryCount > 0;
    const pageCountText = formatCount(entryCount, "page");
    const sizeClass = isWritten ? "min-h-16 w-1/3" : "min-h-11 w-1/5";
    return (
      <Touchable
        key={year}
        aria-label={formatYear(year)}
        accessibilityHint={pageCountText}
        className={`items-center justify-center rounded-photo ${sizeClass} ${year === selectedYear ? "bg-accentSoft" : ""}`}
        onPress={() => onChoose(year)}
      >
        <AppText variant={isWritten ? "heading" : "body"} {...TEXT_PROPS}>
          {formatYear(year)}
        </AppText>
        {isWritten && (
          <AppText variant="label" {...TEXT_PROPS}>
            {pageCountText}
          </AppText>
        )}
      </Touchable>
    );
  }

  function renderSection(title, years) {
    return (
      <View className="gap-1.5 pb-4">
        <AppText role="heading" variant="handwriting" className="pl-1">
          {title}
        </AppText>
        <Card className="flex-row flex-wrap p-2">{years.map(renderYear)}</Card>
      </View>
    );
  }

  return (
    <>
      {writtenYears.length > 0 && renderSection("Years in your diary", writtenYears)}
      {listsEveryYear && renderSection("Years without pages", otherYears)}
    </>
  );
}
