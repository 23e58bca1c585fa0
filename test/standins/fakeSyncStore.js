import { decodeBatch, encodeBatch, joinBatchRecords } from "../../features/sync/batchFormat";
import { SyncError } from "../../features/sync/syncStore";

const BATCH_DIRECTORY = "sync/batches";
const PHOTO_DIRECTORY = "sync/photos";
const DELAY_MS = 4000;

/**
 * A SyncStore in the "sync" directory of `files`. It reads `flags.usesFakeCloud`,
 * `flags.cloudDelays`, `flags.cloudFails` and `flags.cloudRefuses` on each call.
 */
export function createFakeSyncStore({ files, crypto }, flags) {
  async function injectFaults() {
    if (flags.cloudDelays) await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
    if (flags.cloudFails) throw new SyncError("unreachable");
    if (flags.cloudRefuses) throw new SyncError("unauthorized");
  }

  async function readFile(fileName) {
    await injectFaults();
    const path = `${PHOTO_DIRECTORY}/${fileName}`;
    return (await files.hasFile(path)) ? files.readBytes(path) : null;
  }

  let seenNames = [];

  async function pullChanges(sinceToken) {
    await injectFaults();
    const names = await files.listFileNames(BATCH_DIRECTORY);
    const isSnapshot = !sinceToken || sinceToken.some((name) => !names.includes(name));
    seenNames = isSnapshot ? [] : [...sinceToken];
    const batches = [];
    for (const name of names.filter((candidate) => !seenNames.includes(candidate))) {
      const batch = decodeBatch(await files.readBytes(`${BATCH_DIRECTORY}/${name}`));
      if (!batch) continue;
      batches.push(batch);
      seenNames.push(name);
    }
    return {
      records: joinBatchRecords(batches),
      files: { readFile, listFileNames: () => files.listFileNames(PHOTO_DIRECTORY) },
      token: seenNames,
      isSnapshot,
      unreadableCount: names.length - seenNames.length
    };
  }

  async function pushChanges(records, uploads) {
    for (const { fileName, readBytes } of uploads) {
      await injectFaults();
      await files.writeBytes(`${PHOTO_DIRECTORY}/${fileName}`, await readBytes());
    }
    await injectFaults();
    const name = `${crypto.createUuid()}.json`;
    await files.writeBytes(`${BATCH_DIRECTORY}/${name}`, encodeBatch({ records }));
    seenNames = [...seenNames, name];
    return seenNames;
  }

  const getStatus = async () => ({ isConfigured: Boolean(flags.usesFakeCloud) });

  return { status: getStatus, pull: pullChanges, push: pushChanges };
}
