import { MAX_THUMBNAIL_EDGE_PX } from "../../constants/limits";
import { getPhotoPath, getThumbnailPath } from "../../features/photos/photoStorage";
import { getPhotoFileName } from "../../features/store/schema";
import { renderScene } from "./scenes";

const PHOTO_SIZE = { width: 1600, height: 1200 };

const renderedScenes = new Map();

function renderSceneOnce(sceneName) {
  if (!renderedScenes.has(sceneName)) {
    const widths = [PHOTO_SIZE.width, MAX_THUMBNAIL_EDGE_PX];
    renderedScenes.set(
      sceneName,
      Promise.all(widths.map((width) => renderScene(sceneName, width)))
    );
  }
  return renderedScenes.get(sceneName);
}

/** Writes a photo and thumbnail for each of `sceneNames`, and resolves to a draft's `photos`. */
export function storeScenePhotos({ files, crypto }, sceneNames) {
  async function storePhoto(sceneName, index) {
    const [photoBytes, thumbnailBytes] = await renderSceneOnce(sceneName);
    const id = crypto.createUuid();
    const fileName = getPhotoFileName(id);
    await files.writeBytes(getPhotoPath(fileName), photoBytes);
    await files.writeBytes(getThumbnailPath(fileName), thumbnailBytes);
    // Small photos go in pairs, so an odd one out is the large one.
    const isLarge = index === 0 && sceneNames.length % 2 === 1;
    const layout = isLarge
      ? { size: "large", position: "above" }
      : { size: "small", position: "below" };
    return { id, fileName, ...PHOTO_SIZE, ...layout };
  }
  return Promise.all(sceneNames.map(storePhoto));
}
