import { View } from "react-native";
import AppText from "./AppText";
import ConfirmButtons from "./ConfirmButtons";
import Popup from "./Popup";

/** The two-button confirmation. `onClose` runs for both buttons, before `onConfirm`. */
export default function Dialog({
  title,
  message,
  cancelLabel,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose
}) {
  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Popup label={title} onClose={onClose}>
      <View className="gap-2 px-6 pb-5 pt-7">
        <AppText role="heading" variant="title" className="text-center">
          {title}
        </AppText>
        <AppText color="inkSoft" className="text-center">
          {message}
        </AppText>
        <ConfirmButtons
          cancelLabel={cancelLabel}
          confirmLabel={confirmLabel}
          isDestructive={isDestructive}
          className="mt-4"
          onCancel={onClose}
          onConfirm={handleConfirm}
        />
      </View>
    </Popup>
  );
}
