import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import AppText from "./AppText";
import Icon from "./Icon";

/** An inline error that screen readers announce. Renders nothing without a `message`. */
export default function ErrorText({ message, className = "" }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert" className={`flex-row items-center gap-2 ${className}`}>
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <AppText variant="secondary" color="danger" className="shrink">
        {message}
      </AppText>
    </View>
  );
}
