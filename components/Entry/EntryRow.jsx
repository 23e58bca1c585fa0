import { memo, useMemo } from "react";
import { useWindowDimensions, View } from "react-native";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { useDates } from "../../contexts/DateContext";
import { useCoverPhoto } from "../../contexts/useCoverPhoto";
import { useLetter } from "../../contexts/useLetters";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import {
  describeEntry,
  getDisplayTitle,
  getFirstLineExcerpt
} from "../../features/diary/entrySummary";
import { buildSnippet } from "../../features/search/highlight";
import { getDayOfMonth } from "../../utils/dates";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import { getLetterBadge } from "../Letter/letterBadge";
import MoodDot from "../Mood/MoodDot";
import PhotoImage from "../Photo/PhotoImage";
import HighlightedText from "./HighlightedText";

const DATE_COLUMN_WIDTH = 40;
const NO_TERMS = [];

/** The row of Index, Calendar and Search. */
function EntryRow({ entry, showsDate, searchTerms = NO_TERMS, isSelected = false, onOpen }) {
  const dates = useDates();
  const { fontScale } = useWindowDimensions();
  const coverPhoto = useCoverPhoto(entry);
  const badge = getLetterBadge(useLetter(entry.id));
  const excerpt = useMemo(
    () => buildSnippet(entry.body, searchTerms) ?? getFirstLineExcerpt(entry),
    [entry, searchTerms]
  );
  const { summaryLineCount } = useWindowLayout();
  const dateTextProps = { numberOfLines: 1, maxFontSizeMultiplier: FIXED_CELL_FONT_SCALE };

  return (
    <Touchable
      testID="entry-row"
      aria-label={describeEntry(entry, dates, [badge?.label, excerpt])}
      className={`min-h-[68px] flex-row items-center gap-2.5 rounded-[18px] px-2.5 py-2 ${isSelected ? "bg-accentSoft" : ""}`}
      onPress={() => onOpen(entry.id)}
    >
      <View
        className="items-center"
        style={{ minWidth: DATE_COLUMN_WIDTH * Math.min(fontScale, FIXED_CELL_FONT_SCALE) }}
      >
        {showsDate && (
          <>
            <AppText variant="title" face="regular" {...dateTextProps}>
              {getDayOfMonth(entry.entryDate)}
            </AppText>
            <AppText variant="smallHandwriting" className="-mt-1.5" {...dateTextProps}>
              {dates.formatWeekday(entry.entryDate)}
            </AppText>
          </>
        )}
      </View>
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          {entry.mood && <MoodDot mood={entry.mood} />}
          <HighlightedText
            variant="strong"
            className="shrink"
            numberOfLines={summaryLineCount}
            text={getDisplayTitle(entry, dates)}
            terms={searchTerms}
          />
          {badge && <Icon name={badge.icon} color={badge.color} size={17} />}
        </View>
        {excerpt !== "" && (
          <HighlightedText
            variant="secondary"
            numberOfLines={summaryLineCount}
            text={excerpt}
            terms={searchTerms}
          />
        )}
      </View>
      {coverPhoto && <PhotoImage photo={coverPhoto} isThumbnail className="h-12 w-12 rounded-xl" />}
    </Touchable>
  );
}

export default memo(EntryRow);
