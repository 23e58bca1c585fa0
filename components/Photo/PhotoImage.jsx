import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { usePhotoUri } from "../../contexts/usePhotoUri";
import Icon from "../common/Icon";
import PaperTexture from "../Paper/PaperTexture";

/** A stored photo, cropped to its frame, or a paper placeholder until its file arrives. */
export default function PhotoImage({ photo, isThumbnail = false, className = "", style }) {
  const uri = usePhotoUri(photo.fileName, isThumbnail);
  return (
    <View
      testID={`photo-${photo.id}`}
      aria-hidden
      className={`pointer-events-none items-center justify-center overflow-hidden bg-well ${className}`}
      style={style}
    >
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={photo.id}
          contentFit="cover"
          // A disk cache would keep a copy of a photo after its entry is purged.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri === null && (
        <View testID="photo-placeholder" className="absolute inset-0 items-center justify-center">
          <PaperTexture texture="linen" />
          <Icon name="image-sync-outline" />
        </View>
      )}
    </View>
  );
}
