import { useWindowDimensions, View } from "react-native";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { useDates } from "../../contexts/DateContext";
import AppText from "../common/AppText";

const COLUMN_WIDTH = 40;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: FIXED_CELL_FONT_SCALE };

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
          <AppText variant="smallHandwriting" className="-mt-1.5" {...TEXT_PROPS}>
            {formatWeekday(dateKey)}
          </AppText>
        </>
      )}
    </View>
  );
}
