import { Pressable } from "react-native";
import { isRepeatedTap, recordTap } from "./doubleTapGuard";

/**
 * The base of every control: a Pressable with a role and pressed feedback, on which a double tap
 * acts once. `allowsRepeat` is for a control that people tap in quick succession, such as a key.
 */
export default function Touchable({
  role = "button",
  allowsRepeat = false,
  feedbackClassName = "active:opacity-60",
  className = "",
  onPress,
  ...props
}) {
  function handlePress(event) {
    if (isRepeatedTap(event)) return;
    if (!allowsRepeat) recordTap(event);
    onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      className={`${feedbackClassName} ${className}`}
      onPress={handlePress}
      {...props}
    />
  );
}
