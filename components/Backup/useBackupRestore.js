import { useState } from "react";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useDiaryFilePicker } from "../../contexts/useDiaryFilePicker";
import {
  commitBackup,
  discardStagedBackup,
  stageBackup
} from "../../features/backup/restoreBackup";
import { showToast } from "../common/toast";
import { showRestoreError } from "./backupMessages";
import { describeRestore } from "./restoreMessages";

/** Picks, checks and restores a backup. `runTask` comes from useProgressTask. */
export function useBackupRestore(runTask) {
  const { store, files, crypto, photoStorage, photoCleaner, customFont, errorReporter } =
    useRuntime();
  const pickDiaryFile = useDiaryFilePicker("backup", startRestore);
  const [stagedBackup, setStagedBackup] = useState(null);

  function handleError(error) {
    if (error.reason === "cancelled") return;
    errorReporter.reportError("restoreBackup", error);
    showRestoreError(error);
  }

  async function pickAndStage(options) {
    // The iOS picker copies the file before it returns, which is slow for a large backup.
    const document = await pickDiaryFile();
    if (!document) return;
    setStagedBackup(await stageBackup({ files, errorReporter }, document.uri, options));
  }

  function startRestore() {
    runTask("Reading the backup…", pickAndStage).catch(handleError);
  }

  function finishRestore(mode) {
    const services = {
      store,
      files,
      crypto,
      photoStorage,
      photoCleaner,
      customFont,
      errorReporter
    };
    setStagedBackup(null);
    runTask("Restoring your diary…", (options) =>
      commitBackup(services, stagedBackup, { ...options, mode })
    ).then((summary) => showToast(describeRestore(summary)), handleError);
  }

  function cancelRestore() {
    setStagedBackup(null);
    discardStagedBackup({ files, errorReporter });
  }

  return { stagedBackup, startRestore, finishRestore, cancelRestore };
}
