import { useState } from "react";
import { TRASH_RETENTION_DAYS } from "../../constants/limits";
import { useRuntime } from "../../contexts/RuntimeContext";
import { deleteEntry, restoreEntry } from "../../features/diary/trash";
import ActionMenu from "../common/ActionMenu";
import Dialog from "../common/Dialog";
import IconAction from "../common/IconAction";
import { openEditor } from "../common/navigation";
import { showToast } from "../common/toast";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";
import { useReplyAction } from "../Letter/useReplyAction";

export default function EntryActions({ entry, onDeleted }) {
  const handleWriteError = useWriteErrorHandler("changeTrashState");
  const runtime = useRuntime();
  const [openPopup, setOpenPopup] = useState(null);
  const replyAction = useReplyAction(entry.id);
  const closePopup = () => setOpenPopup(null);

  function handleDeleted() {
    onDeleted?.();
    const undoDelete = () => restoreEntry(runtime, entry.id).catch(handleWriteError);
    showToast({ title: "Page deleted", action: { label: "Undo", onPress: undoDelete } });
  }

  const deleteAction = {
    icon: "trash-can-outline",
    label: "Delete",
    isDestructive: true,
    onPress: () => setOpenPopup("delete")
  };

  return (
    <>
      <IconAction
        icon="pencil-outline"
        label="Edit"
        onPress={() => openEditor({ entryId: entry.id })}
      />
      <IconAction icon="dots-horizontal" label="More" onPress={() => setOpenPopup("menu")} />
      {openPopup === "menu" && (
        <ActionMenu
          label="Page actions"
          actions={[replyAction, deleteAction]}
          onClose={closePopup}
        />
      )}
      {openPopup === "delete" && (
        <Dialog
          title="Delete this page?"
          message={`It stays in Recently deleted for ${TRASH_RETENTION_DAYS} days.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() =>
            deleteEntry(runtime.store, entry.id).then(handleDeleted, handleWriteError)
          }
          onClose={closePopup}
        />
      )}
    </>
  );
}
