import { useEffect, useState } from "react";
import { useRuntime } from "./RuntimeContext";

/** The URI of a photo file: undefined while it resolves, null while it is not on this device. */
export function usePhotoUri(fileName, isThumbnail) {
  const { photoStorage, errorReporter } = useRuntime();
  const [resolved, setResolved] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    const resolveUri = isThumbnail
      ? photoStorage.resolveThumbnailUri
      : photoStorage.resolvePhotoUri;
    function refreshUri() {
      resolveUri(fileName).then(
        (uri) => isCurrent && setResolved({ fileName, uri }),
        errorReporter.createHandler("resolvePhotoUri")
      );
    }
    refreshUri();
    const unsubscribe = photoStorage.subscribe((addedFileName) => {
      if (addedFileName === fileName) refreshUri();
    });
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [photoStorage, errorReporter, fileName, isThumbnail]);

  // A recycled list row still holds the result for its previous photo.
  return resolved?.fileName === fileName ? resolved.uri : undefined;
}
