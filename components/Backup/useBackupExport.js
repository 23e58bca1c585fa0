import { useState } from "react";
import { useRuntime } from "../../contexts/RuntimeContext";
import { exportBackup } from "../../features/backup/exportBackup";
import { useFileSharing } from "../common/useFileSharing";
import { useSettingsWriter } from "../common/useSettingsWriter";
import { useOwnerConfirmation } from "../Lock/useOwnerConfirmation";
import { showExportError, showIncompleteExport } from "./backupMessages";

/** Exports a backup to the share sheet. `runTask` comes from useProgressTask. */
export function useBackupExport(runTask) {
  const { store, clock, files, photoCleaner, errorReporter } = useRuntime();
  const writeSettings = useSettingsWriter();
  const shareFile = useFileSharing();
  const confirmOwner = useOwnerConfirmation();
  // The share sheet does not tell a save from a cancel, so the user is asked.
  const [unconfirmedExportAt, setUnconfirmedExportAt] = useState(null);

  async function exportAndShare() {
    const startedAt = clock.getNow().toISOString();
    const { path, absentFileCount } = await runTask("Packing your diary…", (options) =>
      exportBackup({ store, files, clock, photoCleaner }, options)
    );
    const file = { uri: await files.resolveUri(path), fileName: path.split("/").pop() };
    await shareFile(file);
    setUnconfirmedExportAt(startedAt);
    if (absentFileCount > 0) showIncompleteExport(absentFileCount);
  }

  function handleError(error) {
    if (error.reason === "cancelled") return;
    errorReporter.reportError("exportBackup", error);
    showExportError(error);
  }

  async function startExport() {
    if (!(await confirmOwner("Export a backup"))) return;
    // An erasure that sync brings meanwhile must not delete the file before it is shared.
    await photoCleaner.runWithoutCleanup(exportAndShare).catch(handleError);
  }

  return {
    startExport,
    isUnconfirmed: unconfirmedExportAt !== null,
    confirmExport: () => writeSettings({ lastBackupAt: unconfirmedExportAt }),
    dismissExport: () => setUnconfirmedExportAt(null)
  };
}
