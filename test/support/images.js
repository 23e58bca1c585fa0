// Test images are drawn in the browser: the left half in a given color, the right half white.

export const GPS_MARKER = "GPS-TEST-AREA";

/** Resolves to a file for Playwright's file chooser. */
export async function createJpegFile(page, { color = "red", width = 400, height = 300 } = {}) {
  const dataUrl = await page.evaluate(
    (image) => {
      const canvas = Object.assign(document.createElement("canvas"), image.size);
      const context = canvas.getContext("2d");
      context.fillStyle = "white";
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.fillStyle = image.color;
      context.fillRect(0, 0, canvas.width / 2, canvas.height);
      return canvas.toDataURL("image/jpeg");
    },
    { color, size: { width, height } }
  );
  const buffer = Buffer.from(dataUrl.split(",")[1], "base64");
  return { name: `${color}.jpg`, mimeType: "image/jpeg", buffer };
}

export function createJpegFiles(page, colors) {
  return Promise.all(colors.map((color) => createJpegFile(page, { color })));
}

/** Inserts an EXIF segment with orientation 6 (rotate 90° clockwise) and a GPS directory. */
export function addExifSegment(file) {
  const tiffHex = [
    "4d4d002a 00000008", // Big-endian header; the first directory is at offset 8.
    "0002",
    "0112 0003 00000001 00060000", // Orientation = 6.
    "8825 0004 00000001 00000026", // The GPS directory is at offset 38.
    "00000000",
    "0001",
    "001c 0007 0000000d 00000038", // GPSAreaInformation: 13 bytes at offset 56.
    "00000000"
  ];
  const payload = Buffer.concat([
    Buffer.from("Exif\0\0"),
    Buffer.from(tiffHex.join("").replaceAll(" ", ""), "hex"),
    Buffer.from(GPS_MARKER)
  ]);
  const header = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, payload.length + 2]);
  return { ...file, buffer: Buffer.concat([header, payload, file.buffer.subarray(2)]) };
}

/** Resolves to the `[red, green, blue]` of the pixel at `x`, `y` of an encoded image. */
export function readPixel(page, bytes, x, y) {
  return page.evaluate(
    async (request) => {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(request.bytes)]));
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext("2d");
      context.drawImage(bitmap, 0, 0);
      return [...context.getImageData(request.x, request.y, 1, 1).data.slice(0, 3)];
    },
    { bytes, x, y }
  );
}
