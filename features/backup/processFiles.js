import { createYielder } from "../../utils/async";
import { BackupError } from "./backupError";

const SLICE_DURATION_MS = 50;
// Rendering the progress can cost as much as processing a file.
const MAX_REPORT_COUNT = 100;

/** Runs `processFile` on one file at a time, leaving time for progress and Cancel in between. */
export async function processFiles(files, { signal, onProgress } = {}, processFile) {
  const yieldWhenDue = createYielder(SLICE_DURATION_MS);
  const filesPerReport = Math.ceil(files.length / MAX_REPORT_COUNT);
  for (const [index, file] of files.entries()) {
    if (signal?.aborted) break;
    if (index % filesPerReport === 0) {
      onProgress?.({ completedCount: index, totalCount: files.length });
    }
    await processFile(file, index);
    await yieldWhenDue();
  }
  if (signal?.aborted) throw new BackupError("cancelled");
}
