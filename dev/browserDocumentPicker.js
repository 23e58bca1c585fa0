import { getDocumentAsync } from "expo-document-picker";

/** device/documentPicker.js for a browser, where a data: URI would hold the whole file. */
export const browserDocumentPicker = {
  pickDocument: async () => (await getDocumentAsync({ base64: false })).assets?.[0] ?? null
};
