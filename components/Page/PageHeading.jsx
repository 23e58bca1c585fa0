import { View } from "react-native";
import { MOOD_LABELS } from "../../constants/moods";
import { useDates } from "../../contexts/DateContext";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import { hasWritingTime } from "../../features/diary/writingTime";
import { shiftDateKey } from "../../utils/dates";
import { isLateNight } from "../../utils/lateNight";
import AppText from "../common/AppText";
import Paragraphs from "../common/Paragraphs";
import MoodSeal from "../Mood/MoodSeal";
import { SEAL_COLUMN_WIDTH, useTitleStyle } from "./useTitleStyle";

// The longest mood label then still fits the seal's column.
const MAX_MOOD_LABEL_SCALE = 1.15;

/** The page's date and the time of writing, with the day of writing if that was another day. */
function Dateline({ entry: { entryDate, createdAt } }) {
  const dates = useDates();
  const { isNarrow } = useWindowLayout();
  const time = dates.formatTime(createdAt);
  const createdDate = dates.toDateKey(createdAt);
  const isSameDay =
    createdDate === entryDate ||
    (createdDate === shiftDateKey(entryDate, 1) && isLateNight(createdAt, dates.timeZone));
  // The dot lies in the date's margin, so it is clipped when the time wraps to its own line.
  return (
    <View className="flex-row flex-wrap overflow-hidden">
      <AppText variant="handwriting" className="mr-3 shrink">
        {isNarrow ? dates.formatAbbreviatedDate(entryDate) : dates.formatFullDate(entryDate)}
      </AppText>
      {hasWritingTime({ createdAt }) && (
        <View className="shrink">
          <AppText aria-hidden variant="handwriting" className="absolute -left-3">
            ·
          </AppText>
          <AppText variant="handwriting">
            {isSameDay ? time : `written ${dates.formatShortDate(createdDate)}, ${time}`}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** The date, title and mood of a saved entry. */
export default function PageHeading({ entry }) {
  const titleStyle = useTitleStyle();
  return (
    <View className="flex-row">
      <View className="flex-1">
        <Dateline entry={entry} />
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
