import { readBatches } from "./batchFiles";
import { filterCopyFiles, parseSealedName } from "./cloudLayout";
import { addMergedBatches, removeMergedBatches } from "./syncToken";

/** The ids that `addedBatches` replace. A compaction counts only if all its batches are intact. */
function collectReplacedIds(addedBatches, mergedNames) {
  const intactIds = new Set([
    ...[...mergedNames, ...addedBatches.map((batch) => batch.name)].map(
      (name) => parseSealedName(name).id
    ),
    ...addedBatches.flatMap((batch) => batch.replaces)
  ]);
  return new Set(
    addedBatches
      .filter((batch) => batch.siblingIds.every((id) => intactIds.has(id)))
      .flatMap((batch) => batch.replaces)
  );
}

/**
 * Reads the batches of `copy` that `token` does not cover, or all of them when one that it covers
 * is lost or damaged. Resolves to `{ batches, damagedNames, unreadableCount, hasLostData, token }`.
 */
export async function pullBatches(copy, listing, token) {
  const files = filterCopyFiles(listing, copy.id, "batch");
  const reportedIds = filterCopyFiles(listing, copy.id, "batch-report").map((file) => file.id);
  const isWhole = (file) => file.byteCount === file.expectedByteCount;
  const wholeNames = files.filter(isWhole).map((file) => file.name);
  const truncatedNames = files.filter((file) => !isWhole(file)).map((file) => file.name);
  const isMerged = (name) => name in token.mergedBatches;

  const added = await readBatches(
    copy,
    wholeNames.filter((name) => !isMerged(name))
  );
  const replacedIds = collectReplacedIds(added.batches, wholeNames.filter(isMerged));
  const mergedNames = Object.keys(token.mergedBatches);
  const missingNames = mergedNames.filter((name) => !wholeNames.includes(name));
  const hasLostData =
    missingNames.some((name) => !replacedIds.has(parseSealedName(name).id)) ||
    mergedNames.some((name) => reportedIds.includes(parseSealedName(name).id));
  const reread = await readBatches(copy, hasLostData ? wholeNames.filter(isMerged) : []);

  // Other devices see a wrong size for themselves, but not a wrong byte.
  const corruptNames = [...added.damagedNames, ...reread.damagedNames];
  for (const { id } of corruptNames.map(parseSealedName)) {
    if (!reportedIds.includes(id)) await copy.writeDamageReport("batch-report", id);
  }

  const batches = [...reread.batches, ...added.batches];
  const keptToken = removeMergedBatches(token, hasLostData ? mergedNames : missingNames);
  const nextToken = addMergedBatches(keptToken, batches);
  return {
    batches,
    damagedNames: [...truncatedNames, ...corruptNames],
    unreadableCount: files.length - Object.keys(nextToken.mergedBatches).length,
    hasLostData,
    token: nextToken
  };
}
