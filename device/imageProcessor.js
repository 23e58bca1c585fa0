import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { scaleToFit } from "../utils/geometry";

const DEFAULT_QUALITY = 0.85;
const PROBE_SIZE = { width: 64, height: 64 };
const PROBE_OPTIONS = { format: SaveFormat.WEBP, compress: 0.1, base64: true };

/** Reads the alpha flag of a lossy WebP, which the encoder sets only if a pixel is translucent. */
function hasWebPAlphaFlag(base64) {
  const header = atob(base64.slice(0, 28));
  return header.slice(12, 16) === "VP8X" && (header.charCodeAt(20) & 0x10) !== 0;
}

export function createImageProcessor({ files }) {
  /** The manipulator gives no access to pixels, so this encodes a small copy. Resizes `context`. */
  async function detectTransparency(context) {
    const probeImage = await context.resize(PROBE_SIZE).renderAsync();
    // Without a WebP encoder the picture can only be stored as a JPEG.
    const probeFile = await probeImage.saveAsync(PROBE_OPTIONS).catch(() => null);
    probeImage.release();
    if (!probeFile) return false;
    await files.deleteUri(probeFile.uri);
    return hasWebPAlphaFlag(probeFile.base64);
  }

  /**
   * Resolves to `{ uri, width, height }` of an upright copy without metadata, in the cache. It is a
   * JPEG unless the picture has transparency, which JPEG would turn black; then it is a WebP.
   */
  async function resizeImage(sourceUri, maxEdge, { quality = DEFAULT_QUALITY } = {}) {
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
      const format = (await detectTransparency(context)) ? SaveFormat.WEBP : SaveFormat.JPEG;
      return await image.saveAsync({ format, compress: quality });
    } finally {
      // A decoded photo holds tens of megabytes, which should not wait for the garbage collector.
      image?.release();
      context.release();
    }
  }

  return { resizeImage };
}
