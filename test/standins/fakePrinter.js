import { encodeText } from "../../utils/bytes";

// Android's WebView receives the HTML as a base64 data URL, which Chromium drops above 20 MiB.
const MAX_HTML_BYTES = (20 * 1024 * 1024 * 3) / 4;
// iOS cannot load a file from the app's directories into the printed page.
const EXTERNAL_RESOURCE_PATTERN = /<img[^>]* src="(?!data:)|<style>[^<]*url\((?!"?data:)/;
const OUTPUT_DIRECTORY = "cache/Print";

/** device/printer.js with the limits of both platforms. Its "PDF" holds the HTML it was given. */
export function createFakePrinter(files) {
  let printCount = 0;
  return {
    supportsPageRules: true,
    async printToFile({ html, width, height }) {
      const bytes = encodeText(html);
      if (bytes.length > MAX_HTML_BYTES) {
        throw new Error(`html has byteCount=${bytes.length}, above the limit of ${MAX_HTML_BYTES}`);
      }
      if (!Number.isInteger(width) || !Number.isInteger(height)) {
        throw new Error(`width=${width} and height=${height} must be integers`);
      }
      if (EXTERNAL_RESOURCE_PATTERN.test(html)) {
        throw new Error("html refers to a font or an image that is not a data URI");
      }
      printCount += 1;
      const path = `${OUTPUT_DIRECTORY}/${printCount}.pdf`;
      await files.writeBytes(path, bytes);
      return files.resolveUri(path);
    },
    deleteOutputFiles: () => files.deleteDirectory(OUTPUT_DIRECTORY)
  };
}
