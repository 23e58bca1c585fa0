import * as Sharing from "expo-sharing";
import { Share } from "react-native";

const FILE_TYPES = {
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
  txt: { mimeType: "text/plain", UTI: "public.plain-text" },
  zip: { mimeType: "application/zip", UTI: "public.zip-archive" }
};

/** Resolves when the share sheet closes. The library does not tell a save from a cancel. */
function shareFile({ uri, fileName }) {
  const extension = fileName.split(".").pop();
  return Sharing.shareAsync(uri, { dialogTitle: fileName, ...FILE_TYPES[extension] });
}

function shareText({ title, text }) {
  return Share.share({ title, message: text }, { dialogTitle: title, subject: title });
}

export const sharing = { shareFile, shareText };
