import { getDocumentAsync } from "expo-document-picker";

const PICKER_OPTIONS = {
  // Providers report fonts and zips under many MIME types, so the content is checked instead.
  type: "*/*",
  // Android would copy on the UI thread, and iOS would leave its own first copy behind.
  copyToCacheDirectory: false
};

/** Resolves to `{ uri, name }` for `files.importFile`, or to null when cancelled. */
async function pickDocument() {
  return (await getDocumentAsync(PICKER_OPTIONS)).assets?.[0] ?? null;
}

export const documentPicker = { pickDocument };
