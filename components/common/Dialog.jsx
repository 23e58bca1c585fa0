import { View } from "react-native";
import AppText from "./AppText";
import Button from "./Button";
import Popup from "./Popup";

/** The two-button confirmation. `onClose` runs for both buttons, before `onConfirm`. */
export default function Dialog({
  title,
  message,
  cancelLabel = "Cancel",
  confirmLabel,
  isDestructive = false,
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
        <View className="mt-4 flex-row flex-wrap gap-3">
          <Button
            label={cancelLabel}
            variant="secondary"
            className="min-w-[40%] grow"
            onPress={onClose}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            className="min-w-[40%] grow"
            onPress={handleConfirm}
          />
        </View>
      </View>
    </Popup>
  );
}
