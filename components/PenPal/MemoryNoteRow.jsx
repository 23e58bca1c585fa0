import { useState } from "react";
import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { useRuntime } from "../../contexts/RuntimeContext";
import { isKept } from "../../features/letters/memory";
import { forgetNote, keepNote, clearNoteMark } from "../../features/letters/memoryActions";
import ActionMenu from "../common/ActionMenu";
import AppText from "../common/AppText";
import Dialog from "../common/Dialog";
import Icon from "../common/Icon";
import { openEntry } from "../common/navigation";
import { showErrorToast } from "../common/toast";
import Touchable from "../common/Touchable";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";

export default function MemoryNoteRow({ note, penPalName }) {
  const handleWriteError = useWriteErrorHandler("markNote");
  const { store } = useRuntime();
  const date = useDates().formatShortDate(note.entry.entryDate);
  const [openPopup, setOpenPopup] = useState(null);
  const closePopup = () => setOpenPopup(null);

  async function keepLine() {
    if (await keepNote(store, note.id)) return;
    showErrorToast(`${penPalName} can't keep any more`, "Stop keeping another line first.");
  }

  const actions = [
    isKept(note)
      ? {
          icon: "pin-off-outline",
          label: "Stop keeping",
          onPress: () => clearNoteMark(store, note.id).catch(handleWriteError)
        }
      : {
          icon: "pin-outline",
          label: "Keep for good",
          onPress: () => keepLine().catch(handleWriteError)
        },
    { icon: "book-open-outline", label: "Open the page", onPress: () => openEntry(note.id) },
    { icon: "eraser", label: "Forget", isDestructive: true, onPress: () => setOpenPopup("forget") }
  ];

  return (
    <>
      <Touchable
        className="flex-row items-center gap-3 border-t border-line py-3"
        onPress={() => setOpenPopup("menu")}
      >
        <View className="flex-1">
          <AppText variant="smallHandwriting" className="-ml-0.5">
            {date}
          </AppText>
          <AppText isDiaryText>{note.text}</AppText>
        </View>
        <Icon
          name={isKept(note) ? "pin" : "dots-horizontal"}
          size={20}
          color={isKept(note) ? "accent" : "inkSoft"}
        />
      </Touchable>
      {openPopup === "menu" && (
        <ActionMenu label="Line actions" actions={actions} onClose={closePopup} />
      )}
      {openPopup === "forget" && (
        <Dialog
          title={`Forget ${date}?`}
          message={`${penPalName} will never draw on this page again. The page and its letter stay in your diary.`}
          confirmLabel="Forget"
          isDestructive
          onConfirm={() => forgetNote(store, note.id).catch(handleWriteError)}
          onClose={closePopup}
        />
      )}
    </>
  );
}
