import { SyncError } from "../syncStore";
import { writeBatches } from "./batchFiles";
import { joinBatchRecords } from "./batchFormat";
import {
  classifyDamagedBatches,
  deleteObsoleteFiles,
  emptyDamagedBatches,
  listResolvedReportNames,
  listSupersededFiles
} from "./cleanup";
import { filterCopyFiles } from "./cloudLayout";
import { compactBatches } from "./compaction";
import { createKeyring } from "./keyring";
import { openCopy } from "./openCopy";
import { createPhotoFiles } from "./photoFiles";
import { pullBatches } from "./pullBatches";
import { createSealedCopy } from "./sealedCopy";
import { addMergedBatches, createEmptyToken } from "./syncToken";
import { clearUploadJournal } from "./uploadJournal";

/**
 * The encrypted SyncStore on `driver`, a file driver whose calls reject with SyncError:
 *
 * listFiles(directory): every file in it as `{ name, byteCount }`; none if it does not exist.
 * readFile(path): the bytes, or null for a missing file.
 * writeFile(path, bytes): creates the directory too. A failure may leave part of the file.
 * deleteFile(path), deleteDirectory(directory): succeed when it does not exist.
 * readAccount(): `{ url, userName }` or null, without a request.
 * connectAccount(login, signal), changePassword(password, signal), disconnectAccount().
 */
export function createSealedStore({ clock, crypto, driver, files, secrets }) {
  const keyring = createKeyring({ crypto, driver, secrets });

  async function getStatus() {
    return { isConfigured: (await driver.readAccount()) !== null };
  }

  async function pullChanges(sinceToken, onProgress) {
    const { copy, listing, formerCopyId } = await openCopy(
      { crypto, driver, files, keyring, secrets },
      onProgress
    );
    const isSameCopy = sinceToken?.copyId === copy.id;
    const baseToken = isSameCopy ? sinceToken : createEmptyToken(copy.id);
    const pulled = await pullBatches(copy, listing, baseToken);

    const nowMs = clock.getNow().getTime();
    const damage = classifyDamagedBatches(copy, baseToken, pulled.damagedNames, nowMs);
    const reportNames = listResolvedReportNames(copy, listing, damage.damagedBatches);
    const superseded = listSupersededFiles(copy, listing, {
      formerCopyId,
      isFirstPull: !isSameCopy
    });
    const reportedPhotoIds = filterCopyFiles(listing, copy.id, "photo-report").map(({ id }) => id);
    const { readFile, listByteCounts, deleteFile } = createPhotoFiles(
      { copy, driver },
      reportedPhotoIds
    );
    return {
      records: joinBatchRecords(pulled.batches),
      files: { readFile, listByteCounts, deleteFile },
      token: {
        ...pulled.token,
        damagedBatches: damage.damagedBatches,
        obsoleteDirectories: superseded.directories,
        obsoleteNames: [...superseded.names, ...damage.replaceableNames, ...reportNames],
        reportedPhotoIds
      },
      isSnapshot: !isSameCopy || pulled.hasLostData,
      unreadableCount: pulled.unreadableCount - damage.replaceableNames.length
    };
  }

  async function reopenCopy(copyId) {
    const keyState = await keyring.readKeyState();
    if (!keyState.diaryKey) throw new SyncError("disconnected");
    const copy = await createSealedCopy({ crypto, driver, secrets }, keyState);
    if (copy.id !== copyId) throw new SyncError("keyChanged");
    return copy;
  }

  async function pushChanges(records, files, token) {
    const copy = await reopenCopy(token.copyId);
    await emptyDamagedBatches(driver, token, records);
    const pushedToken = addMergedBatches(token, await writeBatches(copy, records));
    const photoFiles = createPhotoFiles({ copy, driver }, token.reportedPhotoIds);
    for (const file of files) await photoFiles.pushFile(file);
    return compactBatches({ copy, driver }, await deleteObsoleteFiles(driver, pushedToken));
  }

  async function readAccount() {
    const account = await driver.readAccount();
    return account && { ...account, hasKey: (await keyring.readKeyState()).diaryKey !== null };
  }

  async function connectAccount(login, signal) {
    // A key that an interrupted disconnect left behind must not skip this account's key step.
    if (!(await driver.readAccount())) await keyring.deleteKeyState();
    await driver.connectAccount(login, signal);
  }

  async function disconnectAccount() {
    await driver.disconnectAccount();
    await keyring.deleteKeyState();
    await clearUploadJournal(files);
  }

  return {
    status: getStatus,
    pull: pullChanges,
    push: pushChanges,
    account: {
      readAccount,
      connectAccount,
      changePassword: driver.changePassword,
      disconnectAccount
    },
    diaryKey: keyring.userActions
  };
}
