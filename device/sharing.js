import * as Sharing from "expo-sharing";

const ZIP_TYPE = { mimeType: "application/zip", UTI: "public.zip-archive" };

/** `shareZipFile` resolves when the share sheet closes; it cannot tell a save from a cancel. */
export const sharing = { shareZipFile: (uri) => Sharing.shareAsync(uri, ZIP_TYPE) };
