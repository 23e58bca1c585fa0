import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { MAX_PHOTOS_PER_ENTRY } from "../../constants/limits";
import { useEditorSession } from "../../contexts/EditorContext";
import { useRuntime } from "../../contexts/RuntimeContext";
import { getRecoveryAdvice } from "../../features/errors/failures";
import { UnreadableImageError } from "../../features/photos/photoStorage";
import { formatCount } from "../../utils/text";
import { showErrorToast } from "../common/toast";

function showPhotoLimit() {
  showErrorToast(`A page holds up to ${MAX_PHOTOS_PER_ENTRY} photos`, "Remove one to add another.");
}

function reportImportResult({ errors, skippedCount }) {
  if (errors.length > 0) {
    const writeError = errors.find((error) => !(error instanceof UnreadableImageError));
    showErrorToast(
      `${formatCount(errors.length, "photo")} couldn't be added`,
      writeError ? getRecoveryAdvice(writeError) : "The picture couldn't be read."
    );
  } else if (skippedCount > 0) {
    showPhotoLimit();
  }
}

/** Adds photos to the draft from a `source`, which is "library" or "camera". */
export function usePhotoSources() {
  const { appLock, photoPicker, photoPermissions, errorReporter } = useRuntime();
  const session = useEditorSession();
  // Nearly every device has one, so assuming it saves a second render and a jump in the layout.
  const [hasCamera, setHasCamera] = useState(true);
  const [deniedSource, setDeniedSource] = useState(null);

  useEffect(() => {
    photoPermissions.hasCamera().then(setHasCamera, errorReporter.createHandler("detectCamera"));
  }, [photoPermissions, errorReporter]);

  async function pickPhotoUris(source) {
    const isCamera = source === "camera";
    const isGranted = await (isCamera
      ? photoPermissions.requestCameraAccess()
      : photoPermissions.requestLibraryAccess());
    if (!isGranted) {
      setDeniedSource(source);
      return [];
    }
    if (isCamera) return photoPicker.takePhoto();
    return photoPicker.pickFromLibrary(session.countFreePhotoSlots());
  }

  function handlePickerError(error) {
    errorReporter.reportError("pickPhotos", error);
    showErrorToast(
      "No photo was added",
      "One couldn't be opened. Try again, or choose fewer at once."
    );
    return [];
  }

  async function addPhotos(source) {
    if (session.getState().photoProgress) return;
    if (session.countFreePhotoSlots() === 0) {
      showPhotoLimit();
      return;
    }
    // Without the keyboard, the page shows the photos as they are added.
    Keyboard.dismiss();
    const result = await session.importPickedPhotos(() =>
      appLock.runWithSystemUi(() => pickPhotoUris(source)).catch(handlePickerError)
    );
    reportImportResult(result);
  }

  return { hasCamera, addPhotos, deniedSource, clearDeniedSource: () => setDeniedSource(null) };
}
