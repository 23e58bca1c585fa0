import { memo } from "react";
import { View } from "react-native";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useDates } from "../../contexts/DateContext";
import { useCoverPhoto } from "../../contexts/useCoverPhoto";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import { describeEntry } from "../../features/diary/entrySummary";
import AppText from "../common/AppText";
import Card from "../common/Card";
import { openEntry } from "../common/navigation";
import Touchable from "../common/Touchable";
import OpeningWords from "../Entry/OpeningWords";
import MoodDot from "../Mood/MoodDot";
import PaperTexture from "../Paper/PaperTexture";
import PhotoImage from "../Photo/PhotoImage";

const PICTURE_SHAPE = { aspectRatio: 1.15 };
const TITLE_SCALE = 15 / 16;
// How much of the mood's color tints the sheet. Ink keeps a contrast of 4.5 on every mood.
const TINT_ALPHAS = { light: "73", dark: "47" };

function TintedPaper({ entry }) {
  const { colors, moodColors, isDark } = useAppearance();
  const { hasTwoPanes } = useWindowLayout();
  const tintAlpha = isDark ? TINT_ALPHAS.dark : TINT_ALPHAS.light;
  const backgroundColor = entry.mood ? moodColors[entry.mood] + tintAlpha : colors.well;
  return (
    <View className="overflow-hidden" style={[PICTURE_SHAPE, { backgroundColor }]}>
      <PaperTexture />
      <View className="absolute inset-3.5">
        <OpeningWords text={entry.body} fontSize={hasTwoPanes ? 17 : 15} />
      </View>
    </View>
  );
}

/** The heading above gives the year. An untitled entry is titled by its date. */
function GalleryCard({ entry }) {
  const dates = useDates();
  const coverPhoto = useCoverPhoto(entry);
  const { summaryLineCount } = useWindowLayout();
  const dayAndMonth = dates.formatDayAndMonth(entry.entryDate);

  return (
    <Touchable
      testID="gallery-card"
      aria-label={describeEntry(entry, dates)}
      className="m-[7px] grow"
      onPress={() => openEntry(entry.id)}
    >
      <Card className="grow overflow-hidden">
        {coverPhoto ? (
          <PhotoImage photo={coverPhoto} isThumbnail style={PICTURE_SHAPE} />
        ) : (
          <TintedPaper entry={entry} />
        )}
        <View className="px-3 pb-2.5 pt-2">
          <AppText
            isDiaryText={entry.title !== ""}
            variant="strong"
            scale={TITLE_SCALE}
            numberOfLines={summaryLineCount}
          >
            {entry.title || dayAndMonth}
          </AppText>
          <View className="flex-row items-center gap-1.5">
            {entry.mood && <MoodDot mood={entry.mood} />}
            <AppText
              variant="smallHandwriting"
              className="shrink"
              maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}
            >
              {entry.title ? dayAndMonth : dates.formatLongWeekday(entry.entryDate)}
            </AppText>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

export default memo(GalleryCard);
