import { memo } from "react";
import { useWindowDimensions, View } from "react-native";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { MOOD_LABELS } from "../../constants/moods";
import { SHADOWS } from "../../constants/themes";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useDates } from "../../contexts/DateContext";
import { useCoverPhoto } from "../../contexts/useCoverPhoto";
import AppText from "../common/AppText";
import OpeningWords from "../Entry/OpeningWords";
import MoodSeal from "../Mood/MoodSeal";
import PaperTexture from "../Paper/PaperTexture";
import PhotoImage from "../Photo/PhotoImage";
import BookSpine from "./BookSpine";

const FRAME_ALPHA = "30";
const BOARD_SHAPE = "rounded-l-lg rounded-r-sheet";
const TEXT_PROPS = { className: "text-center", maxFontSizeMultiplier: FIXED_CELL_FONT_SCALE };

/** A longer title, or a narrower cover, takes a smaller size so that the title fits whole. */
function selectTitleVariant(title, coverWidth) {
  const charactersPerPoint = title.length / coverWidth;
  if (charactersPerPoint <= 0.1) return "coverTitle";
  if (charactersPerPoint <= 0.18) return "title";
  return charactersPerPoint <= 0.3 ? "heading" : "strong";
}

/** An untitled entry is titled by its date. */
function BookCover({ entry, width, height }) {
  const { colors, moodColors } = useAppearance();
  const dates = useDates();
  const textScale = Math.min(useWindowDimensions().fontScale, FIXED_CELL_FONT_SCALE);
  const coverPhoto = useCoverPhoto(entry);
  const title = entry.title || dates.formatLongDate(entry.entryDate);
  const clothInk = entry.mood ? "onTint" : "ink";
  const formatDateLine = entry.title ? dates.formatFullDate : dates.formatLongWeekday;

  return (
    <View style={{ width, height }}>
      <View
        className={`absolute bottom-0 left-1 right-0 top-2 border border-line bg-well ${BOARD_SHAPE}`}
        style={{ boxShadow: SHADOWS.raised }}
      />
      <View
        className={`absolute bottom-0.5 left-0.5 right-[3px] top-1 border border-line bg-sheet ${BOARD_SHAPE}`}
      />
      <View
        className={`mb-1 mr-1.5 flex-1 overflow-hidden border-b border-r border-line bg-sheet ${BOARD_SHAPE}`}
      >
        {coverPhoto ? (
          <PhotoImage photo={coverPhoto} className="flex-1" />
        ) : (
          <View
            className="flex-1 pb-10 pl-9 pr-5 pt-5"
            style={{ backgroundColor: moodColors[entry.mood] ?? colors.accentSoft }}
          >
            <PaperTexture texture="linen" />
            <View
              className="flex-1 rounded-photo border px-4 py-2"
              style={{ borderColor: colors[clothInk] + FRAME_ALPHA }}
            >
              <OpeningWords
                text={entry.body}
                fontSize={Math.round(width / 16)}
                color={clothInk}
                isCentered
              />
            </View>
          </View>
        )}
        <View className="min-h-[37%] items-center justify-center gap-1.5 pb-5 pl-7 pr-3 pt-9">
          <PaperTexture texture="linen" />
          {entry.mood && (
            <View className="absolute -top-7 left-7 right-3 items-center">
              <MoodSeal mood={entry.mood} size={58} hasRim />
            </View>
          )}
          <AppText
            isDiaryText={entry.title !== ""}
            variant={selectTitleVariant(title, width / textScale)}
            numberOfLines={7}
            {...TEXT_PROPS}
          >
            {title}
          </AppText>
          <AppText variant="handwriting" {...TEXT_PROPS}>
            {formatDateLine(entry.entryDate)}
          </AppText>
          {entry.mood && (
            <AppText variant="secondary" {...TEXT_PROPS}>
              {MOOD_LABELS[entry.mood]}
            </AppText>
          )}
        </View>
        <BookSpine />
      </View>
    </View>
  );
}

export default memo(BookCover);
