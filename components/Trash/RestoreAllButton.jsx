import { useState } from "react";
import { useRuntime } from "../../contexts/RuntimeContext";
import { restoreEntries } from "../../features/diary/trash";
import { formatCount } from "../../utils/text";
import Button from "../common/Button";
import Dialog from "../common/Dialog";
import { showToast } from "../common/toast";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";

function showRestoredCount(entryCount) {
  showToast({ title: `${formatCount(entryCount, "page is", "pages are")} back in your diary` });
}

export default function RestoreAllButton({ entries }) {
  const handleWriteError = useWriteErrorHandler("restoreEntries");
  const { store } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    const entryIds = entries.map((entry) => entry.id);
    restoreEntries(store, entryIds).then(showRestoredCount, handleWriteError);
  }

  return (
    <>
      <Button
        label="Restore all"
        variant="secondary"
        className="mb-4 self-center"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={`Restore ${formatCount(entries.length, "page")}?`}
          message="Each goes back to its own day, with its photos and letter."
          confirmLabel="Restore all"
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
