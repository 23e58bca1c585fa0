import { useState } from "react";
import { TRASH_RETENTION_DAYS } from "../../constants/limits";
import { useRuntime } from "../../contexts/RuntimeContext";
import { deleteEntry, restoreEntries } from "../../features/diary/trash";
import { useSharePageAction } from "../Book/useSharePageAction";
import ActionMenu from "../common/ActionMenu";
import Dialog from "../common/Dialog";
import IconAction from "../common/IconAction";
import { openEditor } from "../common/navigation";
import { showToast } from "../common/toast";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";
import { useReplyAction } from "../Letter/useReplyAction";

export default function EntryActions({ entry, onDeleted }) {
  const handleWriteError = useWriteErrorHandler("changeTrashState");
  const { store } = useRuntime();
  const [openPopup, setOpenPopup] = useState(null);
  const replyAction = useReplyAction(entry.id);
  const sharePage = useSharePageAction(entry);
  const closePopup = () => setOpenPopup(null);

  function handleDeleted() {
    onDeleted?.();
    const undoDelete = () => restoreEntries(store, [entry.id]).catch(handleWriteError);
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
          actions={[replyAction, sharePage.action, deleteAction]}
          onClose={closePopup}
        />
      )}
      {openPopup === "delete" && (
        <Dialog
          title="Delete this page?"
          message={`It stays in Recently deleted for ${TRASH_RETENTION_DAYS} days.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteEntry(store, entry.id).then(handleDeleted, handleWriteError)}
          onClose={closePopup}
        />
      )}
      {sharePage.dialog}
    </>
  );
}
