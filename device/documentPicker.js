import { getDocumentAsync } from "expo-document-picker";

/** Resolves to `{ uri, name }` of a copy in the cache directory, or to null when cancelled. */
async function pickDocument() {
  // Providers report fonts and zips under many MIME types, so the content is checked instead.
  const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true, base64: false });
  return result.assets?.[0] ?? null;
}

export const documentPicker = { pickDocument };
