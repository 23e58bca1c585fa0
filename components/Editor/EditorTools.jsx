import { useWindowDimensions, View } from "react-native";
import AppText from "../common/AppText";
import IconAction from "../common/IconAction";
import PenPalIntroduction from "../Letter/PenPalIntroduction";
import AddPhotoTile from "./AddPhotoTile";
import MoodPicker from "./MoodPicker";
import ReplySwitch from "./ReplySwitch";

// With less than this beside the photo buttons, the reply switch wraps to a row of its own.
const MIN_REPLY_WIDTH = 224;

/** Mood, photos and reply: under the page on phones, and beside it (`isSidebar`) on tablets. */
export default function EditorTools({ photoSources, isSidebar }) {
  const { fontScale } = useWindowDimensions();
  const PhotoButton = isSidebar ? AddPhotoTile : IconAction;
  const photoButtons = (
    <View className={`flex-row ${isSidebar ? "gap-3" : "-ml-2.5"}`}>
      <PhotoButton
        icon="image-outline"
        label="Add photos"
        onPress={() => photoSources.addPhotos("library")}
      />
      {photoSources.hasCamera && (
        <PhotoButton
          icon="camera-outline"
          label="Take a photo"
          onPress={() => photoSources.addPhotos("camera")}
        />
      )}
    </View>
  );

  return (
    <View className="pb-3">
      <MoodPicker isGrid={isSidebar} />
      <View className="gap-2 px-5">
        {isSidebar ? (
          <>
            <AppText variant="handwriting" className="pt-2">
              What did it look like?
            </AppText>
            <View className="pb-4">{photoButtons}</View>
            <ReplySwitch />
          </>
        ) : (
          <View className="flex-row flex-wrap items-center">
            {photoButtons}
            <View className="shrink grow" style={{ flexBasis: MIN_REPLY_WIDTH * fontScale }}>
              <ReplySwitch />
            </View>
          </View>
        )}
        <PenPalIntroduction />
      </View>
    </View>
  );
}
