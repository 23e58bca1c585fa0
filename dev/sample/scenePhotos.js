import { MAX_THUMBNAIL_EDGE_PX } from "../../constants/limits";
import { getPhotoPath, getThumbnailPath } from "../../features/photos/photoStorage";
import { getPhotoFileName } from "../../features/store/schema";
import { getSceneCrop, renderScene } from "./scenes";

const renderedScenes = new Map();

function renderSceneOnce(sceneName) {
  if (!renderedScenes.has(sceneName)) {
    const { width, height } = getSceneCrop(sceneName);
    const longEdges = [Math.max(width, height), MAX_THUMBNAIL_EDGE_PX];
    renderedScenes.set(
      sceneName,
      Promise.all(longEdges.map((longEdge) => renderScene(sceneName, longEdge)))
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
    const isLarge = index === 0 && sceneNames.length % 2 === 1;
    const layout = isLarge
      ? { size: "large", position: "above" }
      : { size: "small", position: "below" };
    const { width, height } = getSceneCrop(sceneName);
    return { id, fileName, width, height, ...layout };
  }
  return Promise.all(sceneNames.map(storePhoto));
}
