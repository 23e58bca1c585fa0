import { memo } from "react";
import { View } from "react-native";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { useDates } from "../../contexts/DateContext";
import { useCoverPhoto } from "../../contexts/useCoverPhoto";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import { describeEntry, getDisplayTitle } from "../../features/diary/entrySummary";
import AppText from "../common/AppText";
import Card from "../common/Card";
import { openEntry } from "../common/navigation";
import Touchable from "../common/Touchable";
import OpeningWords from "../Entry/OpeningWords";
import MoodDot from "../Mood/MoodDot";
import PaperTexture from "../Paper/PaperTexture";
import PhotoImage from "../Photo/PhotoImage";

const PICTURE_SHAPE = { aspectRatio: 1.15 };
const TITLE_STYLE = { fontSize: 15 };

function GalleryCard({ entry }) {
  const dates = useDates();
  const coverPhoto = useCoverPhoto(entry);
  const { hasTwoPanes, summaryLineCount } = useWindowLayout();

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
          <View className="overflow-hidden bg-well" style={PICTURE_SHAPE}>
            <PaperTexture texture="laid" />
            <View className="absolute inset-3.5">
              <OpeningWords text={entry.body} fontSize={hasTwoPanes ? 17 : 14} />
            </View>
          </View>
        )}
        <View className="px-3 pb-2.5 pt-2">
          <AppText variant="strong" numberOfLines={summaryLineCount} style={TITLE_STYLE}>
            {getDisplayTitle(entry, dates)}
          </AppText>
          <View className="flex-row items-center gap-1.5">
            {entry.mood && <MoodDot mood={entry.mood} />}
            <AppText
              variant="smallHandwriting"
              className="shrink"
              maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}
            >
              {dates.formatShortDate(entry.entryDate)}
            </AppText>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

export default memo(GalleryCard);
