import { View } from "react-native";
import { listPhotoRows } from "../../features/photos/photoLayout";
import Touchable from "../common/Touchable";
import PhotoImage from "./PhotoImage";

const SMALL_ASPECT_RATIO = 4 / 3;
// A large photo is cropped only beyond these, as for a screenshot or a panorama.
const MIN_ASPECT_RATIO = 2 / 3;
const MAX_ASPECT_RATIO = 3;

function getAspectRatio({ size, width, height }) {
  if (size === "small") return SMALL_ASPECT_RATIO;
  return Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height));
}

/** Those of `photos` that sit at `position`. `onOpen` receives an index into `photos`. */
export default function PhotoRows({ photos, position, onOpen }) {
  const rows = listPhotoRows(photos, position);
  if (rows.length === 0) return null;
  return (
    <View className="gap-2.5">
      {rows.map((row) => (
        <View key={row[0].id} className="flex-row gap-2.5">
          {row.map((photo) => (
            <Touchable
              key={photo.id}
              aria-label={`Open photo ${photos.indexOf(photo) + 1} of ${photos.length}`}
              className="flex-1"
              onPress={() => onOpen(photos.indexOf(photo))}
            >
              <PhotoImage
                photo={photo}
                className="w-full rounded-photo"
                style={{ aspectRatio: getAspectRatio(photo) }}
              />
            </Touchable>
          ))}
          {row.length === 1 && row[0].size === "small" && <View className="flex-1" />}
        </View>
      ))}
    </View>
  );
}
