import { useRuntime } from "../../contexts/RuntimeContext";
import { getRecoveryAdvice } from "../../features/errors/failures";
import { exportText } from "../../features/textExport/exportText";
import { formatCount } from "../../utils/text";
import SettingsRow from "../common/SettingsRow";
import SettingsSection from "../common/SettingsSection";
import { showErrorToast } from "../common/toast";
import { useFileSharing } from "../common/useFileSharing";
import { useProgressTask } from "../common/useProgressTask";
import { useOwnerConfirmation } from "../Lock/useOwnerConfirmation";

const LABEL = "Export as text";

export default function TextExportSection() {
  const { store, files, clock, photoCleaner, errorReporter } = useRuntime();
  const confirmOwner = useOwnerConfirmation();
  const shareFile = useFileSharing();
  const { runTask, dialog } = useProgressTask();

  async function exportAndShare() {
    if (!(await confirmOwner(LABEL))) return;
    const { path, absentFileCount } = await runTask("Writing out your diary…", (options) =>
      exportText({ store, files, clock, photoCleaner }, options)
    );
    await shareFile({ uri: await files.resolveUri(path), fileName: path.split("/").pop() });
    if (absentFileCount === 0) return;
    showErrorToast(
      `This export lacks ${formatCount(absentFileCount, "photo")}`,
      "Some haven't reached this device yet. Export again once they have."
    );
  }

  function handleError(error) {
    if (error.reason === "cancelled") return;
    errorReporter.reportError("exportText", error);
    showErrorToast("The export couldn't be made", getRecoveryAdvice(error));
  }

  return (
    <>
      <SettingsSection footnote="Your whole diary as a zip of dated text files, with its photos and letters. Anyone who has the file can read it.">
        <SettingsRow
          icon="file-document-multiple-outline"
          label={LABEL}
          onPress={() => photoCleaner.runWithoutCleanup(exportAndShare).catch(handleError)}
        />
      </SettingsSection>
      {dialog}
    </>
  );
}
