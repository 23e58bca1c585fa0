import * as ImagePicker from "expo-image-picker";

// imageProcessor compresses each photo, so the picker passes it on at full quality.
const PICKER_OPTIONS = { mediaTypes: ["images"], quality: 1 };

function listAssetUris(result) {
  return result?.assets?.map((asset) => asset.uri) ?? [];
}

/** Each call resolves to the URIs of the chosen photos; cancelling gives an empty array. */
export const photoPicker = {
  pickFromLibrary: (selectionLimit) =>
    ImagePicker.launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: selectionLimit > 1,
      orderedSelection: true,
      selectionLimit
    }).then(listAssetUris),
  takePhoto: () => ImagePicker.launchCameraAsync(PICKER_OPTIONS).then(listAssetUris),
  /** The result of a picker that was open when Android destroyed the app's activity. */
  takePendingResult: () => ImagePicker.getPendingResultAsync().then(listAssetUris)
};
