import { useState } from "react";
import { View } from "react-native";
import { useDraftField } from "../../contexts/EditorContext";
import AppText from "../common/AppText";
import MoodPicker from "./MoodPicker";
import PhotoOptions from "./PhotoOptions";
import PhotoStrip from "./PhotoStrip";
import ReplySwitch from "./ReplySwitch";

/** Mood, photos and reply: under the page on phones, and beside it (`isSidebar`) on tablets. */
export default function EditorTools({ photoSources, isSidebar }) {
  const photos = useDraftField("photos");
  const [selectedPhotoId, setSelectedPhotoId] = useState(null);
  const selectedPhoto = photos.find((photo) => photo.id === selectedPhotoId) ?? photos[0];

  const renderHeading = (text) =>
    isSidebar && (
      <AppText role="heading" variant="handwriting" className="px-6 pt-2">
        {text}
      </AppText>
    );

  return (
    <View className="gap-2 py-3">
      {renderHeading("How did it feel?")}
      <MoodPicker isWrapped={isSidebar} />
      {renderHeading("What did it look like?")}
      <PhotoStrip
        photoSources={photoSources}
        selectedPhotoId={selectedPhoto?.id}
        onSelectPhoto={setSelectedPhotoId}
      />
      {selectedPhoto && <PhotoOptions photo={selectedPhoto} />}
      <ReplySwitch />
    </View>
  );
}
