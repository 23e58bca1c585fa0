import { View } from "react-native";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { useDates } from "../../contexts/DateContext";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import { isMonthAfter, shiftMonthKey } from "../../utils/dates";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import Stepper from "../Year/Stepper";
import YearButton from "../Year/YearButton";

/** The title and arrows of a MonthGrid, and the control that opens the year. */
export default function MonthHeader({ monthKey, maxDateKey, onMonthChange, onShowToday }) {
  const { formatMonthAndYear } = useDates();
  const { isNarrow } = useWindowLayout();

  return (
    <View className="flex-row items-center justify-between pr-1">
      <Stepper
        unitLabel="month"
        hasNext={!isMonthAfter(shiftMonthKey(monthKey, 1), maxDateKey)}
        className="max-w-[330px] flex-1"
        onStep={(step) => onMonthChange(shiftMonthKey(monthKey, step))}
      >
        <Touchable
          accessibilityHint="Goes to today"
          className="min-h-11 flex-1 justify-center"
          onPress={onShowToday}
        >
          <AppText
            variant={isNarrow ? "strong" : "title"}
            className="text-center"
            maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}
          >
            {formatMonthAndYear(monthKey)}
          </AppText>
        </Touchable>
      </Stepper>
      <YearButton
        monthKey={monthKey}
        maxDateKey={maxDateKey}
        listsEveryYear
        onChoose={onMonthChange}
      >
        <View className="rounded-full bg-accentSoft px-3 py-1.5">
          <AppText
            variant="secondary"
            face="semibold"
            color="accent"
            maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}
          >
            Year
          </AppText>
        </View>
      </YearButton>
    </View>
  );
}
