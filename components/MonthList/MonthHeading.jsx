import { View } from "react-native";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { useDates } from "../../contexts/DateContext";
import { getYear } from "../../utils/dates";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import YearButton from "../Year/YearButton";

/** A month's name over a list. With `onChooseMonth`, it opens the year. */
export default function MonthHeading({ monthKey, caption, onChooseMonth }) {
  const { formatMonthAndYear, formatYear } = useDates();
  // The locale orders the two parts; formatToParts is unreliable on iOS.
  const yearText = formatYear(getYear(monthKey));
  const [beforeYear, afterYear] = formatMonthAndYear(monthKey).split(yearText);

  const title = (
    <AppText
      role={onChooseMonth ? undefined : "heading"}
      variant="title"
      className="shrink"
      maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}
    >
      {beforeYear}
      {afterYear !== undefined && (
        <AppText variant="title" face="regular" color="inkSoft">
          {yearText}
        </AppText>
      )}
      {afterYear}
    </AppText>
  );

  return (
    <View className="min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-2 px-2.5">
      {onChooseMonth ? (
        <YearButton monthKey={monthKey} onChoose={onChooseMonth}>
          {title}
          <Icon name="chevron-down" size={22} />
        </YearButton>
      ) : (
        title
      )}
      {caption && (
        <AppText variant="smallHandwriting" maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
          {caption}
        </AppText>
      )}
    </View>
  );
}
