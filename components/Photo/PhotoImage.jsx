import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { FIXED_COLORS } from "../../constants/themes";
import { usePhotoUri } from "../../contexts/usePhotoUri";
import Icon from "../common/Icon";
import PaperTexture from "../Paper/PaperTexture";

// Keeps dark writing on a transparent picture legible in every theme.
const WHITE_BACKGROUND = { backgroundColor: FIXED_COLORS.highlight };

/** A stored photo, cropped to its frame, or a paper placeholder until its file arrives. */
export default function PhotoImage({ photo, isThumbnail = false, className = "", style }) {
  const uri = usePhotoUri(photo.fileName, isThumbnail);
  // The background waits for the picture, or it would flash on a dark page.
  const [loadedUri, setLoadedUri] = useState(null);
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
          style={[StyleSheet.absoluteFill, loadedUri === uri && WHITE_BACKGROUND]}
          onLoad={() => setLoadedUri(uri)}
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
