import * as Sharing from "expo-sharing";

/** Resolves when the share sheet closes. The library does not tell a save from a cancel. */
function shareZipFile({ uri, fileName }) {
  const options = { dialogTitle: fileName, mimeType: "application/zip", UTI: "public.zip-archive" };
  return Sharing.shareAsync(uri, options);
}

export const sharing = { shareZipFile };
