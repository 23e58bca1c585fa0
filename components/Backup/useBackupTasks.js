import { useState } from "react";
import { useRuntime } from "../../contexts/RuntimeContext";
import { exportBackup } from "../../features/backup/exportBackup";
import {
  commitBackup,
  discardStagedBackup,
  stageBackup
} from "../../features/backup/restoreBackup";
import { createObservableState } from "../../utils/observable";
import { showToast } from "../common/toast";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";
import { showExportError, showIncompleteExport, showRestoreError } from "./backupMessages";

/** Export and restore, one at a time. `task` is the running one, for a ProgressDialog. */
export function useBackupTasks() {
  const handleWriteError = useWriteErrorHandler("confirmExport");
  const runtime = useRuntime();
  const { store, clock, files, sharing, appLock, documentPicker } = runtime;
  const [task, setTask] = useState(null);
  const [stagedBackup, setStagedBackup] = useState(null);
  // The share sheet does not tell a save from a cancel, so the user is asked.
  const [unconfirmedExportAt, setUnconfirmedExportAt] = useState(null);

  async function runTask(title, work) {
    const controller = new AbortController();
    // Progress has its own observable, so each file renders only the dialog.
    const progressState = createObservableState({ progress: null });
    const onProgress = (progress) => progressState.updateState({ progress });
    setTask({ title, progressState, onCancel: () => controller.abort() });
    try {
      return await work({ signal: controller.signal, onProgress });
    } finally {
      setTask(null);
    }
  }

  async function exportAndShare() {
    const startedAt = clock.getNow().toISOString();
    const { path, absentFileCount } = await runTask("Packing your diary…", (options) =>
      exportBackup(runtime, options)
    );
    const file = { uri: await files.resolveUri(path), fileName: path.split("/").pop() };
    await appLock.runWithSystemUi(() => sharing.shareFile(file));
    setUnconfirmedExportAt(startedAt);
    if (absentFileCount > 0) showIncompleteExport(absentFileCount);
  }

  async function pickAndStage(options) {
    // The iOS picker copies the file before it returns, which is slow for a large backup.
    const document = await appLock.runWithSystemUi(documentPicker.pickDocument);
    if (document) setStagedBackup(await stageBackup(runtime, document.uri, options));
  }

  async function commitStagedBackup(mode) {
    setStagedBackup(null);
    await runTask("Restoring your diary…", (options) =>
      commitBackup(runtime, stagedBackup, { ...options, mode })
    );
    showToast({ title: "Your backup is restored" });
  }

  function cancelRestore() {
    setStagedBackup(null);
    discardStagedBackup(runtime);
  }

  return {
    task,
    stagedBackup,
    startExport: () => exportAndShare().catch(showExportError),
    isExportUnconfirmed: unconfirmedExportAt !== null,
    confirmExport: () =>
      store.updateSettings({ lastBackupAt: unconfirmedExportAt }).catch(handleWriteError),
    dismissExport: () => setUnconfirmedExportAt(null),
    startRestore: () => runTask("Reading the backup…", pickAndStage).catch(showRestoreError),
    finishRestore: (mode) => commitStagedBackup(mode).catch(showRestoreError),
    cancelRestore
  };
}
