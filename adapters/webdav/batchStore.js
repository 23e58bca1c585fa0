import { flattenRecordSet } from "../../features/store/records";
import { joinBatchRecords } from "../../features/sync/batchFormat";
import { ignoreError } from "../../utils/async";
import { compactBatches, DamagedBatchError } from "./compaction";
import { isPurgeBatch, splitIntoBatches } from "./remoteLayout";

/** The `pull` and `push` of a SyncStore on `layout`. The token is the list of batches seen. */
export function createBatchStore(layout) {
  let seenBatches = new Map();
  let listedNames = new Set();

  const getToken = () => [...seenBatches.keys()].sort();

  async function pullChanges(sinceToken) {
    const tokenNames = new Set(sinceToken);
    const { byteCounts, abandonedNames } = await layout.listBatches();
    for (const name of abandonedNames) await layout.deleteBatch(name).catch(ignoreError);
    const names = [...byteCounts.keys()];
    const knownNames = names.filter((name) => tokenNames.has(name));
    const added = await layout.readBatches(names.filter((name) => !tokenNames.has(name)));

    // A batch that vanished without a replacement means the server has lost data.
    const replacedNames = new Set(added.batches.flatMap((batch) => batch.replaces));
    const isSnapshot =
      !sinceToken || sinceToken.some((name) => !byteCounts.has(name) && !replacedNames.has(name));
    const reread = await layout.readBatches(isSnapshot ? knownNames : []);
    const batches = [...reread.batches, ...added.batches];

    const seenNames = [...(isSnapshot ? [] : knownNames), ...batches.map((batch) => batch.name)];
    seenBatches = new Map(seenNames.map((name) => [name, byteCounts.get(name)]));
    listedNames = new Set(names);
    return {
      records: joinBatchRecords(batches),
      files: { readFile: layout.readPhoto, listFileNames: layout.listPhotoNames },
      token: getToken(),
      isSnapshot,
      followsCleanup: replacedNames.size > 0,
      hasPendingCleanup: seenNames.some(isPurgeBatch),
      unreadableCount: added.unreadableCount + reread.unreadableCount
    };
  }

  async function pushChanges(recordSet, files) {
    const filesByName = new Map(files.map((file) => [file.fileName, file]));
    for (const records of splitIntoBatches(recordSet)) {
      for (const { fileName } of records.photos) {
        if (filesByName.has(fileName)) await layout.writePhoto(filesByName.get(fileName));
      }
      const isPurge = flattenRecordSet(records).some(({ record }) => record.purged);
      const { name, byteCount } = await layout.writeBatch({ records }, { isPurge });
      seenBatches.set(name, byteCount);
    }
    try {
      await compactBatches(layout, seenBatches, listedNames);
    } catch (error) {
      // The push has succeeded by now, and a later one retries the compaction.
      // A snapshot makes the engine send the records of a damaged batch again.
      if (error instanceof DamagedBatchError) return null;
    }
    return getToken();
  }

  return { pull: pullChanges, push: pushChanges };
}
