import { View } from "react-native";
import Button from "./Button";

const BUTTON_CLASSES = "min-w-[40%] grow";

/** A cancel and a confirm button, side by side or, where they do not fit, stacked. */
export default function ConfirmButtons({
  cancelLabel = "Cancel",
  confirmLabel,
  isDestructive = false,
  className,
  onCancel,
  onConfirm
}) {
  return (
    <View className={`flex-row flex-wrap gap-3 ${className}`}>
      <Button
        label={cancelLabel}
        variant="secondary"
        className={BUTTON_CLASSES}
        onPress={onCancel}
      />
      <Button
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        className={BUTTON_CLASSES}
        onPress={onConfirm}
      />
    </View>
  );
}
