import { useMemo, useState } from "react";
import { View } from "react-native";
import { MOOD_LABELS } from "../../constants/moods";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useDates } from "../../contexts/DateContext";
import { sortInReadingOrder } from "../../features/photos/photoLayout";
import AppText from "../common/AppText";
import Paragraphs from "../common/Paragraphs";
import MoodSeal from "../Mood/MoodSeal";
import RuledText from "../Paper/RuledText";
import Sheet from "../Paper/Sheet";
import PhotoRows from "../Photo/PhotoRows";
import ZoomViewer from "../Photo/ZoomViewer";

/** An entry on the chosen paper, with its photos laid out. */
export default function EntryPage({ entry, photos }) {
  const { paper } = useAppearance();
  const { formatFullDate } = useDates();
  const [zoomedIndex, setZoomedIndex] = useState(null);
  const orderedPhotos = useMemo(() => sortInReadingOrder(photos), [photos]);
  const body = entry.body.trimEnd();

  return (
    <Sheet texture={paper.texture}>
      <View className="gap-3.5 p-[22px]">
        <PhotoRows photos={orderedPhotos} position="above" onOpen={setZoomedIndex} />
        <View className="gap-1.5">
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <AppText variant="handwriting">{formatFullDate(entry.entryDate)}</AppText>
              {entry.title !== "" && (
                <Paragraphs role="heading" variant="title" text={entry.title} />
              )}
            </View>
            {entry.mood && (
              <View className="items-center self-start">
                <MoodSeal mood={entry.mood} size={44} />
                <AppText variant="label">{MOOD_LABELS[entry.mood]}</AppText>
              </View>
            )}
          </View>
          {body !== "" && <RuledText text={body} />}
        </View>
        <PhotoRows photos={orderedPhotos} position="below" onOpen={setZoomedIndex} />
      </View>
      {zoomedIndex !== null && photos.length > 0 && (
        <ZoomViewer
          photos={orderedPhotos}
          initialIndex={zoomedIndex}
          onClose={() => setZoomedIndex(null)}
        />
      )}
    </Sheet>
  );
}
