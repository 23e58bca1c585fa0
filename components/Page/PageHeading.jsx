import { View } from "react-native";
import { MOOD_LABELS } from "../../constants/moods";
import { useDates } from "../../contexts/DateContext";
import { shiftDateKey } from "../../utils/dates";
import { isLateNight } from "../../utils/lateNight";
import AppText from "../common/AppText";
import Paragraphs from "../common/Paragraphs";
import MoodSeal from "../Mood/MoodSeal";
import { SEAL_COLUMN_WIDTH, useTitleStyle } from "./useTitleStyle";

// The longest mood label then still fits the seal's column.
const MAX_MOOD_LABEL_SCALE = 1.15;

/** The page's date and the time of writing, with the day of writing if that was another day. */
function formatDateline({ entryDate, createdAt }, dates) {
  const date = dates.formatFullDate(entryDate);
  const time = dates.formatTime(createdAt);
  const createdDate = dates.toDateKey(createdAt);
  const isSameDay =
    createdDate === entryDate ||
    (createdDate === shiftDateKey(entryDate, 1) && isLateNight(createdAt, dates.timeZone));
  return isSameDay
    ? `${date}\u00A0·\u00A0${time}`
    : `${date}\nwritten ${dates.formatShortDate(createdDate)}, ${time}`;
}

/** The date, title and mood of a saved entry. */
export default function PageHeading({ entry }) {
  const dates = useDates();
  const titleStyle = useTitleStyle();
  return (
    <View className="flex-row">
      <View className="flex-1">
        <AppText variant="handwriting">{formatDateline(entry, dates)}</AppText>
        {entry.title !== "" && (
          <Paragraphs role="heading" face="semibold" style={titleStyle} text={entry.title} />
        )}
      </View>
      {entry.mood && (
        <View className="left-1.5 items-center" style={{ width: SEAL_COLUMN_WIDTH }}>
          <MoodSeal mood={entry.mood} size={44} />
          <AppText variant="label" maxFontSizeMultiplier={MAX_MOOD_LABEL_SCALE}>
            {MOOD_LABELS[entry.mood]}
          </AppText>
        </View>
      )}
    </View>
  );
}
