import { getPhotoPath } from "../photos/photoStorage";
import { planPhotoTransfers } from "./photoPlan";
import { createPhotoTransfers } from "./photoTransfers";
import { invalidatePhotoIndex, writePhotoIndex } from "./remotePhotoIndex";

const MAX_CONSECUTIVE_FAILURES = 3;

/** A photo that has failed before goes last, so it cannot hold back the rest. Resolves to the errors. */
async function runTask({ task, fileNames, transferPhoto }, { failedPhotoNames, onProgress }) {
  const errors = [];
  let failureCount = 0;
  const orderedNames = [...fileNames].sort(
    (left, right) => failedPhotoNames.has(left) - failedPhotoNames.has(right)
  );
  for (const [completedCount, fileName] of orderedNames.entries()) {
    onProgress({ task, completedCount, totalCount: fileNames.length });
    try {
      await transferPhoto(fileName);
      failureCount = 0;
    } catch (error) {
      errors.push(error);
      failedPhotoNames.add(fileName);
      failureCount += 1;
      if (failureCount === MAX_CONSECUTIVE_FAILURES) break;
    }
  }
  return errors;
}

function listTasks(plan, transfers) {
  return [
    { task: "delete", fileNames: plan.deletionNames, transferPhoto: transfers.deleteRemotePhoto },
    { task: "upload", fileNames: plan.uploadNames, transferPhoto: transfers.uploadPhoto },
    { task: "repair", fileNames: plan.repairNames, transferPhoto: transfers.repairPhoto },
    { task: "download", fileNames: plan.downloadNames, transferPhoto: transfers.downloadPhoto }
  ].filter(({ fileNames }) => fileNames.length > 0);
}

async function countAbsentFiles(files, fileNames) {
  const presences = await Promise.all(fileNames.map((name) => files.hasFile(getPhotoPath(name))));
  return presences.filter((isPresent) => !isPresent).length;
}

/**
 * Makes the photo files on this device and in `remote` match the photo records, one file at a time.
 * `remote` is a pull's `files`, with `pushFile(file)`. Resolves to what could not be done yet.
 */
export async function syncPhotos(
  { store, clock, files, photoStorage, photoCleaner },
  remote,
  options
) {
  if (store.listRecords("photos").length === 0) {
    return { incomingPhotoCount: 0, refusedPhotoCount: 0 };
  }
  const plan = await photoCleaner.runWithoutCleanup(() =>
    planPhotoTransfers({ store, clock, files, photoStorage }, remote)
  );
  const { index } = plan;
  const transfers = createPhotoTransfers(
    { store, files, photoStorage, photoCleaner },
    remote,
    index
  );
  const tasks = listTasks(plan, transfers);

  // An interrupted run thus leaves no index, and the next one resumes from what the store has.
  if (tasks.length > 0) await invalidatePhotoIndex(files);
  const errors = [];
  for (const task of tasks) errors.push(...(await runTask(task, options)));
  if (errors.length > 0) throw errors[0];
  if (tasks.length > 0 || plan.isCheck) await writePhotoIndex(files, index);

  return {
    incomingPhotoCount: await countAbsentFiles(files, plan.awaitedNames),
    refusedPhotoCount: plan.presentNames.filter((name) => index.refusedNames.includes(name)).length
  };
}
