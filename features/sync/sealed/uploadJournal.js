import { SyncError } from "../syncStore";

// Two devices can upgrade at once, so an upload can overwrite a sealed file whose plain original the
// other device has just deleted. The journal keeps that upload, encrypted, until it is read back.

const JOURNAL_DIRECTORY = "uploadJournal";

const getJournalPath = (cloudPath) => `${JOURNAL_DIRECTORY}/${cloudPath.replace("/", "_")}`;
const getCloudPath = (journalName) => journalName.replace("_", "/");

export function clearUploadJournal(files) {
  return files.deleteDirectory(JOURNAL_DIRECTORY);
}

async function uploadAndVerify({ copy, driver }, path, sealedBytes) {
  await driver.writeFile(path, sealedBytes);
  if (!(await copy.isAuthentic(path))) throw new SyncError("damagedFile");
}

export async function uploadWithJournal({ copy, driver, files }, path, plaintext) {
  const sealedBytes = await copy.sealBytes(path, plaintext);
  await files.writeBytes(getJournalPath(path), sealedBytes);
  await uploadAndVerify({ copy, driver }, path, sealedBytes);
  await files.deleteFile(getJournalPath(path));
}

/** Repeats an interrupted upload that left a damaged file on the server. */
export async function replayUploadJournal({ copy, driver, files }) {
  for (const journalName of await files.listFileNames(JOURNAL_DIRECTORY)) {
    const path = getCloudPath(journalName);
    // An upload to an earlier copy is dropped: the user has given that copy up.
    const cloudFile = path.includes(copy.id) && (await copy.readFile(path));
    if (cloudFile && !cloudFile.plaintext) {
      await uploadAndVerify({ copy, driver }, path, await files.readBytes(getJournalPath(path)));
    }
    await files.deleteFile(getJournalPath(path));
  }
}
