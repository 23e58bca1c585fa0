import { router } from "expo-router";
import { useStoreValue } from "../../contexts/RuntimeContext";
import { formatCount } from "../../utils/text";
import Dialog from "../common/Dialog";

/** A device without pages is offered no new copy: the old one may be all that is left. */
export default function NewCopyDialog({ onConfirm, onClose }) {
  const entryCount = useStoreValue((store) => store.countLiveEntries());
  if (entryCount === 0) {
    return (
      <Dialog
        title="No pages here yet"
        message="A device that holds your pages can show the key, or start a new copy with a new one. This one can too, once you restore a backup or write a page."
        cancelLabel="Close"
        confirmLabel="Open backups"
        onConfirm={() => router.navigate("/settings/backup")}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title="Start a new copy?"
      message={`Your cloud gets a new key and the ${formatCount(entryCount, "page")} on this device. Its old copy is deleted for good, with anything that none of your devices holds. Your other devices keep their pages and ask for the new key.`}
      confirmLabel="Start a new copy"
      isDestructive
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
