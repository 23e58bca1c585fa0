import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { SHADOWS } from "../../constants/themes";
import { useLockState } from "../../contexts/useLockState";
import AppText from "./AppText";
import Button from "./Button";
import Card from "./Card";
import Icon from "./Icon";
import IconAction from "./IconAction";
import ThemedView from "./ThemedView";

// Leaves the header's buttons uncovered.
const HEADER_CLEARANCE = 58;
// Leaves the tab bar and the "New entry" button uncovered.
const FOOTER_CLEARANCE = 146;

/** A toast can name a page, so a screen reader must not speak it over the lock screen. */
function Announcement({ text }) {
  const { isLocked } = useLockState();
  useEffect(() => {
    if (!isLocked) AccessibilityInfo.announceForAccessibility(text);
  }, [isLocked, text]);
  return null;
}

function renderNotice({ isVisible, hide, props: { title, message, action, isError } }) {
  // The library keeps a hidden toast mounted, where screen readers would still find it.
  if (!isVisible) return null;

  function runAction() {
    hide();
    action.onPress();
  }

  return (
    <ThemedView className="w-[92%] max-w-[460px]">
      <Announcement text={message ? `${title}. ${message}` : title} />
      <Card
        role="alert"
        className="flex-row items-center gap-3 py-2 pl-4 pr-1"
        style={{ boxShadow: SHADOWS.raised }}
      >
        <Icon
          name={isError ? "alert-circle-outline" : "check-circle-outline"}
          color={isError ? "danger" : "accent"}
        />
        <View className="flex-1 py-1">
          <AppText variant="strong">{title}</AppText>
          {message && <AppText variant="secondary">{message}</AppText>}
        </View>
        {action ? (
          <Button label={action.label} variant="text" onPress={runAction} />
        ) : (
          <IconAction icon="close" size={20} label="Dismiss message" onPress={() => hide()} />
        )}
      </Card>
    </ThemedView>
  );
}

// "success" is the library's initial type, which it renders before the first toast.
const TOAST_CONFIG = { notice: renderNotice, success: () => null };

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + HEADER_CLEARANCE}
      bottomOffset={insets.bottom + FOOTER_CLEARANCE}
    />
  );
}
