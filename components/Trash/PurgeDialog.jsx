import { useRuntime } from "../../contexts/RuntimeContext";
import { purgeEntries } from "../../features/diary/trash";
import { formatCount } from "../../utils/text";
import Dialog from "../common/Dialog";
import { hideToast } from "../common/toast";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";

export default function PurgeDialog({ entries, onPurged, onClose }) {
  const handleWriteError = useWriteErrorHandler("purgeEntries");
  const { store } = useRuntime();
  const entryIds = entries.map((entry) => entry.id);
  const subject = entries.length === 1 ? "this page" : formatCount(entries.length, "page");

  function handleConfirm() {
    // The toast of the deletion may still offer Undo.
    hideToast();
    purgeEntries(store, entryIds).then(onPurged, handleWriteError);
  }

  return (
    <Dialog
      title={`Delete ${subject} for good?`}
      message="Words, photos and letters are erased. This can't be undone."
      confirmLabel="Delete for good"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
