import { useRuntime } from "../../contexts/RuntimeContext";
import { purgeEntries } from "../../features/diary/trash";
import { formatCount } from "../../utils/text";
import Dialog from "../common/Dialog";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";

export default function PurgeDialog({ entries, onPurged, onClose }) {
  const handleWriteError = useWriteErrorHandler("purgeEntries");
  const { store } = useRuntime();
  const entryIds = entries.map((entry) => entry.id);
  const subject = entries.length === 1 ? "this page" : formatCount(entries.length, "page");
  return (
    <Dialog
      title={`Delete ${subject} for good?`}
      message="Words, photos and letters are erased. This can't be undone."
      confirmLabel="Delete for good"
      isDestructive
      onConfirm={() => purgeEntries(store, entryIds).then(onPurged, handleWriteError)}
      onClose={onClose}
    />
  );
}
