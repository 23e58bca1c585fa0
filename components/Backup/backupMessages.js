import { getRecoveryAdvice } from "../../features/errors/failures";
import { formatCount } from "../../utils/text";
import { showErrorToast } from "../common/toast";

export const REASON_MESSAGES = {
  empty: "The file is empty.",
  notAZip: "It isn't a zip file. A backup's name starts with dear-morrow and ends in .zip.",
  notABackup: "This zip file wasn't made by Dear Morrow.",
  severalBackups: "This zip file holds more than one backup. Zip just one of them.",
  truncated: "The file is cut off. Try copying it here again.",
  corrupt: "The file is damaged.",
  encrypted: "The zip file has a password. Zip it again without one.",
  unsupportedCompression:
    "It was zipped with an unusual method. Zip it again with the standard one.",
  wrongEncoding: "Its data.json was saved again in another text format. It must stay UTF-8.",
  invalidJson: "Its data.json is damaged or was edited.",
  invalidRecord: "One of the pages, letters or settings in it is damaged.",
  tooLarge: "Part of it is larger than a backup can hold."
};

function describeFailure(error) {
  return REASON_MESSAGES[error.reason] ?? getRecoveryAdvice(error);
}

export function showRestoreError(error) {
  if (error.reason === "newerFormat") {
    showErrorToast("This backup is from a newer Dear Morrow", "Update the app, then try again.");
    return;
  }
  const title = error.reason ? "Backup couldn't be read" : "Backup couldn't be restored";
  showErrorToast(title, `${describeFailure(error)} Your diary is unchanged.`);
}

export function showExportError(error) {
  showErrorToast("Backup couldn't be made", describeFailure(error));
}

export function showIncompleteExport(absentFileCount) {
  showErrorToast(
    `This backup lacks ${formatCount(absentFileCount, "file")}`,
    "Some photos haven't reached this device yet. Export again once they have."
  );
}
