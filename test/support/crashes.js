import { ignoreError } from "../../utils/async";
import { createFakeFiles } from "../standins/fakeFiles";
import { createFakeServices } from "./fakeServices";
import { launchRuntime, snapshotDiary, waitForFileCleanup } from "./testRuntime";

/**
 * Wraps `services` for one process. After `scheduleCrash(writeCount)`, that many storage and
 * file writes succeed and every later one fails, as if the process had ended.
 */
export function createCrashableServices(services) {
  let remainingWriteCount = Infinity;

  function guardWrite(write) {
    return async (...args) => {
      remainingWriteCount -= 1;
      if (remainingWriteCount < 0) throw new Error("Simulated crash");
      return write(...args);
    };
  }

  const { disk, storage } = services;
  return {
    ...services,
    storage: {
      ...storage,
      setMany: guardWrite(storage.setMany),
      removeMany: guardWrite(storage.removeMany)
    },
    files: createFakeFiles({
      ...disk,
      writeFile: guardWrite(disk.writeFile),
      deleteFile: guardWrite(disk.deleteFile)
    }),
    scheduleCrash(writeCount) {
      remainingWriteCount = writeCount;
    },
    hasCrashed: () => remainingWriteCount < 0
  };
}

/**
 * Crashes `runOperation` at each of its writes in turn, and resolves to the distinct diaries
 * found after a relaunch. `runOperation` receives the runtime and the result of `prepareDiary`.
 */
export async function collectCrashOutcomes(prepareDiary, runOperation) {
  const outcomes = new Map();
  for (let writeCount = 0; ; writeCount += 1) {
    const services = createFakeServices();
    const runtime = await launchRuntime(createCrashableServices(services));
    const prepared = await prepareDiary(runtime);
    await waitForFileCleanup(runtime);

    runtime.scheduleCrash(writeCount);
    await runOperation(runtime, prepared).catch(ignoreError);
    await waitForFileCleanup(runtime);

    const diary = snapshotDiary(await launchRuntime(services));
    outcomes.set(JSON.stringify(diary), diary);
    if (!runtime.hasCrashed()) return [...outcomes.values()];
  }
}
