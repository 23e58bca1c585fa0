import { Directory, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

// Without it, Android's WebView would scale the book's text by the system font size.
const TEXT_ZOOM_PERCENT = 100;

/** Resolves to the URI of a PDF in the cache. The sizes are whole points, as Android requires. */
async function printToFile({ html, width, height, margins }) {
  const options = { html, width, height, margins, textZoom: TEXT_ZOOM_PERCENT };
  return (await printToFileAsync(options)).uri;
}

/** Deletes what a failed or interrupted print left in the library's output directory. */
async function deleteOutputFiles() {
  const directory = new Directory(Paths.cache, "Print");
  if (directory.exists) directory.delete();
}

export const printer = {
  // Android takes margins only from the CSS @page rule, and iOS only from the `margins` option.
  supportsPageRules: Platform.OS === "android",
  printToFile,
  deleteOutputFiles
};
