import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { scaleToFit } from "../utils/geometry";

const JPEG_QUALITY = 0.85;

/** Resolves to `{ uri, width, height }` of an upright JPEG without metadata, in the cache. */
async function resizeImage(sourceUri, maxEdge) {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = null;
  try {
    // The decoded size is used because a picker reports the size before EXIF rotation.
    image = await context.renderAsync();
    if (Math.max(image.width, image.height) > maxEdge) {
      const resizedImage = await context
        .resize(scaleToFit(image, { width: maxEdge, height: maxEdge }))
        .renderAsync();
      image.release();
      image = resizedImage;
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // A decoded photo holds tens of megabytes that the garbage collector does not account for.
    image?.release();
    context.release();
  }
}

export const imageProcessor = { resizeImage };
