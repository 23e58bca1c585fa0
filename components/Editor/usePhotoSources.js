import { useCallback, useEffect, useState } from "react";
import { MAX_PHOTOS_PER_ENTRY } from "../../constants/limits";
import { useEditorSession } from "../../contexts/EditorContext";
import { useRuntime } from "../../contexts/RuntimeContext";
import { UnreadableImageError } from "../../features/photos/photoStorage";
import { ignoreError } from "../../utils/async";
import { formatCount } from "../../utils/text";
import { showErrorToast } from "../common/toast";

function showPhotoLimit() {
  showErrorToast(`A page holds up to ${MAX_PHOTOS_PER_ENTRY} photos`, "Remove one to add another.");
}

function reportImportResult({ errors, skippedCount }) {
  if (errors.length > 0) {
    const isUnreadable = errors.every((error) => error instanceof UnreadableImageError);
    showErrorToast(
      `${formatCount(errors.length, "photo")} couldn't be added`,
      isUnreadable ? "The picture couldn't be read." : "Free some space, then try again."
    );
  } else if (skippedCount > 0) {
    showPhotoLimit();
  }
}

/** Adds photos to the draft from a `source`, which is "library" or "camera". */
export function usePhotoSources() {
  const { appLock, photoPicker, photoPermissions } = useRuntime();
  const session = useEditorSession();
  const [hasCamera, setHasCamera] = useState(false);
  const [deniedSource, setDeniedSource] = useState(null);

  const importPhotos = useCallback(
    async (sourceUris) => reportImportResult(await session.importPhotos(sourceUris)),
    [session]
  );

  useEffect(() => {
    photoPermissions.hasCamera().then(setHasCamera, ignoreError);
    photoPicker.takePendingResult().then(importPhotos, ignoreError);
  }, [photoPermissions, photoPicker, importPhotos]);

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

  async function addPhotos(source) {
    if (session.getState().photoProgress) return;
    if (session.countFreePhotoSlots() === 0) {
      showPhotoLimit();
      return;
    }
    // The system may end the app while a picker is in front of it.
    await session.storeDraft();
    await appLock
      .runWithSystemUi(() => pickPhotoUris(source))
      .then(importPhotos, () =>
        showErrorToast(
          "No photo was added",
          "One couldn't be opened. Try again, or choose fewer at once."
        )
      );
  }

  return { hasCamera, addPhotos, deniedSource, clearDeniedSource: () => setDeniedSource(null) };
}
