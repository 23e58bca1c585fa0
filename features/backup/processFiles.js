import { createYielder } from "../../utils/async";
import { BackupError } from "./backupError";

const SLICE_DURATION_MS = 50;

/** Runs `processFile` on one file at a time, leaving time for progress and Cancel in between. */
export async function processFiles(files, { signal, onProgress } = {}, processFile) {
  const yieldWhenDue = createYielder(SLICE_DURATION_MS);
  for (const [index, file] of files.entries()) {
    if (signal?.aborted) break;
    onProgress?.({ completedCount: index, totalCount: files.length });
    await processFile(file);
    await yieldWhenDue();
  }
  if (signal?.aborted) throw new BackupError("cancelled");
}
