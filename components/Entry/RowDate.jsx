import { useWindowDimensions, View } from "react-native";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { useDates } from "../../contexts/DateContext";
import AppText from "../common/AppText";

const COLUMN_WIDTH = 40;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: FIXED_CELL_FONT_SCALE };

// The handwriting font has Latin and Cyrillic. Other scripts fall back to a much larger face.
const HANDWRITTEN_SCRIPT_PATTERN = /^[A-\u024F\u0400-\u04FF]/;

function Weekday({ name }) {
  const styleProps = HANDWRITTEN_SCRIPT_PATTERN.test(name)
    ? { variant: "smallHandwriting", className: "-mt-1.5" }
    : { variant: "label" };
  return (
    <AppText {...styleProps} {...TEXT_PROPS}>
      {name}
    </AppText>
  );
}

/** The first column of a row. Without `dateKey` it only keeps the width. */
export default function RowDate({ dateKey }) {
  const { formatDayNumber, formatWeekday } = useDates();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      className="items-center"
      style={{ minWidth: COLUMN_WIDTH * Math.min(fontScale, FIXED_CELL_FONT_SCALE) }}
    >
      {dateKey && (
        <>
          <AppText variant="title" face="regular" {...TEXT_PROPS}>
            {formatDayNumber(dateKey)}
          </AppText>
          <Weekday name={formatWeekday(dateKey)} />
        </>
      )}
    </View>
  );
}
