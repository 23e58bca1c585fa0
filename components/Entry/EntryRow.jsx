import { memo, useMemo } from "react";
import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { SearchMarksContext } from "../../contexts/SearchMarksContext";
import { useCoverPhoto } from "../../contexts/useCoverPhoto";
import { useLetter } from "../../contexts/useLetters";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import { buildRowText } from "../../features/browsing/rowText";
import { describeEntry } from "../../features/diary/entrySummary";
import { isDelivered } from "../../features/letters/letterState";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import MarkedText from "../common/MarkedText";
import Touchable from "../common/Touchable";
import { getLetterBadge } from "../Letter/letterBadge";
import MoodDot from "../Mood/MoodDot";
import PhotoImage from "../Photo/PhotoImage";
import RowDate from "./RowDate";

const NO_TERMS = [];
// The height of the first line of text, on which the mood's dot and the letter's badge are centered.
const FIRST_LINE_HEIGHT = 24;
const BADGE_SIZE = 17;
const UNTITLED_TEXT_STYLE = { lineHeight: FIRST_LINE_HEIGHT };

/** The row of Index, Calendar and Search. An untitled entry shows two lines of its text. */
function EntryRow({ entry, showsDate, searchTerms = NO_TERMS, isSelected, onOpen }) {
  const dates = useDates();
  const { fontScale, summaryLineCount } = useWindowLayout();
  const coverPhoto = useCoverPhoto(entry);
  const letter = useLetter(entry.id);
  const badge = getLetterBadge(letter);
  const { title, excerpts, marks, isInLetter } = useMemo(
    () => buildRowText(entry, isDelivered(letter) ? letter : null, searchTerms),
    [entry, letter, searchTerms]
  );
  const sourceLabel = isInLetter ? `In a letter from ${letter.penPalName}` : null;
  const hasHeadline = title !== "" || isInLetter;
  const firstLineHeight = FIRST_LINE_HEIGHT * fontScale;

  // A match gets a second line, so that a long phrase is not cut off.
  const isTwoLineExcerpt = excerpts.length === 1 && (!hasHeadline || marks !== null);
  const excerptLines = excerpts.map((excerpt, index) => (
    <MarkedText
      key={index}
      isDiaryText
      variant="secondary"
      color={hasHeadline ? "inkSoft" : "ink"}
      numberOfLines={summaryLineCount + (isTwoLineExcerpt ? 1 : 0)}
      style={hasHeadline ? undefined : UNTITLED_TEXT_STYLE}
      text={excerpt}
    />
  ));
  const sourceLine = sourceLabel && (
    <AppText variant="smallHandwriting" color="accent" className="-ml-0.5 shrink">
      {sourceLabel}
    </AppText>
  );

  function renderFirstLine() {
    if (title) {
      return (
        <MarkedText
          isDiaryText
          variant="strong"
          className="shrink"
          numberOfLines={summaryLineCount + (marks ? 1 : 0)}
          text={title}
        />
      );
    }
    if (sourceLine) return sourceLine;
    if (excerpts.length > 0) return <View className="flex-1">{excerptLines}</View>;
    return <AppText variant="strong">{dates.formatDayAndMonth(entry.entryDate)}</AppText>;
  }

  return (
    <Touchable
      testID="entry-row"
      aria-label={describeEntry(entry, dates, [badge?.label, sourceLabel, ...excerpts])}
      className={`min-h-[68px] flex-row items-center gap-2.5 rounded-[18px] px-2.5 py-2 ${isSelected ? "bg-accentSoft" : ""}`}
      onPress={() => onOpen(entry.id)}
    >
      <RowDate dateKey={showsDate ? entry.entryDate : null} />
      <SearchMarksContext value={marks}>
        <View className="flex-1">
          <View className="flex-row items-start gap-2">
            {entry.mood && <MoodDot mood={entry.mood} lineHeight={firstLineHeight} />}
            {renderFirstLine()}
            {badge && (
              <Icon
                name={badge.icon}
                color={badge.color}
                size={BADGE_SIZE}
                style={{ marginTop: (firstLineHeight - BADGE_SIZE) / 2 }}
              />
            )}
          </View>
          {title !== "" && sourceLine}
          {hasHeadline && excerptLines}
        </View>
      </SearchMarksContext>
      {coverPhoto && <PhotoImage photo={coverPhoto} isThumbnail className="h-12 w-12 rounded-xl" />}
    </Touchable>
  );
}

export default memo(EntryRow);
